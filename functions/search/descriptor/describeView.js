import { describeBinaryPatterns } from './binaryPatterns.js';
import { convertToOpponentPlanes, describeColour } from './colour.js';
import { describeChromaContrast, describeLuminanceContrast } from './contrast.js';
import { calculateStructureTensor, describeLocalStructure, describeOrientations } from './gradients.js';
import { buildPyramid } from './planes.js';

export const DESCRIPTOR_LENGTH = 404;
const LEVEL_COUNT = 5;
// The coarsest level has too few pixels to fill a pattern histogram.
const PATTERN_LEVEL_COUNT = 4;

function describeLevel({ smoothed, bandPass }) {
  const tensor = calculateStructureTensor(smoothed);
  return [
    ...describeLuminanceContrast(bandPass),
    ...describeOrientations(tensor),
    ...describeLocalStructure(tensor),
  ];
}

function describeLevelPatterns({ plane, smoothed }) {
  return [...describeBinaryPatterns(plane, 1), ...describeBinaryPatterns(smoothed, 3)];
}

/** A chroma plane is half-size, so its level n pairs with luminance level n + 1. */
function describeChromaTexture(chromaPlane, luminancePyramid) {
  return buildPyramid(chromaPlane, LEVEL_COUNT - 1).flatMap(({ bandPass }, levelIndex) =>
    describeChromaContrast(bandPass, luminancePyramid[levelIndex + 1].bandPass),
  );
}

/** Returns the rotation-invariant colour and texture descriptor of an RGB view { size, pixels }. */
export function describeView(view) {
  const planes = convertToOpponentPlanes(view);
  const pyramid = buildPyramid(planes.luminance, LEVEL_COUNT);
  return [
    ...describeColour(planes),
    ...pyramid.flatMap(describeLevel),
    ...pyramid.slice(0, PATTERN_LEVEL_COUNT).flatMap(describeLevelPatterns),
    ...planes.chromaPlanes.flatMap((plane) => describeChromaTexture(plane, pyramid)),
  ];
}
