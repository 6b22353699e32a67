import Alea from 'alea';
import {
  calculateBinaryPatternHistogram,
  calculateCanonicalCode,
} from '../../../../functions/search/descriptor/binaryPatterns.js';
import {
  convertToOpponentPlanes,
  calculateColourFeatures,
} from '../../../../functions/search/descriptor/colour.js';
import {
  calculateChromaContrast,
  calculateLuminanceContrast,
} from '../../../../functions/search/descriptor/contrast.js';
import {
  calculateViewDescriptor,
  DESCRIPTOR_LENGTH,
} from '../../../../functions/search/descriptor/viewDescriptor.js';
import {
  calculateStructureTensor,
  calculateLocalStructure,
  calculateOrientationHarmonics,
} from '../../../../functions/search/descriptor/gradients.js';
import { blurPlane, buildPyramid, downsamplePlane } from '../../../../functions/search/descriptor/planes.js';
import { estimateQuantiles, normalizeHistogram } from '../../../../functions/search/descriptor/statistics.js';
import { buildPlane } from './buildPlane.js';

test('blurPlane spreads an impulse into the binomial kernel', () => {
  const { values } = blurPlane({ size: 3, values: [0, 0, 0, 0, 16, 0, 0, 0, 0] });

  expect([...values]).toEqual([1, 2, 1, 2, 4, 2, 1, 2, 1]);
});

test('downsamplePlane averages 2 x 2 blocks', () => {
  expect([...downsamplePlane(buildPlane(4, (x, y) => x + 4 * y)).values]).toEqual([2.5, 4.5, 10.5, 12.5]);
});

test('buildPyramid halves the size at each level', () => {
  const pyramid = buildPyramid({ size: 8, values: new Float32Array(64) }, 3);

  expect(pyramid.map(({ bandPass }) => bandPass.size)).toEqual([8, 4, 2]);
});

test('estimateQuantiles orders values numerically', () => {
  expect(estimateQuantiles([10, -1, 2, 30, 9], [0, 0.5, 1])).toEqual([-1, 9, 30]);
});

test('normalizeHistogram returns square roots of fractions', () => {
  expect(normalizeHistogram([9, 16])).toEqual([0.6, 0.8]);
});

test.each([0b00001011, 0b01100001, 0b11010000])(
  'calculateCanonicalCode maps rotated or reflected %i to 11',
  (code) => {
    expect(calculateCanonicalCode(code)).toBe(11);
  },
);

test('calculateBinaryPatternHistogram counts a peak in the first bin', () => {
  expect(calculateBinaryPatternHistogram({ size: 3, values: [1, 2, 3, 4, 9, 5, 6, 7, 8] })[0]).toBe(1);
});

test.each([
  ['a ramp', (x, y) => x + 2 * y, 1],
  ['a bowl', (x, y) => (x - 7.5) ** 2 + (y - 7.5) ** 2, 0],
])('calculateOrientationHarmonics measures the directionality of %s', (_, getValue, expectedMagnitude) => {
  expect(calculateOrientationHarmonics(calculateStructureTensor(buildPlane(16, getValue)))[0]).toBeCloseTo(
    expectedMagnitude,
  );
});

test('calculateLocalStructure finds a ramp fully coherent', () => {
  expect(calculateLocalStructure(calculateStructureTensor(buildPlane(16, (x) => x)))[0]).toBeCloseTo(1);
});

test('calculateLuminanceContrast keeps the sign of a dark vein', () => {
  expect(calculateLuminanceContrast({ values: [-0.1, 0, 0, 0] })[0]).toBeCloseTo(-5.3);
});

test('calculateChromaContrast finds chroma that opposes luminance', () => {
  const [, correlation] = calculateChromaContrast({ values: [1, -1] }, { values: [-2, 2] });

  expect(correlation).toBeCloseTo(-1);
});

test('convertToOpponentPlanes gives grey no chroma', () => {
  const { chromaPlanes } = convertToOpponentPlanes({ size: 2, pixels: new Uint8ClampedArray(12).fill(90) });

  expect(chromaPlanes.map(({ values }) => values[0])).toEqual([0, 0]);
});

test('calculateColourFeatures starts with the medians in standard deviations', () => {
  const [luminance, ...chromaPlanes] = [0.28, -0.08, 0.06].map((value) => buildPlane(2, () => value));

  expect(calculateColourFeatures({ luminance, chromaPlanes }).slice(0, 3).map(Math.round)).toEqual([
    2, -1, 3,
  ]);
});

test('calculateViewDescriptor returns the values that version 3 indexes were built from', () => {
  const generateRandom = new Alea('view');
  const pixels = Uint8ClampedArray.from({ length: 3 * 128 * 128 }, () => 100 + 100 * generateRandom());

  const descriptor = calculateViewDescriptor({ size: 128, pixels });

  const checksum = descriptor.reduce((sum, value, index) => sum + value * (index + 1), 0);
  expect(checksum).toBeCloseTo(-8980.043);
});

test('calculateViewDescriptor returns DESCRIPTOR_LENGTH finite values for a black view', () => {
  const descriptor = calculateViewDescriptor({ size: 128, pixels: new Uint8ClampedArray(3 * 128 * 128) });

  expect(descriptor.filter(Number.isFinite)).toHaveLength(DESCRIPTOR_LENGTH);
});
