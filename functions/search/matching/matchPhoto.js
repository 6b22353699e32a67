// A candidate is a pair of a product and a crop of the photo.
import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { renderQueryViews } from '../descriptor/imageDescriptors.js';
import { calculateViewDescriptor } from '../descriptor/viewDescriptor.js';
import { scoreCandidates } from '../scoring/scoreCandidates.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { calculateCentroid } from './distances.js';
import { renderCrops } from './photoCrops.js';
import { calculatePhotoDistance, splitVectors } from './photoDistance.js';
import { decodeVectors, projectDescriptor } from './projection.js';
import { rankCandidates } from './rankCandidates.js';
import { listNearestEntries } from './searchIndex.js';

// Only keypoints tell look-alikes apart, so this is as high as the time for a search allows.
const CANDIDATE_COUNT = 130;
// Once a candidate has this many keypoint matches, only the nearest are measured, for its other shades.
const CONCLUSIVE_MATCH_COUNT = 15;
const MIN_MEASURED_COUNT = 50;
const MATCH_COUNT = 10;

async function analyzeCrop(projection, crop) {
  const descriptors = (await renderQueryViews(crop.imageBuffer)).map(calculateViewDescriptor);
  return {
    ...crop,
    descriptors,
    vectors: descriptors.map((descriptor) => projectDescriptor(projection, descriptor)),
  };
}

function listCandidates(entries, crops) {
  return crops
    .flatMap((crop) =>
      listNearestEntries(entries, calculateCentroid(crop.vectors), CANDIDATE_COUNT).map((nearest) => ({
        ...nearest,
        crop,
      })),
    )
    .sort((first, second) => first.distance - second.distance)
    .slice(0, CANDIDATE_COUNT);
}

function calculateCandidateDistance({ entry, crop }) {
  const product = splitVectors(decodeVectors(entry.vectors), COLOUR_LENGTH);
  return calculatePhotoDistance(splitVectors(crop.vectors, COLOUR_LENGTH), product);
}

/** Returns a { productId, crop, distance, matchCount } for each candidate that was measured. */
async function measureCandidates(candidates, listFeatures) {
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
    isConclusive ||= matchCount >= CONCLUSIVE_MATCH_COUNT;
    if (isConclusive && results.length >= MIN_MEASURED_COUNT) break;
  }
  return results;
}

/**
 * Returns up to MATCH_COUNT { productId, score }, best first. listFeatures(productIds) and
 * listDescriptors(productIds) resolve to those parts of extractProductFeatures, in the same order. A product with
 * missing or empty features is ranked by its vectors alone.
 */
export async function matchPhoto({ projection, entries }, imageBuffer, { listFeatures, listDescriptors }) {
  if (entries.length === 0) return [];
  const crops = await Promise.all(
    (await renderCrops(imageBuffer)).map((crop) => analyzeCrop(projection, crop)),
  );
  const candidates = rankCandidates(await measureCandidates(listCandidates(entries, crops), listFeatures));
  const [bestDescriptors] = await listDescriptors([candidates[0].productId]);
  return scoreCandidates(candidates.slice(0, MATCH_COUNT), { bestDescriptors, productCount: entries.length });
}
