// Unrelated surfaces reach this many consistent keypoint matches by chance.
const CHANCE_MATCH_COUNT = 4;
const KEYPOINT_WEIGHT = 1.5;
// The score counts only the matches beyond this many.
const MIN_MATCH_COUNT = 3;
// Stands for the next best product when the catalogue has none that is nearer.
const UNRELATED_TEXTURE_DISTANCE = 1.1;
// A larger catalogue has a look-alike more often, and makes a margin mean more. This size gives half of each effect.
const HALF_WEIGHT_PRODUCT_COUNT = 20;
// Logistic coefficients, fitted on the photo sets in docs/visual-search.md.
const COEFFICIENTS = {
  intercept: 0.78,
  colour: -0.32,
  keypoints: 5.69,
  margin: 3.55,
  catalogue: -3.06,
  texture: -2.46,
  textureMargin: 2.7,
};

/**
 * A low matchCount has no penalty, because the photo may show a face that the catalogue lacks. The bonus for
 * a high one saturates, so that distance decides between shades with the same printed face.
 */
function calculateSimilarity({ distance, matchCount }) {
  return KEYPOINT_WEIGHT * Math.max(0, 1 - CHANCE_MATCH_COUNT / matchCount) - Math.log1p(distance);
}

/** Returns candidates with their similarity, best first. */
export function rankCandidates(candidates) {
  return candidates
    .map((candidate) => ({ ...candidate, similarity: calculateSimilarity(candidate) }))
    .sort((first, second) => second.similarity - first.similarity);
}

function calculateBestScore([best, secondBest = best], { leaderDistances, productCount }) {
  const [{ textureDistance, colourDistance }, ...others] = leaderDistances;
  const nextTextureDistance = Math.min(
    UNRELATED_TEXTURE_DISTANCE,
    ...others.map((other) => other.textureDistance),
  );
  const catalogueWeight = productCount / (productCount + HALF_WEIGHT_PRODUCT_COUNT);
  const logit =
    COEFFICIENTS.intercept +
    COEFFICIENTS.colour * Math.sqrt(colourDistance) +
    COEFFICIENTS.texture * textureDistance +
    COEFFICIENTS.textureMargin * (nextTextureDistance - textureDistance) +
    COEFFICIENTS.keypoints * Math.max(0, 1 - MIN_MATCH_COUNT / best.matchCount) +
    COEFFICIENTS.catalogue * catalogueWeight +
    COEFFICIENTS.margin * catalogueWeight * (best.similarity - secondBest.similarity);
  return 1 / (1 + Math.exp(-logit));
}

/**
 * Returns a { productId, score } for each of rankedCandidates. evidence.leaderDistances holds the result of
 * calculateDescriptorDistances for the first few. The scores after the first fall with similarity.
 */
export function scoreCandidates(rankedCandidates, evidence) {
  const bestScore = calculateBestScore(rankedCandidates, evidence);
  return rankedCandidates.map(({ productId, similarity }) => ({
    productId,
    score: bestScore * Math.exp(similarity - rankedCandidates[0].similarity),
  }));
}
