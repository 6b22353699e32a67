import { storeProductImages } from '../../dev/seed/storeProducts.js';
import { placeTile } from '../../domain/rooms/designs.js';
import { listFaceImages } from '../../functions/decks/deckImages.js';
import { mediaStore, seedDocuments } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { buildDeckItem, downloadDeck, seedDeck } from '../helpers/deckExport.js';
import { createImage, createNoisyPhoto } from '../helpers/images.js';
import { extractPdfPages } from '../helpers/pdfText.js';
import { extractSlideTexts, parsePptxParts } from '../helpers/pptxText.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;
let room;

async function seedProductWithImages(overrides, images) {
  const product = buildProduct({
    ...overrides,
    ...(await storeProductImages(mediaStore, overrides.id, images)),
  });
  await seedDocuments('Product', [product]);
  return product;
}

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  const images = await Promise.all(['#202020', '#303030'].map((color) => createImage({ color })));
  const floorTile = await seedProductWithImages({ id: 'product-1' }, images);
  const wallTile = await seedProductWithImages({ id: 'product-2', name: 'Metro Milk' }, [
    await createImage(),
  ]);
  room = placeTile(placeTile({ sceneId: 'bathroom', surfaces: {} }, 'floor', floorTile), 'walls', wallTile);
  room.surfaces.floor.layout = 'herringbone';
  await seedDeck({ items: [buildDeckItem({ room })] });
});

test.each([
  ['exportDeckPdf', extractPdfPages],
  ['exportDeckPptx', extractSlideTexts],
])(
  '%s names the layout and the other tiles, and labels the illustration',
  async (functionName, extractTexts) => {
    const [, slideText] = extractTexts(await downloadDeck(functionName, owner));

    expect(slideText).toMatch(/Herringbone.*Walls: Metro Milk/);
    expect(slideText).toContain('Illustration');
  },
);

test('a room slide shows the room and each face', async () => {
  const elements = parsePptxParts(await downloadDeck('exportDeckPptx', owner))['ppt/slides/slide2.xml'];

  expect(elements.flatMap(({ attributes }) => attributes.descr ?? [])).toEqual([
    'Statuario Gold in a room',
    'Statuario Gold, face 1',
    'Statuario Gold, face 2',
  ]);
});

test('a room slide continues a long note without losing a word', async () => {
  const words = Array.from({ length: 100 }, (_, index) => `word${100 + index}`);
  await seedDeck({ items: [buildDeckItem({ room, note: words.join(' ') })] });

  expect(
    extractPdfPages(await downloadDeck('exportDeckPdf', owner))
      .join(' ')
      .match(/word\d+/g),
  ).toEqual(words);
});

test('a product whose images were removed gets a slide without a room', async () => {
  await seedDocuments('Product', [buildProduct()]);

  expect(extractPdfPages(await downloadDeck('exportDeckPdf', owner))[1]).toContain('No image');
});

test('rejects an item whose room has an unknown scene', async () => {
  await seedDeck({ items: [buildDeckItem({ room: { ...room, sceneId: 'garage' } })] });

  await expect(downloadDeck('exportDeckPdf', owner)).rejects.toThrow('malformed item');
});

test('eight noisy faces take at most 50,000 bytes', async () => {
  const product = await seedProductWithImages({ id: 'product-3' }, [await createNoisyPhoto()]);

  const faces = await listFaceImages(mediaStore, {
    ...product,
    imageUrls: Array(8).fill(product.imageUrls[0]),
  });

  expect(faces).toHaveLength(8);
  expect(Buffer.concat(faces.map(({ bytes }) => bytes)).length).toBeLessThanOrEqual(50_000);
});
