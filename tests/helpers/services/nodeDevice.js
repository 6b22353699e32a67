// The device adapters that the services and the store use, for plain Node. Each device has its own state.
import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';

function createStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}

/** As in expo-file-system, an upload resolves for every HTTP status and a download rejects unless it is 2xx. */
function createFiles() {
  const bytesByUri = new Map();

  /** Returns the URI of a new file that holds bytes. */
  function writeFile(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  return {
    writeFile,
    getFileSize: async (uri) => bytesByUri.get(uri).length,
    readBase64: async (uri) => bytesByUri.get(uri).toString('base64'),
    clearCache: async () => bytesByUri.clear(),
    async uploadFile({ uri, headers }, file, { signal, onProgress }) {
      const responsePromise = fetch(uri, {
        method: 'PUT',
        headers: { ...headers, 'Content-Type': file.mimeType },
        body: bytesByUri.get(file.uri),
        signal,
      });
      onProgress(1);
      const response = await responsePromise;
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ uri, headers }, fileName, { signal }) {
      const response = await fetch(uri, { headers, signal });
      if (!response.ok) {
        const message = `Unable to download a file: HTTP ${response.status}`;
        throw Object.assign(new Error(message), { code: 'ERR_UNABLE_TO_DOWNLOAD' });
      }
      return { uri: writeFile(Buffer.from(await response.arrayBuffer())), fileName };
    },
  };
}

function createNetwork() {
  const listeners = new Set();
  return {
    subscribeToChanges(listener) {
      listeners.add(listener);
      listener(true);
      return () => listeners.delete(listener);
    },
    emitChange: (hasNetwork) => listeners.forEach((listener) => listener(hasNetwork)),
  };
}

export function createNodeDevice() {
  const files = createFiles();
  return {
    files,
    images: { compressImage: async (uri) => ({ uri, base64: await files.readBase64(uri) }) },
    network: createNetwork(),
    storage: createStorage(),
    reminders: { clearAll: async () => {} },
    getAuthPersistence: () => inMemoryPersistence,
  };
}
