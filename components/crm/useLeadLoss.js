import { formatCount } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { useCompleteLeadTasksMutation, useLazyGetOpenRecordsQuery } from '../../store/leadApi.js';
import { useChangeQuoteStatusMutation } from '../../store/quoteApi.js';
import { ConfirmSheet, OptionSheet, useOpenSheet, useToastAction } from '../ui/index.js';

function buildClosurePrompt({ tasks, quotes }) {
  const effects = [
    tasks.length > 0 && `${formatCount(tasks.length, 'open task is', 'open tasks are')} marked done`,
    quotes.length > 0 && `${formatCount(quotes.length, 'sent quote is', 'sent quotes are')} marked rejected`,
  ];
  return {
    title: 'Close what’s still open?',
    message: `${effects.filter(Boolean).join(', and ')}.`,
    confirmLabel: 'Close all',
    cancelLabel: 'Keep open',
  };
}

export function useLeadLoss() {
  const openSheet = useOpenSheet();
  const { company, currentDate } = useSession();
  const [getOpenRecords] = useLazyGetOpenRecordsQuery();
  const [completeTasks] = useCompleteLeadTasksMutation();
  const [changeQuoteStatus] = useChangeQuoteStatusMutation();

  /** Resolves with one of the company's reasons, with null for none, or with undefined if the user dismisses the sheet. */
  async function pickLossReason(currentReason) {
    if (company.lossReasons.length === 0) return currentReason ?? null;
    const options = [
      ...company.lossReasons.map((reason) => ({ value: reason, label: reason })),
      { value: null, label: 'No reason given' },
    ];
    return openSheet(OptionSheet, { title: 'Why was it lost?', options, selectedValue: currentReason });
  }

  const closure = useToastAction(async ({ id: leadId, ownerId, lossReason }) => {
    const { tasks, quotes } = await getOpenRecords({ leadId, ownerId, currentDate }).unwrap();
    if (tasks.length + quotes.length === 0) return;
    if (!(await openSheet(ConfirmSheet, buildClosurePrompt({ tasks, quotes })))) return;
    const rejectQuote = (quote) =>
      changeQuoteStatus({ quote, status: 'rejected', rejectionReason: lossReason }).unwrap();
    await Promise.all([completeTasks(tasks).unwrap(), ...quotes.map(rejectQuote)]);
  });

  return { pickLossReason, offerToCloseRecords: closure.run };
}
