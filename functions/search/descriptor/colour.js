import { createPlane, downsamplePlane } from './planes.js';
import { estimateQuantiles } from './statistics.js';

// The offset keeps sensor noise in dark pixels from dominating the logarithm.
const LOG_INTENSITIES = Float32Array.from({ length: 256 }, (_, intensity) => Math.log(intensity + 16));
const SPREAD_FRACTIONS = [0.02, 0.1, 0.3, 0.7, 0.9, 0.98];
const SPREAD_UNIT = 0.01;
const LUMINANCE_KNOTS = [4, 4.4, 4.7, 5, 5.2, 5.4];
const CHROMA_KNOTS = [-0.3, -0.15, -0.05, 0.05, 0.15, 0.3, 0.5, 0.7];
const KNOT_WIDTH = 0.15;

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

/** Encodes the median as soft steps at knots, so that a linear projection can weight each range separately. */
function describeDistribution(plane, knots) {
  const [median, ...quantiles] = estimateQuantiles(plane.values, [0.5, ...SPREAD_FRACTIONS]);
  return [
    ...knots.map((knot) => Math.tanh((median - knot) / KNOT_WIDTH)),
    ...quantiles.map((quantile) => Math.asinh((quantile - median) / SPREAD_UNIT)),
  ];
}

export function describeColour({ luminance, chromaPlanes }) {
  return [
    ...describeDistribution(luminance, LUMINANCE_KNOTS),
    ...chromaPlanes.flatMap((plane) => describeDistribution(plane, CHROMA_KNOTS)),
  ];
}
