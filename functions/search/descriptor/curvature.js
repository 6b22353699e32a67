import { estimateQuantiles } from './statistics.js';

// Larger planes are subsampled, since more pixels do not improve the statistics.
const MAX_SAMPLES_PER_ROW = 64;
// Quantiles of magnitude that separate the background, the pattern and its strongest veins or grout.
const BAND_FRACTIONS = [0.55, 0.87];
const SHAPE_BIN_COUNT = 7;
const MIN_MAGNITUDE = 1e-4;
// Above the nominal 0.5, because the diagonal difference is wider than the axial ones and attenuates more.
const DIAGONAL_WEIGHT = 0.6;

/**
 * Returns arrays with one value per sampled pixel: the Hessian's trace, its anisotropic part as a vector at
 * twice the angle of its main axis (cosine, sine), the norm of those three, and the gradient.
 */
export function calculateDerivatives({ size, values }) {
  const stride = Math.ceil(size / MAX_SAMPLES_PER_ROW);
  const createArray = () => new Float32Array(Math.ceil((size - 2) / stride) ** 2);
  const [trace, cosine, sine, magnitude, gradientX, gradientY] = Array.from({ length: 6 }, createArray);
  let index = 0;
  for (let y = 1; y < size - 1; y += stride) {
    for (let x = 1; x < size - 1; x += stride) {
      const center = y * size + x;
      const above = center - size;
      const below = center + size;
      const curvatureX = values[center - 1] - 2 * values[center] + values[center + 1];
      const curvatureY = values[above] - 2 * values[center] + values[below];
      const diagonal = values[below + 1] - values[below - 1] - values[above + 1] + values[above - 1];
      trace[index] = curvatureX + curvatureY;
      cosine[index] = curvatureX - curvatureY;
      sine[index] = DIAGONAL_WEIGHT * diagonal;
      magnitude[index] = Math.sqrt(trace[index] ** 2 + cosine[index] ** 2 + sine[index] ** 2) + MIN_MAGNITUDE;
      gradientX[index] = (values[center + 1] - values[center - 1]) / 2;
      gradientY[index] = (values[below] - values[above]) / 2;
      index += 1;
    }
  }
  return { trace, cosine, sine, magnitude, gradientX, gradientY };
}

/** Returns the indexes of magnitudes in one array per band, weakest band first. */
export function splitIntoBands(magnitudes) {
  const [lowerLimit, upperLimit] = estimateQuantiles(magnitudes, BAND_FRACTIONS);
  const bands = [[], [], []];
  for (let index = 0; index < magnitudes.length; index += 1) {
    bands[(magnitudes[index] > lowerLimit) + (magnitudes[index] > upperLimit)].push(index);
  }
  return bands;
}

/** Returns the histogram of local shapes, from bright spots through ridges, saddles and valleys to dark spots. */
export function calculateShapeHistogram({ trace, magnitude }, indexes) {
  const counts = new Uint32Array(SHAPE_BIN_COUNT);
  for (const index of indexes) {
    counts[Math.floor(((trace[index] / magnitude[index] + 1) * SHAPE_BIN_COUNT) / 2)] += 1;
  }
  return Array.from(counts, (count) => Math.sqrt(count / trace.length));
}

/** Returns the magnitudes of the orientation harmonics for parallel (2nd) and perpendicular (4th) lines. */
export function calculateLineHarmonics({ trace, cosine, sine, magnitude }, indexes) {
  let secondReal = 0;
  let secondImaginary = 0;
  let fourthReal = 0;
  let fourthImaginary = 0;
  for (const index of indexes) {
    const weight = 1 / (magnitude[index] ** 2 * indexes.length);
    secondReal += weight * cosine[index] * trace[index];
    secondImaginary += weight * sine[index] * trace[index];
    fourthReal += weight * (cosine[index] ** 2 - sine[index] ** 2);
    fourthImaginary += weight * 2 * cosine[index] * sine[index];
  }
  return [Math.hypot(secondReal, secondImaginary), Math.hypot(fourthReal, fourthImaginary)];
}

/**
 * Returns the gradient's mean share of the derivatives' energy, which is high for soft clouds, and the mean
 * excess of curvature along the gradient over that across it, plain and multiplied by the trace.
 */
export function calculateEdgeProfiles({ trace, cosine, sine, magnitude, gradientX, gradientY }, indexes) {
  let shareSum = 0;
  let alignmentSum = 0;
  let traceAlignmentSum = 0;
  for (const index of indexes) {
    const x = gradientX[index];
    const y = gradientY[index];
    const energy = x * x + y * y + MIN_MAGNITUDE ** 2;
    const alignment =
      (cosine[index] * (x * x - y * y) + sine[index] * 2 * x * y) / (energy * magnitude[index]);
    shareSum += energy / (energy + magnitude[index] ** 2);
    alignmentSum += alignment;
    traceAlignmentSum += (alignment * trace[index]) / magnitude[index];
  }
  return [shareSum, alignmentSum, traceAlignmentSum].map((sum) => sum / Math.max(1, indexes.length));
}

/** Describes the shapes in each band. All pixels count equally, so grout cannot outweigh a faint pattern. */
export function calculateCurvatureFeatures(plane) {
  const derivatives = calculateDerivatives(plane);
  return splitIntoBands(derivatives.magnitude).flatMap((indexes) => [
    ...calculateShapeHistogram(derivatives, indexes),
    ...calculateLineHarmonics(derivatives, indexes),
    ...calculateEdgeProfiles(derivatives, indexes),
  ]);
}
