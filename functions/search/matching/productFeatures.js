import { calculateViewDescriptors } from '../descriptor/imageDescriptors.js';
import { extractProductKeypoints } from '../verification/index.js';
import { encodeFloatRows } from './serialization.js';

/** Increment whenever stored descriptors, features, projections or vectors would change. */
export const DESCRIPTOR_VERSION = 3;

/** Returns the raw descriptors of the product's augmented views, and its keypoint features. */
export async function extractProductFeatures(imageBuffers) {
  const descriptors = encodeFloatRows(await calculateViewDescriptors(imageBuffers));
  return { descriptors, features: await extractProductKeypoints(imageBuffers) };
}
