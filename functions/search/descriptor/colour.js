import { createPlane, downsamplePlane } from './planes.js';
import { estimateQuantiles } from './statistics.js';

// The offset keeps sensor noise in dark pixels from dominating the logarithm.
const LOG_INTENSITIES = Float32Array.from({ length: 256 }, (_, intensity) => Math.log(intensity + 16));
const SPREAD_FRACTIONS = [0.02, 0.1, 0.3, 0.7, 0.9, 0.98];
const SPREAD_UNIT = 0.05;
// Standard deviations of the three opponent planes' medians between photos of one surface.
const MEDIAN_DEVIATIONS = [0.14, 0.08, 0.02];
export const COLOUR_LENGTH = MEDIAN_DEVIATIONS.length;

/**
 * Returns log luminance and two half-size log chroma planes of an RGB view. In this space exposure and
 * colour cast are offsets, so they leave contrast unchanged.
 */
export function convertToOpponentPlanes({ size, pixels }) {
  const [luminance, redBlue, greenMagenta] = [size, size, size].map(createPlane);
  for (let index = 0; index < size * size; index += 1) {
    const red = LOG_INTENSITIES[pixels[3 * index]];
    const green = LOG_INTENSITIES[pixels[3 * index + 1]];
    const blue = LOG_INTENSITIES[pixels[3 * index + 2]];
    luminance.values[index] = 0.3 * red + 0.59 * green + 0.11 * blue;
    redBlue.values[index] = red - blue;
    greenMagenta.values[index] = green - (red + blue) / 2;
  }
  return { luminance, chromaPlanes: [redBlue, greenMagenta].map(downsamplePlane) };
}

/** Returns the plane's median, and its spread: the log-compressed offsets of other quantiles from it. */
function calculateDistribution(plane) {
  const [median, ...quantiles] = estimateQuantiles(plane.values, [0.5, ...SPREAD_FRACTIONS]);
  return { median, spread: quantiles.map((quantile) => Math.asinh((quantile - median) / SPREAD_UNIT)) };
}

/** Returns COLOUR_LENGTH medians in units of MEDIAN_DEVIATIONS, followed by the spreads. */
export function calculateColourFeatures({ luminance, chromaPlanes }) {
  const distributions = [luminance, ...chromaPlanes].map(calculateDistribution);
  return [
    ...distributions.map(({ median }, index) => median / MEDIAN_DEVIATIONS[index]),
    ...distributions.flatMap(({ spread }) => spread),
  ];
}
