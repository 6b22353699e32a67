import { calculateContentHash } from '../../functions/media/images.js';
import {
  extractProductFeatures,
  DESCRIPTOR_VERSION,
  fitProjection,
} from '../../functions/search/matching/index.js';
import { getCachedBytes } from '../fileCache.js';

function getCachedResult(resultName, inputBuffers, createBytes) {
  const key = [DESCRIPTOR_VERSION, resultName, inputBuffers.map(calculateContentHash)];
  return getCachedBytes('search', key, createBytes);
}

/** Returns the result of extractProductFeatures, from dev/.cache if possible. */
export async function getProductFeatures(images) {
  let productFeatures;
  const getField = (fieldName) =>
    getCachedResult(fieldName, images, async () => {
      productFeatures ??= await extractProductFeatures(images);
      return productFeatures[fieldName];
    });
  return { descriptors: await getField('descriptors'), features: await getField('features') };
}

/** Returns the result of fitProjection, from dev/.cache if possible. */
export function getProjection(productFeaturesList) {
  const descriptorsList = productFeaturesList.map(({ descriptors }) => descriptors);
  return getCachedResult('projection', descriptorsList, () => fitProjection(descriptorsList));
}
