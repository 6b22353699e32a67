import { getCachedBytes } from '../fileCache.js';
import { RENDERER_VERSION, renderTileImage } from './renderTileImage.js';

/** Returns a JPEG Buffer per spec, in order. Calls onProgress(completedCount, totalCount) after each. */
export async function listTileImages(imageSpecs, onProgress) {
  const images = [];
  for (const imageSpec of imageSpecs) {
    images.push(
      await getCachedBytes('tiles', [RENDERER_VERSION, imageSpec], () => renderTileImage(imageSpec)),
    );
    onProgress?.(images.length, imageSpecs.length);
  }
  return images;
}
