import { useState } from 'react';
import { useAddToQuote } from '../../components/quotes/useAddToQuote.js';
import { useQuoteRoom } from '../../components/quotes/useQuoteRoom.js';
import { AddTileCard } from '../../components/rooms/AddTileCard.js';
import { ComparisonCard } from '../../components/rooms/ComparisonCard.js';
import { useShareRoom } from '../../components/rooms/useShareRoom.js';
import { DetailLayout, ScrollContent, useTabBarClearance } from '../../components/ui/index.js';
import { MAX_COMPARED_TILE_COUNT } from '../../domain/common/limits.js';
import { placeTile } from '../../domain/rooms/designs.js';
import { SCENES } from '../../domain/rooms/scenes/index.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useRecentTiles } from '../../hooks/useRecentTiles.js';

/** route.params are those of the room preview. Shows their design once for each tile that is tried on surfaceId. */
export function CompareScreen({ navigation, route }) {
  const { design, surfaceId } = route.params;
  const scene = SCENES[design.sceneId];
  const surface = scene.surfaces.find(({ id }) => id === surfaceId);
  const initialProductId = design.surfaces[surfaceId]?.productId;
  const [productIds, setProductIds] = useState(initialProductId ? [initialProductId] : []);
  const productsById = useProductsById(productIds);
  const { rememberTile } = useRecentTiles();
  const shareRoom = useShareRoom();
  const addToQuote = useAddToQuote();
  const quoteRoom = useQuoteRoom();
  const paddingBottom = useTabBarClearance();
  const products = productIds.map((id) => productsById.get(id)).filter(Boolean);
  const designs = products.map((product) =>
    product.id === initialProductId ? design : placeTile(design, surfaceId, product),
  );

  function addTile({ id }) {
    rememberTile(id);
    setProductIds((ids) => [...new Set([...ids, id])].slice(0, MAX_COMPARED_TILE_COUNT));
  }

  const removeTile = ({ id }) => setProductIds((ids) => ids.filter((otherId) => otherId !== id));

  return (
    <DetailLayout
      title="Compare"
      subtitle={`${scene.name} ${surface.name.toLowerCase()}`}
      action={{
        icon: 'share-2',
        label: 'Share',
        isDisabled: designs.length === 0,
        onPress: () => shareRoom(designs),
      }}
    >
      <ScrollContent contentStyle={{ paddingBottom }}>
        {products.map((product, index) => (
          <ComparisonCard
            key={product.id}
            design={designs[index]}
            surface={surface}
            product={product}
            onOpen={() => navigation.navigate('RoomPreview', { ...route.params, design: designs[index] })}
            onAddToQuote={() =>
              route.params.quoteRoom ? quoteRoom(designs[index], route.params) : addToQuote(product)
            }
            onRemove={products.length > 1 && (() => removeTile(product))}
          />
        ))}
        {productIds.length < MAX_COMPARED_TILE_COUNT && (
          <AddTileCard productIds={productIds} onAdd={addTile} />
        )}
      </ScrollContent>
    </DetailLayout>
  );
}
