import { Matrix } from 'ml-matrix';
import { summarizeKnownResults } from '../../../../benchmarks/searchAccuracy/metrics.js';
import { calculateMahalanobisDistances } from '../../../../functions/search/matching/distances.js';
import {
  calculateCovariances,
  calculateWhitening,
  calculateWeightedAxes,
} from '../../../../functions/search/matching/fitProjection.js';
import {
  decodeVectors,
  encodeVectors,
  projectDescriptor,
} from '../../../../functions/search/matching/projection.js';
import { listSimilarProductIds } from '../../../../functions/search/matching/searchIndex.js';
import { decodeFloatRows, encodeFloatRows } from '../../../../functions/search/matching/serialization.js';

test('calculateCovariances separates variance within and between products', () => {
  const { mean, within, between } = calculateCovariances([
    [[0], [2]],
    [[10], [12]],
  ]);

  expect([mean[0], within.get(0, 0), between.get(0, 0)]).toEqual([6, 1, 25]);
});

test('calculateWhitening divides by the regularized standard deviation', () => {
  expect(calculateWhitening(Matrix.diag([8]), 1).get(0, 0)).toBeCloseTo(0.25);
});

test('calculateWeightedAxes returns the axis of largest variance first', () => {
  expect(
    calculateWeightedAxes(Matrix.diag([1, 9, 4]), 1, 0)
      .abs()
      .round()
      .getRow(0),
  ).toEqual([0, 1, 0]);
});

test.each([
  [100, 1],
  [0.5, 0.71],
  [0, 0.24],
])('calculateWeightedAxes gives an axis of variance %d the length %d', (variance, expectedLength) => {
  expect(calculateWeightedAxes(Matrix.diag([variance]), 1, 0.03).norm()).toBeCloseTo(expectedLength);
});

test('projectDescriptor centers, projects and clamps', () => {
  expect(projectDescriptor({ mean: [1], axes: [[2], [-100]] }, [4])).toEqual([6, -63.5]);
});

test('vectors are stored to the nearest half', () => {
  expect(decodeVectors(encodeVectors([Array(96).fill(-1.4)]))[0][95]).toBe(-1.5);
});

test('decodeFloatRows reads an unaligned Buffer', () => {
  const bytes = Buffer.concat([Buffer.alloc(1), encodeFloatRows([[1.5], [-2]])]).subarray(1);

  expect(decodeFloatRows(bytes, 1).map((row) => [...row])).toEqual([[1.5], [-2]]);
});

test('decodeFloatRows rejects a truncated Buffer', () => {
  expect(() => decodeFloatRows(Buffer.alloc(7), 2)).toThrow('bytes.length 7');
});

test.each([
  [[5, 0], 5],
  [[0, 5], 25],
])('calculateMahalanobisDistances puts %j at %i from views that vary along x', (vector, expected) => {
  expect(
    calculateMahalanobisDistances(
      [vector],
      [
        [-2, 0],
        [2, 0],
      ],
      1,
    )[0],
  ).toBeCloseTo(expected);
});

test.each([
  ['white', ['ivory', 'black']],
  ['absent', []],
])('listSimilarProductIds of %s returns %j', (productId, expectedIds) => {
  const entries = [
    { productId: 'black', centroid: [0] },
    { productId: 'white', centroid: [9] },
    { productId: 'ivory', centroid: [8] },
  ];

  expect(listSimilarProductIds({ entries }, productId, 5)).toEqual(expectedIds);
});

test('summarizeKnownResults takes truePositiveRate over correct top matches only', () => {
  const matches = [
    { productId: 'first', score: 0.5 },
    { productId: 'second', score: 0.1 },
  ];

  const summary = summarizeKnownResults(['first', 'second'].map((productId) => ({ productId, matches })));

  expect(summary).toEqual({ top1Accuracy: 0.5, top10Accuracy: 1, truePositiveRate: 1 });
});
