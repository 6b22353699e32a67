import sharp from 'sharp';
import { averageTexels, decodeTexel, interpolateTexels, packTexel } from './texels.js';

// The nearest floor in a scene has about this many millimetres per pixel.
const TEXEL_SIZE_MM = 2;
const MAX_EDGE_PX = 1024;
export const MAX_LEVEL = 5;
// Each level halves the edges, so the first has a multiple of this.
const EDGE_STEP_PX = 2 ** MAX_LEVEL;

const MATT_GLOSS = 0.1;
// A finish is free text. The first pattern that matches applies.
const GLOSS_RULES = [
  { pattern: /unpolish|non.?(polish|gloss)/i, gloss: MATT_GLOSS },
  { pattern: /semi|satin|lappato|silk|honed|sugar/i, gloss: 0.4 },
  { pattern: /polish|gloss|pgvt|mirror|lucido/i, gloss: 0.9 },
];

export function getGloss(finish) {
  return GLOSS_RULES.find(({ pattern }) => pattern.test(finish))?.gloss ?? MATT_GLOSS;
}

function calculateEdgePx(edgeMm, texelSizeMm) {
  return EDGE_STEP_PX * Math.max(1, Math.round(edgeMm / texelSizeMm / EDGE_STEP_PX));
}

/** Returns the largest central region of an image that has the tile's aspect ratio. */
function calculateCropRegion(image, { w, h }) {
  const pxPerMm = Math.min(image.width / w, image.height / h);
  const [width, height] = [w, h].map((edgeMm) => Math.max(1, Math.round(edgeMm * pxPerMm)));
  return { left: (image.width - width) >> 1, top: (image.height - height) >> 1, width, height };
}

/** Returns the first level of a face. The image is turned and cropped to the tile's shape, never stretched. */
async function decodeFace(bytes, sizeMm, { width, height }) {
  const source = await sharp(bytes).metadata();
  const isTurned = (source.width - source.height) * (sizeMm.w - sizeMm.h) < 0;
  const levels = await sharp(bytes)
    .rotate(isTurned ? 90 : 0)
    .extract(calculateCropRegion(isTurned ? { width: source.height, height: source.width } : source, sizeMm))
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const texels = new Int32Array(width * height);
  for (let index = 0; index < texels.length; index += 1) {
    texels[index] = packTexel(levels[3 * index], levels[3 * index + 1], levels[3 * index + 2]);
  }
  return { width, height, texels };
}

function downsampleLevel({ width: sourceWidth, height: sourceHeight, texels: source }) {
  const width = sourceWidth >> 1;
  const height = sourceHeight >> 1;
  const texels = new Int32Array(width * height);
  for (let index = 0; index < texels.length; index += 1) {
    const top = 2 * (Math.floor(index / width) * sourceWidth + (index % width));
    const bottom = top + sourceWidth;
    texels[index] = averageTexels(source[top], source[top + 1], source[bottom], source[bottom + 1]);
  }
  return { width, height, texels };
}

function buildMipmap(firstLevel) {
  const levels = [firstLevel];
  while (levels.length <= MAX_LEVEL) levels.push(downsampleLevel(levels.at(-1)));
  return levels;
}

function calculateMeanColour(faces) {
  const colours = faces.flatMap((levels) => Array.from(levels.at(-1).texels, decodeTexel));
  return [0, 1, 2].map(
    (channel) => colours.reduce((sum, colour) => sum + colour[channel], 0) / colours.length,
  );
}

/** images holds the bytes of each face, stored upright. A face becomes a mipmap. */
export async function createTileTexture({ images, sizeMm, finish }) {
  const texelSizeMm = Math.max(TEXEL_SIZE_MM, sizeMm.w / MAX_EDGE_PX, sizeMm.h / MAX_EDGE_PX);
  const [width, height] = [sizeMm.w, sizeMm.h].map((edgeMm) => calculateEdgePx(edgeMm, texelSizeMm));
  const faces = await Promise.all(
    images.map(async (bytes) => buildMipmap(await decodeFace(bytes, sizeMm, { width, height }))),
  );
  return {
    sizeMm,
    faces,
    gloss: getGloss(finish),
    meanColour: calculateMeanColour(faces),
    log2TexelSize: Math.log2((sizeMm.w / width) * (sizeMm.h / height)) / 2,
    sizeBytes: faces.flat().reduce((sum, { texels }) => sum + texels.byteLength, 0),
  };
}

/** Returns the bilinear sample of level as a texel. x and y are integers in 256ths of a texel, and are clamped. */
export function sampleLevel({ width, height, texels }, x, y) {
  const left = Math.max(0, Math.min((width - 1) << 8, x - 128));
  const top = Math.max(0, Math.min((height - 1) << 8, y - 128));
  const topIndex = (top >> 8) * width + (left >> 8);
  const bottomIndex = top & 255 ? topIndex + width : topIndex;
  const rightOffset = left & 255 ? 1 : 0;
  return interpolateTexels(
    interpolateTexels(texels[topIndex], texels[topIndex + rightOffset], left & 255),
    interpolateTexels(texels[bottomIndex], texels[bottomIndex + rightOffset], left & 255),
    top & 255,
  );
}
