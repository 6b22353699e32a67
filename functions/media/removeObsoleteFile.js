import { warn as logWarning } from 'firebase-functions/logger';

/** Removes a file that no record refers to. The caller's write has committed, so a failure is only logged. */
export function removeObsoleteFile(mediaStore, url) {
  return mediaStore.remove(url).catch(logWarning);
}
