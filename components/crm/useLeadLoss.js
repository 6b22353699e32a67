import { useSession } from '../../hooks/useSession.js';
import { useCompleteLeadTasksMutation } from '../../store/leadApi.js';
import { ConfirmSheet, OptionSheet, useOpenSheet, useToastAction } from '../ui/index.js';

export function useLeadLoss() {
  const openSheet = useOpenSheet();
  const { lossReasons } = useSession().company;
  const [completeTasks] = useCompleteLeadTasksMutation();

  /** Resolves with one of the company's reasons or null. Dismissing the sheet keeps currentReason. */
  async function pickLossReason(currentReason = null) {
    if (lossReasons.length === 0) return currentReason;
    const options = [
      ...lossReasons.map((reason) => ({ value: reason, label: reason })),
      { value: null, label: 'No reason given' },
    ];
    const reason = await openSheet(OptionSheet, {
      title: 'Why was it lost?',
      options,
      selectedValue: currentReason ?? undefined,
    });
    return reason === undefined ? currentReason : reason;
  }

  const taskClosure = useToastAction(async (lead) => {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Close its open tasks?',
      message: 'They are marked done, and their reminders stop.',
      confirmLabel: 'Close tasks',
      cancelLabel: 'Keep them',
    });
    if (isConfirmed) await completeTasks(lead).unwrap();
  });

  return { pickLossReason, offerToCloseTasks: taskClosure.run };
}
