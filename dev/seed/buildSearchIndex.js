import { splitIntoChunks } from '../../domain/common/arrays.js';
import { saveDescriptorRecords } from '../../functions/search/indexing/descriptorRecords.js';
import { runManifestTransaction, updateManifest } from '../../functions/search/indexing/manifest.js';
import { publishGeneration } from '../../functions/search/indexing/publishGeneration.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';

const RECORDS_PER_TRANSACTION = 20;

/** Runs the refit's steps in this process. Its pendingRefit keeps the background job from being requested. */
export async function buildSearchIndex(context, { descriptorRecords, projection }) {
  const pendingRefit = buildPendingRefit();
  await runManifestTransaction(context, (transactionContext) =>
    updateManifest(transactionContext, { pendingRefit }),
  );
  for (const batch of splitIntoChunks(descriptorRecords, RECORDS_PER_TRANSACTION)) {
    await saveDescriptorRecords(context, batch);
  }
  await publishGeneration(context, pendingRefit.id, projection);
}
