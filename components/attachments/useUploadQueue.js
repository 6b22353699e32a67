import { useEffect, useRef, useState } from 'react';
import { generateId } from '../../domain/common/ids.js';
import { useRemoveAttachmentMutation, useUploadAttachmentMutation } from '../../store/attachmentApi.js';
import { useDiscardGuard } from '../ui/index.js';

/**
 * Uploads picked files one at a time, which bounds the memory that image compression uses.
 * An upload is { id, parent, pickedFile, progress, errorMessage }, and stays listed until it succeeds or is cancelled.
 */
export function useUploadQueue() {
  const [uploads, setUploads] = useState([]);
  const [abortControllers] = useState(() => new Map());
  const lastUploadRef = useRef(Promise.resolve());
  const [uploadAttachment] = useUploadAttachmentMutation();
  const [removeAttachment] = useRemoveAttachmentMutation();
  useDiscardGuard(uploads.length > 0);
  useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

  function updateUpload(id, changes) {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function dequeueUpload(id) {
    abortControllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendUpload(upload, signal) {
    if (signal.aborted) return;
    const onProgress = (progress) => updateUpload(upload.id, { progress });
    const { error } = await uploadAttachment({ ...upload, signal, onProgress });
    if (error) updateUpload(upload.id, { errorMessage: error.userMessage });
    else dequeueUpload(upload.id);
  }

  function startUpload(upload) {
    const controller = new AbortController();
    abortControllers.set(upload.id, controller);
    updateUpload(upload.id, { progress: 0, errorMessage: null });
    lastUploadRef.current = lastUploadRef.current.then(() => sendUpload(upload, controller.signal));
  }

  function addUploads(pickedFiles, parent) {
    const addedUploads = pickedFiles.map((pickedFile) => ({ id: generateId(), parent, pickedFile }));
    setUploads((current) => [...current, ...addedUploads]);
    addedUploads.forEach(startUpload);
  }

  function cancelUpload(upload) {
    abortControllers.get(upload.id)?.abort();
    dequeueUpload(upload.id);
    // The server may already hold the file or its record.
    lastUploadRef.current = lastUploadRef.current.then(() =>
      removeAttachment({ id: upload.id, ...upload.parent }),
    );
  }

  return { uploads, addUploads, retryUpload: startUpload, cancelUpload };
}
