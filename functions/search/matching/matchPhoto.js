import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { DESCRIPTOR_LENGTH } from '../descriptor/viewDescriptor.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { calculateDescriptorDistances } from './descriptorDistance.js';
import { calculateCentroid } from './distances.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors } from './projection.js';
import { rankCandidates, scoreCandidates } from './scoring.js';
import { listNearestEntries } from './searchIndex.js';
import { selectCrop } from './selectCrop.js';
import { decodeFloatRows } from './serialization.js';

// Each stage costs more per product than the one before, so it receives fewer.
const SHORTLIST_COUNT = 80;
const VERIFIED_COUNT = 40;
const MATCH_COUNT = 10;
const LEADER_COUNT = 3;

function listNearestProducts({ entries }, cropVectors) {
  const photo = splitVectors(cropVectors, COLOUR_LENGTH);
  return listNearestEntries(entries, calculateCentroid(cropVectors), SHORTLIST_COUNT)
    .map(({ productId, vectors }) => ({
      productId,
      distance: calculatePhotoDistance(photo, splitVectors(decodeVectors(vectors), COLOUR_LENGTH)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, VERIFIED_COUNT);
}

async function verifyCandidates(candidates, imageBuffer, listFeatures) {
  const [featuresList, queryKeypoints] = await Promise.all([
    listFeatures(candidates.map(({ productId }) => productId)),
    extractQueryKeypoints(imageBuffer),
  ]);
  return candidates.map((candidate, index) => ({
    ...candidate,
    matchCount: featuresList[index]?.length ? countMatchingFeatures(queryKeypoints, featuresList[index]) : 0,
  }));
}

async function listLeaderDistances(rankedCandidates, crop, listDescriptors) {
  const leaderIds = rankedCandidates.slice(0, LEADER_COUNT).map(({ productId }) => productId);
  const photoDescriptor = calculateCentroid(crop.descriptors);
  return (await listDescriptors(leaderIds)).map((descriptors) =>
    calculateDescriptorDistances(photoDescriptor, decodeFloatRows(descriptors, DESCRIPTOR_LENGTH)),
  );
}

/**
 * Returns up to MATCH_COUNT { productId, score }, best first. listFeatures(productIds) and
 * listDescriptors(productIds) resolve to those parts of extractProductFeatures, in the same order. A product with
 * missing or empty features is ranked by its vectors alone.
 */
export async function matchPhoto(searchIndex, imageBuffer, { listFeatures, listDescriptors }) {
  const productCount = searchIndex.entries.length;
  if (productCount === 0) return [];
  const crop = await selectCrop(searchIndex, imageBuffer);
  const nearestProducts = listNearestProducts(searchIndex, crop.vectors);
  const candidates = rankCandidates(await verifyCandidates(nearestProducts, crop.imageBuffer, listFeatures));
  const leaderDistances = await listLeaderDistances(candidates, crop, listDescriptors);
  return scoreCandidates(candidates.slice(0, MATCH_COUNT), { leaderDistances, productCount });
}
