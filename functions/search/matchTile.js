import { BYTES_PER_MEGABYTE } from '../../domain/common/limits.js';
import { parsePhoto } from '../media/parsePhoto.js';
import { readRecords } from '../readRecords.js';
import { loadMatching } from './loadMatching.js';

const MAX_PHOTO_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;

async function readFeatures(context, productIds) {
  const records = await readRecords(context, 'SearchDescriptor', productIds, { fieldMask: ['features'] });
  return records.map((record) => record.features);
}

export async function matchTile(context, { imageBase64 }) {
  const photo = await parsePhoto(imageBase64, MAX_PHOTO_SIZE_BYTES);
  const activeIndex = await context.searchIndexCache.loadActiveIndex(context);
  if (!activeIndex) return { matches: [] };

  const { matchPhoto } = await loadMatching();
  const matches = await matchPhoto(activeIndex.searchIndex, photo, {
    loadFeatures: (productIds) => readFeatures(context, productIds),
  });
  return { matches };
}
