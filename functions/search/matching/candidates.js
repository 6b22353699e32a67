// A candidate is a pair of an index entry and a crop of the photo.
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { calculateCentroid } from './distances.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors } from './projection.js';
import { listNearestEntries } from './searchIndex.js';

// Only keypoints tell look-alikes apart, so this is as high as the time for a search allows.
const CANDIDATE_COUNT = 130;
const MIN_WHOLE_PHOTO_COUNT = 40;
// The smallest crop orders products least reliably, so it gets more candidates.
const DISTANCE_WEIGHTS = { whole: 1, center: 0.6, floor: 1 };
// Once the photo's center has this many keypoint matches, only the first candidates are measured, for other shades.
const CONCLUSIVE_MATCH_COUNT = 15;
const MIN_MEASURED_COUNT = 70;

/** Returns an { entry, crop } for the nearest centroids. The first of crops is the whole photo. */
export function listCandidates(entries, crops) {
  const candidates = crops.flatMap((crop) =>
    listNearestEntries(entries, calculateCentroid(crop.vectors), CANDIDATE_COUNT).map(
      ({ entry, distance }) => ({
        entry,
        crop,
        cost: distance * DISTANCE_WEIGHTS[crop.name],
      }),
    ),
  );
  const otherCandidates = candidates
    .slice(MIN_WHOLE_PHOTO_COUNT)
    .sort((first, second) => first.cost - second.cost);
  return [...candidates.slice(0, MIN_WHOLE_PHOTO_COUNT), ...otherCandidates].slice(0, CANDIDATE_COUNT);
}

function calculateCandidateDistance({ entry, crop }) {
  const product = splitVectors(decodeVectors(entry.vectors), COLOUR_LENGTH);
  return calculatePhotoDistance(splitVectors(crop.vectors, COLOUR_LENGTH), product);
}

/** Returns a { productId, crop, distance, matchCount } for each candidate that was measured. */
export async function measureCandidates(candidates, listFeatures) {
  const productIds = [...new Set(candidates.map(({ entry }) => entry.productId))];
  const crops = [...new Set(candidates.map(({ crop }) => crop))];
  const [productFeatures, ...cropKeypoints] = await Promise.all([
    listFeatures(productIds),
    ...crops.map(({ imageBuffer, keypointEdgePx }) => extractQueryKeypoints(imageBuffer, keypointEdgePx)),
  ]);
  const results = [];
  let isConclusive = false;
  for (const { entry, crop } of candidates) {
    const { productId } = entry;
    const features = productFeatures[productIds.indexOf(productId)];
    const matchCount = features?.length
      ? countMatchingFeatures(cropKeypoints[crops.indexOf(crop)], features)
      : 0;
    results.push({ productId, crop, matchCount, distance: calculateCandidateDistance({ entry, crop }) });
    isConclusive ||= crop.name === 'center' && matchCount >= CONCLUSIVE_MATCH_COUNT;
    if (isConclusive && results.length >= MIN_MEASURED_COUNT) break;
  }
  return results;
}
