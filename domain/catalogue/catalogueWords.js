// The words that catalogue search compares by prefix, with one spelling for sizes and codes.
import { splitSearchWords } from '../common/searchTokens.js';

const MM_PER_CM = 10;
const DIGIT = /\d/;
const LENGTH_UNIT = /(\d)\s*[cm]m(?=x|\b)/gi;
const DIMENSION_SEPARATOR = /(\d)\s*[x×*](?:\s*(?=\d)|(?=\s|$))/gi;
const PARTIAL_LENGTH_UNIT = /(\dx\d+)\s*[cm]$/i;
const DIGIT_OR_LETTER_RUNS = /\d+|[^\d ]+/g;

/** Like splitSearchWords, but a size such as '60 × 120 cm' becomes the single word '60x120'. */
export function splitCatalogueWords(text) {
  if (!DIGIT.test(text)) return splitSearchWords(text);
  return splitSearchWords(
    text.replace(LENGTH_UNIT, '$1').replace(DIMENSION_SEPARATOR, '$1x').replace(PARTIAL_LENGTH_UNIT, '$1'),
  );
}

/** Returns the size in millimetres and centimetres, in both orientations. */
export function listSizeWords({ w, h }) {
  const [widthCm, heightCm] = [w / MM_PER_CM, h / MM_PER_CM];
  return splitSearchWords(`${w}x${h} ${h}x${w} ${widthCm}x${heightCm} ${heightCm}x${widthCm}`);
}

/** For 'KG-6012W', returns ['kg6012w', '6012w', 'w'], so a code matches with or without separators. */
export function listCodeWords(code) {
  const words = splitSearchWords(code).join(' ').match(DIGIT_OR_LETTER_RUNS) ?? [];
  for (let index = words.length - 2; index >= 0; index -= 1) words[index] += words[index + 1];
  return words;
}
