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
import { firestore, mediaStore } from '../helpers/backend.js';
import { extractPdfText } from '../helpers/pdfText.js';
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
