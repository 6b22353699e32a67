import { assertFileSize, assertRelativePath, MediaStoreError } from './mediaStoreContract.js';

const REQUEST_TIMEOUT_MS = 30_000;

/** A MediaStore on any server that accepts PUT, GET and DELETE. */
export class HttpMediaStore {
  /** getConfig returns { baseUrl, authorization }, and is called for each request. */
  constructor(getConfig) {
    this.getConfig = getConfig;
  }

  async put(file, mediaPath) {
    assertFileSize(file);
    await this.sendRequest('PUT', mediaPath, file);
    return { url: mediaPath };
  }

  get(url) {
    return this.sendRequest('GET', url);
  }

  async remove(url) {
    await this.sendRequest('DELETE', url);
  }

  /** Resolves to the response body as a file, or to null when a GET or DELETE finds nothing. */
  async sendRequest(method, mediaPath, file) {
    assertRelativePath(mediaPath);
    const { baseUrl, authorization } = this.getConfig();
    try {
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${mediaPath}`, {
        method,
        headers: { Authorization: authorization, ...(file && { 'Content-Type': file.contentType }) },
        body: file?.bytes,
        // A redirect could send the file to another host, or without TLS.
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status === 404 && method !== 'PUT') return null;
      if (!response.ok) throw new Error(`status ${response.status}`);
      return { bytes, contentType: response.headers.get('Content-Type') };
    } catch (error) {
      throw new MediaStoreError(`${method} ${mediaPath} failed: ${error.message}`, { cause: error });
    }
  }
}
