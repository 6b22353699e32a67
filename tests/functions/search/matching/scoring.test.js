import { rankCandidates, scoreCandidates } from '../../../../functions/search/matching/scoring.js';

test.each([
  [4, 'nearer'],
  [20, 'verified'],
])('with %i keypoint matches, rankCandidates ranks the %s product first', (matchCount, expectedId) => {
  const candidates = [
    { productId: 'nearer', distance: 40, matchCount: 0 },
    { productId: 'verified', distance: 60, matchCount },
  ];

  expect(rankCandidates(candidates)[0].productId).toBe(expectedId);
});

test.each([
  [42, false],
  [200, true],
])('with the second candidate at distance %i, confidence is %s', (distance, isConfident) => {
  const candidates = [
    { productId: 'first', distance: 40, matchCount: 0 },
    { productId: 'second', distance, matchCount: 0 },
  ];
  const leaderDistances = Array(2).fill({ textureDistance: 0.5, colourDistance: 3 });

  const [{ score }] = scoreCandidates(rankCandidates(candidates), { leaderDistances, productCount: 200 });

  expect(score >= 0.5).toBe(isConfident);
});

test('distance decides between two products with many keypoint matches', () => {
  const candidates = [
    { productId: 'other-shade', distance: 16, matchCount: 60 },
    { productId: 'nearer-shade', distance: 12, matchCount: 40 },
  ];

  expect(rankCandidates(candidates)[0].productId).toBe('nearer-shade');
});
