import { buildAttachmentThumbnailPath } from '../../domain/media/mediaPaths.js';
import { createThumbnail } from '../media/images.js';

/** Stores file, and the thumbnail of an image. Returns { url }. */
export async function storeAttachmentFile(mediaStore, file, mediaPath) {
  // The thumbnail comes first, because decoding rejects a damaged or oversized image.
  if (file.contentType.startsWith('image/')) {
    const thumbnail = { bytes: await createThumbnail(file.bytes), contentType: 'image/jpeg' };
    await mediaStore.put(thumbnail, buildAttachmentThumbnailPath(mediaPath));
  }
  return mediaStore.put(file, mediaPath);
}

export async function removeAttachmentFile(mediaStore, url) {
  await Promise.all([mediaStore.remove(url), mediaStore.remove(buildAttachmentThumbnailPath(url))]);
}
