import { describeProductViews } from '../descriptor/describeImages.js';
import { extractProductFeatures } from '../verification/index.js';
import { encodeFloatRows } from './serialisation.js';

/** Returns the raw descriptors of the product's augmented views, and its keypoint features. */
export async function describeProduct(imageBuffers) {
  const descriptors = encodeFloatRows(await describeProductViews(imageBuffers));
  return { descriptors, features: await extractProductFeatures(imageBuffers) };
}
