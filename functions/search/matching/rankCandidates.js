import { groupItems } from '../../../domain/common/arrays.js';

// Among the verified candidates of a search, unrelated surfaces reach about this many keypoint matches by chance.
export const CHANCE_MATCH_COUNT = 4.5;
const KEYPOINT_WEIGHT = 2;
const MIN_CENTER_MATCH_COUNT = 7;
const MIN_CENTER_MATCH_FRACTION = 0.3;
const CENTER_BONUS = 1.5;
const HALF_BONUS_COLOUR_DISTANCE = 8;

/**
 * A low matchCount has no penalty, because the photo may show a face that the catalogue lacks. The bonus for
 * a high one saturates, so that distance decides between shades with the same printed face.
 */
function calculateSimilarity({ productId, crop, distance, tolerance, matchCount }, centerBonuses) {
  const keypointBonus = KEYPOINT_WEIGHT * Math.max(0, 1 - CHANCE_MATCH_COUNT / matchCount);
  const centerBonus = centerBonuses.get(productId) ?? 0;
  return keypointBonus + centerBonus - Math.log((1 + distance) / tolerance) - crop.penalty;
}

/**
 * Returns a Map with the bonus of each product whose print is at the photo's center, since a sample may lie on
 * another catalogued tile. Among shades of that print, the bonus is largest for the nearest colour.
 */
function calculateCenterBonuses(candidates) {
  const centerCandidates = candidates.filter(({ crop }) => crop.name === 'center');
  const maxMatchCount = Math.max(...centerCandidates.map(({ matchCount }) => matchCount));
  if (maxMatchCount < MIN_CENTER_MATCH_COUNT) return new Map();
  const shades = centerCandidates.filter(
    ({ matchCount }) => matchCount >= MIN_CENTER_MATCH_FRACTION * maxMatchCount,
  );
  const minColourDistance = Math.min(...shades.map(({ colourDistance }) => colourDistance));
  return new Map(
    shades.map(({ productId, colourDistance }) => [
      productId,
      CENTER_BONUS * 0.5 ** ((colourDistance - minColourDistance) / HALF_BONUS_COLOUR_DISTANCE),
    ]),
  );
}

/** Returns each product's most similar candidate with its similarity, best first. */
export function rankCandidates(candidates) {
  const centerBonuses = calculateCenterBonuses(candidates);
  const sortedCandidates = candidates
    .map((candidate) => ({ ...candidate, similarity: calculateSimilarity(candidate, centerBonuses) }))
    .sort((first, second) => second.similarity - first.similarity);
  return groupItems(sortedCandidates, ({ productId }) => productId).map(([bestCandidate]) => bestCandidate);
}
