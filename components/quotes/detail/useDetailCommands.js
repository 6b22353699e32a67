import { useNavigation } from '@react-navigation/native';
import { formatCurrency } from '../../../domain/common/formatting.js';
import { rejectionSchema } from '../../../domain/quotes/quoteSchemas.js';
import { useServices } from '../../../hooks/useServices.js';
import { useSession } from '../../../hooks/useSession.js';
import { useConvertQuoteMutation } from '../../../store/orderApi.js';
import { useChangeQuoteStatusMutation } from '../../../store/quoteApi.js';
import { ConfirmSheet, useCommands, useOpenSheet, useShowToast } from '../../ui/index.js';
import { ReasonSheet } from '../ReasonSheet.js';
import { useCopyQuote } from '../useCopyQuote.js';
import { useQuotePdf } from '../useQuotePdf.js';

export function useDetailCommands(quote) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const { locale } = useSession().company;
  const { sharePdf, savePdf } = useQuotePdf();
  const { reviseQuote, duplicateQuote } = useCopyQuote();
  const [changeStatus] = useChangeQuoteStatusMutation();
  const [convertQuote] = useConvertQuoteMutation();

  async function markApproved() {
    await changeStatus({ quote, status: 'approved' }).unwrap();
    showToast({ message: 'Marked approved' });
  }

  function markRejected() {
    return openSheet(ReasonSheet, {
      title: 'Mark as rejected?',
      message: 'You can still send a revision afterwards.',
      placeholder: 'Optional',
      schema: rejectionSchema,
      submitLabel: 'Mark rejected',
      onSubmit: (rejectionReason) => changeStatus({ quote, status: 'rejected', rejectionReason }).unwrap(),
    });
  }

  async function convertToOrder() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Confirm this order?',
      message: `This creates an order of ${formatCurrency(quote.total, quote.currency, locale)} for ${quote.clientName}.`,
      confirmLabel: 'Confirm order',
    });
    if (!isConfirmed) return;
    const { orderId } = await convertQuote(quote.id).unwrap();
    haptics.playSuccess();
    navigation.navigate('OrderDetail', { orderId });
  }

  return useCommands({
    markApproved,
    markRejected,
    convertToOrder,
    openOrder: () => navigation.navigate('OrderDetail', { orderId: quote.orderId }),
    reviseQuote: () => reviseQuote(quote),
    duplicateQuote: () => duplicateQuote(quote),
    sharePdf: () => sharePdf(quote),
    savePdf: () => savePdf(quote),
  });
}
