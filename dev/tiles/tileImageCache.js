import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { RENDERER_VERSION, renderTileImage } from './renderTileImage.js';

const CACHE_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), '../.cache/tiles');

async function loadTileImage(imageSpec) {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([RENDERER_VERSION, imageSpec]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.jpg`);
  if (existsSync(cachePath)) return readFile(cachePath);

  const image = await renderTileImage(imageSpec);
  // The rename is atomic, so an interrupted run cannot cache a truncated image.
  const temporaryPath = `${cachePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, image);
  await rename(temporaryPath, cachePath);
  return image;
}

/** Returns a JPEG Buffer per spec, in order. Calls onProgress(completedCount, totalCount) after each. */
export async function loadTileImages(imageSpecs, onProgress) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const images = [];
  for (const imageSpec of imageSpecs) {
    images.push(await loadTileImage(imageSpec));
    onProgress?.(images.length, imageSpecs.length);
  }
  return images;
}
