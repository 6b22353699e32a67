import { warn as logWarning } from 'firebase-functions/logger';

/** Returns { ext, mime } of bytes, or undefined if their type is unknown. */
export async function detectFileType(bytes) {
  // Imported on first use, so that the other functions start faster.
  const { fileTypeFromBuffer } = await import('file-type');
  // The parser rejects some damaged files, which have no usable type either.
  return fileTypeFromBuffer(bytes).catch(() => undefined);
}

/** Removes a file that no record refers to. The caller's write has committed, so a failure is only logged. */
export function removeObsoleteFile(mediaStore, url) {
  return mediaStore.remove(url).catch(logWarning);
}
