import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  chooseFiles,
  fillField,
  fillSearch,
  openCamera,
  pressButton,
  selectTab,
} from '../../dev/preview/pageActions.js';
import { DEMO_PRODUCTS } from '../../dev/seed/demoProducts.js';
import { findDocument, firestore, mediaStore, seedDocuments } from '../helpers/backend.js';
import { buildDeck } from '../helpers/builders.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { createFinger, createMouse, dragPointer, getCenter } from '../helpers/pointerGestures.js';
import { PREVIEW_START_TIMEOUT_MS, startPreview } from '../helpers/previewPage.js';

let preview;

beforeAll(async () => {
  preview = await startPreview();
}, PREVIEW_START_TIMEOUT_MS);

afterAll(() => preview.stop());

async function downloadWithButton(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}

test('a salesperson finds a tile, quotes it for a new client and shares the PDF', async () => {
  const page = await preview.openPage('executive');
  await fillSearch(page, 'oro 60x120');
  await pressButton(page, 'Add Calacatta Oro to quote');
  await pressButton(page, 'New quote');
  await fillField(page, 'Area', '20');
  await pressButton(page, /^Add to quote/);
  await pressButton(page, 'Choose a client');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Ravi Deshmukh');
  await pressButton(page, 'Add client');
  await fillField(page, 'Site', 'Baner flat');

  const pdfText = extractPdfText(await downloadWithButton(page, 'Generate PDF'));

  expect(pdfText).toMatch(/Ravi Deshmukh.*Calacatta Oro.*16 boxes.*Total ₹23,680\.00/);
});

test('a 4000 × 3000 photo with EXIF orientation 6 is attached upright at 1500 × 2000', async () => {
  const image = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } });
  const buffer = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const page = await preview.openPage('executive');
  await selectTab(page, 'CRM');
  await pressButton(page, /Nisha Shah/);
  await selectTab(page, 'Attachments');
  await pressButton(page, 'Attach');

  await chooseFiles(page, 'Photo library', { name: 'site.jpg', mimeType: 'image/jpeg', buffer });

  await page.getByRole('button', { name: 'Actions for site.jpg' }).waitFor();
  const { docs } = await firestore.collection('Attachment').where('fileName', '==', 'site.jpg').get();
  const { bytes } = await mediaStore.get(docs[0].get('url'));
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1500, height: 2000 });
});

test('visual search finds the demo tile in front of the camera', async () => {
  const page = await preview.openPage('executive');
  await openCamera(page);

  await pressButton(page, 'Take photo');

  const firstResult = page.getByRole('button', { name: /% match/ }).first();
  expect(await firstResult.textContent()).toContain('Calacatta Oro');
});

describe('a deck of 12 products', () => {
  const productIds = DEMO_PRODUCTS.slice(0, 12).map(({ id }) => id);
  let page;

  const getHandle = (index) => page.getByRole('button', { name: /^Move or remove/ }).nth(index);

  beforeAll(async () => {
    page = await preview.openPage('executive');
  });

  beforeEach(async () => {
    const items = productIds.map((productId, position) => ({ productId, note: '', position }));
    await seedDocuments('Deck', [
      buildDeck({ ownerId: 'demo-executive', title: 'Showroom wall', leadId: null, items }),
    ]);
    await pressButton(page, 'Decks');
    await pressButton(page, /^Showroom wall/);
    await getHandle(0).hover();
  });

  afterEach(() => page.reload());

  /** Returns the products' original indexes in the order that is stored after the drag. */
  async function dragRow(pointer, { fromIndex, toIndex, ...options }) {
    const [start, end] = await Promise.all([getCenter(getHandle(fromIndex)), getCenter(getHandle(toIndex))]);
    await Promise.all([
      page.waitForResponse(/:commit/),
      dragPointer(page, pointer, { start, distanceY: end.y - start.y, ...options }),
    ]);
    const { items } = await findDocument('Deck/deck-1');
    return items.map(({ productId }) => productIds.indexOf(productId));
  }

  test.each([
    ['a fast mouse', createMouse, { stepCount: 3 }],
    ['a fast finger', createFinger, { stepCount: 3 }],
    ['a finger that holds first', createFinger, { holdFrameCount: 30 }],
  ])('is reordered by %s on a handle', async (description, createPointer, options) => {
    const order = await dragRow(await createPointer(page), { fromIndex: 2, toIndex: 0, ...options });

    expect(order.slice(0, 4)).toEqual([2, 0, 1, 3]);
  });

  test('is reordered twice after a finger on a row has scrolled it', async () => {
    const finger = await createFinger(page);
    const { y: initialY } = await getCenter(getHandle(3));
    await dragPointer(page, finger, { start: { x: 180, y: initialY }, distanceY: -400, stepCount: 30 });
    expect((await getCenter(getHandle(3))).y).toBeLessThan(initialY - 300);
    await getHandle(5).hover();

    const firstOrder = await dragRow(finger, { fromIndex: 4, toIndex: 6 });
    await getHandle(5).hover();
    const order = await dragRow(finger, { fromIndex: 4, toIndex: 7 });

    expect(firstOrder).toEqual([0, 1, 2, 3, 5, 6, 4, 7, 8, 9, 10, 11]);
    expect(order).toEqual([0, 1, 2, 3, 6, 4, 7, 5, 8, 9, 10, 11]);
  });

  test('shows a row’s menu after a tap on its handle', async () => {
    await getHandle(0).tap();

    expect(await page.getByRole('button', { name: 'Move down' }).isEnabled()).toBe(true);
  });
});
