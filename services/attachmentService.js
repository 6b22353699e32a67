import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { buildAttachmentMetadata, MAX_IMAGE_EDGE_PX } from '../domain/media/attachments.js';
import { buildAttachmentPath } from '../domain/media/mediaPaths.js';

export function createAttachmentService(
  { auth, firestore, callBackend, deleteDocument },
  { mediaStore, images },
) {
  const getUrl = (attachmentId) => buildAttachmentPath(auth.currentUser?.uid, attachmentId);

  /** The record is written after the file, so a failed upload leaves none. A retry with the same id replaces both. */
  async function uploadAttachment({ id, parent, pickedFile, signal, onProgress }) {
    const { kind, mimeType, fileName } = buildAttachmentMetadata(pickedFile);
    const { uri } =
      kind === 'image'
        ? await images.compressImage(pickedFile.uri, { maxEdgePx: MAX_IMAGE_EDGE_PX, mimeType })
        : pickedFile;
    const { url, sizeBytes } = await mediaStore.put({ uri, mimeType, fileName }, getUrl(id), {
      signal,
      onProgress,
    });

    await callBackend(() =>
      setDoc(doc(firestore, 'Attachment', id), {
        ...parent,
        ownerId: auth.currentUser.uid,
        kind,
        url,
        fileName,
        sizeBytes,
        uploadedAt: serverTimestamp(),
      }),
    );
  }

  /** The file is removed first, so a failure leaves the record for a retry. */
  async function removeAttachment({ id }) {
    await mediaStore.remove(getUrl(id));
    await deleteDocument({ collectionName: 'Attachment', record: { id } });
  }

  return { uploadAttachment, removeAttachment };
}
