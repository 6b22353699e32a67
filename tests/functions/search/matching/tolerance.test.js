import {
  calculateCropTolerance,
  calculateProductTolerance,
} from '../../../../functions/search/matching/tolerance.js';

const EQUAL_VIEWS = [[0], [0]];
const VARIED_VIEWS = [[-3], [3]];
const UNUSUAL_VIEWS = [[3], [3]];

test.each([
  ['equal', EQUAL_VIEWS, 1],
  ['varied', VARIED_VIEWS, 2.29],
])('calculates the tolerance of a product with %s views', (_, textures, expectedTolerance) => {
  expect(calculateProductTolerance(textures)).toBeCloseTo(expectedTolerance);
});

test.each([
  ['equal', 1000, EQUAL_VIEWS, 1],
  ['varied', 1000, VARIED_VIEWS, 2.88],
  ['unusual', 1000, UNUSUAL_VIEWS, 7.63],
  ['unusual', 1, UNUSUAL_VIEWS, 1.1],
])(
  'calculates the tolerance of a crop with %s views among %i products',
  (_, productCount, textures, expectedTolerance) => {
    expect(calculateCropTolerance(textures, productCount)).toBeCloseTo(expectedTolerance);
  },
);
