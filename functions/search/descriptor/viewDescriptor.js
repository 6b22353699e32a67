import { calculateBinaryPatternHistogram } from './binaryPatterns.js';
import { convertToOpponentPlanes, calculateColourFeatures } from './colour.js';
import { calculateChromaContrast, calculateLuminanceContrast } from './contrast.js';
import { calculateCurvatureFeatures } from './curvature.js';
import {
  calculateStructureTensor,
  calculateLocalStructure,
  calculateOrientationHarmonics,
} from './gradients.js';
import { buildPyramid } from './planes.js';

export const DESCRIPTOR_LENGTH = 318;
// A descriptor ends with this many values of chroma texture.
export const CHROMA_TEXTURE_LENGTH = 24;
const LEVEL_COUNT = 5;
// Coarser levels have too few pixels to fill a histogram.
const CURVATURE_LEVEL_COUNT = 4;
const PATTERN_LEVEL_COUNT = 2;

function calculateLevelFeatures({ smoothed, bandPass }) {
  const tensor = calculateStructureTensor(smoothed);
  return [
    ...calculateLuminanceContrast(bandPass),
    ...calculateOrientationHarmonics(tensor),
    ...calculateLocalStructure(tensor),
  ];
}

/** A chroma plane is half-size, so its level n pairs with luminance level n + 1. */
function calculateChromaTexture(chromaPlane, luminancePyramid) {
  return buildPyramid(chromaPlane, LEVEL_COUNT - 1).flatMap(({ bandPass }, levelIndex) =>
    calculateChromaContrast(bandPass, luminancePyramid[levelIndex + 1].bandPass),
  );
}

/** Returns the rotation-invariant descriptor of an RGB view { size, pixels }: its colour, then its texture. */
export function calculateViewDescriptor(view) {
  const planes = convertToOpponentPlanes(view);
  const pyramid = buildPyramid(planes.luminance, LEVEL_COUNT);
  return [
    ...calculateColourFeatures(planes),
    // Gradients are mostly noise on the finest level and shading on the coarsest.
    ...calculateLuminanceContrast(pyramid[0].bandPass),
    ...pyramid.slice(1, -1).flatMap(calculateLevelFeatures),
    ...pyramid
      .slice(0, CURVATURE_LEVEL_COUNT)
      .flatMap(({ smoothed }) => calculateCurvatureFeatures(smoothed)),
    ...pyramid.slice(0, PATTERN_LEVEL_COUNT).flatMap(({ plane }) => calculateBinaryPatternHistogram(plane)),
    ...planes.chromaPlanes.flatMap((plane) => calculateChromaTexture(plane, pyramid)),
  ];
}
