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
  ConfirmSheet,
  DetailLayout,
  EmptyState,
  List,
  LoadingState,
  MenuSheet,
  RowCard,
  SearchBar,
  Text,
  useAsyncAction,
  useDiscardGuard,
  useOpenSheet,
  useShowToast,
  useToastAction,
} from '../../components/ui/index.js';
import { formatPriceListSummary } from '../../domain/catalogue/priceLists.js';
import { formatCount, formatCurrency } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { useCatalogueSearch } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useSavePriceListMutation } from '../../store/adminApi.js';

const TAB_LABELS = { all: 'All', unpriced: 'No price', changed: 'Changed' };
const ARCHIVE_PROMPT = {
  message: 'Nobody can quote from it until you restore it. Existing quotes keep their prices.',
  confirmLabel: 'Archive',
};

function PriceListEditor({ priceList, navigation }) {
  const showToast = useShowToast();
  const [savePriceList] = useSavePriceListMutation();
  const openSheet = useOpenSheet();
  const { company, currentDate } = useSession();
  const { edits, prices, changedPrices, editPrice, adjustPrices, savePrices } = usePriceEditor(priceList);
  const [tabName, setTabName] = useState('all');
  const { searchText, fieldProps } = useSearchText();
  const { products } = useCatalogueSearch({ searchText });
  const saving = useAsyncAction(savePrices);
  const changeCount = Object.keys(changedPrices).length;
  const unchangedLabel = saving.errorMessage ? 'Save again' : 'No changes';
  const disableDiscardGuard = useDiscardGuard(changeCount > 0);

  const productsByTab = {
    all: products,
    unpriced: products.filter(({ id }) => !prices[id]),
    changed: products.filter(({ id }) => id in changedPrices),
  };
  const countsByTab = { unpriced: productsByTab.unpriced.length, changed: productsByTab.changed.length };

  /** Unsaved edits go to the copy, and not to this list. */
  async function duplicateList() {
    const copy = { ...priceList, id: generateId(), version: 0, name: `Copy of ${priceList.name}` };
    const savedCopy = await openSheet(PriceListDetailsSheet, {
      title: `Duplicate ${priceList.name}`,
      priceList: copy,
      source: { sourceId: priceList.id, adjustments: edits.adjustments, priceChanges: edits.priceChanges },
    });
    if (!savedCopy) return;
    disableDiscardGuard();
    navigation.replace('PriceListEditor', { priceListId: savedCopy.id });
  }

  const archiving = useToastAction(async () => {
    const isArchived = !priceList.isArchived;
    if (
      isArchived &&
      !(await openSheet(ConfirmSheet, { ...ARCHIVE_PROMPT, title: `Archive ${priceList.name}?` }))
    ) {
      return;
    }
    await savePriceList({ id: priceList.id, record: priceList, values: { isArchived } }).unwrap();
    showToast({ message: `${priceList.name} ${isArchived ? 'archived' : 'restored'}` });
  });

  function buildAdjustmentAction(verb, icon) {
    const isFiltered = searchText !== '' || tabName !== 'all';
    const shownIds = productsByTab[tabName].map(({ id }) => id).filter((id) => prices[id]);
    return {
      label: isFiltered ? `${verb} the ${formatCount(shownIds.length, 'price')} shown` : `${verb} all prices`,
      icon,
      isDisabled: shownIds.length === 0,
      onPress: () => adjustPrices(verb, isFiltered ? shownIds : null),
    };
  }

  function openMenu() {
    const actions = [
      {
        label: 'Edit name, currency and dates',
        icon: 'edit-2',
        onPress: () => openSheet(PriceListDetailsSheet, { title: 'Price list', priceList }),
      },
      buildAdjustmentAction('Raise', 'trending-up'),
      buildAdjustmentAction('Lower', 'trending-down'),
      { label: 'Duplicate', icon: 'copy', onPress: duplicateList },
      { label: priceList.isArchived ? 'Restore' : 'Archive', icon: 'archive', onPress: archiving.run },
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

export function PriceListEditorScreen({ navigation, route }) {
  const priceList = usePriceLists().allPriceLists.find(({ id }) => id === route.params.priceListId);
  if (priceList) return <PriceListEditor priceList={priceList} navigation={navigation} />;

  // A reload that started before a copy was saved lacks it until the next one ends.
  return (
    <DetailLayout title="Price list">
      <LoadingState />
    </DetailLayout>
  );
}
