import { calculateBinaryPatternHistogram } from './binaryPatterns.js';
import { convertToOpponentPlanes, calculateDistribution } from './colour.js';
import { calculateChromaTexture, calculateLevelFeatures, LEVEL_COUNT } from './viewDescriptor.js';
import { buildPyramid } from './planes.js';

export const VERSION_2_DESCRIPTOR_LENGTH = 404;
const PATTERN_LEVEL_COUNT = 4;
const LUMINANCE_KNOTS = [4, 4.4, 4.7, 5, 5.2, 5.4];
const CHROMA_KNOTS = [-0.3, -0.15, -0.05, 0.05, 0.15, 0.3, 0.5, 0.7];
const KNOT_WIDTH = 0.15;
const SPREAD_UNIT = 0.01;
const CHROMA_AMPLITUDE_OFFSET = 0;

function describePlaneColour(plane, knots) {
  const { median, spread } = calculateDistribution(plane, SPREAD_UNIT);
  return [...knots.map((knot) => Math.tanh((median - knot) / KNOT_WIDTH)), ...spread];
}

function describeLevelPatterns({ plane, smoothed }) {
  return [...calculateBinaryPatternHistogram(plane, 1), ...calculateBinaryPatternHistogram(smoothed, 3)];
}

/** Describes a photo for an index of DESCRIPTOR_VERSION 2, which answers searches until it is rebuilt. */
export function describeVersion2View(view) {
  const { luminance, chromaPlanes } = convertToOpponentPlanes(view);
  const pyramid = buildPyramid(luminance, LEVEL_COUNT);
  return [
    ...describePlaneColour(luminance, LUMINANCE_KNOTS),
    ...chromaPlanes.flatMap((plane) => describePlaneColour(plane, CHROMA_KNOTS)),
    ...pyramid.flatMap(calculateLevelFeatures),
    ...pyramid.slice(0, PATTERN_LEVEL_COUNT).flatMap(describeLevelPatterns),
    ...chromaPlanes.flatMap((plane) => calculateChromaTexture(plane, pyramid, CHROMA_AMPLITUDE_OFFSET)),
  ];
}
