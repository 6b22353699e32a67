// A candidate is a pair of an index entry and a crop of the photo.
import { calculateCentroid } from './distances.js';
import { listNearestEntries } from './searchIndex.js';

// Only keypoints tell look-alikes apart, so this is as high as the time for a search allows.
const CANDIDATE_COUNT = 170;
const MIN_WHOLE_PHOTO_COUNT = 40;
// The smallest crop orders products least reliably, so it gets more candidates.
const DISTANCE_WEIGHTS = { whole: 1, center: 0.7, floor: 1 };
// A sample's edge or a grout line in a crop changes its texture far more than its colour.
const COLOUR_WEIGHT = 2.5;

/**
 * Returns an { entry, crop, rank } for the nearest centroids. rank counts from 0 within each crop. The first of
 * crops is the whole photo.
 */
export function listCandidates(entries, crops) {
  const options = { count: CANDIDATE_COUNT, colourWeight: COLOUR_WEIGHT };
  const candidates = crops.flatMap((crop) =>
    listNearestEntries(entries, calculateCentroid(crop.vectors), options).map(
      ({ entry, distance }, rank) => ({
        entry,
        crop,
        rank,
        cost: distance * DISTANCE_WEIGHTS[crop.name],
      }),
    ),
  );
  const otherCandidates = candidates
    .slice(MIN_WHOLE_PHOTO_COUNT)
    .sort((first, second) => first.cost - second.cost);
  return [...candidates.slice(0, MIN_WHOLE_PHOTO_COUNT), ...otherCandidates].slice(0, CANDIDATE_COUNT);
}
