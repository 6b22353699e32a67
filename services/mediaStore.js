import { MAX_FILE_SIZE_BYTES } from '../domain/common/limits.js';
import { validateFileSize } from '../domain/media/attachments.js';
import { sanitizeFileName } from '../domain/media/fileNames.js';
import { assertNotAborted, ServiceError, TransportError } from './ServiceError.js';

/** fetch rejects with a plain TypeError, and the file adapters with each platform's own errors. */
function throwTransportError(error) {
  throw new TransportError(`The request to serveMedia failed: ${error.message}`);
}

/** serveMedia sends an error as a callable function does. A gateway in front of it sends text or HTML. */
function assertSuccess({ status, body }) {
  if (status < 300) return;
  const details = body.startsWith('{"error"') ? JSON.parse(body).error.details : undefined;
  throw new TransportError(`serveMedia returned status ${status}: ${body}`, details);
}

/** The app's MediaStore. Every file passes through the serveMedia function with the user's ID token. */
export function createMediaStore({ auth, callBackend }, { functionsOrigin, files }) {
  let latestIdToken = null;
  auth.onIdTokenChanged(async (authUser) => {
    // An expired token cannot be renewed offline. A failed image then calls renewImageSource.
    latestIdToken = await authUser?.getIdToken().catch(() => null);
  });

  const buildRequest = (url, idToken) => ({
    uri: `${functionsOrigin}/serveMedia/${url}`,
    headers: { Authorization: `Bearer ${idToken}` },
  });

  /**
   * signal is the user's cancellation, and callSignal is callBackend's. The server stores a fully sent
   * file even after an abort, so a cancellation awaits that response before any removal.
   */
  async function uploadFile(request, file, { signal, callSignal, onProgress }) {
    const transferController = new AbortController();
    const abortTransfer = () => transferController.abort();

    function reportProgress(fraction) {
      if (fraction >= 1) signal.removeEventListener('abort', abortTransfer);
      onProgress(fraction);
    }

    assertNotAborted(signal);
    callSignal.addEventListener('abort', abortTransfer);
    signal.addEventListener('abort', abortTransfer);
    const transferOptions = { signal: transferController.signal, onProgress: reportProgress };
    const response = await files
      .uploadFile(request, file, transferOptions)
      .catch(throwTransportError)
      .finally(() => assertNotAborted(signal));
    assertSuccess(response);
  }

  return {
    /** Uploads the local file { uri, mimeType, fileName } to path. Returns { url, sizeBytes }. */
    async put(file, path, uploadOptions) {
      const sizeBytes = await files.getFileSize(file.uri);
      const sizeError = validateFileSize({ ...file, sizeBytes });
      if (sizeError) {
        throw new ServiceError(
          'invalid-request',
          `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
          sizeError,
        );
      }

      const sendFile = ({ idToken, signal: callSignal }) =>
        uploadFile(buildRequest(path, idToken), file, { ...uploadOptions, callSignal });
      await callBackend(sendFile, { isLongRunning: true });
      return { url: path, sizeBytes };
    },

    remove(url) {
      return callBackend(async ({ idToken, signal }) => {
        const { uri, headers } = buildRequest(url, idToken);
        const response = await fetch(uri, { method: 'DELETE', headers, signal }).catch(throwTransportError);
        assertSuccess({ status: response.status, body: await response.text().catch(throwTransportError) });
      });
    },

    /** Downloads url to the private cache. Returns the local file { uri, fileName }. */
    get(url, fileName) {
      const downloadFile = ({ idToken, signal }) =>
        files
          .downloadFile(buildRequest(url, idToken), sanitizeFileName(fileName), signal)
          .catch(throwTransportError);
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
