import { formatPrice } from '../../domain/formatting.js';
import { getUnitPrice } from '../../domain/priceLists.js';
import { useCatalogueSearch } from '../../hooks/useCatalogue.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import {
  Badge,
  EmptyState,
  FULL_LIST_HEIGHT,
  List,
  QueryBoundary,
  SearchField,
  Sheet,
  Text,
} from '../ui/index.js';
import { ProductRow } from './ProductRow.js';

/** Closes with the chosen product. A product with no price in priceList cannot be chosen. */
export function ProductPickerSheet({ priceList, onClose }) {
  const { locale } = useSession().company;
  const { searchText, fieldProps } = useSearchText();
  const { productsQuery, products } = useCatalogueSearch({ searchText });

  function renderProduct(product) {
    const unitPrice = getUnitPrice(priceList, product.id);
    if (unitPrice === null) {
      return (
        <ProductRow
          product={product}
          subtitle={`No price in ${priceList.name}`}
          trailing={<Badge label="Unavailable" />}
        />
      );
    }
    const price = <Text variant="detailStrong">{formatPrice(unitPrice, priceList.currency, locale)}</Text>;
    return <ProductRow product={product} trailing={price} onPress={() => onClose(product)} />;
  }

  return (
    <Sheet
      title="Add product"
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search products" placeholder="Name, code or size" {...fieldProps} />}
    >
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
                message="Try another name, code or size."
                isCompact
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
