// Files are stored before a Product refers to them and removed afterwards, so a failure breaks no reference.
import { HttpsError } from 'firebase-functions/https';
import { parsePhoto } from '../media/parsePhoto.js';
import { removeObsoleteFile } from '../media/files.js';
import { getRecord } from '../records.js';
import { updateSearchIndex } from '../search/indexing/updateSearchIndex.js';
import {
  assertImageCount,
  buildDerivedImageUrls,
  buildImageFields,
  createGalleryImage,
  putJpeg,
  storeDerivedImages,
} from './productImages.js';
import { writeProducts } from './writeProducts.js';

function getProduct(context, productId) {
  const userMessage = 'This product wasn’t found. Save it and try again.';
  return getRecord(context, 'Product', productId, userMessage);
}

/** Sets imageUrls to getImageUrls(product) in a transaction. Returns { product, previousImageUrls }. */
function updateImageUrls({ firestore }, productId, getImageUrls) {
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const storedProduct = await getProduct(context, productId);
    const product = { ...storedProduct, ...buildImageFields(getImageUrls(storedProduct)) };
    await writeProducts(context, [product]);
    return { product, previousImageUrls: storedProduct.imageUrls };
  });
}

function appendImageUrl(product, imageUrl) {
  const imageUrls = [...new Set([...product.imageUrls, imageUrl])];
  assertImageCount(imageUrls.length);
  return imageUrls;
}

function requireStoredImageUrls(product, imageUrls) {
  if (imageUrls.every((url) => product.imageUrls.includes(url))) return imageUrls;
  throw new HttpsError('failed-precondition', `imageUrls is not a subset of those of Product ${product.id}`, {
    userMessage: 'This product’s images have changed. Open it again.',
  });
}

async function prepareFirstImage(mediaStore, url) {
  const file = await mediaStore.get(url);
  if (!file) {
    throw new HttpsError('not-found', `No file exists at ${url}`, {
      userMessage: 'The image that would come first is missing. Remove it and add it again.',
    });
  }
  await storeDerivedImages(mediaStore, { bytes: file.bytes, url });
}

/** Keeps both thumbnails, because orders refer to them. */
async function removeImageFiles(mediaStore, imageUrls) {
  const fileUrls = imageUrls.flatMap((url) => [url, buildDerivedImageUrls(url).slideUrl]);
  await Promise.all(fileUrls.map((url) => removeObsoleteFile(mediaStore, url)));
}

/** Appends an image unless the product has it. Returns { imageUrls, thumbnailUrl }. */
export async function addProductImage(context, { productId, imageBase64 }) {
  const image = await createGalleryImage(productId, await parsePhoto(imageBase64));
  const getImageUrls = (product) => appendImageUrl(product, image.url);
  // Also checked before the upload, so that a rejected request leaves no file.
  getImageUrls(await getProduct(context, productId));
  await putJpeg(context.mediaStore, image);
  // A concurrent removal can make any new image the first.
  await storeDerivedImages(context.mediaStore, image);

  const { product } = await updateImageUrls(context, productId, getImageUrls);
  await updateSearchIndex(context, [product]);
  return buildImageFields(product.imageUrls);
}

/** Reorders or removes stored images. Returns { imageUrls, thumbnailUrl }. */
export async function setProductImages(context, { productId, imageUrls }) {
  const getImageUrls = (product) => requireStoredImageUrls(product, imageUrls);
  const [firstImageUrl] = getImageUrls(await getProduct(context, productId));
  if (firstImageUrl) await prepareFirstImage(context.mediaStore, firstImageUrl);

  const { product, previousImageUrls } = await updateImageUrls(context, productId, getImageUrls);
  const removedImageUrls = previousImageUrls.filter((url) => !imageUrls.includes(url));
  await removeImageFiles(context.mediaStore, removedImageUrls);
  await updateSearchIndex(context, [product]);
  return buildImageFields(imageUrls);
}
