import { rankCandidates } from '../../../../functions/search/matching/rankCandidates.js';

const WHOLE_PHOTO = { name: 'whole', penalty: 0 };
const CENTER = { name: 'center', penalty: 0.42 };

function buildCandidate(productId, distance, overrides) {
  return {
    productId,
    distance,
    crop: WHOLE_PHOTO,
    matchCount: 0,
    colourDistance: 0,
    tolerance: 1,
    ...overrides,
  };
}

test.each([
  [4, 'nearer'],
  [20, 'verified'],
])('with %i keypoint matches, the %s product ranks first', (matchCount, expectedId) => {
  const candidates = [buildCandidate('nearer', 40), buildCandidate('verified', 60, { matchCount })];

  expect(rankCandidates(candidates)[0].productId).toBe(expectedId);
});

test('distance decides between two products with many keypoint matches', () => {
  const candidates = [
    buildCandidate('other-shade', 16, { matchCount: 60 }),
    buildCandidate('nearer-shade', 12, { matchCount: 40 }),
  ];

  expect(rankCandidates(candidates)[0].productId).toBe('nearer-shade');
});

test.each([
  [35, 'close-up'],
  [15, 'sample'],
])('with the center at distance %i and the whole photo at 40, the %s ranks first', (distance, expectedId) => {
  const candidates = [buildCandidate('sample', distance, { crop: CENTER }), buildCandidate('close-up', 40)];

  expect(rankCandidates(candidates)[0].productId).toBe(expectedId);
});

test('a larger tolerance outweighs a slightly larger distance', () => {
  const candidates = [buildCandidate('plain', 40), buildCandidate('varied', 50, { tolerance: 1.5 })];

  expect(rankCandidates(candidates)[0].productId).toBe('varied');
});

test('ranks a sample above the catalogued floor that it lies on', () => {
  const candidates = [
    buildCandidate('floor', 30, { matchCount: 27 }),
    buildCandidate('sample', 47, { crop: CENTER, matchCount: 12 }),
  ];

  expect(rankCandidates(candidates)[0].productId).toBe('sample');
});

test('the colour at the center decides the shade of a sample', () => {
  const candidates = [
    buildCandidate('background-shade', 20, { matchCount: 80 }),
    buildCandidate('background-shade', 24, { crop: CENTER, matchCount: 80, colourDistance: 5 }),
    buildCandidate('sample-shade', 18, { crop: CENTER, matchCount: 80, colourDistance: 1 }),
  ];

  expect(rankCandidates(candidates)[0].productId).toBe('sample-shade');
});

test('lists a product once, with its most similar crop', () => {
  const candidates = [buildCandidate('sample', 90), buildCandidate('sample', 15, { crop: CENTER })];

  expect(rankCandidates(candidates)).toMatchObject([{ crop: CENTER }]);
});
