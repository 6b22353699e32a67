import { fileURLToPath } from 'node:url';
import { nativeImages } from '../../../services/device/nativeImages.js';
import { decodeBitmap, encodeBitmap } from '../../helpers/phone/backend.js';
import { createFileSystem, deleteFileSystem, writeCacheFile } from '../../helpers/phone/fileSystem.js';

beforeEach(createFileSystem);
afterEach(deleteFileSystem);

test('averages stripes that are finer than an output pixel instead of aliasing them', async () => {
  const [width, height] = [3000, 120];
  const pixels = Buffer.alloc(width * height).map((value, index) => (index % 4 < 2 ? 0 : 255));
  const uri = writeCacheFile('Camera', await encodeBitmap({ pixels, width, height, channels: 1 }, 'png'));

  const image = await nativeImages.compressImage(uri, { maxEdgePx: 512, mimeType: 'image/png' });

  const bitmap = await decodeBitmap(fileURLToPath(image.uri));
  expect(bitmap.width).toBe(512);
  expect(
    Math.max(...bitmap.pixels.subarray(30, 1500)) - Math.min(...bitmap.pixels.subarray(30, 1500)),
  ).toBeLessThan(8);
});
