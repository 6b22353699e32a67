import { findRecords } from '../../functions/records.js';
import { listProductsWithChangedImages } from '../../functions/search/indexing/updateSearchIndex.js';
import { buildSearchIndex } from './buildSearchIndex.js';
import { getProductFeatures, getProjection } from './searchCache.js';

/** Indexes each stored { product, images }. A product whose images were saved since keeps its entry. */
export async function seedSearchIndex(context, productInputs) {
  const featuresByProductId = new Map();
  for (const { product, images } of productInputs) {
    featuresByProductId.set(product.id, await getProductFeatures(images));
  }
  const projection = await getProjection([...featuresByProductId.values()]);

  const products = await findRecords(context, 'Product', [...featuresByProductId.keys()]);
  const unindexedProducts = await listProductsWithChangedImages(context, products);
  const descriptorRecords = unindexedProducts.map(({ id, imageUrls }) => ({
    productId: id,
    imageUrls,
    ...featuresByProductId.get(id),
  }));
  await buildSearchIndex(context, { descriptorRecords, projection });
}
