import { createTileLocator } from '../../domain/rooms/layouts.js';
import { parseLinearColour } from './colourSpaces.js';
import { addTextureSample, clampValue, MAX_LEVEL } from './tileTexture.js';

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

/**
 * Returns shadeSample(index, albedo) for the samples of a tiled surface. It writes the sample's linear colour to
 * albedo and returns its gloss. It runs for most pixels of an image, so it allocates nothing.
 */
export function createTileShader(samples, { texture, layout, isTurned, jointWidthMm, jointColour }) {
  const { x, y, majorX, majorY, minorX, minorY, log2Footprint, readCount } = samples;
  const { sizeMm, faces, gloss, log2TexelSize } = texture;
  const [cellWidth, cellHeight] = [sizeMm.w + jointWidthMm, sizeMm.h + jointWidthMm];
  const [inverseWidth, inverseHeight] = [1 / sizeMm.w, 1 / sizeMm.h];
  const locateTile = createTileLocator({ layout, isTurned, sizeMm, jointWidthMm });
  const [jointRed, jointGreen, jointBlue] = parseLinearColour(jointColour);
  const location = { column: 0, row: 0, u: 0, v: 0, cosine: 0, sine: 0 };

  return function shadeSample(index, albedo) {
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
    const levelIndex = clampValue((log2Footprint[index] - log2TexelSize + LEVEL_BIAS) | 0, MAX_LEVEL);
    const level = faces[(hash >> 9) % faces.length][levelIndex];

    albedo[0] = (1 - tileShare) * jointRed;
    albedo[1] = (1 - tileShare) * jointGreen;
    albedo[2] = (1 - tileShare) * jointBlue;
    const step = 1 / readCount[index];
    for (let offset = (step - 1) / 2; offset < 0.5; offset += step) {
      const faceU = 0.5 + direction * (u + offset * majorU - cellWidth / 2) * inverseWidth;
      const faceV = 0.5 + direction * (v + offset * majorV - cellHeight / 2) * inverseHeight;
      addTextureSample(albedo, level, faceU, faceV, tone * tileShare * step);
    }
    return gloss * tileShare;
  };
}
