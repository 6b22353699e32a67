import { cancellationSchema } from '../../domain/orders/orderSchemas.js';
import { useFileActions } from '../media/useFileActions.js';
import { useCancelOrderMutation, useExportOrderPdfMutation } from '../../store/orderApi.js';
import { ReasonSheet } from '../quotes/ReasonSheet.js';
import { useCommands, useOpenSheet } from '../ui/index.js';

export function useOrderCommands(orderId) {
  const openSheet = useOpenSheet();
  const { shareFile, saveFile } = useFileActions();
  const [exportOrderPdf] = useExportOrderPdfMutation();
  const [cancelOrder] = useCancelOrderMutation();

  return useCommands({
    sharePdf: async () => shareFile(await exportOrderPdf(orderId).unwrap()),
    savePdf: async () => saveFile(await exportOrderPdf(orderId).unwrap()),
    cancelOrder: () =>
      openSheet(ReasonSheet, {
        title: 'Cancel this order?',
        message: 'It will no longer count as a sale. This can’t be undone.',
        schema: cancellationSchema,
        submitLabel: 'Cancel order',
        onSubmit: (reason) => cancelOrder({ orderId, reason }).unwrap(),
      }),
  });
}
