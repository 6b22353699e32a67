import { splitIntoChunks } from '../../domain/common/arrays.js';
import { saveDescriptions } from '../../functions/search/indexing/descriptions.js';
import { runManifestTransaction, updateManifest } from '../../functions/search/indexing/manifest.js';
import { publishGeneration } from '../../functions/search/indexing/publishGeneration.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';

const DESCRIPTIONS_PER_TRANSACTION = 20;

/** Runs the refit's steps in this process. Its pendingRefit keeps the background job from being requested. */
export async function buildSearchIndex(context, { descriptions, projection }) {
  const pendingRefit = buildPendingRefit();
  await runManifestTransaction(context, (transactionContext) =>
    updateManifest(transactionContext, { pendingRefit }),
  );
  for (const batch of splitIntoChunks(descriptions, DESCRIPTIONS_PER_TRANSACTION)) {
    await saveDescriptions(context, batch);
  }
  await publishGeneration(context, pendingRefit.id, projection);
}
