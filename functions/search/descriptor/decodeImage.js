import sharp from 'sharp';
import { MAX_IMAGE_PIXEL_COUNT } from '../../../domain/common/limits.js';

/** Returns { width, height, pixels } in RGB, upright, center-cropped to at most maxAspectRatio. */
export async function decodeImage(imageBuffer, { shortEdgePx, maxAspectRatio }) {
  const image = sharp(imageBuffer, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
  const { autoOrient: original } = await image.metadata();
  const originalShortEdgePx = Math.min(original.width, original.height);
  const [width, height] = [original.width, original.height].map((edgePx) =>
    Math.round(shortEdgePx * Math.min(edgePx / originalShortEdgePx, maxAspectRatio)),
  );
  const pixels = await image
    .resize(width, height)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return { width, height, pixels };
}
