import { Buffer } from 'node:buffer';
import alea from 'alea';
import sharp from 'sharp';
import { createDesignProducts, renderFace } from '../../../../benchmarks/searchAccuracy/hardSet/designs.js';
import { simulatePhoto } from '../../../../benchmarks/searchAccuracy/hardSet/simulatePhoto.js';
import {
  countMatchingFeatures,
  extractProductKeypoints,
  extractQueryKeypoints,
} from '../../../../functions/search/verification/index.js';

const QUERY_EDGE_PX = 256;
const [paleMarble] = createDesignProducts(0, 1);
let faces;
let productKeypoints;
let queryKeypoints;

beforeAll(async () => {
  faces = [await renderFace(paleMarble, 0), await renderFace(paleMarble, 1)];
  productKeypoints = await extractProductKeypoints(faces);
  queryKeypoints = await extractQueryKeypoints(await simulatePhoto(faces[1], alea('photo')), QUERY_EDGE_PX);
});

test("recognises a photograph of a product's second face", () => {
  expect(countMatchingFeatures(queryKeypoints, productKeypoints)).toBeGreaterThanOrEqual(15);
});

test('recognises a blurred close-up of a third of the tile width', async () => {
  const closeUp = await sharp(faces[0])
    .extract({ left: 200, top: 500, width: 200, height: 200 })
    .resize(512)
    .blur(2)
    .toBuffer();

  expect(
    countMatchingFeatures(await extractQueryKeypoints(closeUp, QUERY_EDGE_PX), productKeypoints),
  ).toBeGreaterThanOrEqual(6);
});

test('recognises a faint pattern under uneven light', async () => {
  const [faintConcrete] = createDesignProducts(2010, 1);
  const face = await renderFace(faintConcrete, 0);
  const photo = await simulatePhoto(face, alea(`${faintConcrete.productId}-photo-0`));

  const matchCount = countMatchingFeatures(
    await extractQueryKeypoints(photo, QUERY_EDGE_PX),
    await extractProductKeypoints([face]),
  );

  expect(matchCount).toBeGreaterThanOrEqual(15);
});

test('screening does not change the count of a photographed face', () => {
  expect(countMatchingFeatures(queryKeypoints, productKeypoints, { shouldScreen: true })).toBe(
    countMatchingFeatures(queryKeypoints, productKeypoints),
  );
});

test('screening rejects another face of the same marble', async () => {
  const otherFaceKeypoints = await extractProductKeypoints([faces[0]]);

  expect(countMatchingFeatures(queryKeypoints, otherFaceKeypoints, { shouldScreen: true })).toBe(0);
});

test('finds only chance matches with another face of the same marble', async () => {
  expect(countMatchingFeatures(queryKeypoints, await extractProductKeypoints([faces[0]]))).toBeLessThan(5);
});

test.each([
  [64, 64],
  [1, 4000],
])('finds no match with a plain %d × %d image', async (width, height) => {
  const plainImage = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

  expect(countMatchingFeatures(queryKeypoints, await extractProductKeypoints([plainImage]))).toBe(0);
});

test('finds no match with a product that has no images', async () => {
  expect(countMatchingFeatures(queryKeypoints, await extractProductKeypoints([]))).toBe(0);
});

test('stores a product in under 60 KB', () => {
  expect(productKeypoints.length).toBeLessThan(60_000);
});

test('rejects a buffer that is not an image', async () => {
  await expect(extractQueryKeypoints(Buffer.from('text'), QUERY_EDGE_PX)).rejects.toThrow(
    'unsupported image format',
  );
});
