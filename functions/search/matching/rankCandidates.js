import { groupItems } from '../../../domain/common/arrays.js';

// Among the verified candidates of a search, unrelated surfaces reach about this many keypoint matches by chance.
const CHANCE_MATCH_COUNT = 4.5;
const KEYPOINT_WEIGHT = 2;

/**
 * A low matchCount has no penalty, because the photo may show a face that the catalogue lacks. The bonus for
 * a high one saturates, so that distance decides between shades with the same printed face.
 */
function calculateSimilarity({ crop, distance, matchCount }) {
  const keypointBonus = KEYPOINT_WEIGHT * Math.max(0, 1 - CHANCE_MATCH_COUNT / matchCount);
  return keypointBonus - Math.log1p(distance) - crop.penalty;
}

/** Returns each product's most similar candidate with its similarity, best first. */
export function rankCandidates(candidates) {
  const sortedCandidates = candidates
    .map((candidate) => ({ ...candidate, similarity: calculateSimilarity(candidate) }))
    .sort((first, second) => second.similarity - first.similarity);
  return groupItems(sortedCandidates, ({ productId }) => productId).map(([bestCandidate]) => bestCandidate);
}
