import { calculateViewDescriptors } from '../descriptor/imageDescriptors.js';
import { extractProductFeatures } from '../verification/index.js';
import { encodeFloatRows } from './serialization.js';

/** Returns the raw descriptors of the product's augmented views, and its keypoint features. */
export async function extractProductFeatures(imageBuffers) {
  const descriptors = encodeFloatRows(await calculateViewDescriptors(imageBuffers));
  return { descriptors, features: await extractProductFeatures(imageBuffers) };
}
