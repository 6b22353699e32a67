import isEqual from 'fast-deep-equal';
import { findRecords } from '../../records.js';
import { saveDescriptorRecords } from './descriptorRecords.js';
import { updateManifest } from './manifest.js';

// The stored features remain, because a search in progress may still read them.
const NO_IMAGE_FIELDS = { descriptors: null };

/** Returns the products whose imageUrls differ from those in their SearchDescriptor. */
export async function listProductsWithChangedImages(context, products) {
  const productIds = products.map(({ id }) => id);
  const records = await findRecords(context, 'SearchDescriptor', productIds, { fieldMask: ['imageUrls'] });
  return products.filter(({ imageUrls }, index) => !isEqual(imageUrls, records[index]?.imageUrls ?? []));
}

/** Skips an image that is missing from the MediaStore, so that one lost file cannot block a refit. */
export async function indexProduct(context, { id, imageUrls }) {
  const { extractProductFeatures } = await import('../matching/index.js');
  const files = await Promise.all(imageUrls.map((url) => context.mediaStore.get(url)));
  const images = files.filter(Boolean).map(({ bytes }) => bytes);
  const fields = images.length > 0 ? await extractProductFeatures(images) : NO_IMAGE_FIELDS;
  await saveDescriptorRecords(context, [{ productId: id, imageUrls, ...fields }]);
}

/** Call after changing a product's `active`: each function instance then rereads the inactive products. */
export function invalidateSearchIndexCaches(context) {
  return context.firestore.runTransaction(async (transaction) => updateManifest({ ...context, transaction }));
}

/** Call after saving products whose imageUrls may have changed. */
export async function updateSearchIndex(context, products) {
  await invalidateSearchIndexCaches(context);
  for (const product of await listProductsWithChangedImages(context, products)) {
    await indexProduct(context, product);
  }
}
