// A stand-in for expo-file-system over a temporary directory, with each platform's documented errors.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

const ROOT_PATH = path.join(tmpdir(), `tilecase-phone-${process.pid}`);
const CACHE_PATH = path.join(ROOT_PATH, 'cache');
const PICKED_PATH = path.join(ROOT_PATH, 'picked');
const EXTERNAL_PATH = path.join(ROOT_PATH, 'external');
const CONTENT_URI_PREFIX = 'content://tilecase';
const CANCELLATION_CODES = { android: 'ERR_PICKER_CANCELLED', ios: 'ERR_FILE_PICKING_CANCELLED' };

class Entry {
  /** parent is an Entry or a file: or content: URI. */
  constructor(parent, ...names) {
    this.path = path.join(
      parent.path ?? fileURLToPath(parent.replace(CONTENT_URI_PREFIX, 'file://')),
      ...names,
    );
    this.isReadable = !this.path.startsWith(EXTERNAL_PATH) || String(parent).startsWith(CONTENT_URI_PREFIX);
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  static createDownloadTask(url, destination, { headers, signal, onProgress }) {
    async function downloadAsync() {
      const response = await fetch(url, { headers, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        const reason = Platform.select({ android: 'HTTP', ios: 'server returned HTTP' });
        const message = `Unable to download a file: ${reason} ${response.status}`;
        throw Object.assign(new Error(message), { code: 'ERR_UNABLE_TO_DOWNLOAD' });
      }
      fs.writeFileSync(destination.path, bytes);
      onProgress?.({ bytesWritten: bytes.length, totalBytes: bytes.length });
      return destination;
    }
    return { downloadAsync };
  }

  get size() {
    if (!this.isReadable) return null;
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get contentUri() {
    return Platform.select({ android: this.uri.replace('file://', CONTENT_URI_PREFIX) });
  }

  /** Resolves for every HTTP status, and rejects with an AbortError when signal aborts. */
  async upload(url, { httpMethod = 'POST', headers, signal, onProgress }) {
    const body = await this.bytes();
    const responsePromise = fetch(url, { method: httpMethod, headers, signal, body });
    onProgress?.({ bytesSent: body.length, totalBytes: body.length });
    const response = await responsePromise;
    return { status: response.status, body: await response.text() };
  }

  async copy(destination) {
    fs.writeFileSync(destination.path, await this.bytes(), { flag: 'wx' });
  }

  async bytes() {
    if (!this.isReadable) {
      throw Object.assign(new Error(`Missing 'READ' permission for ${this.uri}`), {
        code: 'ERR_INVALID_PERMISSION',
      });
    }
    return fs.readFileSync(this.path);
  }

  async base64() {
    return (await this.bytes()).toString('base64');
  }

  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory ${this.uri} already exists`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  /** For an existing fileName, iOS throws and Android's document provider appends a number. */
  createFile(fileName) {
    const { name, ext } = path.parse(fileName);
    let file = new File(this, fileName);
    for (let copyNumber = 1; file.exists && Platform.OS === 'android'; copyNumber += 1) {
      file = new File(this, `${name} (${copyNumber})${ext}`);
    }
    fs.writeFileSync(file.path, '', { flag: 'wx' });
    return file;
  }
}

export const fileSystemMock = { Directory, File, Paths: { cache: new Directory({ path: CACHE_PATH }) } };

/** The directory that the system picker returns. */
export const pickedDirectory = new Directory({ path: PICKED_PATH });

export function createFileSystem() {
  [CACHE_PATH, PICKED_PATH].forEach((directoryPath) => fs.mkdirSync(directoryPath, { recursive: true }));
  Directory.pickDirectoryAsync.mockResolvedValue(pickedDirectory);
}

export function deleteFileSystem() {
  fs.rmSync(ROOT_PATH, { recursive: true, force: true });
}

/** Makes the user cancel the directory picker. Returns the picker's mock function. */
export function cancelDirectoryPicker() {
  const error = Object.assign(new Error('The picker was cancelled'), {
    code: CANCELLATION_CODES[Platform.OS],
  });
  return Directory.pickDirectoryAsync.mockRejectedValue(error);
}

/** Writes bytes under a generated name, as the Expo modules do. Returns the file's URI. */
export function writeCacheFile(directoryName, bytes) {
  const file = new File({ path: CACHE_PATH }, directoryName, randomUUID());
  fs.mkdirSync(path.dirname(file.path), { recursive: true });
  file.write(bytes);
  return file.uri;
}

/** Writes bytes outside the directories that the app may read. Returns the file's URI. */
export function writeExternalFile(bytes) {
  const file = new File({ path: EXTERNAL_PATH }, randomUUID());
  fs.mkdirSync(EXTERNAL_PATH, { recursive: true });
  file.write(bytes);
  return file.uri;
}

export function listCachedFileNames() {
  const entries = fs.readdirSync(CACHE_PATH, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
