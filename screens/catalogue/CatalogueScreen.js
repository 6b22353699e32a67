import { useState } from 'react';
import { SetupChecklist } from '../../components/admin/SetupChecklist.js';
import { CorrectionNotice, FilterChips, NO_FILTERS } from '../../components/catalogue/FilterChips.js';
import { GridToolbar } from '../../components/catalogue/GridToolbar.js';
import { ProductGrid } from '../../components/catalogue/ProductGrid.js';
import { useAddToQuote } from '../../components/quotes/useAddToQuote.js';
import {
  BrandHeader,
  CollapsingHeaderScreen,
  Column,
  EmptyState,
  IconButton,
  ListItem,
  Notice,
  QueryBoundary,
  RefreshErrorNotice,
  ScrollContent,
  SearchField,
  useHeaderCollapse,
  useRefreshControl,
  useTabBarClearance,
} from '../../components/ui/index.js';
import { formatCount } from '../../domain/common/formatting.js';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { useCatalogueSearch } from '../../hooks/useCatalogue.js';
import { usePriceLists } from '../../hooks/usePriceLists.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';

function formatMatchCount(matchCount, productCount) {
  const totalLabel = formatCount(productCount, 'product');
  return matchCount === productCount ? totalLabel : `${matchCount} of ${totalLabel}`;
}

export function CatalogueScreen({ navigation }) {
  const { user, company } = useSession();
  const tabBarClearance = useTabBarClearance();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { searchText, fieldProps, clearSearch } = useSearchText();
  const [sortOrder, setSortOrder] = useState('relevance');
  const { priceListsQuery, selectedPriceList: priceList } = usePriceLists();
  const search = { searchText, filters, sortOrder, priceList, areaUnit: useAreaUnit().areaUnit };
  const { productsQuery, catalogueIndex, products, correctedText } = useCatalogueSearch(search);
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const refreshControl = useRefreshControl(() =>
    Promise.all([productsQuery.refetch(), priceListsQuery.refetch()]),
  );
  const addToQuote = useStableCallback(useAddToQuote());
  const openProduct = useStableCallback(({ id }) => navigation.navigate('ProductDetail', { productId: id }));
  const productCount = catalogueIndex.products.length;

  function clearFilters() {
    setFilters(NO_FILTERS);
    clearSearch();
  }

  if (isSuperAdmin(user) && productsQuery.data?.length === 0) {
    return (
      <Column fill>
        <BrandHeader title="Catalogue" subtitle="No products yet" />
        <ScrollContent contentStyle={{ paddingBottom: tabBarClearance }}>
          <SetupChecklist />
        </ScrollContent>
      </Column>
    );
  }

  const emptyState =
    productCount === 0 ? (
      <EmptyState
        icon="grid"
        title="No products yet"
        message="Your company’s range appears here once an admin adds it."
      />
    ) : (
      <EmptyState
        icon="search"
        title="No products match these filters"
        message="Try fewer words or filters."
        action={{ label: 'Clear', onPress: clearFilters }}
      />
    );

  return (
    <CollapsingHeaderScreen
      title="Catalogue"
      action={{ label: 'Decks', icon: 'layers', onPress: () => navigation.navigate('Decks') }}
      subtitle={productsQuery.data ? formatMatchCount(products.length, productCount) : 'Tiles and surfaces'}
      isCollapsed={isCollapsed}
      headerContent={
        <SearchField
          label="Search the catalogue"
          placeholder="Name, code, size or use"
          trailing={
            <IconButton
              icon="camera"
              label="Search by photo"
              variant="tinted"
              onPress={() => navigation.navigate('VisualSearch')}
            />
          }
          {...fieldProps}
        />
      }
    >
      <FilterChips catalogueIndex={catalogueIndex} search={search} onChange={setFilters} />
      <CorrectionNotice correctedText={correctedText} />
      <QueryBoundary query={productsQuery} skeleton="grid">
        {() => (
          <>
            <RefreshErrorNotice query={productsQuery} />
            {priceListsQuery.isError && (
              <ListItem gap="sm">
                <Notice
                  message="Prices didn’t load."
                  action={{ label: 'Reload prices', onPress: () => priceListsQuery.refetch() }}
                />
              </ListItem>
            )}
            {isSuperAdmin(user) && company.name === '' && (
              <ListItem gap="sm">
                <Notice
                  tone="warning"
                  message="Quotes have no letterhead yet."
                  action={{ label: 'Set it up', onPress: () => navigation.navigate('CompanySettings') }}
                />
              </ListItem>
            )}
            <ProductGrid
              products={products}
              search={search}
              priceList={priceList}
              header={
                priceList && products.length > 0 ? (
                  <GridToolbar priceList={priceList} sortOrder={sortOrder} onChangeSortOrder={setSortOrder} />
                ) : null
              }
              onScroll={onScroll}
              emptyState={emptyState}
              refreshControl={refreshControl}
              onPress={openProduct}
              onAddToQuote={addToQuote}
            />
          </>
        )}
      </QueryBoundary>
    </CollapsingHeaderScreen>
  );
}
