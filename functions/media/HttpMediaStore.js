import { assertFileSize, assertRelativePath, MediaStoreError } from './mediaStoreContract.js';

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns config if it is complete and encrypts its traffic, and throws otherwise. */
export function validateMediaStoreConfig(config) {
  const protocol = URL.parse(config.baseUrl)?.protocol;
  if (protocol !== 'https:') {
    throw new Error(`MEDIA_STORE_URL must be set to an https:// URL, but its protocol is ${protocol}`);
  }
  if (!config.authorization) throw new Error('The secret MEDIA_STORE_AUTHORIZATION must be set');
  return config;
}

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
