import Alea from 'alea';
import sharp from 'sharp';
import { indexCatalogue } from '../../../../benchmarks/searchAccuracy/catalogueIndex.js';
import { simulateLaidFloor } from '../../../../benchmarks/searchAccuracy/simulateScenes.js';
import { extractProductFeatures, matchPhoto } from '../../../../functions/search/matching/index.js';

function createTexture(width, height) {
  const generateRandom = new Alea(width);
  const pixels = Uint8Array.from({ length: width * height }, () => 150 + 80 * generateRandom());
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .resize(384, 384, { fit: 'fill' })
    .png()
    .toBuffer();
}

const featuresByProductId = {};
let catalogue;

function indexProducts(productIds) {
  return indexCatalogue(productIds.map((productId) => ({ productId, ...featuresByProductId[productId] })));
}

beforeAll(async () => {
  featuresByProductId.striped = await extractProductFeatures([await createTexture(4, 90)]);
  featuresByProductId.speckled = await extractProductFeatures([await createTexture(50, 50)]);
  catalogue = indexProducts(['striped', 'speckled']);
});

describe('with one product', () => {
  let singleCatalogue;

  beforeAll(() => {
    singleCatalogue = indexProducts(['speckled']);
  });

  async function getScore(photo) {
    const [{ score }] = await matchPhoto(singleCatalogue.searchIndex, photo, singleCatalogue);
    return score;
  }

  test('its own image has a high score', async () => {
    expect(await getScore(await createTexture(50, 50))).toBeGreaterThan(0.9);
  });

  test('another texture of the same colour has a low score', async () => {
    expect(await getScore(await createTexture(4, 90))).toBeLessThan(0.1);
  });
});

test.each([
  ['with', {}],
  ['without', { listFeatures: async () => [] }],
])('matchPhoto finds a rotated, darker crop %s keypoint features', async (_, overrides) => {
  const photo = await sharp(await createTexture(50, 50))
    .extract({ left: 40, top: 60, width: 280, height: 280 })
    .rotate(90)
    .linear(0.8)
    .jpeg()
    .toBuffer();

  const matches = await matchPhoto(catalogue.searchIndex, photo, { ...catalogue, ...overrides });

  expect(matches.map(({ productId }) => productId)).toEqual(['speckled', 'striped']);
});

test.each([
  ['square', 330, 330],
  ['narrow', 190, 380],
])('matchPhoto finds a %s sample that lies on another product', async (_, width, height) => {
  const sample = await sharp(await createTexture(50, 50))
    .resize(width, height)
    .toBuffer();
  const photo = await sharp(await createTexture(4, 90))
    .resize(512)
    .composite([{ input: sample }])
    .jpeg()
    .toBuffer();

  const matches = await matchPhoto(catalogue.searchIndex, photo, catalogue);

  expect(matches[0].productId).toBe('speckled');
});

test('matchPhoto is confident of a laid floor seen at an angle', async () => {
  const photo = await simulateLaidFloor(await createTexture(50, 50), new Alea('floor'));

  const matches = await matchPhoto(catalogue.searchIndex, photo, catalogue);

  expect(matches.filter(({ score }) => score >= 0.5)).toMatchObject([{ productId: 'speckled' }]);
});

test('extractProductFeatures is deterministic', async () => {
  const { descriptors } = await extractProductFeatures([await createTexture(4, 90)]);

  expect(descriptors.equals(featuresByProductId.striped.descriptors)).toBe(true);
});

test('extractProductFeatures rejects an empty image list', async () => {
  await expect(extractProductFeatures([])).rejects.toThrow('imageBuffers must contain at least one image');
});
