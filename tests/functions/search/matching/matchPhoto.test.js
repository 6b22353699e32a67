import Alea from 'alea';
import sharp from 'sharp';
import {
  createSearchIndex,
  extractProductFeatures,
  fitProjection,
  matchPhoto,
  projectProduct,
} from '../../../../functions/search/matching/index.js';

function createTexture(width, height) {
  const generateRandom = new Alea(width);
  const pixels = Uint8Array.from({ length: width * height }, () => 150 + 80 * generateRandom());
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .resize(384, 384, { fit: 'fill' })
    .png()
    .toBuffer();
}

const featuresByProductId = {};
const listFeatures = async (productIds) =>
  productIds.map((productId) => featuresByProductId[productId].features);
let searchIndex;

beforeAll(async () => {
  featuresByProductId.striped = await extractProductFeatures([await createTexture(4, 90)]);
  featuresByProductId.speckled = await extractProductFeatures([await createTexture(50, 50)]);
  const projection = fitProjection(Object.values(featuresByProductId).map(({ descriptors }) => descriptors));
  const entries = Object.entries(featuresByProductId).map(([productId, { descriptors }]) => ({
    productId,
    vectors: projectProduct(projection, descriptors),
  }));
  searchIndex = createSearchIndex({ projection, entries });
});

test.each([
  ['with', listFeatures],
  ['without', async () => []],
])('matchPhoto finds a rotated, darker crop %s keypoint features', async (_, featureLoader) => {
  const photo = await sharp(await createTexture(50, 50))
    .extract({ left: 40, top: 60, width: 280, height: 280 })
    .rotate(90)
    .linear(0.8)
    .jpeg()
    .toBuffer();

  const matches = await matchPhoto(searchIndex, photo, { listFeatures: featureLoader });

  expect(matches.map(({ productId }) => productId)).toEqual(['speckled', 'striped']);
});

test('extractProductFeatures is deterministic', async () => {
  const { descriptors } = await extractProductFeatures([await createTexture(4, 90)]);

  expect(descriptors.equals(featuresByProductId.striped.descriptors)).toBe(true);
});

test('extractProductFeatures rejects an empty image list', async () => {
  await expect(extractProductFeatures([])).rejects.toThrow('imageBuffers must contain at least one image');
});
