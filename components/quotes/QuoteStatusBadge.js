import { getQuoteStatus, QUOTE_STATUS_LABELS } from '../../domain/quotes/quoteStatus.js';
import { useSession } from '../../hooks/useSession.js';
import { Badge } from '../ui/index.js';

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'info',
  approved: 'success',
  ordered: 'success',
  rejected: 'error',
  expired: 'warning',
};

export function QuoteStatusBadge({ quote, canceledLabel = 'Order cancelled' }) {
  const status = getQuoteStatus(quote, useSession().currentDate);
  if (quote.orderCancelledAt) return <Badge label={canceledLabel} tone="error" />;
  return <Badge label={QUOTE_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
