import { deserialize, serialize } from 'node:v8';
import { countInliers } from './countInliers.js';
import { detectKeypoints } from './detectKeypoints.js';
import { createFeatureSet, matchFeatureSets } from './featureSet.js';
import { decodeLuminance } from './luminanceImage.js';

const PRODUCT_PIXEL_COUNT = 320 ** 2;
// A keypoint takes 32 bytes, so a product stays under 60 KB.
const MAX_PRODUCT_KEYPOINT_COUNT = 1800;
const MAX_QUERY_KEYPOINT_COUNT = 260;
const MAX_FACE_KEYPOINT_COUNT = 900;

/** A bright blob never matches a dark one, so separate sets halve the comparisons. */
async function extractImageKeypoints(imageBuffer, pixelCount, maxKeypointCount) {
  const keypoints = detectKeypoints(await decodeLuminance(imageBuffer, pixelCount), maxKeypointCount);
  return {
    bright: createFeatureSet(keypoints.filter(({ isBright }) => isBright)),
    dark: createFeatureSet(keypoints.filter(({ isBright }) => !isBright)),
  };
}

/** Returns a Buffer to store with the product. The images share the product's keypoint limit equally. */
export async function extractProductKeypoints(imageBuffers) {
  const maxKeypointCount = Math.min(
    MAX_FACE_KEYPOINT_COUNT,
    Math.floor(MAX_PRODUCT_KEYPOINT_COUNT / imageBuffers.length),
  );
  const faces = await Promise.all(
    imageBuffers.map((buffer) => extractImageKeypoints(buffer, PRODUCT_PIXEL_COUNT, maxKeypointCount)),
  );
  return serialize(faces);
}

export function extractQueryKeypoints(imageBuffer, edgePx) {
  return extractImageKeypoints(imageBuffer, edgePx ** 2, MAX_QUERY_KEYPOINT_COUNT);
}

/**
 * Returns the number of geometrically consistent matches with the product's best face. Colour is ignored, so
 * all shades of one printed design get similar counts.
 */
export function countMatchingFeatures(queryKeypoints, productKeypoints) {
  const inlierCounts = deserialize(productKeypoints).map((face) =>
    countInliers([
      ...matchFeatureSets(queryKeypoints.bright, face.bright),
      ...matchFeatureSets(queryKeypoints.dark, face.dark),
    ]),
  );
  return Math.max(0, ...inlierCounts);
}
