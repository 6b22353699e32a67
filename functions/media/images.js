import { createHash } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { MAX_IMAGE_PIXEL_COUNT } from '../../domain/common/limits.js';

// sharp decodes four images at once, and a pixel takes up to 8 bytes.
const MAX_BUFFERED_PIXEL_COUNT = 16_000_000;
const MAX_STREAMED_WIDTH_PX = 10_000;

export function calculateContentHash(bytes) {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 16);
}

function throwUnusableImageError(error) {
  throw new HttpsError('invalid-argument', `Image conversion failed: ${error.message}`, {
    userMessage: `This image can’t be used. Choose a JPEG, PNG or WebP of up to ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels.`,
  });
}

/** A baseline JPEG and a non-interlaced PNG are decoded a few hundred rows at a time. Others are held whole. */
function requireBoundedMemory({ format, isProgressive, width, height }) {
  const isStreamed = !isProgressive && format !== 'webp' && width <= MAX_STREAMED_WIDTH_PX;
  if (isStreamed || width * height <= MAX_BUFFERED_PIXEL_COUNT) return;
  throw new HttpsError(
    'invalid-argument',
    `A ${format} of ${width} × ${height} exceeds MAX_BUFFERED_PIXEL_COUNT ${MAX_BUFFERED_PIXEL_COUNT}`,
    {
      userMessage: `This image is too large for its format. Reduce it to ${MAX_BUFFERED_PIXEL_COUNT / 1e6} megapixels.`,
    },
  );
}

/** Decodes bytes upright, applies configurePipeline to the sharp instance, and returns the encoded result. */
export async function convertImage(bytes, configurePipeline) {
  // Imported on first use, so that functions without images start faster.
  const { default: sharp } = await import('sharp');
  // The operation cache would keep the decoded pixels of earlier requests.
  sharp.cache(false);
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
  requireBoundedMemory(await image.metadata().catch(throwUnusableImageError));
  return configurePipeline(image).toBuffer().catch(throwUnusableImageError);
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
