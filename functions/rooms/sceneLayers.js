// A scene has four baked RGB layers. docs/room-preview.md describes them.
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const LAYER_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), 'layers');
const LAYER_NAMES = ['light', 'mask', 'reflection', 'reflectedMask'];

export function getLayerPath(sceneId, layerName) {
  return path.join(LAYER_DIRECTORY, sceneId, `${layerName}.webp`);
}

/** Returns sizePx, and the 8-bit pixels of each layer at that size. */
export async function getSceneLayers(sceneId, sizePx) {
  const entries = LAYER_NAMES.map(async (layerName) => [
    layerName,
    // A sharper kernel would overshoot at the edges of a mask.
    await sharp(getLayerPath(sceneId, layerName))
      .resize(sizePx, sizePx, { kernel: 'linear' })
      .raw()
      .toBuffer(),
  ]);
  return { sizePx, ...Object.fromEntries(await Promise.all(entries)) };
}
