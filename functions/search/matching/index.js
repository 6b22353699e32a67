// Functions import this module on first use, so that those without visual search start faster.
export { fitProjection } from './fitProjection.js';
export { matchPhoto } from './matchPhoto.js';
export { findPhotoIssue } from './photoQuality.js';
export { DESCRIPTOR_VERSION, extractProductFeatures } from './productFeatures.js';
export { projectProduct } from './projection.js';
export { createSearchIndex, listSimilarProductIds } from './searchIndex.js';
