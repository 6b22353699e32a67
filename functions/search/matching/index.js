export { extractProductFeatures } from './describeProduct.js';
export { DESCRIPTOR_FORMATS, DESCRIPTOR_VERSION } from './descriptorFormats.js';
export { fitProjection } from './fitProjection.js';
export { matchPhoto } from './matchPhoto.js';
export { projectProduct } from './projection.js';
export { createSearchIndex, findSimilarProductIds } from './searchIndex.js';
