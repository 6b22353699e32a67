import { randomUUID } from 'node:crypto';
import { findRecord } from '../../records.js';

const MANIFEST_DEFAULTS = { descriptorRevision: 0, generation: null, pendingRefit: null };

export async function getManifest(context) {
  return { ...MANIFEST_DEFAULTS, ...(await findRecord(context, 'SearchIndex', 'manifest')) };
}

/** Replaces the given fields. The new etag invalidates the copy of the index in each function instance. */
export function updateManifest({ firestore, transaction }, fields = {}) {
  const data = { ...fields, etag: randomUUID() };
  transaction.set(firestore.doc('SearchIndex/manifest'), data, { mergeFields: Object.keys(data) });
}

/** Runs callback({ ...context, transaction }, manifest). Reading the manifest serializes the index writers. */
export function runManifestTransaction(context, callback, transactionOptions) {
  return context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    return callback(transactionContext, await getManifest(transactionContext));
  }, transactionOptions);
}
