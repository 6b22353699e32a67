import { BYTES_PER_MEGABYTE } from '../../domain/common/limits.js';
import { parsePhoto } from '../media/parsePhoto.js';
import { findRecords } from '../records.js';

const MAX_PHOTO_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;

async function listFeatures(context, productIds) {
  const records = await findRecords(context, 'SearchDescriptor', productIds, { fieldMask: ['features'] });
  return records.map((record) => record.features);
}

export async function matchTile(context, { imageBase64 }) {
  const photo = await parsePhoto(imageBase64, MAX_PHOTO_SIZE_BYTES);
  const activeIndex = await context.searchIndexCache.findActiveIndex(context);
  if (!activeIndex) return { matches: [] };

  const { matchPhoto } = await import('./matching/index.js');
  const matches = await matchPhoto(activeIndex.searchIndex, photo, {
    listFeatures: (productIds) => listFeatures(context, productIds),
  });
  return { matches };
}
