import { describeProductViews } from '../descriptor/describeImages.js';
import { encodeFloatRows } from './serialisation.js';

/** Increment whenever stored descriptors, features, projections or vectors would change. */
export const DESCRIPTOR_VERSION = 1;

export async function describeProduct(imageBuffers) {
  return {
    descriptors: encodeFloatRows(await describeProductViews(imageBuffers)),
    features: Buffer.alloc(0),
  };
}
