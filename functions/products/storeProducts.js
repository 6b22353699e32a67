import { readRecords } from '../readRecords.js';
import { groupProductsByShard, mergeShardProducts } from './catalogueShards.js';
import { storeProductImages } from './productImages.js';

async function prepareProduct(mediaStore, { product, images }) {
  const { id, code, name, brand, finish, sizeMm, colour, boxCoverageM2, piecesPerBox, active } = product;
  const imageFields = images && (await storeProductImages(mediaStore, id, images));
  return {
    id,
    code,
    name,
    brand,
    finish,
    sizeMm,
    colour,
    boxCoverageM2,
    piecesPerBox,
    active,
    ...imageFields,
  };
}

/** Completes each product that has no image fields with those of its stored Product. */
async function addStoredImageFields(context, products) {
  const productIds = products.filter(({ imageUrls }) => !imageUrls).map(({ id }) => id);
  const records = await readRecords(context, 'Product', productIds, {
    fieldMask: ['imageUrls', 'thumbnailUrl'],
  });
  const recordsById = new Map(productIds.map((id, index) => [id, records[index]]));
  return products.map((product) => ({
    imageUrls: [],
    thumbnailUrl: null,
    ...recordsById.get(product.id),
    ...product,
  }));
}

/** Writes products of one shard and their catalogue entries in context.transaction. */
export async function writeShardProducts(context, shardId, preparedProducts) {
  const { firestore, transaction } = context;
  const shardReference = firestore.collection('CatalogueShard').doc(shardId);
  const shardSnapshot = await transaction.get(shardReference);
  const products = await addStoredImageFields(context, preparedProducts);
  transaction.set(shardReference, mergeShardProducts(shardSnapshot.data(), products));
  for (const { id, ...fields } of products) transaction.set(firestore.collection('Product').doc(id), fields);
  return products;
}

/**
 * The storage step of saveProducts, without the search index update. One transaction per shard keeps a
 * Product and its catalogue entry in agreement.
 */
export async function storeProducts({ firestore, mediaStore }, productInputs) {
  const products = await Promise.all(productInputs.map((input) => prepareProduct(mediaStore, input)));
  const storedGroups = await Promise.all(
    [...groupProductsByShard(products)].map(([shardId, group]) =>
      firestore.runTransaction((transaction) =>
        writeShardProducts({ firestore, transaction }, shardId, group),
      ),
    ),
  );
  const storedProductsById = new Map(storedGroups.flat().map((product) => [product.id, product]));
  return products.map(({ id }) => storedProductsById.get(id));
}
