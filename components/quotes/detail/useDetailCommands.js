import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { rejectionSchema } from '../../../domain/quotes/quoteSchemas.js';
import { useServices } from '../../../hooks/useServices.js';
import { useSession } from '../../../hooks/useSession.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { useChangeQuoteStatusMutation, useExportQuotePdfMutation } from '../../../store/quoteApi.js';
import { useFileActions } from '../../media/useFileActions.js';
import { ConvertSheet } from '../ConvertSheet.js';
import { useCommands, useOpenSheet, useShowToast } from '../../ui/index.js';
import { useQuoteMessage } from '../QuoteMessageButton.js';
import { ReasonSheet } from '../ReasonSheet.js';
import { useConfirmVersion } from '../useConfirmVersion.js';
import { useCopyQuote } from '../useCopyQuote.js';

/** With isAccepted, acceptQuote starts on mount: the editor has just sent the quote for "Client accepted". */
export function useDetailCommands(quote, { isAccepted }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirmVersion = useConfirmVersion();
  const showToast = useShowToast();
  const { haptics } = useServices().device;
  const { lossReasons } = useSession().company;
  const { shareFile, saveFile } = useFileActions();
  const { reviseQuote, duplicateQuote, chooseAlternative } = useCopyQuote();
  const { messageClient } = useQuoteMessage(quote);
  const [changeStatus] = useChangeQuoteStatusMutation();
  const [exportQuotePdf] = useExportQuotePdfMutation();

  async function markApproved() {
    if (!(await confirmVersion(quote, 'Approve this one'))) return;
    await changeStatus({ quote, status: 'approved' }).unwrap();
    showToast({ message: 'Marked approved' });
  }

  function markRejected() {
    return openSheet(ReasonSheet, {
      title: 'Mark as rejected?',
      message: 'You can still send a revision afterwards.',
      reasons: lossReasons,
      placeholder: 'Optional',
      schema: rejectionSchema,
      submitLabel: 'Mark rejected',
      onSubmit: (rejectionReason) => changeStatus({ quote, status: 'rejected', rejectionReason }).unwrap(),
    });
  }

  async function openConvertSheet(approvedQuote) {
    const result = await openSheet(ConvertSheet, { quote: approvedQuote });
    if (!result) return;
    haptics.playSuccess();
    navigation.navigate('OrderDetail', { orderId: result.orderId });
  }

  async function convertToOrder() {
    if (!(await confirmVersion(quote, 'Order this one'))) return;
    await openConvertSheet(quote);
  }

  async function acceptQuote() {
    if (!(await confirmVersion(quote, 'Order this one'))) return;
    await openConvertSheet(await changeStatus({ quote, status: 'approved' }).unwrap());
  }

  const actions = {
    acceptQuote,
    markApproved,
    markRejected,
    convertToOrder,
    messageClient,
    openOrder: () => navigation.navigate('OrderDetail', { orderId: quote.confirmedOrderId ?? quote.orderId }),
    reviseQuote: () => reviseQuote(quote),
    duplicateQuote: () => duplicateQuote(quote),
    chooseAlternative: (line) => chooseAlternative(quote, line),
    sharePdf: async () => shareFile(await exportQuotePdf(quote).unwrap()),
    savePdf: async () => saveFile(await exportQuotePdf(quote).unwrap()),
  };
  const commandState = useCommands(actions, { resetKey: quote.status });
  const startAcceptance = useStableCallback(commandState.commands.acceptQuote);
  useEffect(() => {
    if (isAccepted) startAcceptance();
  }, [isAccepted, startAcceptance]);

  return commandState;
}
