import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { renderQueryViews } from '../descriptor/imageDescriptors.js';
import { calculateViewDescriptor } from '../descriptor/viewDescriptor.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { calculateCentroid } from './distances.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors, projectDescriptor } from './projection.js';
import { scoreCandidates } from './scoring.js';
import { listNearestEntries } from './searchIndex.js';

// Each stage costs more per product than the one before, so it receives fewer.
const SHORTLIST_COUNT = 80;
const VERIFIED_COUNT = 40;
const MATCH_COUNT = 10;

async function listCandidates({ projection, entries }, imageBuffer) {
  const views = await renderQueryViews(imageBuffer);
  const cropVectors = views.map((view) => projectDescriptor(projection, calculateViewDescriptor(view)));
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

/**
 * Returns up to MATCH_COUNT { productId, score }, best first. listFeatures(productIds) resolves to their
 * features in the same order; a product with missing or empty features is ranked by its vectors alone.
 */
export async function matchPhoto(searchIndex, imageBuffer, { listFeatures }) {
  const candidates = await listCandidates(searchIndex, imageBuffer);
  if (candidates.length === 0) return [];
  return scoreCandidates(await verifyCandidates(candidates, imageBuffer, listFeatures)).slice(0, MATCH_COUNT);
}
