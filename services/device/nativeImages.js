import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UserError } from '../../domain/common/UserError.js';

const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, so width and height are those of the upright image. */
async function decodeImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new UserError(
      `Decoding ${uri} failed: ${error.message}`,
      'This image can’t be opened. Choose another.',
    );
  } finally {
    // The context keeps its own reference to the decoded bitmap.
    context.release();
  }
}

/** Android samples 2 × 2 pixels whatever the scale, so a step that more than halves the size aliases fine patterns. */
function listResizeSteps({ width, height }, maxEdgePx) {
  const finalScale = maxEdgePx / Math.max(width, height);
  const sizes = [];
  let scale = 1;
  while (scale > finalScale) {
    scale = Math.max(scale / 2, finalScale);
    sizes.push({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
  }
  return sizes;
}

/**
 * Returns { uri, base64 } of an upright copy whose long edge is at most maxEdgePx. It is never enlarged.
 * calculateCrop({ width, height }), if given, returns the rectangle to keep.
 */
async function compressImage(uri, { maxEdgePx, mimeType, calculateCrop, includesBase64 = false }) {
  const sourceImage = await decodeImage(uri);
  const context = ImageManipulator.manipulate(sourceImage);
  const crop = calculateCrop?.(sourceImage);
  if (crop) context.crop(crop);
  listResizeSteps(crop ?? sourceImage, maxEdgePx).forEach((size) => context.resize(size));

  const image = await context.renderAsync();
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const savedImage = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: includesBase64 });
  // A decoded photo holds about 50 MB of native memory until it is released.
  [sourceImage, context, image].forEach((sharedObject) => sharedObject.release());
  return savedImage;
}

export const nativeImages = { compressImage };
