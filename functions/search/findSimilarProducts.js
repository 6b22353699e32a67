const MAX_SIMILAR_PRODUCT_COUNT = 10;

export async function findSimilarProducts(context, { productId }) {
  const activeIndex = await context.searchIndexCache.findActiveIndex(context);
  if (!activeIndex?.productIds.has(productId)) return { productIds: [] };

  const { listSimilarProductIds } = await import('./matching/index.js');
  return { productIds: listSimilarProductIds(activeIndex.searchIndex, productId, MAX_SIMILAR_PRODUCT_COUNT) };
}
