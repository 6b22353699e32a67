import Alea from 'alea';

/** Returns the midpoints of stratumCount equal parts of [0, 1] in random order. */
function shuffleStrata(stratumCount, generateRandom) {
  return Array.from({ length: stratumCount }, (_, index) => ({ index, sortKey: generateRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ index }) => (index + 0.5) / stratumCount);
}

/**
 * Returns samplerCount functions sampleUniform(min, max) that form a Latin hypercube: their nth calls
 * together cover the range evenly. Every product's views thus have the same mean exposure and colour cast.
 */
export function createStratifiedSamplers(samplerCount, seed) {
  const generateRandom = new Alea(seed);
  const strataByCall = [];
  return Array.from({ length: samplerCount }, (_, samplerIndex) => {
    let callCount = 0;
    return (min, max) => {
      strataByCall[callCount] ??= shuffleStrata(samplerCount, generateRandom);
      const fraction = strataByCall[callCount][samplerIndex];
      callCount += 1;
      return min + (max - min) * fraction;
    };
  });
}
