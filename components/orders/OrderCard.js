import { useNavigation } from '@react-navigation/native';
import { formatCalendarDate, formatPrice, joinDetails } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { SalesDocumentCard } from '../quotes/SalesDocumentCard.js';
import { Badge } from '../ui/index.js';

function formatPendingDelivery({ dispatchedOn, deliveryDate }) {
  if (dispatchedOn) return `Dispatched ${formatCalendarDate(dispatchedOn, 'd MMM')}`;
  return deliveryDate ? `Deliver ${formatCalendarDate(deliveryDate, 'd MMM')}` : 'To deliver';
}

/** The card's note says what is still open. */
export function OrderCard({ order }) {
  const navigation = useNavigation();
  const { locale } = useSession().company;
  const note = joinDetails(
    order.isToDeliver && formatPendingDelivery(order),
    order.hasBalanceDue && `${formatPrice(order.balanceDue, order.currency, locale)} due`,
  );

  return (
    <SalesDocumentCard
      record={order}
      note={note || null}
      badge={<Badge label={formatCalendarDate(order.confirmedOn)} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
