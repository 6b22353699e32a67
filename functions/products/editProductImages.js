// Each function changes the stored list of images, can be repeated, and returns the product.
// Files are stored before a Product refers to them and removed afterwards, so a failure breaks no reference.
import { HttpsError } from 'firebase-functions/https';
import { removeObsoleteFile } from '../media/files.js';
import { parsePhoto } from '../media/parsePhoto.js';
import { getRecord } from '../records.js';
import { requireVersion } from '../requests/versions.js';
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

async function getExpectedProduct(context, { productId, expectedVersion }) {
  const product = await getRecord(
    context,
    'Product',
    productId,
    'This product wasn’t found. Save it and try again.',
  );
  requireVersion('Product', product, expectedVersion);
  return product;
}

/** Checks the version again, because files were transferred after the caller read the product. */
async function saveImages(context, request, imageChanges) {
  const { firestore } = context;
  const [product] = await firestore.runTransaction(async (transaction) => {
    const storedProduct = await getExpectedProduct({ firestore, transaction }, request);
    const { imageUrls, nonFaceImageUrls } = { ...storedProduct, ...imageChanges };
    const changes = {
      ...buildImageFields(imageUrls),
      nonFaceImageUrls: imageUrls.filter((url) => nonFaceImageUrls.includes(url)),
      version: storedProduct.version + 1,
    };
    return writeProducts({ firestore, transaction }, [{ ...storedProduct, ...changes }]);
  });
  await updateSearchIndex(context, [product]);
  return product;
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

/** Appends an image unless the product has it. */
export async function addProductImage(context, request) {
  const product = await getExpectedProduct(context, request);
  const image = await createGalleryImage(product.id, await parsePhoto(request.imageBase64));
  const imageUrls = [...new Set([...product.imageUrls, image.url])];
  assertImageCount(imageUrls.length);
  await putJpeg(context.mediaStore, image);
  if (imageUrls[0] === image.url) await storeDerivedImages(context.mediaStore, image);
  return saveImages(context, request, { imageUrls });
}

async function getProductWithImage(context, request) {
  const product = await getExpectedProduct(context, request);
  if (product.imageUrls.includes(request.imageUrl)) return product;
  throw new HttpsError('failed-precondition', `Product ${product.id} has no imageUrl ${request.imageUrl}`, {
    userMessage: 'This image was deleted on another device.',
  });
}

export async function setFirstProductImage(context, request) {
  const { imageUrls } = await getProductWithImage(context, request);
  await prepareFirstImage(context.mediaStore, request.imageUrl);
  return saveImages(context, request, { imageUrls: [...new Set([request.imageUrl, ...imageUrls])] });
}

export async function setProductImageFace(context, request) {
  const { imageUrl, isFace } = request;
  const product = await getProductWithImage(context, request);
  const otherUrls = product.nonFaceImageUrls.filter((url) => url !== imageUrl);
  return saveImages(context, request, { nonFaceImageUrls: isFace ? otherUrls : [...otherUrls, imageUrl] });
}

/** Keeps the image's thumbnails, because sent quotes and orders refer to them. */
export async function removeProductImage(context, request) {
  const { imageUrl } = request;
  const { imageUrls } = await getExpectedProduct(context, request);
  const remainingUrls = imageUrls.filter((url) => url !== imageUrl);
  if (imageUrls[0] === imageUrl && remainingUrls.length > 0) {
    await prepareFirstImage(context.mediaStore, remainingUrls[0]);
  }
  const product = await saveImages(context, request, { imageUrls: remainingUrls });
  if (imageUrls.includes(imageUrl)) {
    const fileUrls = [imageUrl, buildDerivedImageUrls(imageUrl).slideUrl];
    await Promise.all(fileUrls.map((url) => removeObsoleteFile(context.mediaStore, url)));
  }
  return product;
}
