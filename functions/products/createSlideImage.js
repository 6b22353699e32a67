import { convertImage, encodeJpeg, limitLongEdge } from '../media/images.js';

// Keeps a deck of 30 products under 5 MB, and one of 100 under the 20 MB file limit.
const MAX_SIZE_BYTES = 115 * 1024;
// Even random noise fits MAX_SIZE_BYTES with the last encoding.
const ENCODINGS = [
  { longEdgePx: 1280, quality: 70 },
  { longEdgePx: 1080, quality: 62 },
  { longEdgePx: 900, quality: 56 },
  { longEdgePx: 720, quality: 50 },
  { longEdgePx: 440, quality: 45 },
];

/** Returns the whole image as a JPEG, in the first of ENCODINGS that fits MAX_SIZE_BYTES. */
export async function createSlideImage(bytes) {
  let slideImage;
  for (const { longEdgePx, quality } of ENCODINGS) {
    slideImage = await convertImage(bytes, (image) => encodeJpeg(limitLongEdge(image, longEdgePx), quality));
    if (slideImage.length <= MAX_SIZE_BYTES) break;
  }
  return slideImage;
}
