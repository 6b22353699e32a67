// Corrects a misspelt word to one of the catalogue's own. The loops are indexed, because Hermes has no JIT.
import { groupBy } from '../common/arrays.js';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_PREFIX_LENGTH = 5;
const MIN_TWO_EDIT_LENGTH = 7;
// A misspelt start ranks between one and two edits of a whole word.
const PREFIX_DISTANCE = 1.5;

/** Sets one of 32 bits for each letter of word. */
function calculateLetterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

/**
 * Returns the edit distance from word to each prefix of target, by its length. A transposition is one edit.
 * Distances above maxDistance are not exact.
 */
function calculatePrefixDistances(word, target, maxDistance) {
  let earlierRow = [];
  let previousRow = [];
  for (let column = 0; column <= target.length; column += 1) previousRow[column] = column;
  for (let row = 1; row <= word.length; row += 1) {
    const distances = [row];
    for (let column = 1; column <= target.length; column += 1) {
      const substitution = previousRow[column - 1] + (word[row - 1] === target[column - 1] ? 0 : 1);
      const isTransposed = word[row - 1] === target[column - 2] && word[row - 2] === target[column - 1];
      const transposition = isTransposed ? earlierRow[column - 2] + 1 : Infinity;
      distances[column] = Math.min(
        substitution,
        transposition,
        previousRow[column] + 1,
        distances[column - 1] + 1,
      );
    }
    if (Math.min(...distances) > maxDistance) return distances;
    earlierRow = previousRow;
    previousRow = distances;
  }
  return previousRow;
}

/** Words with digits are left out, so nothing is corrected into a code or a size. */
export function buildVocabulary(words) {
  const entries = [...words]
    .filter((word) => !/\d/.test(word))
    .map((word) => ({ word, letterMask: calculateLetterMask(word) }));
  return {
    entriesByLength: groupBy(entries, ({ word }) => word.length),
    entriesByInitial: groupBy(entries, ({ word }) => word[0]),
  };
}

/** `bits & (bits - 1)` clears one bit. */
function hasAtMostBits(bits, maxCount) {
  if (bits === 0) return true;
  return maxCount > 0 && hasAtMostBits(bits & (bits - 1), maxCount - 1);
}

/** Returns the words of vocabulary that typedWord may be a misspelling of, or of the start of, the closest first. */
export function listCorrections({ entriesByLength, entriesByInitial }, typedWord) {
  const { length } = typedWord;
  if (length < MIN_CORRECTABLE_LENGTH) return [];
  const maxDistance = length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const typedMask = calculateLetterMask(typedWord);

  // Each word may have one letter that the other lacks, which rules out most before their distance is calculated.
  const wholeWordMatches = [...entriesByLength]
    .filter(([wordLength]) => Math.abs(wordLength - length) <= maxDistance)
    .flatMap(([, entries]) =>
      entries.filter(
        ({ letterMask }) =>
          hasAtMostBits(letterMask & ~typedMask, 1) && hasAtMostBits(typedMask & ~letterMask, 1),
      ),
    )
    .map(({ word }) => ({
      word,
      distance: calculatePrefixDistances(typedWord, word, maxDistance)[word.length],
    }))
    .filter(({ distance }) => distance <= maxDistance);
  const prefixMatches = (length < MIN_PREFIX_LENGTH ? [] : (entriesByInitial.get(typedWord[0]) ?? []))
    .filter(({ word, letterMask }) => word.length >= length && hasAtMostBits(typedMask & ~letterMask, 1))
    .filter(({ word }) => Math.min(...calculatePrefixDistances(typedWord, word, 1)) <= 1)
    .map(({ word }) => ({ word, distance: PREFIX_DISTANCE }));

  const matches = [...wholeWordMatches, ...prefixMatches].sort(
    (first, second) => first.distance - second.distance,
  );
  return [...new Set(matches.map(({ word }) => word))];
}
