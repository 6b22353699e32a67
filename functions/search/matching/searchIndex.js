import { describeQueryViews } from '../descriptor/describeImages.js';
import { calculateDotProduct } from '../descriptor/statistics.js';
import { decodeProjection, projectDescriptor, VECTOR_LENGTH } from './projection.js';

export function createSearchIndex({ projection, entries }) {
  return {
    projection: decodeProjection(projection),
    entries: entries.map(({ productId, vectors }) => ({ productId, vectors: new Int8Array(vectors) })),
  };
}

function rankProducts(entries, vector) {
  const candidates = entries.map(({ productId, vectors }) => {
    let score = 0;
    for (let offset = 0; offset < vectors.length; offset += VECTOR_LENGTH) {
      score = Math.max(score, calculateDotProduct(vector, vectors, offset) / 127 ** 2);
    }
    return { productId, score: Math.min(score, 1) };
  });
  return candidates.sort((first, second) => second.score - first.score);
}

export async function matchPhoto({ projection, entries }, imageBuffer) {
  const [descriptor] = await describeQueryViews(imageBuffer);
  return rankProducts(entries, projectDescriptor(projection, descriptor)).slice(0, 10);
}

export function findSimilarProductIds({ entries }, productId, count) {
  const entry = entries.find((candidate) => candidate.productId === productId);
  if (!entry) return [];
  return rankProducts(
    entries.filter((other) => other !== entry),
    entry.vectors.subarray(0, VECTOR_LENGTH),
  )
    .slice(0, count)
    .map((candidate) => candidate.productId);
}
