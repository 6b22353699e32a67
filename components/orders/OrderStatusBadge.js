import { Badge } from '../ui/index.js';

export function OrderStatusBadge({ order }) {
  return order.status === 'confirmed' ? (
    <Badge tone="success" label="Confirmed" />
  ) : (
    <Badge tone="error" label="Cancelled" />
  );
}
