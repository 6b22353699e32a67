import { groupProductsByShard } from '../../functions/products/catalogueShards.js';
import {
  assertImageCount,
  buildImageFields,
  createGalleryImage,
  putJpeg,
  storeDerivedImages,
} from '../../functions/products/productImages.js';
import { writeProducts } from '../../functions/products/writeProducts.js';
import { updateSearchIndex } from '../../functions/search/indexing/updateSearchIndex.js';

/** Stores images and the smaller copies of the first one. Returns { imageUrls, thumbnailUrl }. */
export async function storeProductImages(mediaStore, productId, images) {
  assertImageCount(images.length);
  const galleryImages = await Promise.all(images.map((bytes) => createGalleryImage(productId, bytes)));
  await Promise.all(galleryImages.map((image) => putJpeg(mediaStore, image)));
  if (galleryImages.length > 0) await storeDerivedImages(mediaStore, galleryImages[0]);
  return buildImageFields(galleryImages.map(({ url }) => url));
}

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

/**
 * Saves each { product, images } and updates the search index. images (Buffers) replace the product's images;
 * without images, the product keeps those it has. Returns the saved products in input order.
 */
export async function saveProducts(context, productInputs) {
  const products = await storeProducts(context, productInputs);
  const productsWithReplacedImages = products.filter((_, index) => productInputs[index].images);
  await updateSearchIndex(context, productsWithReplacedImages);
  return products;
}
