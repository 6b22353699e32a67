import { normalizeHistogram } from './statistics.js';

const rotateCode = (code, bitCount) => ((code << bitCount) | (code >> (8 - bitCount))) & 255;
const reverseCode = (code) => parseInt([...code.toString(2).padStart(8, '0')].reverse().join(''), 2);

/** Returns the smallest 8-bit code among the rotations and reflections of code. */
export function calculateCanonicalCode(code) {
  const rotations = Array.from({ length: 8 }, (_, bitCount) => rotateCode(code, bitCount));
  return Math.min(...rotations, ...rotations.map(reverseCode));
}

const CANONICAL_CODES = Array.from({ length: 256 }, (_, code) => calculateCanonicalCode(code));
const PATTERNS = [...new Set(CANONICAL_CODES)];
const PATTERN_INDEXES = Uint8Array.from(CANONICAL_CODES, (code) => PATTERNS.indexOf(code));

/** Returns the histogram of local binary patterns: which of a pixel's 8 neighbors are brighter. */
export function calculateBinaryPatternHistogram({ size, values }) {
  const counts = new Uint32Array(PATTERNS.length);
  for (let y = 1; y < size - 1; y += 1) {
    for (let x = 1; x < size - 1; x += 1) {
      const index = y * size + x;
      const center = values[index];
      const code =
        (values[index + 1] > center) |
        ((values[index + size + 1] > center) << 1) |
        ((values[index + size] > center) << 2) |
        ((values[index + size - 1] > center) << 3) |
        ((values[index - 1] > center) << 4) |
        ((values[index - size - 1] > center) << 5) |
        ((values[index - size] > center) << 6) |
        ((values[index - size + 1] > center) << 7);
      counts[PATTERN_INDEXES[code]] += 1;
    }
  }
  return normalizeHistogram(counts);
}
