import { useState } from 'react';
import { useOwnerFilter } from '../../components/account/useOwnerFilter.js';
import { ORDER_STATUS_LABELS } from '../../components/orders/OrderStatusBadge.js';
import { SalesDocumentCard } from '../../components/quotes/SalesDocumentCard.js';
import { Badge, ChipBar, ChipTabs, DetailLayout, EmptyState, PagedList } from '../../components/ui/index.js';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { useListOrdersInfiniteQuery } from '../../store/orderApi.js';

const EMPTY_STATES = {
  confirmed: { title: 'No orders yet', message: 'Convert an approved quote to create one.' },
  cancelled: { title: 'No cancelled orders', message: 'Orders that are cancelled move here.' },
};

export function OrdersScreen({ navigation }) {
  const { timeZone } = useSession().company;
  const [status, setStatus] = useState('confirmed');
  const { ownerId, ownerChip } = useOwnerFilter();
  const ordersQuery = useListOrdersInfiniteQuery({ ownerId, status });

  const renderOrder = (order) => (
    <SalesDocumentCard
      record={order}
      badge={<Badge label={formatCalendarDate(getCalendarDate(order.confirmedAt, timeZone))} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );

  return (
    <DetailLayout title="Orders">
      <ChipBar>
        {ownerChip}
        <ChipTabs labelsByValue={ORDER_STATUS_LABELS} value={status} onChange={setStatus} />
      </ChipBar>
      <PagedList
        key={status}
        query={ordersQuery}
        renderItem={renderOrder}
        emptyState={
          <EmptyState
            icon="package"
            {...EMPTY_STATES[status]}
            action={{ label: 'Go to Quotes', onPress: () => navigation.navigate('QuotesTab') }}
          />
        }
      />
    </DetailLayout>
  );
}
