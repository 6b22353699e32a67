const BITS_PER_WORD = 32;
export const DESCRIPTOR_WORD_COUNT = 4;
const MAX_DISTANCE = 40;
// The two central words describe the rows nearest the keypoint, which change least between photos.
const MAX_CENTRAL_DISTANCE = 18;

/** Packs 128 booleans into DESCRIPTOR_WORD_COUNT integers, least significant bit first. */
export function packBits(bits) {
  const words = new Array(DESCRIPTOR_WORD_COUNT).fill(0);
  bits.forEach((isSet, index) => {
    if (isSet) words[Math.floor(index / BITS_PER_WORD)] |= 1 << (index % BITS_PER_WORD);
  });
  return words;
}

// JavaScript has no built-in population count, and a search needs tens of millions.
const SET_BIT_COUNTS = new Uint8Array(2 ** 16);
for (let value = 1; value < SET_BIT_COUNTS.length; value += 1) {
  SET_BIT_COUNTS[value] = SET_BIT_COUNTS[value >> 1] + (value & 1);
}

function countSetBits(word) {
  return SET_BIT_COUNTS[word & 0xffff] + SET_BIT_COUNTS[word >>> 16];
}

/**
 * Returns the { offset, distance } in productWords of the descriptor with the least Hamming distance from the one
 * at queryOffset, or null if none is within MAX_DISTANCE.
 */
export function findNearestDescriptor(queryWords, queryOffset, productWords) {
  const word0 = queryWords[queryOffset];
  const word1 = queryWords[queryOffset + 1];
  const word2 = queryWords[queryOffset + 2];
  const word3 = queryWords[queryOffset + 3];
  let nearestOffset = 0;
  let nearestDistance = MAX_DISTANCE + 1;
  for (let offset = 0; offset < productWords.length; offset += DESCRIPTOR_WORD_COUNT) {
    let distance =
      countSetBits(word1 ^ productWords[offset + 1]) + countSetBits(word2 ^ productWords[offset + 2]);
    if (distance > MAX_CENTRAL_DISTANCE) continue;
    distance += countSetBits(word0 ^ productWords[offset]) + countSetBits(word3 ^ productWords[offset + 3]);
    if (distance < nearestDistance) {
      nearestOffset = offset;
      nearestDistance = distance;
    }
  }
  return nearestDistance > MAX_DISTANCE ? null : { offset: nearestOffset, distance: nearestDistance };
}
