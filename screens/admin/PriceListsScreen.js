import { AdminList } from '../../components/admin/AdminList.js';
import { PriceListDetailsSheet } from '../../components/admin/PriceListDetailsSheet.js';
import { Badge, Button, EmptyState, IconTile, RowCard, useOpenSheet } from '../../components/ui/index.js';
import { formatPriceListSummary, isPriceListValid } from '../../domain/catalogue/priceLists.js';
import { formatCount } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';

export function PriceListsScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const { currentDate } = useSession();
  const { priceListsQuery, priceLists } = usePriceLists();

  function createPriceList() {
    const currency = priceLists[0]?.currency ?? '';
    const priceList = {
      id: generateId(),
      version: 0,
      name: '',
      currency,
      validFrom: currentDate,
      validTo: null,
      prices: {},
    };
    openSheet(PriceListDetailsSheet, { title: 'New price list', priceList });
  }

  const renderPriceList = (priceList) => (
    <RowCard
      title={priceList.name}
      subtitle={formatPriceListSummary(priceList, currentDate)}
      leading={
        <IconTile icon="tag" tone={isPriceListValid(priceList, currentDate) ? 'primary' : 'neutral'} />
      }
      trailing={<Badge label={formatCount(Object.keys(priceList.prices).length, 'price')} />}
      onPress={() => navigation.navigate('PriceListEditor', { priceListId: priceList.id })}
    />
  );

  return (
    <AdminList
      title="Price lists"
      query={priceListsQuery}
      items={priceLists}
      renderItem={renderPriceList}
      emptyState={
        <EmptyState
          icon="tag"
          title="No price lists yet"
          message="Create one, then type or import its prices."
        />
      }
      buttons={<Button label="New price list" icon="plus" fill onPress={createPriceList} />}
    />
  );
}
