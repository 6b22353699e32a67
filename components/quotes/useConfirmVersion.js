import { formatCurrency } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { ConfirmSheet, useOpenSheet } from '../ui/index.js';
import { formatNewerVersion } from './detail/NewerVersionNotice.js';

/**
 * Returns confirmVersion(quote, confirmLabel), which resolves with true if the user continues with quote.
 * A client may return to a superseded version, so the user first sees the newer one's number and total.
 */
export function useConfirmVersion() {
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;

  return async function confirmVersion({ supersededBy, amountPayable, currency, clientName }, confirmLabel) {
    if (!supersededBy) return true;
    return openSheet(ConfirmSheet, {
      title: 'There is a newer version',
      message: `This quote (${formatCurrency(amountPayable, currency, locale)}) was superseded by ${formatNewerVersion(supersededBy, locale)}. Continue only if ${clientName} chose this earlier one.`,
      confirmLabel,
    });
  };
}
