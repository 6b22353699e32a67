import isEqual from 'fast-deep-equal';
import { findRecords } from '../../records.js';
import { importMatching } from '../loadMatching.js';
import { saveDescriptions } from './descriptions.js';
import { updateManifest } from './manifest.js';

// The stored features remain, because a search in progress may still read them.
const EMPTY_DESCRIPTION = { descriptors: null };

/** Returns the products whose imageUrls differ from those that were last described. */
export async function listProductsWithChangedImages(context, products) {
  const productIds = products.map(({ id }) => id);
  const records = await findRecords(context, 'SearchDescriptor', productIds, { fieldMask: ['imageUrls'] });
  return products.filter(({ imageUrls }, index) => !isEqual(imageUrls, records[index]?.imageUrls ?? []));
}

/** Skips an image that is missing from the MediaStore, so that one lost file cannot block a refit. */
export async function indexProduct(context, { id, imageUrls }) {
  const { extractProductFeatures } = await importMatching();
  const files = await Promise.all(imageUrls.map((url) => context.mediaStore.get(url)));
  const images = files.filter(Boolean).map(({ bytes }) => bytes);
  const description = images.length > 0 ? await extractProductFeatures(images) : EMPTY_DESCRIPTION;
  await saveDescriptions(context, [{ productId: id, imageUrls, ...description }]);
}

/**
 * Call after saving products, with those whose images may have changed. A change of `active` needs no entry
 * in products: instances reread the inactive products whenever the manifest's etag changes.
 */
export async function updateSearchIndex(context, products) {
  await context.firestore.runTransaction(async (transaction) => updateManifest({ ...context, transaction }));
  for (const product of await listProductsWithChangedImages(context, products)) {
    await indexProduct(context, product);
  }
}
