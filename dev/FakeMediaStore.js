import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import {
  assertFileSize,
  assertRelativePath,
  MediaStoreError,
} from '../functions/media/mediaStoreContract.js';
import { writeFileAtomically } from './writeFileAtomically.js';

// Neither name can collide with a stored file, because assertRelativePath refuses both.
const FAULT_FILE_NAME = '.fault.json';
const CONTENT_TYPE_SUFFIX = '~content-type';

async function readOptionalFile(filePath) {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** A MediaStore that keeps its files in a local directory. */
export class FakeMediaStore {
  constructor(directory) {
    this.directory = directory;
  }

  async put(file, mediaPath) {
    assertFileSize(file);
    const filePath = this.resolvePath(mediaPath);
    await this.simulateFault();
    await writeFileAtomically(filePath + CONTENT_TYPE_SUFFIX, file.contentType);
    await writeFileAtomically(filePath, file.bytes);
    return { url: mediaPath };
  }

  async get(url) {
    const filePath = this.resolvePath(url);
    await this.simulateFault();
    const [bytes, contentType] = await Promise.all(
      [filePath, filePath + CONTENT_TYPE_SUFFIX].map(readOptionalFile),
    );
    return bytes && contentType && { bytes, contentType: contentType.toString() };
  }

  async remove(url) {
    const filePath = this.resolvePath(url);
    await this.simulateFault();
    await rm(filePath, { force: true });
    await rm(filePath + CONTENT_TYPE_SUFFIX, { force: true });
  }

  /** Applies to every store on this directory, in any process. setFault({}) clears the fault. */
  async setFault({ isFailing = false, delayMs = 0 }) {
    await writeFileAtomically(
      path.join(this.directory, FAULT_FILE_NAME),
      JSON.stringify({ isFailing, delayMs }),
    );
  }

  async simulateFault() {
    const faultJson = await readOptionalFile(path.join(this.directory, FAULT_FILE_NAME));
    if (!faultJson) return;
    const { isFailing, delayMs } = JSON.parse(faultJson);
    await delay(delayMs);
    if (isFailing) throw new MediaStoreError('FakeMediaStore has isFailing set');
  }

  resolvePath(mediaPath) {
    assertRelativePath(mediaPath);
    return path.join(this.directory, mediaPath);
  }
}
