// A loose sample or a distant floor matches only when the photo is cropped to its center.
import sharp from 'sharp';
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { renderQueryViews } from '../descriptor/imageDescriptors.js';
import { calculateViewDescriptor } from '../descriptor/viewDescriptor.js';
import { calculateCentroid } from './distances.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors, projectDescriptor } from './projection.js';
import { listNearestEntries } from './searchIndex.js';

// A smaller crop holds less evidence and resembles more products by chance, so its distance counts for more.
const CROPS = [
  { edgeFraction: 1, distanceWeight: 1 },
  { edgeFraction: 0.5, distanceWeight: 1.25 },
  { edgeFraction: 0.35, distanceWeight: 1.5 },
];
const COMPARED_PRODUCT_COUNT = 12;
const MAX_CROP_EDGE_PX = 512;

/** Returns the central square whose edge is edgeFraction of the photo's short edge. */
async function cropCenter(imageBuffer, edgeFraction) {
  if (edgeFraction === 1) return imageBuffer;
  const image = sharp(imageBuffer, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  const edgePx = Math.ceil(edgeFraction * Math.min(width, height));
  return image
    .extract({ left: (width - edgePx) >> 1, top: (height - edgePx) >> 1, width: edgePx, height: edgePx })
    .resize(Math.min(edgePx, MAX_CROP_EDGE_PX))
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function evaluateCrop({ projection, entries }, photoBuffer, { edgeFraction, distanceWeight }) {
  const imageBuffer = await cropCenter(photoBuffer, edgeFraction);
  const views = await renderQueryViews(imageBuffer);
  const descriptors = views.map(calculateViewDescriptor);
  const vectors = descriptors.map((descriptor) => projectDescriptor(projection, descriptor));
  const photo = splitVectors(vectors, COLOUR_LENGTH);
  const distances = listNearestEntries(entries, calculateCentroid(vectors), COMPARED_PRODUCT_COUNT).map(
    (entry) => calculatePhotoDistance(photo, splitVectors(decodeVectors(entry.vectors), COLOUR_LENGTH)),
  );
  return { edgeFraction, imageBuffer, descriptors, vectors, cost: distanceWeight * Math.min(...distances) };
}

/** Returns the { edgeFraction, imageBuffer, descriptors, vectors } of the crop that is nearest to any product. */
export async function selectCrop(searchIndex, photoBuffer) {
  const crops = await Promise.all(CROPS.map((crop) => evaluateCrop(searchIndex, photoBuffer, crop)));
  return crops.reduce((bestCrop, crop) => (crop.cost < bestCrop.cost ? crop : bestCrop));
}
