// A candidate is a pair of an index entry and a crop of the photo.
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { calculateCentroid } from './distances.js';
import { calculateColourDistance, calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors } from './projection.js';
import { listNearestEntries } from './searchIndex.js';
import { calculateProductTolerance } from './tolerance.js';

const WHOLE_PHOTO_SHORTLIST_COUNT = 80;
const NEAR_WHOLE_PHOTO_COUNT = 40;
const NEAR_REGION_COUNT = 45;
// Only keypoints tell look-alikes apart, so this is as high as the time for a search allows.
const REGION_COUNT = 125;
// The smallest crop orders products least reliably, so it gets more candidates.
const REGION_DISTANCE_WEIGHTS = { center: 0.7, floor: 1 };
// A sample's edge or a grout line changes a region's texture far more than its colour.
const REGION_COLOUR_WEIGHT = 2.5;

/** Returns candidate with its distance, colourDistance and tolerance. */
export function measureCandidate(candidate) {
  const { entry, crop } = candidate;
  const photo = splitVectors(crop.vectors, COLOUR_LENGTH);
  const product = splitVectors(decodeVectors(entry.vectors), COLOUR_LENGTH);
  return {
    ...candidate,
    distance: calculatePhotoDistance(photo, product),
    colourDistance: calculateColourDistance(photo.colour, product.colour),
    tolerance: crop.tolerance * calculateProductTolerance(product.textures),
  };
}

function listNearestCandidates(entries, crop, options) {
  return listNearestEntries(entries, calculateCentroid(crop.vectors), options).map(({ entry, distance }) => ({
    productId: entry.productId,
    entry,
    crop,
    centroidDistance: distance,
  }));
}

const calculateRegionCost = ({ crop, centroidDistance }) =>
  centroidDistance * REGION_DISTANCE_WEIGHTS[crop.name];

/** nearCandidates are measured. distantCandidates can rank high only with keypoint matches, so they are not. */
export function listCandidates(entries, [wholePhoto, ...regions]) {
  const wholePhotoCandidates = listNearestCandidates(entries, wholePhoto, {
    count: WHOLE_PHOTO_SHORTLIST_COUNT,
  })
    .map(measureCandidate)
    .sort((first, second) => first.distance - second.distance);
  const regionOptions = { count: REGION_COUNT, colourWeight: REGION_COLOUR_WEIGHT };
  const regionCandidates = regions
    .flatMap((region) => listNearestCandidates(entries, region, regionOptions))
    .sort((first, second) => calculateRegionCost(first) - calculateRegionCost(second));
  return {
    nearCandidates: [
      ...wholePhotoCandidates.slice(0, NEAR_WHOLE_PHOTO_COUNT),
      ...regionCandidates.slice(0, NEAR_REGION_COUNT).map(measureCandidate),
    ],
    distantCandidates: regionCandidates.slice(NEAR_REGION_COUNT, REGION_COUNT),
  };
}
