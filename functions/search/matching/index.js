export { describeProduct, DESCRIPTOR_VERSION } from './describeProduct.js';
export { fitProjection } from './fitProjection.js';
export { projectProduct } from './projection.js';
export { createSearchIndex, findSimilarProductIds, matchPhoto } from './searchIndex.js';
