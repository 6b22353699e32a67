import { normalizeHistogram } from './statistics.js';

const rotateCode = (code, bitCount) => ((code << bitCount) | (code >> (8 - bitCount))) & 255;
const reverseCode = (code) => parseInt([...code.toString(2).padStart(8, '0')].reverse().join(''), 2);

/** Returns the smallest 8-bit code among the rotations and reflections of code. */
export function getCanonicalCode(code) {
  const rotations = Array.from({ length: 8 }, (_, bitCount) => rotateCode(code, bitCount));
  return Math.min(...rotations, ...rotations.map(reverseCode));
}

const CANONICAL_CODES = Array.from({ length: 256 }, (_, code) => getCanonicalCode(code));
const PATTERNS = [...new Set(CANONICAL_CODES)];
const PATTERN_INDEXES = Uint8Array.from(CANONICAL_CODES, (code) => PATTERNS.indexOf(code));

/** Returns the histogram of local binary patterns: which of a pixel's 8 neighbours at radius are brighter. */
export function calculateBinaryPatternHistogram({ size, values }, radius) {
  const diagonal = Math.round(radius * Math.SQRT1_2);
  const counts = new Uint32Array(PATTERNS.length);
  for (let y = radius; y < size - radius; y += 1) {
    for (let x = radius; x < size - radius; x += 1) {
      const index = y * size + x;
      const centre = values[index];
      const code =
        (values[index + radius] > centre) |
        ((values[index + diagonal * (size + 1)] > centre) << 1) |
        ((values[index + radius * size] > centre) << 2) |
        ((values[index + diagonal * (size - 1)] > centre) << 3) |
        ((values[index - radius] > centre) << 4) |
        ((values[index - diagonal * (size + 1)] > centre) << 5) |
        ((values[index - radius * size] > centre) << 6) |
        ((values[index - diagonal * (size - 1)] > centre) << 7);
      counts[PATTERN_INDEXES[code]]++;
    }
  }
  return normalizeHistogram(counts);
}
