// A plane is one channel of a square image: { size, values }, with values in row-major order.

export function createPlane(size) {
  return { size, values: new Float32Array(size * size) };
}

/** Convolves with the 3 x 3 binomial kernel, repeating the edge pixels. */
export function blurPlane({ size, values }) {
  const blurred = createPlane(size);
  for (let y = 0; y < size; y += 1) {
    const row = y * size;
    const previousRow = y > 0 ? row - size : row;
    const nextRow = y < size - 1 ? row + size : row;
    let center = values[previousRow] + 2 * values[row] + values[nextRow];
    let left = center;
    for (let x = 0; x < size; x += 1) {
      const nextX = x < size - 1 ? x + 1 : x;
      const right = values[previousRow + nextX] + 2 * values[row + nextX] + values[nextRow + nextX];
      blurred.values[row + x] = (left + 2 * center + right) / 16;
      left = center;
      center = right;
    }
  }
  return blurred;
}

function subtractPlanes(minuend, subtrahend) {
  const difference = createPlane(minuend.size);
  for (let index = 0; index < difference.values.length; index += 1) {
    difference.values[index] = minuend.values[index] - subtrahend.values[index];
  }
  return difference;
}

/** Halves the size by averaging 2 x 2 blocks. */
export function downsamplePlane({ size, values }) {
  const half = createPlane(size / 2);
  for (let y = 0; y < half.size; y += 1) {
    for (let x = 0; x < half.size; x += 1) {
      const index = 2 * (y * size + x);
      const blockSum = values[index] + values[index + 1] + values[index + size] + values[index + size + 1];
      half.values[y * half.size + x] = blockSum / 4;
    }
  }
  return half;
}

/** Returns levelCount levels of { plane, smoothed, bandPass }, each half the size of the previous one. */
export function buildPyramid(plane, levelCount) {
  const smoothed = blurPlane(plane);
  const level = { plane, smoothed, bandPass: subtractPlanes(plane, smoothed) };
  return levelCount === 1 ? [level] : [level, ...buildPyramid(downsamplePlane(smoothed), levelCount - 1)];
}
