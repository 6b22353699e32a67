import { describeBinaryPatterns } from './binaryPatterns.js';
import { convertToOpponentPlanes, describeColour } from './colour.js';
import { describeChromaContrast, describeLuminanceContrast } from './contrast.js';
import { describeCurvature } from './curvature.js';
import { calculateStructureTensor, describeLocalStructure, describeOrientations } from './gradients.js';
import { buildPyramid } from './planes.js';

export const DESCRIPTOR_LENGTH = 318;
export const LEVEL_COUNT = 5;
// Coarser levels have too few pixels to fill a histogram.
const CURVATURE_LEVEL_COUNT = 4;
const PATTERN_LEVEL_COUNT = 2;
// Faint chroma detail depends on JPEG compression more than on the surface.
const CHROMA_AMPLITUDE_OFFSET = 0.03;

export function describeLevel({ smoothed, bandPass }) {
  const tensor = calculateStructureTensor(smoothed);
  return [
    ...describeLuminanceContrast(bandPass),
    ...describeOrientations(tensor),
    ...describeLocalStructure(tensor),
  ];
}

/** A chroma plane is half-size, so its level n pairs with luminance level n + 1. */
export function describeChromaTexture(chromaPlane, luminancePyramid, amplitudeOffset) {
  return buildPyramid(chromaPlane, LEVEL_COUNT - 1).flatMap(({ bandPass }, levelIndex) =>
    describeChromaContrast(bandPass, luminancePyramid[levelIndex + 1].bandPass, amplitudeOffset),
  );
}

/** Returns the rotation-invariant descriptor of an RGB view { size, pixels }: its colour, then its texture. */
export function describeView(view) {
  const planes = convertToOpponentPlanes(view);
  const pyramid = buildPyramid(planes.luminance, LEVEL_COUNT);
  return [
    ...describeColour(planes),
    // Gradients are mostly noise on the finest level and shading on the coarsest.
    ...describeLuminanceContrast(pyramid[0].bandPass),
    ...pyramid.slice(1, -1).flatMap(describeLevel),
    ...pyramid.slice(0, CURVATURE_LEVEL_COUNT).flatMap(({ smoothed }) => describeCurvature(smoothed)),
    ...pyramid.slice(0, PATTERN_LEVEL_COUNT).flatMap(({ plane }) => describeBinaryPatterns(plane, 1)),
    ...planes.chromaPlanes.flatMap((plane) => describeChromaTexture(plane, pyramid, CHROMA_AMPLITUDE_OFFSET)),
  ];
}
