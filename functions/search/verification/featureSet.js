import { DESCRIPTOR_WORD_COUNT, findNearestDescriptor } from './binaryDescriptor.js';
import { calculateDescriptor, calculateOrientation } from './keypointDescriptor.js';

const POSE_LENGTH = 4;

/** Returns flat typed arrays: x, y, sigma and angle per keypoint in poses, and its words in descriptors. */
export function createFeatureSet(keypoints) {
  const poses = new Float32Array(keypoints.length * POSE_LENGTH);
  const descriptors = new Int32Array(keypoints.length * DESCRIPTOR_WORD_COUNT);
  keypoints.forEach((keypoint, index) => {
    const angle = calculateOrientation(keypoint);
    poses.set([keypoint.x, keypoint.y, keypoint.sigma, angle], index * POSE_LENGTH);
    descriptors.set(calculateDescriptor(keypoint, angle), index * DESCRIPTOR_WORD_COUNT);
  });
  return { poses, descriptors };
}

function getPose({ poses }, descriptorOffset) {
  const offset = (descriptorOffset / DESCRIPTOR_WORD_COUNT) * POSE_LENGTH;
  return { x: poses[offset], y: poses[offset + 1], sigma: poses[offset + 2], angle: poses[offset + 3] };
}

/**
 * Returns { query, product, distance } for each query keypoint and its nearest product descriptor; query and
 * product are poses. There is no ratio test, because it rejects many correct matches on a faint pattern.
 */
export function matchFeatureSets(querySet, productSet) {
  const matches = [];
  for (let offset = 0; offset < querySet.descriptors.length; offset += DESCRIPTOR_WORD_COUNT) {
    const nearest = findNearestDescriptor(querySet.descriptors, offset, productSet.descriptors);
    if (!nearest) continue;
    matches.push({
      query: getPose(querySet, offset),
      product: getPose(productSet, nearest.offset),
      distance: nearest.distance,
    });
  }
  return matches;
}
