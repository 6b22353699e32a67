import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { renderQueryViews } from '../descriptor/imageDescriptors.js';
import { calculateViewDescriptor } from '../descriptor/viewDescriptor.js';
import { scoreCandidates } from '../scoring/scoreCandidates.js';
import { listCandidates } from './candidates.js';
import { renderCrops } from './photoCrops.js';
import { projectDescriptor } from './projection.js';
import { rankCandidates } from './rankCandidates.js';
import { calculateCropTolerance } from './tolerance.js';
import { verifyCandidates } from './verifyCandidates.js';

const MATCH_COUNT = 10;

async function analyzeCrop({ projection, entries }, crop) {
  const descriptors = (await renderQueryViews(crop.imageBuffer)).map(calculateViewDescriptor);
  const vectors = descriptors.map((descriptor) => projectDescriptor(projection, descriptor));
  const textures = vectors.map((vector) => vector.slice(COLOUR_LENGTH));
  return { ...crop, descriptors, vectors, tolerance: calculateCropTolerance(textures, entries.length) };
}

/**
 * Returns up to MATCH_COUNT { productId, score }, best first. listFeatures(productIds) and
 * listDescriptors(productIds) resolve to those parts of extractProductFeatures, in the same order. A product with
 * missing or empty features is ranked by its vectors alone.
 */
export async function matchPhoto(searchIndex, imageBuffer, { listFeatures, listDescriptors }) {
  const { entries } = searchIndex;
  if (entries.length === 0) return [];
  const crops = await Promise.all(
    (await renderCrops(imageBuffer)).map((crop) => analyzeCrop(searchIndex, crop)),
  );
  const candidates = rankCandidates(await verifyCandidates(listCandidates(entries, crops), listFeatures));
  const [bestDescriptors] = await listDescriptors([candidates[0].productId]);
  return scoreCandidates(candidates.slice(0, MATCH_COUNT), { bestDescriptors, productCount: entries.length });
}
