import { HttpsError } from 'firebase-functions/https';
import { listInactiveProductIds } from '../products/catalogueShards.js';
import { findRecords } from '../records.js';
import { listCurrentEntries } from './indexing/chunks.js';
import { getManifest, runManifestTransaction, updateManifest } from './indexing/manifest.js';
import { isRefitRunning, requestRefitIfDue } from './indexing/refitRequests.js';

function requestUpgrade(context, descriptorVersion) {
  return runManifestTransaction(context, (transactionContext, manifest) =>
    updateManifest(transactionContext, {
      pendingRefit: requestRefitIfDue(transactionContext, manifest, descriptorVersion),
    }),
  );
}

/** Throws if the stored index has another descriptorVersion, after requesting the refit that rebuilds it. */
async function requireCurrentVersion(context, { generation, pendingRefit }) {
  const { DESCRIPTOR_VERSION } = await import('./matching/index.js');
  if (generation.descriptorVersion === DESCRIPTOR_VERSION) return;
  if (!isRefitRunning(pendingRefit)) await requestUpgrade(context, DESCRIPTOR_VERSION);
  throw new HttpsError(
    'failed-precondition',
    `descriptorVersion ${generation.descriptorVersion} differs from DESCRIPTOR_VERSION ${DESCRIPTOR_VERSION}`,
    { userMessage: 'Photo search is being updated. Try again later.' },
  );
}

async function listImmutableRecords(context, collectionName, ids, cachedRecords) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));
  const missingIds = ids.filter((id) => !recordsById.has(id));
  for (const record of await findRecords(context, collectionName, missingIds)) {
    recordsById.set(record.id, record);
  }
  return ids.map((id) => recordsById.get(id));
}

async function getIndexState(context, { etag, generation }, cachedState) {
  if (!generation) return { ...cachedState, etag, activeIndex: null };
  const [{ createSearchIndex }, projections, chunks, inactiveProductIds] = await Promise.all([
    import('./matching/index.js'),
    listImmutableRecords(context, 'SearchProjection', [generation.projectionId], cachedState.projections),
    listImmutableRecords(context, 'SearchChunk', generation.chunkIds, cachedState.chunks),
    listInactiveProductIds(context),
  ]);
  const entries = listCurrentEntries(chunks).filter(({ productId }) => !inactiveProductIds.has(productId));
  if (entries.length === 0) return { etag, projections, chunks, activeIndex: null };

  const searchIndex = createSearchIndex({
    projection: projections[0].projection,
    entries,
    descriptorVersion: generation.descriptorVersion,
  });
  const productIds = new Set(entries.map(({ productId }) => productId));
  return { etag, projections, chunks, activeIndex: { searchIndex, productIds } };
}

/** One function instance's copy of the stored index. */
export class SearchIndexCache {
  #state = { etag: null, projections: [], chunks: [], activeIndex: null };
  #refreshPromise = null;

  /** Returns { searchIndex, productIds } of the active products, or null if none is indexed. */
  async findActiveIndex(context) {
    const manifest = await getManifest(context);
    const { etag, generation } = manifest;
    if (!generation) return null;
    await requireCurrentVersion(context, manifest);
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
        (transactionContext, manifest) => getIndexState(transactionContext, manifest, this.#state),
        { readOnly: true },
      );
    } finally {
      this.#refreshPromise = null;
    }
  }
}
