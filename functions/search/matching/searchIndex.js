import { COLOUR_LENGTH } from '../descriptor/colour.js';
import { calculateCentroid } from './distances.js';
import { decodeProjection, decodeVectors } from './projection.js';

/** Entries keep their vectors quantized; a search decodes only those of the nearest centroids. */
export function createSearchIndex({ projection, entries }) {
  return {
    projection: decodeProjection(projection),
    entries: entries.map(({ productId, vectors }) => ({
      productId,
      vectors,
      centroid: calculateCentroid(decodeVectors(vectors)),
    })),
  };
}

/** Returns the squared distance, in which each colour value counts colourWeight times. */
function calculateWeightedDistance(first, second, colourWeight) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += (index < COLOUR_LENGTH ? colourWeight : 1) * (first[index] - second[index]) ** 2;
  }
  return sum;
}

/** Returns an { entry, distance } for each of the count entries whose centroid is nearest to vector. */
export function listNearestEntries(entries, vector, { count, colourWeight = 1 }) {
  const distances = new Float64Array(
    entries.map(({ centroid }) => calculateWeightedDistance(vector, centroid, colourWeight)),
  );
  // Sorting a typed array is several times faster than sorting objects.
  const maxDistance = distances.toSorted()[Math.min(count, entries.length) - 1];
  return [...entries.keys()]
    .filter((index) => distances[index] <= maxDistance)
    .map((index) => ({ entry: entries[index], distance: distances[index] }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, count);
}

/** Returns up to count other products, most similar first, or none when productId is not indexed. */
export function listSimilarProductIds({ entries }, productId, count) {
  const productEntry = entries.find((entry) => entry.productId === productId);
  if (!productEntry) return [];
  const otherEntries = entries.filter((entry) => entry !== productEntry);
  return listNearestEntries(otherEntries, productEntry.centroid, { count }).map(
    ({ entry }) => entry.productId,
  );
}
