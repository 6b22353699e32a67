import { LRUCache } from 'lru-cache';
import { listFaceUrls } from '../../domain/catalogue/productFaces.js';
import { BYTES_PER_MEGABYTE } from '../../domain/common/limits.js';
import { createTileTexture } from './tileTexture.js';

const MAX_CACHE_SIZE_BYTES = 96 * BYTES_PER_MEGABYTE;

/** Resolves to undefined, which the cache does not store, if product has no face whose file exists. */
async function createProductTexture(mediaStore, product) {
  const files = await Promise.all(listFaceUrls(product).map((url) => mediaStore.get(url)));
  const images = files.filter(Boolean).map((file) => file.bytes);
  if (images.length === 0) return undefined;
  return createTileTexture({ images, sizeMm: product.sizeMm, finish: product.finish });
}

const textureCache = new LRUCache({
  maxSize: MAX_CACHE_SIZE_BYTES,
  sizeCalculation: (texture) => texture.sizeBytes,
  fetchMethod: (key, staleValue, { context }) => createProductTexture(context.mediaStore, context.product),
  // Otherwise the eviction of a pending entry fails the request that is waiting for it.
  ignoreFetchAbort: true,
});

/** Returns null for a product with no face. A URL names its image's content, so a replaced image has a new key. */
export async function findTileTexture(mediaStore, product) {
  const key = JSON.stringify([listFaceUrls(product), product.sizeMm.w, product.sizeMm.h, product.finish]);
  return (await textureCache.fetch(key, { context: { mediaStore, product } })) ?? null;
}
