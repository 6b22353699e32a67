import { seedSearchIndex } from '../../dev/seed/seedSearchIndex.js';
import { storeProducts } from '../../dev/seed/storeProducts.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { firestore, mediaStore } from './backend.js';

/** Saves and indexes each { product, images } without a background job. Returns the saved products. */
export async function seedIndexedProducts(productInputs) {
  const context = { firestore, mediaStore };
  // A screen test's arguments are cloned, which turns a Buffer into a Uint8Array.
  const inputs = productInputs.map(({ product, images }) => ({
    product,
    images: images.map((bytes) => Buffer.from(bytes)),
  }));
  const products = await storeProducts(context, inputs);
  const inputsWithImages = inputs.filter(({ images }) => images.length > 0);
  if (inputsWithImages.length > 0) await seedSearchIndex(context, inputsWithImages);
  return products;
}

/** Records a pending refit that has no job, so that saving an image starts none. A refit takes a second. */
export async function suspendSearchRefits() {
  await firestore.doc('SearchIndex/manifest').set({ pendingRefit: buildPendingRefit() }, { merge: true });
}

/** Resolves when no refit job is queued or running. A test that can start one must end with it. */
export function waitForSearchRefit() {
  return new Promise((resolve, reject) => {
    const unsubscribe = firestore.collection('SearchRefitRequest').onSnapshot(({ empty }) => {
      if (!empty) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}
