import { randomUUID } from 'node:crypto';
import { appendEntries, packChunks, projectEntry } from './chunks.js';
import { buildDescriptorQuery } from './descriptorRecords.js';
import { getManifest, runManifestTransaction, updateManifest } from './manifest.js';
import { requestRefitIfDue } from './refitRequests.js';

async function projectSnapshots(projection, snapshots) {
  const entries = [];
  for await (const snapshot of snapshots) {
    entries.push(await projectEntry(projection, snapshot.id, snapshot.get('descriptors')));
  }
  return entries;
}

/** Writes one document per request, because a whole generation exceeds Firestore's request limit. */
async function writeGeneration(firestore, generationNumber, projection) {
  const { DESCRIPTOR_VERSION } = await import('../matching/index.js');
  // Streamed, because the descriptors of a full catalogue do not fit in memory.
  const entries = await projectSnapshots(projection, buildDescriptorQuery(firestore).stream());
  const chunks = packChunks(entries);
  const projectionId = randomUUID();
  await firestore.collection('SearchProjection').doc(projectionId).set({ generationNumber, projection });
  for (const chunk of chunks) {
    await firestore.collection('SearchChunk').doc(chunk.id).set({ generationNumber, entries: chunk.entries });
  }
  return {
    number: generationNumber,
    descriptorVersion: DESCRIPTOR_VERSION,
    projectionId,
    chunkIds: chunks.map(({ id }) => id),
    entryCount: entries.length,
    fittedProductCount: entries.length,
  };
}

/** Also appends the products described since startRevision. Returns false if refitId is no longer pending. */
function switchGeneration(context, { refitId, startRevision, nextGeneration, projection }) {
  const changesQuery = context.firestore
    .collection('SearchDescriptor')
    .where('descriptorRevision', '>', startRevision)
    .select('descriptors');

  return runManifestTransaction(context, async (transactionContext, manifest) => {
    if (manifest.pendingRefit?.id !== refitId) return false;
    const { docs } = await transactionContext.transaction.get(changesQuery);
    const entries = await projectSnapshots(projection, docs);
    const generation = await appendEntries(transactionContext, nextGeneration, entries);
    const pendingRefit = requestRefitIfDue(
      transactionContext,
      { generation, pendingRefit: null },
      generation.descriptorVersion,
    );
    // A generation's number is its startRevision, and the next generation's must be greater.
    const descriptorRevision = manifest.descriptorRevision + 1;
    updateManifest(transactionContext, { descriptorRevision, generation, pendingRefit });
    return true;
  });
}

/** Includes the documents of earlier jobs that failed or ran twice. */
async function deleteGenerationsBefore(firestore, generationNumber) {
  for (const collectionName of ['SearchChunk', 'SearchProjection']) {
    const query = firestore.collection(collectionName).where('generationNumber', '<', generationNumber);
    const { docs } = await query.select().get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

/** Projects every product with projection and switches to the result, provided that refitId is pending. */
export async function publishGeneration(context, refitId, projection) {
  const { pendingRefit, descriptorRevision: startRevision } = await getManifest(context);
  if (pendingRefit?.id !== refitId) return;
  const nextGeneration = await writeGeneration(context.firestore, startRevision, projection);
  const isSwitched = await switchGeneration(context, { refitId, startRevision, nextGeneration, projection });
  if (isSwitched) await deleteGenerationsBefore(context.firestore, nextGeneration.number);
}
