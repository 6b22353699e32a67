import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors } from './projection.js';
import { CHANCE_MATCH_COUNT } from './rankCandidates.js';
import { calculateProductTolerance } from './tolerance.js';

const MIN_SCREENED_RANK = 3;
// A candidate after this many is too distant to rank high without keypoint matches.
const NEAR_CANDIDATE_COUNT = 80;
// Once the photo's center has this many keypoint matches, only the near candidates are measured, for other shades.
const CONCLUSIVE_MATCH_COUNT = 20;

function compareVectors({ entry, crop }) {
  const product = splitVectors(decodeVectors(entry.vectors), COLOUR_LENGTH);
  return {
    distance: calculatePhotoDistance(splitVectors(crop.vectors, COLOUR_LENGTH), product),
    tolerance: crop.tolerance * calculateProductTolerance(product.textures),
  };
}

/** Returns a { productId, crop, matchCount, distance, tolerance } for each of candidates that may rank high. */
export async function measureCandidates(candidates, listFeatures) {
  const productIds = [...new Set(candidates.map(({ entry }) => entry.productId))];
  const crops = [...new Set(candidates.map(({ crop }) => crop))];
  const [productFeatures, ...cropKeypoints] = await Promise.all([
    listFeatures(productIds),
    ...crops.map(({ imageBuffer, keypointEdgePx }) => extractQueryKeypoints(imageBuffer, keypointEdgePx)),
  ]);

  function countMatches({ entry, crop, rank }) {
    const features = productFeatures[productIds.indexOf(entry.productId)];
    if (!features?.length) return 0;
    const shouldScreen = rank >= MIN_SCREENED_RANK;
    return countMatchingFeatures(cropKeypoints[crops.indexOf(crop)], features, { shouldScreen });
  }

  const results = [];
  let isConclusive = false;
  for (const [index, candidate] of candidates.entries()) {
    const isNear = index < NEAR_CANDIDATE_COUNT;
    if (isConclusive && !isNear) break;
    const { entry, crop } = candidate;
    const matchCount = countMatches(candidate);
    if (isNear || matchCount > CHANCE_MATCH_COUNT) {
      results.push({ productId: entry.productId, crop, matchCount, ...compareVectors(candidate) });
    }
    isConclusive ||= crop.name === 'center' && matchCount >= CONCLUSIVE_MATCH_COUNT;
  }
  return results;
}
