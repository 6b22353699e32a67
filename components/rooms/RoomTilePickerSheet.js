import { formatTileVariant } from '../../domain/common/formatting.js';
import { useSuggestedTiles } from '../../hooks/useSuggestedTiles.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import { ProductSearchSheet } from '../catalogue/ProductSearchSheet.js';
import { Badge } from '../ui/index.js';
import { AreaRate } from './AreaRate.js';

/** Lists the tiles like productId and the recent ones first, and closes with the one that is tapped. */
export function RoomTilePickerSheet({ title = 'Choose a tile', productId, addedProductIds = [], onClose }) {
  const suggestedIds = useSuggestedTiles(productId).map(({ id }) => id);

  function renderProduct(product) {
    const isAdded = addedProductIds.includes(product.id);
    if (isAdded || !product.thumbnailUrl) {
      return (
        <ProductRow
          product={product}
          titleColor="secondaryText"
          trailing={<Badge label={isAdded ? 'Added' : 'No image'} />}
        />
      );
    }
    return (
      <ProductRow
        product={product}
        subtitle={formatTileVariant(product)}
        trailing={<AreaRate product={product} variant="detailStrong" />}
        onPress={() => onClose(product)}
      />
    );
  }

  return (
    <ProductSearchSheet
      title={title}
      pinnedSection={{ title: 'Similar and recent', productIds: suggestedIds }}
      renderProduct={renderProduct}
    />
  );
}
