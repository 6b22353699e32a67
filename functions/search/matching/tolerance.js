// A candidate's tolerance is proportional to the distance expected from a correct match. The exponents are fitted on
// the tuning sets in docs/visual-search.md.
import { calculateDotProduct } from '../descriptor/statistics.js';
import { calculateCentroid, calculateTotalVariance } from './distances.js';

const PRODUCT_VARIANCE_EXPONENT = 0.36;
const CROP_VARIANCE_EXPONENT = 0.46;
const CROP_LENGTH_EXPONENT = 0.9;
// A vector's length is its distance from the catalogue's mean, which says little in a small catalogue. This size
// halves CROP_LENGTH_EXPONENT.
const HALF_LENGTH_PRODUCT_COUNT = 20;

/** Grows with the variance of the product's views. */
export function calculateProductTolerance(textures) {
  return (1 + calculateTotalVariance(textures)) ** PRODUCT_VARIANCE_EXPONENT;
}

/** Grows with the variance of the crop's views, and with how far they are from the catalogue's mean texture. */
export function calculateCropTolerance(textures, productCount) {
  const centroid = calculateCentroid(textures);
  const lengthExponent = (CROP_LENGTH_EXPONENT * productCount) / (productCount + HALF_LENGTH_PRODUCT_COUNT);
  return (
    (1 + calculateTotalVariance(textures)) ** CROP_VARIANCE_EXPONENT *
    (1 + calculateDotProduct(centroid, centroid)) ** lengthExponent
  );
}
