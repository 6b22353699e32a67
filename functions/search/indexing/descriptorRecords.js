import isEqual from 'fast-deep-equal';
import { FieldValue } from 'firebase-admin/firestore';
import { calculateContentHash } from '../../media/images.js';
import { findRecord, findRecords } from '../../records.js';
import { appendEntries, projectEntry } from './chunks.js';
import { runManifestTransaction, updateManifest } from './manifest.js';
import { requestRefitIfDue } from './refitRequests.js';

/** A concurrent save may have replaced the images during the feature extraction. */
async function excludeSupersededRecords(context, records) {
  const productIds = records.map(({ productId }) => productId);
  const products = await findRecords(context, 'Product', productIds);
  return records.filter(({ imageUrls }, index) => isEqual(imageUrls, products[index]?.imageUrls));
}

async function appendRecordEntries(context, generation, records) {
  const { projection } = await findRecord(context, 'SearchProjection', generation.projectionId);
  const entries = await Promise.all(
    records.map(({ productId, descriptors }) => projectEntry(projection, productId, descriptors)),
  );
  return appendEntries(context, generation, entries);
}

/**
 * Stores each { productId, imageUrls, descriptors, features } and its index entry in one transaction, which
 * Firestore limits to 10 MiB. Without a usable projection, the requested refit creates the entries.
 */
export async function saveDescriptorRecords(context, records) {
  const { DESCRIPTOR_VERSION } = await import('../matching/index.js');

  await runManifestTransaction(context, async (transactionContext, manifest) => {
    const { firestore, transaction } = transactionContext;
    const currentRecords = await excludeSupersededRecords(transactionContext, records);
    if (currentRecords.length === 0) return;
    const descriptorRevision = manifest.descriptorRevision + 1;
    const generation =
      manifest.generation?.descriptorVersion === DESCRIPTOR_VERSION
        ? await appendRecordEntries(transactionContext, manifest.generation, currentRecords)
        : manifest.generation;

    for (const { productId, ...fields } of currentRecords) {
      const data = {
        ...fields,
        descriptorVersion: DESCRIPTOR_VERSION,
        descriptorRevision,
        sampleKey: fields.descriptors ? calculateContentHash(productId) : FieldValue.delete(),
      };
      transaction.set(firestore.collection('SearchDescriptor').doc(productId), data, { merge: true });
    }
    const pendingRefit = requestRefitIfDue(
      transactionContext,
      { ...manifest, generation },
      DESCRIPTOR_VERSION,
    );
    updateManifest(transactionContext, { descriptorRevision, generation, pendingRefit });
  });
}

/** Selects the descriptors of the products that have images, in a stable pseudo-random order. */
export function buildDescriptorQuery(firestore) {
  return firestore.collection('SearchDescriptor').orderBy('sampleKey').select('descriptors', 'sampleKey');
}
