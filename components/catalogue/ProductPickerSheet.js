import { useState } from 'react';
import { toggleValue } from '../../domain/common/arrays.js';
import { formatCount } from '../../domain/common/formatting.js';
import { useCatalogueSearch, useProductsById } from '../../hooks/useCatalogue.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import {
  Button,
  CheckMark,
  EmptyState,
  FULL_LIST_HEIGHT,
  List,
  QueryBoundary,
  SearchField,
  Sheet,
} from '../ui/index.js';
import { FilterChips, NO_FILTERS } from './FilterChips.js';
import { ProductRow } from './ProductRow.js';

/**
 * Closes with up to maxCount products, in selection order.
 * validateProduct(product) returns why a product cannot be chosen, or null.
 */
export function ProductPickerSheet({ validateProduct, maxCount, onClose }) {
  const [selectedIds, setSelectedIds] = useState([]);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { searchText, fieldProps } = useSearchText();
  const { productsQuery, catalogueIndex, products } = useCatalogueSearch({ searchText, filters });
  const productsById = useProductsById();
  const isOverLimit = selectedIds.length > maxCount;

  function renderProduct(product) {
    const validationError = validateProduct(product);
    if (validationError) {
      return <ProductRow product={product} titleColor="secondaryText" subtitle={validationError} />;
    }
    const isChecked = selectedIds.includes(product.id);
    return (
      <ProductRow
        role="checkbox"
        aria-checked={isChecked}
        product={product}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => setSelectedIds((ids) => toggleValue(ids, product.id))}
      />
    );
  }

  const addButton = (
    <Button
      label={
        selectedIds.length === 0 ? 'Choose products' : `Add ${formatCount(selectedIds.length, 'product')}`
      }
      fill
      isDisabled={selectedIds.length === 0 || isOverLimit}
      onPress={() => onClose(selectedIds.map((id) => productsById.get(id)))}
    />
  );

  return (
    <Sheet
      title="Add products"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search products" placeholder="Name, code or size" {...fieldProps} />}
      hasUnsavedInput={selectedIds.length > 1}
      errorMessage={isOverLimit && `There is room for ${formatCount(maxCount, 'more product')}.`}
      footer={addButton}
    >
      <FilterChips
        catalogueIndex={catalogueIndex}
        searchText={searchText}
        filters={filters}
        onChange={setFilters}
      />
      <QueryBoundary query={productsQuery} isCompact>
        {() => (
          <List
            items={products}
            renderItem={renderProduct}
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
