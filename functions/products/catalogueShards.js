import { createHash } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { groupBy } from '../../domain/common/arrays.js';
import { listRecords } from '../records.js';

const SHARD_COUNT = 32;
// Firestore limits a document to 1,048,576 bytes, including its name and other fields.
const MAX_SHARD_SIZE_BYTES = 1_048_000;

function getShardId(productId) {
  const shardIndex = createHash('sha256').update(productId).digest()[0] % SHARD_COUNT;
  return String(shardIndex).padStart(2, '0');
}

function parseShardProducts(shard) {
  return JSON.parse(shard.productsJson);
}

function serializeShardEntries(entries) {
  const productsJson = JSON.stringify(entries);
  const sizeBytes = Buffer.byteLength(productsJson);
  if (sizeBytes <= MAX_SHARD_SIZE_BYTES) return productsJson;
  throw new HttpsError(
    'failed-precondition',
    `sizeBytes ${sizeBytes} exceeds MAX_SHARD_SIZE_BYTES ${MAX_SHARD_SIZE_BYTES}`,
    {
      userMessage:
        'The catalogue has too much text. Shorten product names, brands, finishes, colours or tags.',
    },
  );
}

/** Returns a Map from shard ID to the products that belong to that shard. */
export function groupProductsByShard(products) {
  return groupBy(products, ({ id }) => getShardId(id));
}

/** Returns the shard document with products added or replaced. shard is null before its first write. */
export function mergeShardProducts(shard, products) {
  const entries = shard ? parseShardProducts(shard) : [];
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const product of products) entriesById.set(product.id, { ...product, imageUrls: undefined });
  const mergedEntries = [...entriesById.values()];
  return {
    productsJson: serializeShardEntries(mergedEntries),
    hasInactiveProducts: mergedEntries.some(({ active }) => !active),
    version: (shard?.version ?? 0) + 1,
  };
}

/** Returns bytes, or throws unless products fit in their shards. Of two products with one ID, the later counts. */
export function calculateLargestShardSize(products) {
  const shards = [...groupProductsByShard(products).values()].map((group) => mergeShardProducts(null, group));
  return Math.max(...shards.map(({ productsJson }) => Buffer.byteLength(productsJson)));
}

/** Returns every product without its imageUrls. In a transaction, this blocks all other product writes. */
export async function listCatalogueProducts(context) {
  const shards = await listRecords(context, context.firestore.collection('CatalogueShard'));
  return shards.flatMap(parseShardProducts);
}

/** Returns a Set, at a cost of at most SHARD_COUNT reads. */
export async function listInactiveProductIds(context) {
  const query = context.firestore.collection('CatalogueShard').where('hasInactiveProducts', '==', true);
  const entries = (await listRecords(context, query)).flatMap(parseShardProducts);
  return new Set(entries.filter(({ active }) => !active).map(({ id }) => id));
}
