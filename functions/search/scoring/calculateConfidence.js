// The score counts only the keypoint matches beyond this many.
const MIN_MATCH_COUNT = 3.5;
const MIN_VIEW_DISTANCE = 0.005;
// A larger catalogue has a look-alike more often, and makes a margin mean more. This size gives half of each effect.
const HALF_WEIGHT_PRODUCT_COUNT = 20;
// Logistic coefficients, fitted on the tuning sets in docs/visual-search.md.
const COEFFICIENTS = {
  intercept: 1.3,
  texture: -3.14,
  neighbors: 3.49,
  views: 1.87,
  chroma: -1.01,
  colour: -0.5,
  keypoints: 6.37,
  catalogue: -2.8,
  margin: 1.83,
};

/**
 * Returns the best product's score, from 0 to 1. evidence holds the result of compareDescriptors, the product's
 * matchCount, its margin of similarity over the next product and the catalogue's productCount.
 */
export function calculateConfidence(evidence) {
  const catalogueWeight = evidence.productCount / (evidence.productCount + HALF_WEIGHT_PRODUCT_COUNT);
  const logit =
    COEFFICIENTS.intercept +
    COEFFICIENTS.texture * Math.log(evidence.textureDistance) +
    COEFFICIENTS.neighbors * Math.log(evidence.neighborDistance) +
    COEFFICIENTS.views * Math.log(evidence.viewDistance + MIN_VIEW_DISTANCE) +
    COEFFICIENTS.chroma * evidence.chromaDistance +
    COEFFICIENTS.colour * Math.log1p(evidence.colourDistance) +
    COEFFICIENTS.keypoints * Math.max(0, 1 - MIN_MATCH_COUNT / evidence.matchCount) +
    COEFFICIENTS.catalogue * catalogueWeight +
    COEFFICIENTS.margin * catalogueWeight * evidence.margin;
  return 1 / (1 + Math.exp(-logit));
}
