import { createHash } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { MAX_IMAGE_PIXEL_COUNT } from '../../domain/common/limits.js';

export function calculateContentHash(bytes) {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 16);
}

/** Decodes bytes upright, applies configurePipeline to the sharp instance, and returns the encoded result. */
export async function convertImage(bytes, configurePipeline) {
  // Imported on first use, so that functions without images start faster.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
    return await configurePipeline(image).toBuffer();
  } catch (error) {
    throw new HttpsError('invalid-argument', `Image conversion failed: ${error.message}`, {
      userMessage: `This image can’t be used. Choose a JPEG, PNG or WebP of up to ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels.`,
    });
  }
}

export async function getImageSize(bytes) {
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(bytes).metadata();
  return { width, height };
}

export function limitLongEdge(image, longEdgePx) {
  return image.resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true });
}

export function encodeJpeg(image, quality) {
  return image.flatten({ background: 'white' }).jpeg({ quality });
}

/** Returns a square JPEG of the image's centre. */
export function createThumbnail(bytes, { edgePx = 400, quality = 80 } = {}) {
  return convertImage(bytes, (image) => encodeJpeg(image.resize(edgePx, edgePx, { fit: 'cover' }), quality));
}
