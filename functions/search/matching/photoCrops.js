// A loose sample or a laid floor matches only when the photo is cropped to it.
import sharp from 'sharp';
import { decodeImage } from '../descriptor/decodeImage.js';
import { renderView } from '../descriptor/renderView.js';

const PHOTO_EDGE_PX = 512;

// A region's sizes are fractions of the photo's central square. It holds less evidence than the whole photo and
// resembles more products by chance, so penalty is subtracted from its similarities. keypointEdgePx brings the tile
// to about the scale of the stored keypoints, since finer keypoints are mostly noise.
const WHOLE_PHOTO = { name: 'whole', penalty: 0, keypointEdgePx: 256 };
const REGIONS = [
  // The middle of a loose sample
  {
    name: 'center',
    penalty: 0.42,
    keypointEdgePx: 176,
    width: 0.42,
    height: 0.42,
    centerY: 0.5,
    keystone: 0,
  },
  // The near part of a floor seen at 40° from the vertical, rectified
  {
    name: 'floor',
    penalty: 0.45,
    keypointEdgePx: 192,
    width: 0.65,
    height: 0.53,
    centerY: 0.6,
    keystone: 0.4,
  },
];

function renderRegion(image, { width, height, centerY, keystone }) {
  const size = Math.round(width * PHOTO_EDGE_PX);
  const geometry = { centerX: PHOTO_EDGE_PX / 2, centerY: centerY * PHOTO_EDGE_PX, angle: 0, keystone };
  const { pixels } = renderView(image, { ...geometry, stepX: 1, stepY: height / width }, size);
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** Returns a { name, imageBuffer, penalty, keypointEdgePx } for the whole photo and for each of REGIONS. */
export async function renderCrops(photoBuffer) {
  const image = await decodeImage(photoBuffer, { shortEdgePx: PHOTO_EDGE_PX, maxAspectRatio: 1 });
  const regionCrops = await Promise.all(
    REGIONS.map(async (region) => ({ ...region, imageBuffer: await renderRegion(image, region) })),
  );
  return [{ ...WHOLE_PHOTO, imageBuffer: photoBuffer }, ...regionCrops];
}
