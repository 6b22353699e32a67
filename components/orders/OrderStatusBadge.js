import { Badge } from '../ui/index.js';

const ORDER_STATUS_LABELS = { confirmed: 'Confirmed', cancelled: 'Cancelled' };

export function OrderStatusBadge({ order: { status } }) {
  return <Badge tone={status === 'confirmed' ? 'success' : 'error'} label={ORDER_STATUS_LABELS[status]} />;
}
