import { findRecords } from '../records.js';
import { writeRevisedRecords } from '../revisions.js';
import { groupProductsByShard, mergeShardProducts } from './catalogueShards.js';

const NEW_PRODUCT_FIELDS = {
  imageUrls: [],
  nonFaceImageUrls: [],
  tags: [],
  thumbnailUrl: null,
  weightKgPerBox: null,
  version: 1,
};

/** Completes each product that has no imageUrls with the image fields of its stored Product. */
async function addStoredImageFields(context, products) {
  const productIds = products.filter(({ imageUrls }) => !imageUrls).map(({ id }) => id);
  const records = await findRecords(context, 'Product', productIds, {
    fieldMask: ['imageUrls', 'thumbnailUrl'],
  });
  const recordsById = new Map(productIds.map((id, index) => [id, records[index]]));
  return products.map((product) => ({
    ...NEW_PRODUCT_FIELDS,
    ...recordsById.get(product.id),
    ...product,
  }));
}

/**
 * Writes each Product and its catalogue entry in context.transaction, so that the two agree. Call it after the
 * transaction's other reads and before its other writes. Returns the products with their image fields.
 */
export async function writeProducts(context, products) {
  const { firestore, transaction } = context;
  const completeProducts = await addStoredImageFields(context, products);
  const productsByShardId = groupProductsByShard(completeProducts);
  const shardIds = [...productsByShardId.keys()];
  const shards = await findRecords(context, 'CatalogueShard', shardIds);

  const mergedShards = shardIds.map((id, index) => ({
    ...mergeShardProducts(shards[index], productsByShardId.get(id)),
    id,
  }));
  writeRevisedRecords(context, 'CatalogueShard', mergedShards);
  for (const { id, ...fields } of completeProducts) {
    transaction.set(firestore.collection('Product').doc(id), fields);
  }
  return completeProducts;
}
