import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { calculateCentroid } from './distances.js';
import { calculateColourDistance } from './photoDistance.js';

const MIN_VARIANCE = 1e-6;

/**
 * Compares a photo's mean descriptor with one product's view descriptors. Unlike a projected distance, the result
 * does not depend on the rest of the catalogue. textureDistance is the mean Cauchy loss of the texture values, each
 * in standard deviations of the product's own views.
 */
export function calculateDescriptorDistances(photoDescriptor, viewDescriptors) {
  const centroid = calculateCentroid(viewDescriptors);
  let lossSum = 0;
  for (let index = COLOUR_LENGTH; index < centroid.length; index += 1) {
    const squareSum = viewDescriptors.reduce((sum, view) => sum + (view[index] - centroid[index]) ** 2, 0);
    const variance = squareSum / viewDescriptors.length + MIN_VARIANCE;
    lossSum += Math.log1p((photoDescriptor[index] - centroid[index]) ** 2 / variance);
  }
  return {
    textureDistance: lossSum / (centroid.length - COLOUR_LENGTH),
    colourDistance: calculateColourDistance(photoDescriptor.slice(0, COLOUR_LENGTH), centroid),
  };
}
