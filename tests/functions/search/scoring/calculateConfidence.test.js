import { calculateConfidence } from '../../../../functions/search/scoring/calculateConfidence.js';

const AMBIGUOUS_EVIDENCE = {
  textureDistance: 0.15,
  neighborDistance: 0.8,
  photoVariance: 0.1,
  productVariance: 0.25,
  isCropped: false,
  chromaDistance: 0.5,
  colourDistance: 3,
  matchCount: 0,
  margin: 0.05,
  productCount: 200,
};

test('a look-alike in a large catalogue has low confidence', () => {
  expect(calculateConfidence(AMBIGUOUS_EVIDENCE)).toBeLessThan(0.5);
});

test.each([
  ['a wide margin over the next product', { margin: 1.6 }],
  ['many keypoint matches', { matchCount: 20 }],
  ['a texture unlike the reference surfaces', { neighborDistance: 1.4 }],
])('%s makes the same match confident', (_, evidence) => {
  expect(calculateConfidence({ ...AMBIGUOUS_EVIDENCE, ...evidence })).toBeGreaterThan(0.5);
});
