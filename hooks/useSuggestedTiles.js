import { useFindSimilarProductsQuery } from '../store/catalogueApi.js';
import { useProductsById } from './useCatalogue.js';
import { useRecentTiles } from './useRecentTiles.js';

/** Returns the active products with an image that resemble productId (which may be null), then the recent ones. */
export function useSuggestedTiles(productId) {
  const productsById = useProductsById();
  const { recentProductIds } = useRecentTiles();
  const { currentData: similarIds = [] } = useFindSimilarProductsQuery(productId, { skip: !productId });

  return [...new Set([...similarIds, ...recentProductIds])]
    .map((id) => productsById.get(id))
    .filter((product) => product?.active && product.thumbnailUrl);
}
