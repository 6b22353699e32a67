import { groupProductsByShard, mergeShardProducts } from './catalogueShards.js';
import { storeProductImages } from './productImages.js';

async function prepareProduct(mediaStore, { product, images }) {
  const { id, code, name, brand, finish, sizeMm, colour, boxCoverageM2, piecesPerBox, active } = product;
  const imageFields = await storeProductImages(mediaStore, id, images);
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

function writeShardProducts(firestore, shardId, products) {
  const shardReference = firestore.collection('CatalogueShard').doc(shardId);
  return firestore.runTransaction(async (transaction) => {
    const shardSnapshot = await transaction.get(shardReference);
    transaction.set(shardReference, mergeShardProducts(shardSnapshot.data(), products));
    for (const { id, ...fields } of products)
      transaction.set(firestore.collection('Product').doc(id), fields);
  });
}

/**
 * Saves each { product, images } with one transaction per shard, so a Product and its catalogue entry
 * always agree. images (Buffers) replace the product's images. Returns the saved products in input order.
 */
export async function saveProducts({ firestore, mediaStore }, productInputs) {
  const products = await Promise.all(productInputs.map((input) => prepareProduct(mediaStore, input)));
  const shardGroups = [...groupProductsByShard(products)];
  await Promise.all(shardGroups.map(([shardId, group]) => writeShardProducts(firestore, shardId, group)));
  return products;
}

export async function saveProduct(context, productInput) {
  const [product] = await saveProducts(context, [productInput]);
  return product;
}
