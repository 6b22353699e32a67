import { randomUUID } from 'node:crypto';
import { findRecord } from '../../records.js';

// Firestore's limit is 1 MiB per document.
const MAX_CHUNK_SIZE_BYTES = 1_000_000;
const ENTRY_OVERHEAD_BYTES = 64;

/** Returns a chunk entry. descriptors, and so vectors, are null for a product whose images were removed. */
export async function projectEntry(projection, productId, descriptors) {
  const { projectProduct } = await import('../matching/index.js');
  return { productId, vectors: descriptors && projectProduct(projection, descriptors) };
}

/** Returns [{ id, entries }] with the { productId, vectors } entries in their original order. */
export function packChunks(entries) {
  const chunks = [];
  let availableBytes = 0;
  for (const entry of entries) {
    const sizeBytes = ENTRY_OVERHEAD_BYTES + entry.productId.length + (entry.vectors?.length ?? 0);
    if (sizeBytes > availableBytes) {
      chunks.push({ id: randomUUID(), entries: [] });
      availableBytes = MAX_CHUNK_SIZE_BYTES;
    }
    chunks.at(-1).entries.push(entry);
    availableBytes -= sizeBytes;
  }
  return chunks;
}

/**
 * Appends entries in context.transaction and returns the updated generation. The last chunk is replaced and
 * not edited, so a reader can cache chunks by ID.
 */
export async function appendEntries(context, generation, entries) {
  if (entries.length === 0) return generation;
  const { firestore, transaction } = context;
  const collection = firestore.collection('SearchChunk');
  const lastChunkId = generation.chunkIds.at(-1);
  const lastChunk = lastChunkId && (await findRecord(context, 'SearchChunk', lastChunkId));
  const chunks = packChunks([...(lastChunk?.entries ?? []), ...entries]);

  if (lastChunk) transaction.delete(collection.doc(lastChunkId));
  for (const chunk of chunks) {
    transaction.set(collection.doc(chunk.id), {
      generationNumber: generation.number,
      entries: chunk.entries,
    });
  }
  return {
    ...generation,
    chunkIds: [...generation.chunkIds.slice(0, -1), ...chunks.map(({ id }) => id)],
    entryCount: generation.entryCount + entries.length,
  };
}

/** Returns the last entry of each product, unless its vectors are null, which marks a removal. */
export function listCurrentEntries(chunks) {
  const entries = chunks.flatMap((chunk) => chunk.entries);
  const entriesByProductId = new Map(entries.map((entry) => [entry.productId, entry]));
  return [...entriesByProductId.values()].filter(({ vectors }) => vectors);
}
