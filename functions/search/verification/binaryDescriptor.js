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
 * The standard parallel population count (Warren, "Hacker's Delight", 5-1). JavaScript has no built-in one,
 * and a search calls it tens of millions of times, which rules out a loop over the bits.
 */
function countSetBits(word) {
  const pairCounts = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  const byteCounts = (nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f;
  return Math.imul(byteCounts, 0x01010101) >>> 24;
}

/** Returns the number of bits that differ between the descriptors that start at the two word offsets. */
export function calculateHammingDistance(firstWords, firstOffset, secondWords, secondOffset) {
  return (
    countSetBits(firstWords[firstOffset] ^ secondWords[secondOffset]) +
    countSetBits(firstWords[firstOffset + 1] ^ secondWords[secondOffset + 1]) +
    countSetBits(firstWords[firstOffset + 2] ^ secondWords[secondOffset + 2]) +
    countSetBits(firstWords[firstOffset + 3] ^ secondWords[secondOffset + 3])
  );
}
