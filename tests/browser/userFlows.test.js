import { readFile } from 'node:fs/promises';
import { fillField, fillSearch, pressButton } from '../../dev/preview/pageActions.js';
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
