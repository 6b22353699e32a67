import { describeQueryViews } from '../descriptor/describeImages.js';
import { countMatchingFeatures, extractQueryFeatures } from '../verification/index.js';
import { calculateCentroid, calculateMahalanobisDistances } from './distances.js';
import { decodeVectors, projectDescriptor } from './projection.js';
import { scoreCandidates } from './scoring.js';
import { findNearestEntries } from './searchIndex.js';

// Each stage costs more per product than the one before, so it receives fewer.
const SHORTLIST_COUNT = 80;
const VERIFIED_COUNT = 40;
const MATCH_COUNT = 10;
const COVARIANCE_SHRINKAGE = 2;

/** Combines the mean of the crops with the nearest crop, which is the least affected by glare or grout. */
function calculatePhotoDistance(cropVectors, vectors) {
  const queryVectors = [calculateCentroid(cropVectors), ...cropVectors];
  const [centroidDistance, ...cropDistances] = calculateMahalanobisDistances(
    queryVectors,
    decodeVectors(vectors),
    COVARIANCE_SHRINKAGE,
  );
  return Math.sqrt(centroidDistance * Math.min(...cropDistances));
}

async function findCandidates({ projection, entries }, imageBuffer) {
  const descriptors = await describeQueryViews(imageBuffer);
  const cropVectors = descriptors.map((descriptor) => projectDescriptor(projection, descriptor));
  return findNearestEntries(entries, calculateCentroid(cropVectors), SHORTLIST_COUNT)
    .map(({ productId, vectors }) => ({ productId, distance: calculatePhotoDistance(cropVectors, vectors) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, VERIFIED_COUNT);
}

async function verifyCandidates(candidates, imageBuffer, loadFeatures) {
  const [featuresList, queryFeatures] = await Promise.all([
    loadFeatures(candidates.map(({ productId }) => productId)),
    extractQueryFeatures(imageBuffer),
  ]);
  return candidates.map((candidate, index) => ({
    ...candidate,
    matchCount: featuresList[index]?.length ? countMatchingFeatures(queryFeatures, featuresList[index]) : 0,
  }));
}

/**
 * Returns up to MATCH_COUNT { productId, score }, best first. loadFeatures(productIds) resolves to their
 * features in the same order; a product with missing or empty features is ranked by its vectors alone.
 */
export async function matchPhoto(searchIndex, imageBuffer, { loadFeatures }) {
  const candidates = await findCandidates(searchIndex, imageBuffer);
  if (candidates.length === 0) return [];
  return scoreCandidates(await verifyCandidates(candidates, imageBuffer, loadFeatures)).slice(0, MATCH_COUNT);
}
