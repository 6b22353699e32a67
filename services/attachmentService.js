import { buildAttachmentMetadata, MAX_IMAGE_EDGE_PX } from '../domain/media/attachments.js';
import { buildAttachmentPath } from '../domain/media/mediaPaths.js';
import { findRecord } from './records.js';

export function createAttachmentService(
  { auth, firestore, callBackend, deleteDocument },
  { mediaStore, images },
) {
  /** Returns the Attachment, which the server creates with the file. A retry with the same id adds no second one. */
  async function uploadAttachment({ id, parent, pickedFile, signal, onProgress }) {
    const { kind, mimeType, fileName } = buildAttachmentMetadata(pickedFile);
    const { uri } =
      kind === 'image'
        ? await images.compressImage(pickedFile.uri, { maxEdgePx: MAX_IMAGE_EDGE_PX, mimeType })
        : pickedFile;
    const path = buildAttachmentPath(auth.currentUser?.uid, id);
    const metadata = { ...parent, fileName };
    try {
      return await mediaStore.put({ uri, mimeType, fileName }, path, { metadata, signal, onProgress });
    } catch (error) {
      if (error.code !== 'unconfirmed') throw error;
      // If only the response was lost, the user need not send the file again.
      const attachment = await callBackend(() => findRecord(firestore, 'Attachment', id));
      if (!attachment) throw error;
      return attachment;
    }
  }

  /** The server then removes the files, and refuses an upload of id that is still on its way. */
  function removeAttachment({ id }) {
    return deleteDocument({ collectionName: 'Attachment', record: { id } });
  }

  return { uploadAttachment, removeAttachment };
}
