import { HttpsError } from 'firebase-functions/https';
import { readInactiveProductIds } from '../products/catalogueShards.js';
import { readRecords } from '../readRecords.js';
import { listCurrentEntries } from './indexing/chunks.js';
import { readManifest, runManifestTransaction, updateManifest } from './indexing/manifest.js';
import { isRefitRunning, requestRefitIfDue } from './indexing/refitRequests.js';
import { loadMatching } from './loadMatching.js';

async function requestUpgradeIfOutdated(context, { generation, pendingRefit }) {
  const { DESCRIPTOR_VERSION } = await loadMatching();
  if (generation.descriptorVersion === DESCRIPTOR_VERSION || isRefitRunning(pendingRefit)) return;
  await runManifestTransaction(context, (transactionContext, manifest) =>
    updateManifest(transactionContext, {
      pendingRefit: requestRefitIfDue(transactionContext, manifest, DESCRIPTOR_VERSION),
    }),
  );
}

async function assertSearchableVersion({ descriptorVersion }) {
  const { DESCRIPTOR_FORMATS } = await loadMatching();
  if (descriptorVersion in DESCRIPTOR_FORMATS) return;
  throw new HttpsError(
    'failed-precondition',
    `descriptorVersion ${descriptorVersion} is not in DESCRIPTOR_FORMATS`,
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
  async loadActiveIndex(context) {
    const manifest = await readManifest(context);
    const { etag, generation } = manifest;
    if (!generation) return null;
    await requestUpgradeIfOutdated(context, manifest);
    await assertSearchableVersion(generation);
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
