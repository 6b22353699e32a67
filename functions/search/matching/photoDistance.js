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

/** Combines the mean of the crops with the nearest crop, which is the least affected by glare or grout. */
function calculateTextureDistance(cropTextures, viewTextures) {
  const [centroidDistance, ...cropDistances] = calculateMahalanobisDistances(
    [calculateCentroid(cropTextures), ...cropTextures],
    viewTextures,
    COVARIANCE_SHRINKAGE,
  );
  return Math.sqrt(centroidDistance * Math.min(...cropDistances));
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
