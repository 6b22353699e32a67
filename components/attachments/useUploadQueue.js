import { useEffect, useRef, useState } from 'react';
import { generateId } from '../../domain/common/ids.js';
import { useRemoveAttachmentMutation, useUploadAttachmentMutation } from '../../store/attachmentApi.js';
import { useDiscardGuard } from '../ui/index.js';

const RETRYABLE_ERROR_CODES = ['offline', 'unauthenticated', 'unavailable', 'unconfirmed'];

/**
 * Uploads picked files one at a time, which keeps their order and bounds the memory that image compression uses.
 * An upload is { id, parent, pickedFile, status, progress, errorMessage }, and stays listed until it succeeds or is
 * cancelled. status is 'staged', 'uploading', 'failed' or, when a retry cannot help, 'rejected'.
 */
export function useUploads() {
  const [uploads, setUploads] = useState([]);
  const [abortControllers] = useState(() => new Map());
  const lastUploadRef = useRef(Promise.resolve());
  const [uploadAttachment] = useUploadAttachmentMutation();
  const [removeAttachment] = useRemoveAttachmentMutation();
  useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

  function updateUpload(id, changes) {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function dequeueUpload(id) {
    abortControllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendUpload({ id, parent, pickedFile }, signal) {
    if (signal.aborted) return 'cancelled';
    const onProgress = (progress) => updateUpload(id, { progress });
    const { error } = await uploadAttachment({ id, parent, pickedFile, signal, onProgress });
    if (signal.aborted) return 'cancelled';
    if (!error) {
      dequeueUpload(id);
      return 'stored';
    }
    const status = RETRYABLE_ERROR_CODES.includes(error.code) ? 'failed' : 'rejected';
    updateUpload(id, { status, errorMessage: error.userMessage });
    return 'failed';
  }

  function stageUploads(pickedFiles, parent) {
    const addedUploads = pickedFiles.map((pickedFile) => ({
      id: generateId(),
      parent,
      pickedFile,
      status: 'staged',
    }));
    setUploads((current) => [...current, ...addedUploads]);
    return addedUploads;
  }

  /** Resolves with 'stored', 'failed' or 'cancelled'. */
  function startUpload(upload) {
    const controller = new AbortController();
    abortControllers.set(upload.id, controller);
    updateUpload(upload.id, { status: 'uploading', progress: 0, errorMessage: null });
    lastUploadRef.current = lastUploadRef.current.then(() => sendUpload(upload, controller.signal));
    return lastUploadRef.current;
  }

  function cancelUpload({ id, parent, status }) {
    abortControllers.get(id)?.abort();
    dequeueUpload(id);
    // The server may already hold the file or its record.
    if (status !== 'staged') {
      lastUploadRef.current = lastUploadRef.current.then(() => removeAttachment({ id, ...parent }));
    }
  }

  return { uploads, stageUploads, startUpload, cancelUpload };
}

/** useUploads for a screen: files start at once, and leaving before they are stored shows the discard confirmation. */
export function useUploadQueue() {
  const { uploads, stageUploads, startUpload, cancelUpload } = useUploads();
  useDiscardGuard(uploads.some(({ status }) => status !== 'rejected'));

  const addUploads = (pickedFiles, parent) => stageUploads(pickedFiles, parent).forEach(startUpload);
  return { uploads, addUploads, retryUpload: startUpload, cancelUpload };
}
