import {
  calculateDerivatives,
  calculateEdgeProfiles,
  calculateLineHarmonics,
  calculateShapeHistogram,
  splitIntoBands,
} from '../../../../functions/search/descriptor/curvature.js';
import { buildPlane } from './buildPlane.js';

/** Returns the derivatives of one pixel, at x = y = 0. */
function calculateOriginDerivatives(getValue) {
  return calculateDerivatives(buildPlane(3, (x, y) => getValue(x - 1, y - 1)));
}

test.each([
  ['trace', 8],
  ['cosine', 4],
  ['sine', 2.4],
  ['gradientX', 5],
  ['gradientY', -7],
])('calculateDerivatives gives a quadratic surface the %s %d', (name, expectedValue) => {
  const derivatives = calculateOriginDerivatives((x, y) => 3 * x * x + y * y + x * y + 5 * x - 7 * y);

  expect(derivatives[name][0]).toBeCloseTo(expectedValue);
});

test('splitIntoBands groups indexes by magnitude', () => {
  expect(splitIntoBands([90, 1, 2, 3, 4, 5, 6, 7])).toEqual([[1, 2, 3, 4, 5], [6, 7], [0]]);
});

test.each([
  ['a bright spot', 0, (x, y) => -x * x - y * y],
  ['a saddle', 3, (x, y) => x * y],
  ['a dark vein', 5, (x) => x * x],
  ['a faint dark vein', 5, (x) => 0.002 * x * x],
  ['a dark spot', 6, (x, y) => x * x + y * y],
])('calculateShapeHistogram counts %s in bin %i', (_, expectedBinIndex, getValue) => {
  expect(calculateShapeHistogram(calculateOriginDerivatives(getValue), [0]).indexOf(1)).toBe(
    expectedBinIndex,
  );
});

test.each([
  ['parallel', [1, 1], [0.25, 0.25]],
  ['perpendicular', [1, -1], [0, 0.25]],
])('calculateLineHarmonics measures two %s lines', (_, cosine, expectedHarmonics) => {
  const derivatives = { trace: [1, 1], cosine, sine: [0, 0], magnitude: [2, 2] };

  expect(calculateLineHarmonics(derivatives, [0, 1])).toEqual(expectedHarmonics);
});

test.each([
  ['a ramp', (x) => x, [1, 0, 0]],
  ['a slope that steepens', (x) => x + x * x, [0.11, 0.71, 0.5]],
  ['a slope along a vein', (x, y) => x + y * y, [0.11, -0.71, -0.5]],
])('calculateEdgeProfiles measures %s', (_, getValue, expectedValues) => {
  expect(calculateEdgeProfiles(calculateOriginDerivatives(getValue), [0])).toEqual(
    expectedValues.map((value) => expect.closeTo(value)),
  );
});
