import { HttpsError } from 'firebase-functions/https';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../domain/limits.js';
import {
  buildPrintThumbnailPath,
  buildProductImagePath,
  buildSlideImagePath,
  buildThumbnailPath,
} from '../../domain/mediaPaths.js';
import {
  calculateContentHash,
  convertImage,
  createThumbnail,
  encodeJpeg,
  limitLongEdge,
} from '../media/images.js';
import { createSlideImage } from './createSlideImage.js';

const LONG_EDGE_PX = 2000;
// A quote embeds up to 100 of these, and is shared over mobile data.
const PRINT_THUMBNAIL_OPTIONS = { edgePx: 128, quality: 70 };

function createGalleryImage(bytes) {
  return convertImage(bytes, (image) => encodeJpeg(limitLongEdge(image, LONG_EDGE_PX), 85));
}

/** Stores images and the smaller copies of the first one. Returns { imageUrls, thumbnailUrl }. */
export async function storeProductImages(mediaStore, productId, images) {
  if (images.length > MAX_PRODUCT_IMAGE_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `images.length ${images.length} exceeds MAX_PRODUCT_IMAGE_COUNT`,
      {
        userMessage: `A product can have up to ${MAX_PRODUCT_IMAGE_COUNT} images.`,
      },
    );
  }
  if (images.length === 0) return { imageUrls: [], thumbnailUrl: null };

  async function putJpeg(bytes, mediaPath) {
    const { url } = await mediaStore.put({ bytes, contentType: 'image/jpeg' }, mediaPath);
    return url;
  }

  const galleryImages = await Promise.all(images.map(createGalleryImage));
  const thumbnail = await createThumbnail(galleryImages[0]);
  const printThumbnail = await createThumbnail(thumbnail, PRINT_THUMBNAIL_OPTIONS);
  const slideImage = await createSlideImage(galleryImages[0]);

  const imageUrls = await Promise.all(
    galleryImages.map((bytes) =>
      putJpeg(bytes, buildProductImagePath(productId, calculateContentHash(bytes))),
    ),
  );
  const thumbnailUrl = await putJpeg(thumbnail, buildThumbnailPath(imageUrls[0]));
  await putJpeg(printThumbnail, buildPrintThumbnailPath(thumbnailUrl));
  await putJpeg(slideImage, buildSlideImagePath(imageUrls[0]));
  return { imageUrls, thumbnailUrl };
}
