import { HttpsError } from 'firebase-functions/https';
import { readInactiveProductIds } from '../products/catalogueShards.js';
import { readRecords } from '../readRecords.js';
import { listCurrentEntries } from './indexing/chunks.js';
import { readManifest, runManifestTransaction, updateManifest } from './indexing/manifest.js';
import { requestRefitIfDue } from './indexing/refitRequests.js';
import { loadMatching } from './loadMatching.js';

/** Vectors of another DESCRIPTOR_VERSION are not comparable with a query's, so they need a refit first. */
async function assertCurrentVersion(context, { descriptorVersion }) {
  const { DESCRIPTOR_VERSION } = await loadMatching();
  if (descriptorVersion === DESCRIPTOR_VERSION) return;
  await runManifestTransaction(context, (transactionContext, manifest) => {
    const pendingRefit = requestRefitIfDue(transactionContext, manifest, DESCRIPTOR_VERSION);
    updateManifest(transactionContext, { pendingRefit });
  });
  throw new HttpsError(
    'failed-precondition',
    `descriptorVersion ${descriptorVersion} differs from DESCRIPTOR_VERSION ${DESCRIPTOR_VERSION}`,
    { userMessage: 'Photo search is being updated. Try again later.' },
  );
}

async function readImmutableRecords(context, collectionName, ids, cachedRecords) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));
  const missingIds = ids.filter((id) => !recordsById.has(id));
  for (const record of await readRecords(context, collectionName, missingIds)) {
    recordsById.set(record.id, record);
  }
  return ids.map((id) => recordsById.get(id));
}

async function readIndexState(context, { etag, generation }, cachedState) {
  if (!generation) return { ...cachedState, etag, activeIndex: null };
  const [{ createSearchIndex }, projections, chunks, inactiveProductIds] = await Promise.all([
    loadMatching(),
    readImmutableRecords(context, 'SearchProjection', [generation.projectionId], cachedState.projections),
    readImmutableRecords(context, 'SearchChunk', generation.chunkIds, cachedState.chunks),
    readInactiveProductIds(context),
  ]);
  const entries = listCurrentEntries(chunks).filter(({ productId }) => !inactiveProductIds.has(productId));
  if (entries.length === 0) return { etag, projections, chunks, activeIndex: null };

  const searchIndex = createSearchIndex({ projection: projections[0].projection, entries });
  const productIds = new Set(entries.map(({ productId }) => productId));
  return { etag, projections, chunks, activeIndex: { searchIndex, productIds } };
}

/** One function instance's copy of the stored index. */
export class SearchIndexCache {
  #state = { etag: null, projections: [], chunks: [], activeIndex: null };
  #refreshPromise = null;

  /** Returns { searchIndex, productIds } of the active products, or null if none is indexed. */
  async loadActiveIndex(context) {
    const { etag, generation } = await readManifest(context);
    if (!generation) return null;
    await assertCurrentVersion(context, generation);
    // A refresh in progress may predate etag, so the comparison follows it.
    await this.#refreshPromise;
    if (etag !== this.#state.etag) await (this.#refreshPromise ??= this.#refreshState(context));
    return this.#state.activeIndex;
  }

  /** A read-only transaction still sees the chunks that a concurrent writer deletes, and takes no lock. */
  async #refreshState(context) {
    try {
      this.#state = await runManifestTransaction(
        context,
        (transactionContext, manifest) => readIndexState(transactionContext, manifest, this.#state),
        { readOnly: true },
      );
    } finally {
      this.#refreshPromise = null;
    }
  }
}
