import { DEMO_PRODUCTS } from '../../dev/seed/demoProducts.js';
import { listTileImages } from '../../dev/tiles/tileImageCache.js';
import { createThumbnail } from '../../functions/media/images.js';
import { callFunction } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';

const DEMO_PRODUCT_IDS = {
  marble: 'verde-alpi',
  oak: 'natural-oak',
  terrazzo: 'terrazzo-rosso',
  zellige: 'zellige-lagoon',
};

export async function getTileImage(material) {
  const { imageSpecs } = DEMO_PRODUCTS.find(({ id }) => id === DEMO_PRODUCT_IDS[material]);
  const [image] = await listTileImages([imageSpecs[0]]);
  return createThumbnail(image);
}

/** Returns one { product, images } per material, with the material as the product's ID. */
export function buildProductInputs(...materials) {
  return Promise.all(
    materials.map(async (id) => ({ product: buildProduct({ id }), images: [await getTileImage(id)] })),
  );
}

export async function searchProductIds(material, user) {
  const imageBase64 = (await getTileImage(material)).toString('base64');
  const { matches } = await callFunction('matchTile', { imageBase64 }, user);
  return matches.map(({ productId }) => productId);
}
