import alea from 'alea';
import { renderEncaustic } from './materials/encaustic.js';
import { renderMarble } from './materials/marble.js';
import { renderConcrete, renderTravertine } from './materials/stone.js';
import { renderTerrazzo } from './materials/terrazzo.js';
import { renderWood } from './materials/wood.js';
import { renderZellige } from './materials/zellige.js';

/** Part of the cache key: increment it when a renderer's output changes for the same spec. */
export const RENDERER_VERSION = 2;

const RENDERERS = {
  concrete: renderConcrete,
  encaustic: renderEncaustic,
  marble: renderMarble,
  terrazzo: renderTerrazzo,
  travertine: renderTravertine,
  wood: renderWood,
  zellige: renderZellige,
};

/** Returns a JPEG Buffer, identical for identical specs. Each renderer documents its palette and options. */
export async function renderTileImage({ material, seed, widthPx, heightPx, ...materialOptions }) {
  if (!Object.hasOwn(RENDERERS, material)) {
    throw new RangeError(`material "${material}" is not one of ${Object.keys(RENDERERS).join(', ')}`);
  }
  const image = await RENDERERS[material]({ widthPx, heightPx, random: alea(seed) }, materialOptions);
  return image.jpeg({ quality: 86 }).toBuffer();
}
