import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { compositeRoom } from './compositeRoom.js';
import { prepareScene } from './sceneGeometry.js';
import { getSceneLayers } from './sceneLayers.js';

// A prepared scene takes about 45 MB at 1080 px.
const MAX_CACHED_SCENE_COUNT = 4;
const JPEG_QUALITIES = [84, 70, 52, 36, 22, 10];

const sceneCache = new LRUCache({
  max: MAX_CACHED_SCENE_COUNT,
  fetchMethod: async (key, staleValue, { context: { scene, sizePx } }) =>
    prepareScene(scene, await getSceneLayers(scene.id, sizePx)),
  // Otherwise the eviction of a pending entry fails the request that is waiting for it.
  ignoreFetchAbort: true,
});

function getPreparedScene(scene, sizePx) {
  return sceneCache.fetch(`${scene.id}-${sizePx}`, { context: { scene, sizePx } });
}

/** Returns a JPEG in the first of JPEG_QUALITIES that fits maxSizeBytes, or else in the last. */
export async function encodeRoom(pixels, { sizePx, maxSizeBytes }) {
  const raw = { width: sizePx, height: sizePx, channels: 3 };
  let bytes;
  for (const quality of JPEG_QUALITIES) {
    bytes = await sharp(pixels, { raw }).jpeg({ quality }).toBuffer();
    if (bytes.length <= maxSizeBytes) break;
  }
  return bytes;
}

/**
 * Returns a square JPEG of scene. A tiling is { texture, layout, isTurned, jointWidthMm, jointColour }, with a
 * result of createTileTexture and a colour as '#RRGGBB'.
 */
export async function renderRoom(scene, tilingsBySurfaceId, { sizePx = 1080, maxSizeBytes = 195_000 } = {}) {
  const pixels = compositeRoom(await getPreparedScene(scene, sizePx), tilingsBySurfaceId);
  return encodeRoom(pixels, { sizePx, maxSizeBytes });
}
