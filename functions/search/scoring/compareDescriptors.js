import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { CHROMA_TEXTURE_LENGTH } from '../descriptor/viewDescriptor.js';
import {
  calculateCentroid,
  calculateSquaredDistance,
  calculateTotalVariance,
} from '../matching/distances.js';
import { calculateColourDistance, calculateTextureDistance } from '../matching/photoDistance.js';

const UNIT_VECTOR_SHRINKAGE = 0.005;
const MIN_VARIANCE = 1e-6;
// The nearest reference surfaces are skipped, since a catalogue may contain them.
const SKIPPED_NEIGHBOR_COUNT = 2;
const NEIGHBOR_COUNT = 10;

function calculateMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function calculateNeighborDistance(referenceTextures, texture) {
  const distances = referenceTextures
    .map((referenceTexture) => calculateSquaredDistance(referenceTexture, texture))
    .sort((first, second) => first - second);
  return calculateMean(distances.slice(SKIPPED_NEIGHBOR_COUNT, SKIPPED_NEIGHBOR_COUNT + NEIGHBOR_COUNT));
}

/** Returns the mean Cauchy loss of the chroma texture, in standard deviations of the product's own views. */
function calculateChromaDistance(photoDescriptor, productDescriptors) {
  const views = productDescriptors.map((descriptor) => descriptor.slice(-CHROMA_TEXTURE_LENGTH));
  const centroid = calculateCentroid(views);
  const losses = photoDescriptor.slice(-CHROMA_TEXTURE_LENGTH).map((value, index) => {
    const variance = calculateMean(views.map((view) => (view[index] - centroid[index]) ** 2));
    return Math.log1p((value - centroid[index]) ** 2 / (variance + MIN_VARIANCE));
  });
  return calculateMean(losses);
}

/**
 * Compares the views of a photo and of a product, independently of the rest of the catalogue. A larger
 * textureDistance is tolerable when the photo is unlike other surfaces (neighborDistance) or either side's views vary.
 */
export function compareDescriptors(referenceSurfaces, photoDescriptors, productDescriptors) {
  const { textures, projectTexture } = referenceSurfaces;
  const photoCentroid = calculateCentroid(photoDescriptors);
  const photoTextures = photoDescriptors.map(projectTexture);
  const productTextures = productDescriptors.map(projectTexture);
  return {
    textureDistance: calculateTextureDistance(photoTextures, productTextures, UNIT_VECTOR_SHRINKAGE),
    neighborDistance: calculateNeighborDistance(textures, projectTexture(photoCentroid)),
    photoVariance: calculateTotalVariance(photoTextures),
    productVariance: calculateTotalVariance(productTextures),
    chromaDistance: calculateChromaDistance(photoCentroid, productDescriptors),
    colourDistance: calculateColourDistance(
      photoCentroid.slice(0, COLOUR_LENGTH),
      calculateCentroid(productDescriptors),
    ),
  };
}
