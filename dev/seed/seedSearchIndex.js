import { findRecords } from '../../functions/records.js';
import { listProductsWithChangedImages } from '../../functions/search/indexing/updateSearchIndex.js';
import { buildSearchIndex } from './buildSearchIndex.js';
import { getDescription, getProjection } from './searchCache.js';

/** Indexes each stored { product, images }. A product whose images were saved since keeps its entry. */
export async function seedSearchIndex(context, productInputs) {
  const descriptionsById = new Map();
  for (const { product, images } of productInputs) {
    descriptionsById.set(product.id, await getDescription(images));
  }
  const projection = await getProjection([...descriptionsById.values()]);

  const products = await findRecords(context, 'Product', [...descriptionsById.keys()]);
  const unindexedProducts = await listProductsWithChangedImages(context, products);
  const descriptions = unindexedProducts.map(({ id, imageUrls }) => ({
    productId: id,
    imageUrls,
    ...descriptionsById.get(id),
  }));
  await buildSearchIndex(context, { descriptions, projection });
}
