import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEMO_PRODUCTS } from '../seed/demoProducts.js';
import { listTileImages } from '../tiles/tileImageCache.js';

const VIDEO_PATH = path.resolve('dev/.cache/fake-camera.mjpeg');
const PHOTOGRAPHED_PRODUCT_ID = 'calacatta-oro';

/** Returns the Chromium arguments of a camera that sees part of a demo tile, rotated and in dim, warm light. */
export async function prepareFakeCamera() {
  const { imageSpecs } = DEMO_PRODUCTS.find(({ id }) => id === PHOTOGRAPHED_PRODUCT_ID);
  const [tileImage] = await listTileImages(imageSpecs.slice(0, 1));
  const rotatedImage = await sharp(await sharp(tileImage).resize(1000, 2000).toBuffer())
    .rotate(14)
    .toBuffer();
  const frame = await sharp(rotatedImage)
    .extract({ left: 370, top: 610, width: 720, height: 960 })
    .linear([0.86, 0.84, 0.8], [0, 0, 0])
    .jpeg()
    .toBuffer();
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(VIDEO_PATH, frame);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`];
}
