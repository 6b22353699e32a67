import {
  buildAttachmentPath,
  buildAttachmentThumbnailPath,
  ID_PATTERN,
} from '../../domain/media/mediaPaths.js';
import { createThumbnail } from '../media/images.js';
import { findRecord } from '../records.js';

export const DELETION_ID_PREFIX = 'Attachment_';

/** Stores file, and the thumbnail of an image. Returns { url }. */
export async function storeAttachmentFile(mediaStore, file, mediaPath) {
  // The thumbnail comes first, because decoding rejects a damaged or oversized image.
  if (file.contentType.startsWith('image/')) {
    const thumbnail = { bytes: await createThumbnail(file.bytes), contentType: 'image/jpeg' };
    await mediaStore.put(thumbnail, buildAttachmentThumbnailPath(mediaPath));
  }
  return mediaStore.put(file, mediaPath);
}

export async function removeFileAndThumbnail(mediaStore, url) {
  await Promise.all([mediaStore.remove(url), mediaStore.remove(buildAttachmentThumbnailPath(url))]);
}

/** Handles every new Deletion, and reads nothing unless it names an Attachment. */
export async function removeAttachmentFiles(services, deletionId) {
  const attachmentId = deletionId.slice(DELETION_ID_PREFIX.length);
  if (!deletionId.startsWith(DELETION_ID_PREFIX) || !ID_PATTERN.test(attachmentId)) return;
  // An event can be redelivered after the database was restored to an earlier state.
  const deletion = await findRecord(services, 'Deletion', deletionId);
  if (!deletion) return;
  await removeFileAndThumbnail(services.mediaStore, buildAttachmentPath(deletion.ownerId, attachmentId));
}
