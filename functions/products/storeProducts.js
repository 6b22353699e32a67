import { groupProductsByShard } from './catalogueShards.js';
import { storeProductImages } from './productImages.js';
import { writeProducts } from './writeProducts.js';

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

/**
 * The storage step of saveProducts, without the search index update. All shards together can exceed
 * Firestore's transaction size limit, so each commits separately.
 */
export async function storeProducts({ firestore, mediaStore }, productInputs) {
  const products = await Promise.all(productInputs.map((input) => prepareProduct(mediaStore, input)));
  const storedGroups = await Promise.all(
    [...groupProductsByShard(products).values()].map((group) =>
      firestore.runTransaction((transaction) => writeProducts({ firestore, transaction }, group)),
    ),
  );
  const storedProductsById = new Map(storedGroups.flat().map((product) => [product.id, product]));
  return products.map(({ id }) => storedProductsById.get(id));
}
