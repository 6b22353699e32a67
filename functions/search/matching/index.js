export { describeProduct, DESCRIPTOR_VERSION } from './describeProduct.js';
export { fitProjection } from './fitProjection.js';
export { matchPhoto } from './matchPhoto.js';
export { projectProduct } from './projection.js';
export { createSearchIndex, findSimilarProductIds } from './searchIndex.js';
