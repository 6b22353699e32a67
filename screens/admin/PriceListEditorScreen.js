import { useState } from 'react';
import { PriceListDetailsSheet } from '../../components/admin/PriceListDetailsSheet.js';
import { usePriceEditor } from '../../components/admin/usePriceEditor.js';
import { Thumbnail } from '../../components/media/MediaImage.js';
import {
  ActionBar,
  Badge,
  Button,
  ChipBar,
  ChipTabs,
  DetailLayout,
  EmptyState,
  List,
  MenuSheet,
  RowCard,
  SearchBar,
  Text,
  useAsyncAction,
  useDiscardGuard,
  useOpenSheet,
} from '../../components/ui/index.js';
import { formatPriceListSummary } from '../../domain/catalogue/priceLists.js';
import { formatCount, formatCurrency } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { useCatalogueSearch } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';

const TAB_LABELS = { all: 'All', unpriced: 'No price', changed: 'Changed' };

export function PriceListEditorScreen({ route }) {
  const openSheet = useOpenSheet();
  const { company, currentDate } = useSession();
  const priceList = usePriceLists().priceLists.find(({ id }) => id === route.params.priceListId);
  const { edits, prices, changedPrices, editPrice, adjustAll, savePrices } = usePriceEditor(priceList);
  const [tabName, setTabName] = useState('all');
  const { searchText, fieldProps } = useSearchText();
  const { products } = useCatalogueSearch({ searchText });
  const saving = useAsyncAction(savePrices);
  const changeCount = Object.keys(changedPrices).length;
  const unchangedLabel = saving.errorMessage ? 'Save again' : 'No changes';
  useDiscardGuard(changeCount > 0);

  const productsByTab = {
    all: products,
    unpriced: products.filter(({ id }) => !prices[id]),
    changed: products.filter(({ id }) => id in changedPrices),
  };
  const countsByTab = { unpriced: productsByTab.unpriced.length, changed: productsByTab.changed.length };

  function duplicateList() {
    const copy = { ...priceList, id: generateId(), version: 0, name: `Copy of ${priceList.name}` };
    openSheet(PriceListDetailsSheet, {
      title: 'Duplicate price list',
      priceList: copy,
      source: { sourceId: priceList.id, adjustments: edits.adjustments, priceChanges: edits.priceChanges },
    });
  }

  function openMenu() {
    const actions = [
      {
        label: 'Edit name, currency and dates',
        icon: 'edit-2',
        onPress: () => openSheet(PriceListDetailsSheet, { title: 'Price list', priceList }),
      },
      { label: 'Raise all prices', icon: 'trending-up', onPress: () => adjustAll('Raise all prices', '') },
      { label: 'Lower all prices', icon: 'trending-down', onPress: () => adjustAll('Lower all prices', '-') },
      { label: 'Duplicate', icon: 'copy', onPress: duplicateList },
    ];
    openSheet(MenuSheet, { title: priceList.name, actions });
  }

  function renderProduct(product) {
    const price = prices[product.id] ? (
      <Text variant="bodyStrong" color={product.id in changedPrices ? 'primary' : 'text'}>
        {formatCurrency(prices[product.id], priceList.currency, company.locale)}
      </Text>
    ) : (
      <Badge tone="warning" label="No price" />
    );
    return (
      <RowCard
        title={product.name}
        subtitle={product.code}
        leading={<Thumbnail url={product.thumbnailUrl} size={44} />}
        trailing={price}
        onPress={() => editPrice(product)}
      />
    );
  }

  return (
    <DetailLayout
      title={priceList.name}
      subtitle={formatPriceListSummary(priceList, currentDate)}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openMenu }}
    >
      <SearchBar label="Search prices" placeholder="Name, code or size" {...fieldProps} />
      <ChipBar>
        <ChipTabs
          labelsByValue={TAB_LABELS}
          countsByValue={countsByTab}
          value={tabName}
          onChange={setTabName}
        />
      </ChipBar>
      <List
        key={tabName}
        items={productsByTab[tabName]}
        renderItem={renderProduct}
        gap="sm"
        emptyState={<EmptyState icon="tag" title="No products here" message="Try another tab or search." />}
      />
      <ActionBar errorMessage={saving.errorMessage}>
        <Button
          label={changeCount > 0 ? `Save ${formatCount(changeCount, 'change')}` : unchangedLabel}
          fill
          // After a failure, saving no changes still makes the server reject the earlier request.
          isDisabled={changeCount === 0 && !saving.errorMessage}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      </ActionBar>
    </DetailLayout>
  );
}
