import { useState } from 'react';
import { useCatalogueSearch } from '../../hooks/useCatalogue.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import {
  EmptyState,
  FULL_LIST_HEIGHT,
  List,
  QueryBoundary,
  SearchField,
  SectionHeader,
  Sheet,
} from '../ui/index.js';
import { CorrectionNotice, FilterChips, NO_FILTERS } from './FilterChips.js';

/**
 * A sheet that searches and filters the catalogue. With pinnedSection, { title, productIds }, the
 * matching products among those come first.
 */
export function ProductSearchSheet({ renderProduct, pinnedSection, ...sheetProps }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { searchText, fieldProps } = useSearchText();
  const search = { searchText, filters };
  const { productsQuery, catalogueIndex, products, correctedText } = useCatalogueSearch(search);
  const pinnedIds = new Set(pinnedSection?.productIds);
  const pinnedProducts = products.filter(({ id }) => pinnedIds.has(id));
  const hasSections = pinnedProducts.length > 0;

  const renderItem = (product, index) => (
    <>
      {hasSections && index === 0 && <SectionHeader title={pinnedSection.title} />}
      {hasSections && index === pinnedProducts.length && <SectionHeader title="Catalogue" />}
      {renderProduct(product)}
    </>
  );

  return (
    <Sheet
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search products" placeholder="Name, code, size or use" {...fieldProps} />}
      {...sheetProps}
    >
      <FilterChips catalogueIndex={catalogueIndex} search={search} onChange={setFilters} />
      <CorrectionNotice correctedText={correctedText} />
      <QueryBoundary query={productsQuery} isCompact>
        {() => (
          <List
            items={
              hasSections ? [...pinnedProducts, ...products.filter(({ id }) => !pinnedIds.has(id))] : products
            }
            renderItem={renderItem}
            isInSheet
            emptyState={
              <EmptyState
                icon="search"
                title="No products match"
                message="Try fewer words or filters."
                isCompact
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
