import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { cancellationSchema } from '../../domain/orders/orderSchemas.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { useLazyGetLeadQuery } from '../../store/leadApi.js';
import { useCancelOrderMutation, useExportOrderPdfMutation } from '../../store/orderApi.js';
import { useSaveLead } from '../crm/useSaveLead.js';
import { useFileActions } from '../media/useFileActions.js';
import { ReasonSheet } from '../quotes/ReasonSheet.js';
import { OptionSheet, useCommands, useOpenSheet, useShowToast } from '../ui/index.js';

const LEAD_STATUS_OPTIONS = [
  { value: 'won', label: 'Keep as Won', description: 'They have other orders with you' },
  { value: 'qualified', label: 'Move to Qualified', description: 'They may still order' },
  { value: 'lost', label: 'Mark Lost', description: 'The sale is off' },
];

/** order is undefined while it loads, when no command is on screen. */
export function useOrderCommands(order) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { shareFile, saveFile } = useFileActions();
  const [exportOrderPdf] = useExportOrderPdfMutation();
  const [requestCancellation] = useCancelOrderMutation();
  const [getLead] = useLazyGetLeadQuery();
  const saveLead = useSaveLead();
  // After a conflict, a retry from the open sheet needs the reloaded version of order.
  const submitCancellation = useStableCallback((reason) => requestCancellation({ order, reason }).unwrap());

  /** The conversion marked the lead won, and only the user knows whether that still holds. */
  async function offerLeadStatusChange() {
    const lead = await getLead({ leadId: order.leadId, ownerId: order.ownerId }).unwrap();
    if (lead.status !== 'won') return;
    const status = await openSheet(OptionSheet, {
      title: 'Is this lead still Won?',
      subtitle: `${order.number} for ${lead.name} is cancelled.`,
      options: LEAD_STATUS_OPTIONS,
    });
    if (!status || status === 'won') return;
    await saveLead({ id: lead.id, record: lead, values: { status } });
    showToast({ message: `Lead marked ${LEAD_STATUS_LABELS[status]}` });
  }

  async function cancelOrder() {
    const isCanceled = await openSheet(ReasonSheet, {
      title: 'Cancel this order?',
      message: 'It will no longer count as a sale. This can’t be undone.',
      schema: cancellationSchema,
      submitLabel: 'Cancel order',
      onSubmit: submitCancellation,
    });
    if (isCanceled) await offerLeadStatusChange();
  }

  return useCommands({
    sharePdf: async () => shareFile(await exportOrderPdf(order.id).unwrap()),
    savePdf: async () => saveFile(await exportOrderPdf(order.id).unwrap()),
    cancelOrder,
  });
}
