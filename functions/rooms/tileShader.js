import { createTileLocator } from '../../domain/rooms/layouts.js';
import { LINEAR_VALUES, parseLinearColour } from './colourSpaces.js';
import { interpolateTexels } from './texels.js';
import { MAX_LEVEL, sampleLevel } from './tileTexture.js';

// Fired tiles differ slightly in tone, which also hides the repeats of a product with one face.
const TONE_RANGE = 0.06;
// Rounds the mipmap level towards the sharper one.
const LEVEL_BIAS = 0.2;

/** Returns an unsigned integer whose bits are independent between neighboring tiles. */
export function calculateTileHash({ column, row }) {
  let hash = Math.imul(column, 0x9e3779b1) ^ Math.imul(row + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  return (hash ^ (hash >>> 13)) >>> 2;
}

/** Returns the share of a footprint, centered at position in a cell, that the joints at the cell's edges cover. */
function calculateJointShare(position, footprint, cellSize, jointWidth) {
  if (footprint >= cellSize - jointWidth) return jointWidth / cellSize;
  const overlap = (footprint + jointWidth) / 2 - (cellSize / 2 - Math.abs(position - cellSize / 2));
  return overlap <= 0 ? 0 : Math.min(overlap, footprint, jointWidth) / footprint;
}

function sampleTwice(level, x, y, offsetX, offsetY) {
  return interpolateTexels(
    sampleLevel(level, x - offsetX, y - offsetY),
    sampleLevel(level, x + offsetX, y + offsetY),
    128,
  );
}

/**
 * Writes the linear red, green and blue albedo and the gloss of samples startIndex to endIndex into materialValues.
 * The loop runs for most pixels of an image, so it allocates nothing.
 */
export function shadeTiles(tiling, samples, { startIndex, endIndex, materialValues }) {
  const { x, y, majorX, majorY, minorX, minorY, log2Footprint, isElongated } = samples;
  const { texture, layout, isTurned, jointWidthMm, jointColour } = tiling;
  const { sizeMm, faces, gloss, log2TexelSize } = texture;
  const cellWidth = sizeMm.w + jointWidthMm;
  const cellHeight = sizeMm.h + jointWidthMm;
  const locateTile = createTileLocator({ layout, isTurned, sizeMm, jointWidthMm });
  const [jointRed, jointGreen, jointBlue] = parseLinearColour(jointColour);
  const location = { column: 0, row: 0, u: 0, v: 0, cosine: 0, sine: 0 };

  for (let index = startIndex; index < endIndex; index += 1) {
    locateTile(x[index], y[index], location);
    const { u, v, cosine, sine } = location;
    const majorU = majorX[index] * cosine + majorY[index] * sine;
    const majorV = majorY[index] * cosine - majorX[index] * sine;
    const footprintU = Math.abs(majorU) + Math.abs(minorX[index] * cosine + minorY[index] * sine);
    const footprintV = Math.abs(majorV) + Math.abs(minorY[index] * cosine - minorX[index] * sine);
    const tileShare =
      (1 - calculateJointShare(u, footprintU, cellWidth, jointWidthMm)) *
      (1 - calculateJointShare(v, footprintV, cellHeight, jointWidthMm));

    // Bit 0 of the hash picks a half turn, the next 8 bits a tone, and the rest a face.
    const hash = calculateTileHash(location);
    const direction = hash & 1 ? -1 : 1;
    const tone = 1 + (TONE_RANGE / 256) * (((hash >> 1) & 255) - 128);
    const levelIndex = Math.max(
      0,
      Math.min(MAX_LEVEL, (log2Footprint[index] - log2TexelSize + LEVEL_BIAS) | 0),
    );
    const level = faces[(hash >> 9) % faces.length][levelIndex];

    // Positions on the face are in 256ths of a texel.
    const scaleX = (direction * 256 * level.width) / sizeMm.w;
    const scaleY = (direction * 256 * level.height) / sizeMm.h;
    const faceX = (128 * level.width + (u - cellWidth / 2) * scaleX) | 0;
    const faceY = (128 * level.height + (v - cellHeight / 2) * scaleY) | 0;
    const texel = isElongated[index]
      ? sampleTwice(level, faceX, faceY, (majorU * scaleX) >> 2, (majorV * scaleY) >> 2)
      : sampleLevel(level, faceX, faceY);

    const offset = 4 * (index - startIndex);
    const tileWeight = tone * tileShare;
    materialValues[offset] = tileWeight * LINEAR_VALUES[texel >> 16] + (1 - tileShare) * jointRed;
    materialValues[offset + 1] =
      tileWeight * LINEAR_VALUES[(texel >> 8) & 255] + (1 - tileShare) * jointGreen;
    materialValues[offset + 2] = tileWeight * LINEAR_VALUES[texel & 255] + (1 - tileShare) * jointBlue;
    materialValues[offset + 3] = gloss * tileShare;
  }
}
