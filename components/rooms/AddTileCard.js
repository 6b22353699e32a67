import { formatTileVariant } from '../../domain/common/formatting.js';
import { useSuggestedTiles } from '../../hooks/useSuggestedTiles.js';
import { Thumbnail } from '../media/MediaImage.js';
import { Button, Card, Row, SecondaryText, Touchable, useOpenSheet } from '../ui/index.js';
import { RoomTilePickerSheet } from './RoomTilePickerSheet.js';

const MAX_SUGGESTION_COUNT = 5;

/** Offers a tile to compare with those of productIds. */
export function AddTileCard({ productIds, onAdd }) {
  const openSheet = useOpenSheet();
  const suggestions = useSuggestedTiles(productIds[0]).filter(({ id }) => !productIds.includes(id));

  async function pickTile() {
    const product = await openSheet(RoomTilePickerSheet, {
      title: 'Add a tile',
      productId: productIds[0],
      addedProductIds: productIds,
    });
    if (product) onAdd(product);
  }

  return (
    <Card>
      <SecondaryText>See up to three tiles in the same room.</SecondaryText>
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((product) => (
            <Touchable
              key={product.id}
              aria-label={`Compare with ${product.name}, ${formatTileVariant(product)}`}
              onPress={() => onAdd(product)}
            >
              <Thumbnail url={product.thumbnailUrl} />
            </Touchable>
          ))}
        </Row>
      )}
      <Button label="Add a tile" icon="plus" variant="tinted" onPress={pickTile} />
    </Card>
  );
}
