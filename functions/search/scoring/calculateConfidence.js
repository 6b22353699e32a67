// The score counts only the keypoint matches beyond this many.
const MIN_MATCH_COUNT = 3.5;
const MIN_PHOTO_VARIANCE = 0.005;
// A larger catalogue has a look-alike more often, and makes a margin mean more. These sizes give half of each effect.
const HALF_CATALOGUE_PRODUCT_COUNT = 5;
const HALF_MARGIN_PRODUCT_COUNT = 20;
// Logistic coefficients, fitted on the tuning sets in docs/visual-search.md.
const COEFFICIENTS = {
  intercept: 2.87,
  texture: -3.66,
  neighbors: 3.15,
  photoVariance: 1.22,
  productVariance: 1.26,
  chroma: -0.8,
  colour: -0.56,
  keypoints: 4.78,
  cropped: -0.96,
  catalogue: -4.45,
  margin: 1.73,
};

/**
 * Returns the best product's score, from 0 to 1. evidence holds the result of compareDescriptors, the candidate's
 * matchCount and isCropped, its margin of similarity over the next product and the catalogue's productCount.
 */
export function calculateConfidence(evidence) {
  const calculateSizeWeight = (halfCount) => evidence.productCount / (evidence.productCount + halfCount);
  const logit =
    COEFFICIENTS.intercept +
    COEFFICIENTS.texture * Math.log(evidence.textureDistance) +
    COEFFICIENTS.neighbors * Math.log(evidence.neighborDistance) +
    COEFFICIENTS.photoVariance * Math.log(evidence.photoVariance + MIN_PHOTO_VARIANCE) +
    COEFFICIENTS.productVariance * Math.log(evidence.productVariance) +
    COEFFICIENTS.chroma * evidence.chromaDistance +
    COEFFICIENTS.colour * Math.log1p(evidence.colourDistance) +
    COEFFICIENTS.keypoints * Math.max(0, 1 - MIN_MATCH_COUNT / evidence.matchCount) +
    COEFFICIENTS.cropped * Number(evidence.isCropped) +
    COEFFICIENTS.catalogue * calculateSizeWeight(HALF_CATALOGUE_PRODUCT_COUNT) +
    COEFFICIENTS.margin * calculateSizeWeight(HALF_MARGIN_PRODUCT_COUNT) * evidence.margin;
  return 1 / (1 + Math.exp(-logit));
}
