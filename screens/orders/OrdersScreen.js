import { useState } from 'react';
import { useOwnerFilter } from '../../components/account/useOwnerFilter.js';
import { ExportSheet } from '../../components/exports/ExportSheet.js';
import { usePickPeriod } from '../../components/forms/usePickPeriod.js';
import { OrderCard } from '../../components/orders/OrderCard.js';
import {
  Chip,
  ChipBar,
  ChipTabs,
  DetailLayout,
  EmptyState,
  PagedList,
  SearchBar,
  useOpenSheet,
} from '../../components/ui/index.js';
import { formatPeriod } from '../../domain/orders/periods.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useListOrdersInfiniteQuery } from '../../store/orderApi.js';

const FILTER_LABELS = {
  confirmed: 'Confirmed',
  toDeliver: 'To deliver',
  balanceDue: 'Balance due',
  cancelled: 'Cancelled',
};

const EMPTY_STATES = {
  confirmed: { icon: 'package', title: 'No orders yet', message: 'Convert an approved quote to create one.' },
  toDeliver: {
    icon: 'truck',
    title: 'Nothing to deliver',
    message: 'Orders stay here until they are marked delivered.',
  },
  balanceDue: {
    icon: 'check-circle',
    title: 'No balance due',
    message: 'Orders stay here until they are paid in full.',
  },
  cancelled: {
    icon: 'package',
    title: 'No cancelled orders',
    message: 'Orders that are cancelled move here.',
  },
};

export function OrdersScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const pickPeriod = usePickPeriod();
  const { currentDate } = useSession();
  const [filterName, setFilterName] = useState('confirmed');
  const [period, setPeriod] = useState(null);
  const { searchText, fieldProps, clearSearch } = useSearchText();
  const { ownerId, ownerChip } = useOwnerFilter();
  const ordersQuery = useListOrdersInfiniteQuery({ ownerId, filterName, searchText, period });
  const periodLabel = formatPeriod(period, currentDate);

  async function changePeriod() {
    const choice = await pickPeriod(period);
    if (choice) setPeriod(choice.period);
  }

  function clearCriteria() {
    clearSearch();
    setPeriod(null);
  }

  const emptyState =
    searchText || period ? (
      <EmptyState
        icon="search"
        title="No orders match"
        message={`Nothing under ${FILTER_LABELS[filterName]}. Try other words, dates or another tab.`}
        action={{ label: 'Clear', onPress: clearCriteria }}
      />
    ) : (
      <EmptyState
        {...EMPTY_STATES[filterName]}
        action={{ label: 'Go to Quotes', onPress: () => navigation.navigate('QuotesTab') }}
      />
    );

  return (
    <DetailLayout
      title="Orders"
      action={{
        icon: 'download',
        label: 'Export',
        onPress: () => openSheet(ExportSheet, { kind: 'orders', ownerId, period }),
      }}
    >
      <SearchBar label="Search orders" placeholder="Number, client or site" {...fieldProps} />
      <ChipBar>
        {ownerChip}
        <Chip
          label={periodLabel}
          aria-label={`Period: ${periodLabel}`}
          isSelected={period !== null}
          hasMenu
          onPress={changePeriod}
        />
        <ChipTabs labelsByValue={FILTER_LABELS} value={filterName} onChange={setFilterName} />
      </ChipBar>
      <PagedList
        key={filterName}
        query={ordersQuery}
        renderItem={(order) => <OrderCard order={order} />}
        emptyState={emptyState}
      />
    </DetailLayout>
  );
}
