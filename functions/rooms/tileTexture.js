import sharp from 'sharp';
import { LINEAR_VALUES } from './colourSpaces.js';

// The nearest floor in a scene has about this many millimetres per pixel.
const TEXEL_SIZE_MM = 2;
const MAX_EDGE_PX = 1024;
export const MAX_LEVEL = 5;
// Each level halves the edges, so the first has a multiple of this.
const EDGE_STEP_PX = 2 ** MAX_LEVEL;
const MAX_TEXEL_VALUE = 65_535;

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
  const texels = new Uint16Array(levels.length);
  for (let index = 0; index < levels.length; index += 1) {
    texels[index] = LINEAR_VALUES[levels[index]] * MAX_TEXEL_VALUE;
  }
  return { width, height, texels };
}

function downsampleLevel(source) {
  const width = source.width / 2;
  const height = source.height / 2;
  const texels = new Uint16Array(3 * width * height);
  for (let index = 0; index < width * height; index += 1) {
    const topLeft = 6 * (Math.floor(index / width) * source.width + (index % width));
    for (let channel = 0; channel < 3; channel += 1) {
      const top = topLeft + channel;
      const bottom = top + 3 * source.width;
      const sum =
        source.texels[top] + source.texels[top + 3] + source.texels[bottom] + source.texels[bottom + 3];
      texels[3 * index + channel] = sum / 4;
    }
  }
  return { width, height, texels };
}

function buildMipmap(firstLevel) {
  const levels = [firstLevel];
  while (levels.length <= MAX_LEVEL) levels.push(downsampleLevel(levels.at(-1)));
  return levels;
}

function calculateMeanColour(faces) {
  const values = faces.flatMap((levels) => [...levels.at(-1).texels]);
  const colour = [0, 0, 0];
  values.forEach((value, index) => (colour[index % 3] += (3 * value) / MAX_TEXEL_VALUE / values.length));
  return colour;
}

/** images holds the bytes of each face, stored upright. A face becomes a mipmap of linear RGB texels. */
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

/** Math.min and Math.max are slower in a pixel loop, because they handle NaN and -0. */
export function clampValue(value, max) {
  if (value < 0) return 0;
  return value > max ? max : value;
}

function addTexel(colour, texels, offset, weight) {
  colour[0] += weight * texels[offset];
  colour[1] += weight * texels[offset + 1];
  colour[2] += weight * texels[offset + 2];
}

/** Adds weight times the bilinear sample of level to colour. u and v are fractions of the tile, and are clamped. */
export function addTextureSample(colour, { width, height, texels }, u, v, weight) {
  const x = clampValue(u * width - 0.5, width - 1);
  const y = clampValue(v * height - 0.5, height - 1);
  const column = x | 0;
  const row = y | 0;
  const topLeft = 3 * (row * width + column);
  const bottomLeft = row < height - 1 ? topLeft + 3 * width : topLeft;
  const topRight = column < width - 1 ? topLeft + 3 : topLeft;
  const bottomRight = bottomLeft + topRight - topLeft;

  const scale = weight * (1 / MAX_TEXEL_VALUE);
  const bottomWeight = (y - row) * scale;
  const bottomRightWeight = (x - column) * bottomWeight;
  const topRightWeight = (x - column) * (scale - bottomWeight);
  addTexel(colour, texels, topLeft, scale - bottomWeight - topRightWeight);
  addTexel(colour, texels, topRight, topRightWeight);
  addTexel(colour, texels, bottomLeft, bottomWeight - bottomRightWeight);
  addTexel(colour, texels, bottomRight, bottomRightWeight);
}
