import pTimeout from 'p-timeout';
import { MAX_FILE_SIZE_BYTES } from '../domain/common/limits.js';
import { METADATA_HEADER, validateFileSize } from '../domain/media/attachments.js';
import { sanitizeFileName } from '../domain/media/fileNames.js';
import { assertNotAborted, ServiceError, TransportError } from './ServiceError.js';

/** serveMedia sends an error as a callable function does. A gateway in front of it sends text or HTML. */
function parseResponse({ status, body }) {
  const message = `serveMedia returned status ${status}: ${body}`;
  if (!body.startsWith('{')) throw new TransportError(message, { status });
  const result = JSON.parse(body);
  if (status < 300) return result;
  throw new TransportError(message, { status, details: result.error?.details });
}

/** The app's MediaStore. Every file passes through the serveMedia function with the user's ID token. */
export function createMediaStore({ auth, callBackend, timeouts }, { functionsOrigin, files }) {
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
   * Runs sendRequest({ signal, onProgress }) for as long as it reports progress. It is aborted after
   * timeouts.inactivityMs without any, or when one of signals aborts.
   */
  async function runTransfer(sendRequest, { signals, onProgress }) {
    signals.forEach(assertNotAborted);
    const controller = new AbortController();
    const { signal } = controller;
    const abortTransfer = () => controller.abort();
    signals.forEach((outerSignal) => outerSignal.addEventListener('abort', abortTransfer));
    let timer = setTimeout(abortTransfer, timeouts.inactivityMs);

    function reportProgress(fraction) {
      clearTimeout(timer);
      // An upload reports 1 while megabytes may still be in the socket's buffer.
      timer = setTimeout(abortTransfer, fraction < 1 ? timeouts.inactivityMs : timeouts.longRequestMs);
      onProgress?.(fraction);
    }

    try {
      // Android never settles a download that is aborted between two reads.
      return await pTimeout(sendRequest({ signal, onProgress: reportProgress }), {
        milliseconds: Infinity,
        signal,
      });
    } catch (error) {
      signals.forEach(assertNotAborted);
      // The file adapters reject with each platform's own errors.
      throw new TransportError(`The request to serveMedia failed: ${error.message}`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /** Uploads the local file { uri, mimeType, fileName } to path. Returns its record, with url. */
    async put(file, path, { metadata, signal, onProgress }) {
      const sizeBytes = await files.getFileSize(file.uri);
      const sizeError = validateFileSize({ ...file, sizeBytes });
      if (sizeError) {
        throw new ServiceError(
          'invalid-request',
          `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
          sizeError,
        );
      }

      async function uploadFile({ idToken, signal: callSignal }) {
        const request = buildRequest(path, idToken);
        request.headers[METADATA_HEADER] = encodeURIComponent(JSON.stringify(metadata));
        const response = await runTransfer((options) => files.uploadFile(request, file, options), {
          signals: [signal, callSignal],
          onProgress,
        });
        return parseResponse(response);
      }
      return callBackend(uploadFile, { timeoutMs: Infinity });
    },

    /** Downloads url to the private cache. Returns the local file { uri, fileName }. */
    get(url, fileName) {
      const localName = sanitizeFileName(fileName);
      const downloadFile = ({ idToken, signal }) =>
        runTransfer((options) => files.downloadFile(buildRequest(url, idToken), localName, options), {
          signals: [signal],
        });
      return callBackend(downloadFile, { timeoutMs: Infinity });
    },

    /** Returns an expo-image source. Its cacheKey keeps the cached image valid when the token changes. */
    getImageSource: (url) => ({ ...buildRequest(url, latestIdToken), cacheKey: url }),

    /** Like getImageSource, but first renews the token if it has expired. */
    async renewImageSource(url) {
      return { ...buildRequest(url, await auth.currentUser.getIdToken()), cacheKey: url };
    },
  };
}
