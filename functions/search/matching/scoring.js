// Unrelated surfaces reach this many consistent keypoint matches by chance.
const CHANCE_MATCH_COUNT = 4;
const KEYPOINT_WEIGHT = 1.5;
// Shades of one design occupy the first ranks, so this rank stands for an unrelated product.
const BACKGROUND_RANK = 10;
// Logistic coefficients, fitted on the photo sets in docs/visual-search.md.
const INTERCEPT = -0.85;
const SIMILARITY_WEIGHT = 0.4;
const BEST_OTHER_WEIGHT = 3;
const BACKGROUND_WEIGHT = 0.9;

/**
 * A low matchCount has no penalty, because the photo may show a face that the catalogue lacks. The bonus for
 * a high one saturates, so that distance decides between shades with the same printed face.
 */
function calculateSimilarity({ distance, matchCount }) {
  return KEYPOINT_WEIGHT * Math.max(0, 1 - CHANCE_MATCH_COUNT / matchCount) - Math.log1p(distance);
}

/**
 * Returns { productId, score }, best first. A score rises with similarity and with its margins over the best
 * other candidate and over the candidate at BACKGROUND_RANK.
 */
export function scoreCandidates(candidates) {
  const ranked = candidates
    .map((candidate) => ({ productId: candidate.productId, similarity: calculateSimilarity(candidate) }))
    .sort((first, second) => second.similarity - first.similarity);
  const [best, secondBest = best] = ranked;
  const background = ranked.slice(0, BACKGROUND_RANK).at(-1);
  return ranked.map(({ productId, similarity }, index) => {
    const bestOther = index === 0 ? secondBest : best;
    const logit =
      INTERCEPT +
      SIMILARITY_WEIGHT * similarity +
      BEST_OTHER_WEIGHT * (similarity - bestOther.similarity) +
      BACKGROUND_WEIGHT * (similarity - background.similarity);
    return { productId, score: 1 / (1 + Math.exp(-logit)) };
  });
}
