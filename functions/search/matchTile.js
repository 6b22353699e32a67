import { readRecords } from '../readRecords.js';
import { loadMatching } from './loadMatching.js';
import { parsePhoto } from './parsePhoto.js';

async function readFeatures(context, productIds) {
  const records = await readRecords(context, 'SearchDescriptor', productIds, { fieldMask: ['features'] });
  return records.map((record) => record.features);
}

export async function matchTile(context, { imageBase64 }) {
  const photo = await parsePhoto(imageBase64);
  const activeIndex = await context.searchIndexCache.loadActiveIndex(context);
  if (!activeIndex) return { matches: [] };

  const { matchPhoto } = await loadMatching();
  const matches = await matchPhoto(activeIndex.searchIndex, photo, {
    loadFeatures: (productIds) => readFeatures(context, productIds),
  });
  return { matches };
}
