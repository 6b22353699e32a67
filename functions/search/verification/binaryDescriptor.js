const BITS_PER_WORD = 32;
export const DESCRIPTOR_WORD_COUNT = 4;

/** Packs 128 booleans into DESCRIPTOR_WORD_COUNT integers, least significant bit first. */
export function packBits(bits) {
  const words = new Array(DESCRIPTOR_WORD_COUNT).fill(0);
  bits.forEach((isSet, index) => {
    if (isSet) words[Math.floor(index / BITS_PER_WORD)] |= 1 << (index % BITS_PER_WORD);
  });
  return words;
}

/**
 * Replaces each byte with its number of set bits (Warren, "Hacker's Delight", 5-1). JavaScript has no built-in
 * population count, and a search needs tens of millions, which rules out a loop over the bits.
 */
function countBitsPerByte(word) {
  const pairCounts = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  return (nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f;
}

/** Returns the descriptor at offset as an object, whose fields a search loop reads faster than elements. */
export function unpackDescriptor(words, offset) {
  return {
    word0: words[offset],
    word1: words[offset + 1],
    word2: words[offset + 2],
    word3: words[offset + 3],
  };
}

/** Returns the number of bits that differ between a result of unpackDescriptor and the descriptor at offset. */
export function calculateHammingDistance({ word0, word1, word2, word3 }, words, offset) {
  const byteCounts =
    countBitsPerByte(word0 ^ words[offset]) +
    countBitsPerByte(word1 ^ words[offset + 1]) +
    countBitsPerByte(word2 ^ words[offset + 2]) +
    countBitsPerByte(word3 ^ words[offset + 3]);
  // The multiplication sums the four bytes into the highest one.
  return Math.imul(byteCounts, 0x01010101) >>> 24;
}
