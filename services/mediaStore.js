import { findSizeRefusal } from '../domain/attachments.js';
import { sanitizeFileName } from '../domain/fileNames.js';
import { ServiceError } from './ServiceError.js';

/** Throws serveMedia's error in the shape of a callable function's, for callBackend to convert. */
function assertSuccess({ status, body }) {
  if (status < 300) return;
  const { message, details } = JSON.parse(body).error;
  throw Object.assign(new Error(`serveMedia returned status ${status}: ${message}`), { details });
}

/** The app's MediaStore. Every file passes through the serveMedia function with the user's ID token. */
export function createMediaStore({ auth, callBackend }, { functionsOrigin, files }) {
  let latestIdToken = null;
  auth.onIdTokenChanged(async (authUser) => {
    latestIdToken = await authUser?.getIdToken().catch(() => null);
  });

  const buildRequest = (url, idToken) => ({
    uri: `${functionsOrigin}/serveMedia/${url}`,
    headers: { Authorization: `Bearer ${idToken}` },
  });

  /** The server stores a fully sent file even after an abort, so that response is awaited before any removal. */
  async function uploadFile(request, file, { signal, onProgress }) {
    const transferController = new AbortController();
    const abortTransfer = () => transferController.abort();

    function assertNotAborted() {
      if (signal.aborted) throw new ServiceError('cancelled', `The upload to ${request.uri} was aborted`);
    }

    function reportProgress(fraction) {
      if (fraction >= 1) signal.removeEventListener('abort', abortTransfer);
      onProgress(fraction);
    }

    assertNotAborted();
    signal.addEventListener('abort', abortTransfer);
    const transferOptions = { signal: transferController.signal, onProgress: reportProgress };
    assertSuccess(await files.uploadFile(request, file, transferOptions).finally(assertNotAborted));
  }

  return {
    /** Uploads the local file { uri, mimeType, fileName } to path. Returns { url, sizeBytes }. */
    async put(file, path, uploadOptions) {
      const sizeBytes = await files.getFileSize(file.uri);
      const sizeRefusal = findSizeRefusal({ ...file, sizeBytes });
      if (sizeRefusal)
        throw new ServiceError('refused', `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES`, sizeRefusal);

      await callBackend((idToken) => uploadFile(buildRequest(path, idToken), file, uploadOptions), {
        isLongRunning: true,
      });
      return { url: path, sizeBytes };
    },

    remove(url) {
      return callBackend(async (idToken) => {
        const { uri, headers } = buildRequest(url, idToken);
        const response = await fetch(uri, { method: 'DELETE', headers });
        assertSuccess({ status: response.status, body: await response.text() });
      });
    },

    /** Downloads url to the private cache. Returns the local file { uri, fileName }. */
    get(url, fileName) {
      const downloadFile = (idToken) =>
        files.downloadFile(buildRequest(url, idToken), sanitizeFileName(fileName));
      return callBackend(downloadFile, { isLongRunning: true });
    },

    /** Returns an expo-image source. Its cacheKey keeps the cached image valid when the token changes. */
    getImageSource: (url) => ({ ...buildRequest(url, latestIdToken), cacheKey: url }),

    /** Like getImageSource, but first renews the token if it has expired. */
    async renewImageSource(url) {
      return { ...buildRequest(url, await auth.currentUser.getIdToken()), cacheKey: url };
    },
  };
}
