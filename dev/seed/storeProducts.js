import { pickFields } from '../../domain/common/changes.js';
import { groupProductsByShard } from '../../functions/products/catalogueShards.js';
import { PRODUCT_FIELDS } from '../../functions/products/productFields.js';
import {
  assertImageCount,
  buildImageFields,
  createGalleryImage,
  putJpeg,
  storeDerivedImages,
} from '../../functions/products/productImages.js';
import { writeProducts } from '../../functions/products/writeProducts.js';

/** Stores images and the smaller copies of the first one. Returns { imageUrls, thumbnailUrl }. */
export async function storeProductImages(mediaStore, productId, images) {
  assertImageCount(images.length);
  const galleryImages = await Promise.all(images.map((bytes) => createGalleryImage(productId, bytes)));
  await Promise.all(galleryImages.map((image) => putJpeg(mediaStore, image)));
  if (galleryImages.length > 0) await storeDerivedImages(mediaStore, galleryImages[0]);
  return buildImageFields(galleryImages.map(({ url }) => url));
}

async function prepareProduct(mediaStore, { product, images }) {
  const imageFields = images && (await storeProductImages(mediaStore, product.id, images));
  return { ...pickFields(product, ['id', ...Object.keys(PRODUCT_FIELDS)]), ...imageFields };
}

/**
 * Stores each { product, images } without indexing it, and returns the products in input order. images (Buffers)
 * is optional. All shards together can exceed Firestore's transaction size limit, so each commits separately.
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
