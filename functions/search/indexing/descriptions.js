import isEqual from 'fast-deep-equal';
import { FieldValue } from 'firebase-admin/firestore';
import { calculateContentHash } from '../../media/images.js';
import { findRecord, findRecords } from '../../records.js';
import { importMatching } from '../loadMatching.js';
import { appendEntries } from './chunks.js';
import { runManifestTransaction, updateManifest } from './manifest.js';
import { projectEntry } from './projectEntry.js';
import { requestRefitIfDue } from './refitRequests.js';

/** A concurrent save may have replaced the images while they were being described. */
async function excludeSupersededDescriptions(context, descriptions) {
  const productIds = descriptions.map(({ productId }) => productId);
  const products = await findRecords(context, 'Product', productIds);
  return descriptions.filter(({ imageUrls }, index) => isEqual(imageUrls, products[index]?.imageUrls));
}

async function appendDescriptions(context, generation, descriptions) {
  const { projection } = await findRecord(context, 'SearchProjection', generation.projectionId);
  const entries = await Promise.all(
    descriptions.map(({ productId, descriptors }) => projectEntry(projection, productId, descriptors)),
  );
  return appendEntries(context, generation, entries);
}

/**
 * Stores each { productId, imageUrls, descriptors, features } and its index entry in one transaction, which
 * Firestore limits to 10 MiB. Without a usable projection, the requested refit creates the entries.
 */
export async function saveDescriptions(context, descriptions) {
  const { DESCRIPTOR_VERSION } = await importMatching();

  await runManifestTransaction(context, async (transactionContext, manifest) => {
    const { firestore, transaction } = transactionContext;
    const currentDescriptions = await excludeSupersededDescriptions(transactionContext, descriptions);
    if (currentDescriptions.length === 0) return;
    const descriptorRevision = manifest.descriptorRevision + 1;
    const generation =
      manifest.generation?.descriptorVersion === DESCRIPTOR_VERSION
        ? await appendDescriptions(transactionContext, manifest.generation, currentDescriptions)
        : manifest.generation;

    for (const { productId, ...fields } of currentDescriptions) {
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
