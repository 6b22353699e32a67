import { importMatching } from './loadMatching.js';

const MAX_SIMILAR_PRODUCT_COUNT = 10;

export async function findSimilarProducts(context, { productId }) {
  const activeIndex = await context.searchIndexCache.findActiveIndex(context);
  if (!activeIndex?.productIds.has(productId)) return { productIds: [] };

  const { findSimilarProductIds } = await importMatching();
  return { productIds: findSimilarProductIds(activeIndex.searchIndex, productId, MAX_SIMILAR_PRODUCT_COUNT) };
}
