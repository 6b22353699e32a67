// Converts POV-Ray's linear 16-bit passes to the layers that the renderer reads.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { encodeSrgb } from '../../functions/rooms/colourSpaces.js';
import { BAKED_ALBEDO, BAKED_LIGHT_SCALE } from '../../functions/rooms/compositeRoom.js';
import { getLayerPath } from '../../functions/rooms/sceneLayers.js';

const MIRROR_REFLECTANCE = 0.25;
// In the mirrorMask pass, a surface emits this share of its mask colour and reflects the same share.
const MIRROR_MASK_SHARE = 0.5;
// A glaze is not a perfect mirror. The blur's sigma is this fraction of the image.
const REFLECTION_BLUR_FRACTION = 0.003;

/** Returns linear RGB values from 0 to 1. */
async function readPass(filePath, sizePx) {
  const image = sharp(filePath, { ignoreIcc: true }).resize(sizePx, sizePx, { kernel: 'linear' });
  const bytes = await image.removeAlpha().toColourspace('rgb16').raw({ depth: 'ushort' }).toBuffer();
  return Float32Array.from(new Uint16Array(new Uint8Array(bytes).buffer)).map((value) => value / 65_535);
}

function createImage(levels, sizePx) {
  return sharp(new Uint8ClampedArray(levels), { raw: { width: sizePx, height: sizePx, channels: 3 } });
}

/** Returns the exposure at which a tile in the surfaces' median light has its catalogue colour. */
function calculateExposure(light, mask) {
  const greenValues = light.filter(
    (_, index) => index % 3 === 1 && mask[index - 1] + mask[index] + mask[index + 1] > 0.99,
  );
  return (BAKED_ALBEDO * BAKED_LIGHT_SCALE) / greenValues.sort()[greenValues.length >> 1];
}

async function createReflectionImages(passPaths) {
  const { width: sizePx } = await sharp(passPaths.mirror).metadata();
  const [mirror, mirrorBase, mirrorMask, mask] = await Promise.all(
    ['mirror', 'mirrorBase', 'mirrorMask', 'mask'].map((passName) => readPass(passPaths[passName], sizePx)),
  );
  const createBlurredImage = (levels) => createImage(levels, sizePx).blur(REFLECTION_BLUR_FRACTION * sizePx);
  const reflection = mirror.map((value, index) =>
    encodeSrgb((value - mirrorBase[index]) / MIRROR_REFLECTANCE),
  );
  const reflectedMask = mirrorMask.map(
    (value, index) => (255 * (value / MIRROR_MASK_SHARE - mask[index])) / MIRROR_MASK_SHARE,
  );
  return {
    reflection: createBlurredImage(reflection),
    reflectedMask: createBlurredImage(limitCoverage(reflectedMask)),
  };
}

/** Scales each pixel whose channels exceed full coverage together, as they do after a second reflection. */
function limitCoverage(levels) {
  return levels.map((level, index) => {
    const offset = index - (index % 3);
    return level / Math.max(1, (levels[offset] + levels[offset + 1] + levels[offset + 2]) / 255);
  });
}

/** passPaths names the PNGs { light, mask, mirror, mirrorBase, mirrorMask }. Returns the calibrated exposure. */
export async function writeLayers(sceneId, passPaths) {
  const { width: sizePx } = await sharp(passPaths.light).metadata();
  const [light, mask] = await Promise.all([
    readPass(passPaths.light, sizePx),
    readPass(passPaths.mask, sizePx),
  ]);
  const imagesByLayer = {
    light: createImage(light.map(encodeSrgb), sizePx),
    mask: createImage(
      mask.map((value) => 255 * value),
      sizePx,
    ),
    ...(await createReflectionImages(passPaths)),
  };
  for (const [layerName, image] of Object.entries(imagesByLayer)) {
    const filePath = getLayerPath(sceneId, layerName);
    await mkdir(path.dirname(filePath), { recursive: true });
    await image.webp({ lossless: true }).toFile(filePath);
  }
  return calculateExposure(light, mask);
}
