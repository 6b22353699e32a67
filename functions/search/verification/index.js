import { deserialize, serialize } from 'node:v8';
import { countInliers } from './countInliers.js';
import { detectKeypoints } from './detectKeypoints.js';
import { createFeatureSet, matchFeatureSets } from './featureSet.js';
import { decodeLuminance } from './luminanceImage.js';
import { removeShading } from './removeShading.js';

const PRODUCT_PIXEL_COUNT = 320 ** 2;
// A keypoint takes 32 bytes, so a product stays under 60 KB.
const MAX_PRODUCT_KEYPOINT_COUNT = 1800;
const MAX_FACE_KEYPOINT_COUNT = 900;
const MAX_QUERY_KEYPOINT_COUNT = 400;
// Screening with a photo's strongest keypoints rejects nearly every other face in a third of the time.
const STRONG_KEYPOINT_COUNT = 120;
const MIN_SCREENING_MATCH_COUNT = 3;

/** A bright blob never matches a dark one, so separate sets halve the comparisons. */
function createBlobSets(keypoints) {
  return {
    bright: createFeatureSet(keypoints.filter(({ isBright }) => isBright)),
    dark: createFeatureSet(keypoints.filter(({ isBright }) => !isBright)),
  };
}

function matchBlobSets(query, face) {
  return [...matchFeatureSets(query.bright, face.bright), ...matchFeatureSets(query.dark, face.dark)];
}

/** Returns a Buffer to store with the product. The images share the product's keypoint limit equally. */
export async function extractProductKeypoints(imageBuffers) {
  const maxKeypointCount = Math.min(
    MAX_FACE_KEYPOINT_COUNT,
    Math.floor(MAX_PRODUCT_KEYPOINT_COUNT / imageBuffers.length),
  );
  const images = await Promise.all(
    imageBuffers.map((buffer) => decodeLuminance(buffer, PRODUCT_PIXEL_COUNT)),
  );
  return serialize(images.map((image) => createBlobSets(detectKeypoints(image, maxKeypointCount))));
}

export async function extractQueryKeypoints(imageBuffer, edgePx) {
  const image = removeShading(await decodeLuminance(imageBuffer, edgePx ** 2));
  const keypoints = detectKeypoints(image, MAX_QUERY_KEYPOINT_COUNT);
  return {
    strong: createBlobSets(keypoints.slice(0, STRONG_KEYPOINT_COUNT)),
    weak: createBlobSets(keypoints.slice(STRONG_KEYPOINT_COUNT)),
  };
}

/**
 * Returns the number of geometrically consistent matches with the product's best face. Colour is ignored, so
 * all shades of one printed design get similar counts. With shouldScreen, a face that fails screening counts 0.
 */
export function countMatchingFeatures({ strong, weak }, productKeypoints, { shouldScreen = false } = {}) {
  const inlierCounts = deserialize(productKeypoints).map((face) => {
    const strongMatches = matchBlobSets(strong, face);
    if (shouldScreen && countInliers(strongMatches) < MIN_SCREENING_MATCH_COUNT) return 0;
    return countInliers([...strongMatches, ...matchBlobSets(weak, face)]);
  });
  return Math.max(0, ...inlierCounts);
}
