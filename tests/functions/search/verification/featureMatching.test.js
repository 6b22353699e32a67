import {
  findNearestDescriptor,
  packBits,
} from '../../../../functions/search/verification/binaryDescriptor.js';
import { countInliers, fitTransform } from '../../../../functions/search/verification/countInliers.js';
import { matchFeatureSets } from '../../../../functions/search/verification/featureSet.js';

/** The query shows the product at twice the size, turned by 90 degrees. */
function buildMatch(x, y, queryOverrides) {
  return {
    product: { x, y, sigma: 2, angle: 0 },
    query: { x: 200 - 2 * y, y: 2 * x, sigma: 4, angle: Math.PI / 2, ...queryOverrides },
    distance: 10,
  };
}

function buildFeatureSet(setBitCounts) {
  const words = setBitCounts.flatMap((count) => packBits(new Array(count).fill(true)));
  return {
    descriptors: Int32Array.from(words),
    poses: Float32Array.from(setBitCounts.flatMap((_, index) => [index, 0, 2, 0])),
  };
}

const CONSISTENT_MATCHES = [buildMatch(0, 0), buildMatch(80, 0), buildMatch(0, 60), buildMatch(80, 60)];

test('packs bits from the least significant one', () => {
  expect(packBits([true, false, true, true])).toEqual([13, 0, 0, 0]);
});

test.each([
  [[0, 0, 0, 0], 0],
  [[0b1, 0b11, 0b10101, 0xff000000], 14],
  [[-1, 0, 0, 0], 32],
  [[0, 0xffff, 0b11, 0], 18],
])('measures the Hamming distance of %j from zero as %d', (words, expectedDistance) => {
  expect(findNearestDescriptor(words, 0, [0, 0, 0, 0]).distance).toBe(expectedDistance);
});

test('rejects a descriptor whose central words differ in 19 bits', () => {
  expect(findNearestDescriptor([0, 0xffff, 0b111, 0], 0, [0, 0, 0, 0])).toBeNull();
});

test('matches a keypoint to the nearest descriptor', () => {
  expect(matchFeatureSets(buildFeatureSet([0]), buildFeatureSet([50, 8, 30]))).toMatchObject([
    { product: { x: 1 }, distance: 8 },
  ]);
});

test('rejects a distant nearest descriptor', () => {
  expect(matchFeatureSets(buildFeatureSet([0]), buildFeatureSet([60, 120]))).toEqual([]);
});

test('fits the scale, rotation and translation of matches', () => {
  expect(fitTransform(CONSISTENT_MATCHES)).toEqual({
    source: { x: 40, y: 30 },
    target: { x: 140, y: 80 },
    scale: 2,
    rotation: Math.PI / 2,
  });
});

test.each([
  ['a consistent match', buildMatch(40, 20), 5],
  ['a match at another position', buildMatch(40, 20, { x: 20 }), 4],
  ['a match at another scale', buildMatch(40, 20, { sigma: 8 }), 4],
  ['a match at another angle', buildMatch(40, 20, { angle: 0 }), 4],
  ['a repeated product keypoint', buildMatch(0, 0), 4],
])('counts the inliers among four consistent matches and %s', (_, match, expectedCount) => {
  expect(countInliers([...CONSISTENT_MATCHES, match])).toBe(expectedCount);
});
