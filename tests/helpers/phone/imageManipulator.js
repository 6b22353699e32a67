// A stand-in for expo-image-manipulator that transforms real pixels.
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { cropBitmap, decodeBitmap, encodeBitmap, resampleBitmap, resizeBitmap } from './backend.js';
import { writeCacheFile } from './fileSystem.js';

const scaleBitmap = Platform.select({ android: resampleBitmap, ios: resizeBitmap });

/** The contexts and images that would still hold native memory. */
export const unreleasedImageObjects = new Set();

class SharedObject {
  constructor() {
    unreleasedImageObjects.add(this);
  }

  assertNotReleased() {
    if (!unreleasedImageObjects.has(this)) throw new Error('Cannot use a shared object after release()');
  }

  release() {
    unreleasedImageObjects.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(bitmap) {
    super();
    Object.assign(this, { bitmap, width: bitmap.width, height: bitmap.height });
  }

  async saveAsync({ format, base64 }) {
    this.assertNotReleased();
    const bytes = await encodeBitmap(this.bitmap, format);
    const uri = writeCacheFile('ImageManipulator', bytes);
    return {
      uri,
      width: this.width,
      height: this.height,
      base64: base64 ? bytes.toString('base64') : undefined,
    };
  }
}

class Context extends SharedObject {
  /** source is a file: URI or an ImageRef. */
  constructor(source) {
    super();
    this.bitmapPromise = Promise.resolve(source.bitmap ?? decodeBitmap(fileURLToPath(source)));
  }

  crop(rectangle) {
    this.bitmapPromise = this.bitmapPromise.then((bitmap) => cropBitmap(bitmap, rectangle));
    return this;
  }

  resize(size) {
    this.bitmapPromise = this.bitmapPromise.then((bitmap) => scaleBitmap(bitmap, size));
    return this;
  }

  async renderAsync() {
    const bitmap = await this.bitmapPromise;
    this.assertNotReleased();
    return new ImageRef(bitmap);
  }
}

export const imageManipulatorMock = {
  ImageManipulator: { manipulate: (source) => new Context(source) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
