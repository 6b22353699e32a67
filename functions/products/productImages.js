import { HttpsError } from 'firebase-functions/https';
import { MAX_PRODUCT_IMAGE_COUNT } from '../../domain/common/limits.js';
import {
  buildPrintThumbnailPath,
  buildProductImagePath,
  buildSlideImagePath,
  buildThumbnailPath,
} from '../../domain/media/mediaPaths.js';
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

export function assertImageCount(imageCount) {
  if (imageCount <= MAX_PRODUCT_IMAGE_COUNT) return;
  throw new HttpsError(
    'invalid-argument',
    `imageCount ${imageCount} exceeds MAX_PRODUCT_IMAGE_COUNT ${MAX_PRODUCT_IMAGE_COUNT}`,
    {
      userMessage: `A product can have up to ${MAX_PRODUCT_IMAGE_COUNT} images.`,
    },
  );
}

/** Returns { bytes, url }. The same sourceBytes always give the same url. */
export async function createGalleryImage(productId, sourceBytes) {
  const bytes = await convertImage(sourceBytes, (image) =>
    encodeJpeg(limitLongEdge(image, LONG_EDGE_PX), 85),
  );
  return { bytes, url: buildProductImagePath(productId, calculateContentHash(bytes)) };
}

export function putJpeg(mediaStore, { bytes, url }) {
  return mediaStore.put({ bytes, contentType: 'image/jpeg' }, url);
}

export function buildDerivedImageUrls(imageUrl) {
  const thumbnailUrl = buildThumbnailPath(imageUrl);
  return {
    thumbnailUrl,
    printUrl: buildPrintThumbnailPath(thumbnailUrl),
    slideUrl: buildSlideImagePath(imageUrl),
  };
}

/** Stores the smaller copies that a product's first image needs. */
export async function storeDerivedImages(mediaStore, { bytes, url }) {
  const { thumbnailUrl, printUrl, slideUrl } = buildDerivedImageUrls(url);
  const thumbnail = await createThumbnail(bytes);
  const derivedImages = [
    { url: thumbnailUrl, bytes: thumbnail },
    { url: printUrl, bytes: await createThumbnail(thumbnail, PRINT_THUMBNAIL_OPTIONS) },
    { url: slideUrl, bytes: await createSlideImage(bytes) },
  ];
  await Promise.all(derivedImages.map((image) => putJpeg(mediaStore, image)));
}

export function buildImageFields(imageUrls) {
  return { imageUrls, thumbnailUrl: imageUrls.length > 0 ? buildThumbnailPath(imageUrls[0]) : null };
}
