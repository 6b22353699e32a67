import { BYTES_PER_MEGABYTE } from '../../domain/common/limits.js';
import { parsePhoto } from '../media/parsePhoto.js';
import { findRecords } from '../records.js';

const MAX_PHOTO_SIZE_BYTES = 2 * BYTES_PER_MEGABYTE;

async function listStoredValues(context, productIds, fieldName) {
  const records = await findRecords(context, 'SearchDescriptor', productIds, { fieldMask: [fieldName] });
  return records.map((record) => record[fieldName]);
}

/** Returns { matches, photoIssue }. An unusable photo has no matches. */
export async function matchTile(context, { imageBase64 }) {
  const photo = await parsePhoto(imageBase64, MAX_PHOTO_SIZE_BYTES);
  const { findPhotoIssue, matchPhoto } = await import('./matching/index.js');
  const photoIssue = await findPhotoIssue(photo);
  if (photoIssue) return { matches: [], photoIssue };
  const activeIndex = await context.searchIndexCache.findActiveIndex(context);
  if (!activeIndex) return { matches: [], photoIssue: null };

  const matches = await matchPhoto(activeIndex.searchIndex, photo, {
    listFeatures: (productIds) => listStoredValues(context, productIds, 'features'),
    listDescriptors: (productIds) => listStoredValues(context, productIds, 'descriptors'),
  });
  return { matches, photoIssue: null };
}
