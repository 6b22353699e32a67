import { extractPdfText } from '../helpers/pdfText.js';
import {
  createDeck,
  openDeck,
  pressButton,
  pressElement,
  renderDeckCatalogue,
  screen,
  shareDeck,
} from '../helpers/phone/index.js';

test('exports a PDF without prices by default', async () => {
  await renderDeckCatalogue();
  await pressButton('Nordic Ash');
  await pressButton('Add to deck');
  await createDeck('Hotel lobby');

  const pdfText = extractPdfText((await shareDeck('PDF')).bytes);

  expect(pdfText).toContain('Nordic Ash');
  expect(pdfText).not.toContain('₹');
});

test('exports a PDF with the prices of the chosen list', async () => {
  await openDeck();
  await pressButton('Edit title, client and prices');
  await pressElement('checkbox', 'Show prices');
  await pressElement('radio', 'Retail');
  await screen.findByRole('checkbox', { name: 'Show prices', checked: true });
  await pressButton('Done');
  await screen.findByText('3 products · with prices');

  const { bytes } = await shareDeck('PDF');

  expect(extractPdfText(bytes)).toMatch(/₹1,000.*₹800.*₹500/);
});
