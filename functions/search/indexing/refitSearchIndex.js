import { findRecord } from '../../records.js';
import { buildDescriptorQuery } from './descriptorRecords.js';
import { getManifest, runManifestTransaction, updateManifest } from './manifest.js';
import { publishGeneration } from './publishGeneration.js';
import { indexProduct } from './updateSearchIndex.js';

const MAX_SAMPLE_SIZE = 1500;

/** Each product is committed separately, so the retry after a timeout continues with the rest. */
async function upgradeDescriptors(context, descriptorVersion) {
  const collection = context.firestore.collection('SearchDescriptor');
  const { docs } = await collection.where('descriptorVersion', '!=', descriptorVersion).select().get();
  for (const { id } of docs) await indexProduct(context, await findRecord(context, 'Product', id));
}

/** A projection needs at least one product with images. Returns whether there is none. */
function clearIndexIfEmpty(context) {
  return runManifestTransaction(context, async (transactionContext, { pendingRefit }) => {
    const { empty } = await transactionContext.transaction.get(
      buildDescriptorQuery(context.firestore).limit(1),
    );
    if (empty && pendingRefit) updateManifest(transactionContext, { generation: null, pendingRefit: null });
    return empty;
  });
}

async function runRefit(context, refitId) {
  const { DESCRIPTOR_VERSION, fitProjection } = await import('../matching/index.js');
  await upgradeDescriptors(context, DESCRIPTOR_VERSION);
  if (await clearIndexIfEmpty(context)) return;
  const { docs } = await buildDescriptorQuery(context.firestore).limit(MAX_SAMPLE_SIZE).get();
  const projection = fitProjection(docs.map((snapshot) => snapshot.get('descriptors')));
  await publishGeneration(context, refitId, projection);
}

/** Handles a SearchRefitRequest. A request that is completed or superseded is only deleted. */
export async function refitSearchIndex(context, refitId) {
  const { pendingRefit } = await getManifest(context);
  if (pendingRefit?.id === refitId) await runRefit(context, refitId);
  await context.firestore.collection('SearchRefitRequest').doc(refitId).delete();
}
