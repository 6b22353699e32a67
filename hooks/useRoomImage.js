import { useListProductsQuery } from '../store/catalogueApi.js';
import { useRenderRoomQuery } from '../store/roomApi.js';
import { useProductsById } from './useCatalogue.js';

/** Returns the query of design's picture, whose data is { uri, missingImageProductIds }. */
export function useRoomImage(design) {
  const { isLoading: isCatalogueLoading } = useListProductsQuery();
  const productsById = useProductsById();
  // The picture also depends on each product's images, size and finish.
  const productVersions = Object.values(design.surfaces).map(
    ({ productId }) => productsById.get(productId)?.version,
  );

  return useRenderRoomQuery({ design, productVersions }, { skip: isCatalogueLoading });
}
