import alea from 'alea';
import { createDesignProducts, renderFace } from '../../../../benchmarks/searchAccuracy/hardSet/designs.js';
import { simulatePhoto } from '../../../../benchmarks/searchAccuracy/hardSet/simulatePhoto.js';
import { encodeVectors, VECTOR_LENGTH } from '../../../../functions/search/matching/projection.js';
import { verifyCandidates } from '../../../../functions/search/matching/verifyCandidates.js';
import { extractProductKeypoints } from '../../../../functions/search/verification/index.js';

const VECTORS = [Array(VECTOR_LENGTH).fill(0)];
let photo;
let featuresByProductId;

beforeAll(async () => {
  const [marble] = createDesignProducts(0, 1);
  const [otherFace, photographedFace] = await Promise.all([renderFace(marble, 0), renderFace(marble, 1)]);
  const photographedFeatures = await extractProductKeypoints([photographedFace]);
  photo = await simulatePhoto(photographedFace, alea('photo'));
  featuresByProductId = {
    photographed: photographedFeatures,
    'other-shade': photographedFeatures,
    'look-alike': await extractProductKeypoints([otherFace]),
  };
});

async function listVerifiedIds({ nearId, distantId, cropName = 'center' }) {
  const crop = { name: cropName, imageBuffer: photo, keypointEdgePx: 256, vectors: VECTORS, tolerance: 1 };
  const buildCandidate = (productId) => ({ productId, crop, entry: { vectors: encodeVectors(VECTORS) } });
  const candidates = await verifyCandidates(
    { nearCandidates: [buildCandidate(nearId)], distantCandidates: [buildCandidate(distantId)] },
    async (productIds) => productIds.map((productId) => featuresByProductId[productId]),
  );
  return candidates.map(({ productId }) => productId);
}

test('keeps a distant candidate whose face is in the photo', async () => {
  const productIds = await listVerifiedIds({ nearId: 'look-alike', distantId: 'photographed' });

  expect(productIds).toEqual(['look-alike', 'photographed']);
});

test('omits a distant candidate without keypoint matches', async () => {
  const productIds = await listVerifiedIds({
    nearId: 'photographed',
    distantId: 'look-alike',
    cropName: 'floor',
  });

  expect(productIds).toEqual(['photographed']);
});

test('skips the distant candidates after a conclusive match at the center', async () => {
  const productIds = await listVerifiedIds({ nearId: 'photographed', distantId: 'other-shade' });

  expect(productIds).toEqual(['photographed']);
});
