// Sorting every pixel would dominate the descriptor's cost.
const MAX_QUANTILE_SAMPLE_COUNT = 500;

/** Returns the quantiles of an evenly spaced sample of values at the given fractions. */
export function estimateQuantiles(values, fractions) {
  // An odd stride does not stay in the same columns of an even-sized plane.
  const stride = Math.floor(values.length / MAX_QUANTILE_SAMPLE_COUNT) | 1;
  const sample = new Float32Array(Math.floor(values.length / stride));
  for (let index = 0; index < sample.length; index += 1) sample[index] = values[index * stride];
  sample.sort();
  return fractions.map((fraction) => sample[Math.round(fraction * (sample.length - 1))]);
}

export function calculateDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}

export function calculateRootMeanSquare(values) {
  return Math.sqrt(calculateDotProduct(values, values) / values.length);
}

/** Returns the square roots of the bin fractions, which gives rare and common bins a similar variance. */
export function normalizeHistogram(counts) {
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  return Array.from(counts, (count) => Math.sqrt(count / totalCount));
}
