// A product's searchable words are held in one string, each between spaces, so that includes() can test for a whole
// word, its start or any part.
import { splitSearchWords } from '../common/searchTokens.js';

const DIGIT_OR_LETTER_RUNS = /\d+|[^\d ]+/g;

export function joinWords(words) {
  return ` ${words.join(' ')} `;
}

/** For ['anti', 'skid'], returns ['antiskid', 'skid'], so words match when typed without their separators. */
export function listJoinedSuffixes(words) {
  const suffixes = [...words];
  for (let index = suffixes.length - 2; index >= 0; index -= 1) suffixes[index] += suffixes[index + 1];
  return suffixes;
}

/** For 'KG-6012W', returns ['kg6012w', '6012w', 'w']. */
export function listCodeWords(code) {
  return listJoinedSuffixes(splitSearchWords(code).join(' ').match(DIGIT_OR_LETTER_RUNS) ?? []);
}
