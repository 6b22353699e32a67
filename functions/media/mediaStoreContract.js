// A MediaStore holds files of the form { bytes: Buffer, contentType }:
//   put(file, path) replaces any file at path and resolves to { url }, which has no host;
//   get(url) resolves to the file, or to null when there is none;
//   remove(url) also succeeds when there is no file.
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';

const SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/** The store could not be reached, or rejected the request. */
export class MediaStoreError extends Error {
  name = 'MediaStoreError';
}

export function assertFileSize({ bytes }) {
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new RangeError(`sizeBytes ${bytes.length} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`);
  }
}

/** Throws unless mediaPath stays under the store's root, both as a file path and as a URL. */
export function assertRelativePath(mediaPath) {
  if (!mediaPath.split('/').every((segment) => SEGMENT_PATTERN.test(segment))) {
    throw new TypeError(`mediaPath ${JSON.stringify(mediaPath)} is not a plain relative path`);
  }
}
