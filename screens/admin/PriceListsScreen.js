import { AdminList } from '../../components/admin/AdminList.js';
import { useCreatePriceList } from '../../components/admin/PriceListDetailsSheet.js';
import { Badge, Button, Chevron, EmptyState, IconTile, RowCard } from '../../components/ui/index.js';
import { formatPriceListSummary, isPriceListValid } from '../../domain/catalogue/priceLists.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSession } from '../../hooks/useSession.js';

export function PriceListsScreen({ navigation }) {
  const createPriceList = useCreatePriceList();
  const { currentDate } = useSession();
  const { priceListsQuery, allPriceLists } = usePriceLists();

  const renderPriceList = (priceList) => (
    <RowCard
      title={priceList.name}
      subtitle={formatPriceListSummary(priceList, currentDate)}
      leading={
        <IconTile icon="tag" tone={isPriceListValid(priceList, currentDate) ? 'primary' : 'neutral'} />
      }
      trailing={
        Object.keys(priceList.prices).length > 0 ? <Chevron /> : <Badge tone="warning" label="No prices" />
      }
      onPress={() => navigation.navigate('PriceListEditor', { priceListId: priceList.id })}
    />
  );

  return (
    <AdminList
      title="Price lists"
      query={priceListsQuery}
      items={allPriceLists}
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
