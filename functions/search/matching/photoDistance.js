import { calculateCentroid, calculateMahalanobisDistances } from './distances.js';

const COVARIANCE_SHRINKAGE = 2;
const COLOUR_WEIGHT = 1.5;
const COLOUR_DEGREES_OF_FREEDOM = 10;

/** A Student's t loss: quadratic for small differences, logarithmic for those that unusual light causes. */
export function calculateColourDistance(first, second) {
  return first.reduce(
    (sum, value, index) =>
      sum + COLOUR_DEGREES_OF_FREEDOM * Math.log1p((value - second[index]) ** 2 / COLOUR_DEGREES_OF_FREEDOM),
    0,
  );
}

/** Combines the mean of the photo's views with its nearest view, which is the least affected by glare or grout. */
export function calculateTextureDistance(photoTextures, productTextures, shrinkage = COVARIANCE_SHRINKAGE) {
  const [centroidDistance, ...viewDistances] = calculateMahalanobisDistances(
    [calculateCentroid(photoTextures), ...photoTextures],
    productTextures,
    shrinkage,
  );
  return Math.sqrt(centroidDistance * Math.min(...viewDistances));
}

/** Returns the mean colour of vectors and the texture part of each. */
export function splitVectors(vectors, colourLength) {
  return {
    colour: calculateCentroid(vectors).slice(0, colourLength),
    textures: vectors.map((vector) => vector.slice(colourLength)),
  };
}

/** photo and product are results of splitVectors. */
export function calculatePhotoDistance(photo, product) {
  return (
    calculateTextureDistance(photo.textures, product.textures) +
    COLOUR_WEIGHT * calculateColourDistance(photo.colour, product.colour)
  );
}
