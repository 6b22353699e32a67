import { groupItems } from '../../../domain/common/arrays.js';
import { countMatchingFeatures, extractQueryKeypoints } from '../verification/index.js';
import { measureCandidate } from './candidates.js';
import { CHANCE_MATCH_COUNT } from './rankCandidates.js';

const UNSCREENED_COUNT_PER_CROP = 4;
// With this many keypoint matches at the photo's center, the distant candidates are skipped.
const CONCLUSIVE_MATCH_COUNT = 20;

/** Returns a function that adds its matchCount to one of candidates. */
async function createVerifier(candidates, listFeatures) {
  const productIds = [...new Set(candidates.map(({ productId }) => productId))];
  const crops = [...new Set(candidates.map(({ crop }) => crop))];
  const [productFeatures, ...cropKeypoints] = await Promise.all([
    listFeatures(productIds),
    ...crops.map(({ imageBuffer, keypointEdgePx }) => extractQueryKeypoints(imageBuffer, keypointEdgePx)),
  ]);

  return (candidate, options) => {
    const keypoints = cropKeypoints[crops.indexOf(candidate.crop)];
    const features = productFeatures[productIds.indexOf(candidate.productId)];
    return {
      ...candidate,
      matchCount: features?.length ? countMatchingFeatures(keypoints, features, options) : 0,
    };
  };
}

const isConclusive = ({ crop, matchCount }) => crop.name === 'center' && matchCount >= CONCLUSIVE_MATCH_COUNT;

/** Returns the near candidates and each distant one that has keypoint matches, measured and with a matchCount. */
export async function verifyCandidates({ nearCandidates, distantCandidates }, listFeatures) {
  const verifyCandidate = await createVerifier([...nearCandidates, ...distantCandidates], listFeatures);
  const nearResults = groupItems(nearCandidates, ({ crop }) => crop.name).flatMap((cropCandidates) =>
    cropCandidates.map((candidate, index) =>
      verifyCandidate(candidate, { shouldScreen: index >= UNSCREENED_COUNT_PER_CROP }),
    ),
  );
  if (nearResults.some(isConclusive)) return nearResults;

  const distantResults = distantCandidates
    .map((candidate) => verifyCandidate(candidate, { shouldScreen: true }))
    .filter(({ matchCount }) => matchCount > CHANCE_MATCH_COUNT)
    .map(measureCandidate);
  return [...nearResults, ...distantResults];
}
