import { DESCRIPTOR_LENGTH } from '../descriptor/viewDescriptor.js';
import { decodeFloatRows } from '../matching/serialization.js';
import { calculateConfidence } from './calculateConfidence.js';
import { compareDescriptors } from './compareDescriptors.js';
import { readReferenceSurfaces } from './referenceSurfaces.js';

let referenceSurfaces;

/**
 * Returns a { productId, score } for each of rankedCandidates. bestDescriptors are the stored descriptors of the
 * first. The scores after the first fall with similarity.
 */
export function scoreCandidates(rankedCandidates, { bestDescriptors, productCount }) {
  referenceSurfaces ??= readReferenceSurfaces();
  const [best, secondBest = best] = rankedCandidates;
  const productDescriptors = decodeFloatRows(bestDescriptors, DESCRIPTOR_LENGTH);
  const bestScore = calculateConfidence({
    ...compareDescriptors(referenceSurfaces, best.crop.descriptors, productDescriptors),
    matchCount: best.matchCount,
    isCropped: best.crop.name !== 'whole',
    margin: best.similarity - secondBest.similarity,
    productCount,
  });
  return rankedCandidates.map(({ productId, similarity }) => ({
    productId,
    score: bestScore * Math.exp(similarity - best.similarity),
  }));
}
