import { buildSlideImagePath } from '../../domain/media/mediaPaths.js';
import { storeProductImages } from '../../dev/seed/storeProducts.js';
import { mediaStore, seedDocuments } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { buildDeckItem, downloadDeck, seedDeck } from '../helpers/deckExport.js';
import { createImage, createNoisyPhoto, getImageProperties } from '../helpers/images.js';
import { countPdfImages } from '../helpers/pdfText.js';
import { getPictureGeometry } from '../helpers/pptxText.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

/** Returns the path of the slide image that the deck's products share. */
async function seedDeckWithImage(imageBytes, productCount = 1) {
  const imageFields = await storeProductImages(mediaStore, 'product-1', [imageBytes]);
  const items = Array.from({ length: productCount }, (_, position) =>
    buildDeckItem({ productId: `product-${position}`, position }),
  );
  const products = items.map(({ productId }) => buildProduct({ id: productId, ...imageFields }));
  await Promise.all([seedDocuments('Product', products), seedDeck({ items })]);
  return buildSlideImagePath(imageFields.imageUrls[0]);
}

test("stores a slide-sized copy with a product's images", async () => {
  const slideImagePath = await seedDeckWithImage(await createImage({ width: 1000, height: 2000 }));

  expect(await getImageProperties(await mediaStore.get(slideImagePath))).toMatchObject({
    width: 640,
    height: 1280,
  });
});

test('recreates a missing slide-sized copy', async () => {
  const slideImagePath = await seedDeckWithImage(await createImage());
  await mediaStore.remove(slideImagePath);

  expect(countPdfImages(await downloadDeck('exportDeckPdf', owner))).toBe(3);
  expect(await mediaStore.get(slideImagePath)).not.toBeNull();
});

test('neither stretches nor crops a 200 × 1200 plank', async () => {
  await seedDeckWithImage(await createImage({ width: 200, height: 1200 }));

  expect(getPictureGeometry(await downloadDeck('exportDeckPptx', owner), 1)).toEqual({
    aspectRatio: expect.closeTo(6),
    crop: { l: '0', r: '0', t: '0', b: '0' },
  });
});

test.each([
  ['exportDeckPdf', 30, 5_000_000],
  ['exportDeckPptx', 30, 5_000_000],
  ['exportDeckPdf', 100, 20_000_000],
  ['exportDeckPptx', 100, 20_000_000],
])('%s keeps %i noisy photographs under %i bytes', async (functionName, productCount, maxSizeBytes) => {
  await seedDeckWithImage(await createNoisyPhoto(), productCount);

  expect((await downloadDeck(functionName, owner)).length).toBeLessThan(maxSizeBytes);
});
