import { calculateContentHash } from '../../functions/media/images.js';
import { describeProduct, DESCRIPTOR_VERSION, fitProjection } from '../../functions/search/matching/index.js';
import { loadCachedBytes } from '../fileCache.js';

function loadCachedResult(resultName, inputBuffers, createBytes) {
  const key = [DESCRIPTOR_VERSION, resultName, inputBuffers.map(calculateContentHash)];
  return loadCachedBytes('search', key, createBytes);
}

/** Returns the result of describeProduct, from dev/.cache if possible. */
export async function loadDescription(images) {
  let description;
  const loadField = (fieldName) =>
    loadCachedResult(fieldName, images, async () => {
      description ??= await describeProduct(images);
      return description[fieldName];
    });
  return { descriptors: await loadField('descriptors'), features: await loadField('features') };
}

/** Returns the result of fitProjection, from dev/.cache if possible. */
export function loadProjection(descriptions) {
  const descriptorsList = descriptions.map(({ descriptors }) => descriptors);
  return loadCachedResult('projection', descriptorsList, () => fitProjection(descriptorsList));
}
