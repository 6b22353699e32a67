import {
  buildLead,
  buildPriceList,
  buildProduct,
  openDraft,
  pressButton,
  fillFields,
  findDocument,
  findSharedFile,
  renderApp,
  screen,
  seedDocuments,
  seedDraft,
  seedPriceLists,
  submitLine,
} from '../helpers/phone/index.js';

const CATALOGUE = {
  products: [
    buildProduct(),
    buildProduct({ id: 'product-2', code: 'TV-2002', name: 'Crème Marfil' }),
    buildProduct({ id: 'product-3', code: 'KL-3003', name: 'Nordic Ash' }),
  ],
  priceLists: [buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '840.05' } })],
};

describe('Add to quote', () => {
  beforeEach(async () => {
    await renderApp(CATALOGUE);
    await screen.findByText('3 products');
  });

  test('saves a line to the chosen draft', async () => {
    await seedDraft();
    await pressButton('Crème Marfil');

    await pressButton('Add to quote');
    await pressButton('Banyan Design Studio');
    await submitLine({ Area: '1' });

    await screen.findByText('Added to Q-2627-0042');
    expect(await findDocument('Quote/quote-1')).toMatchObject({ total: '16840.05', version: 2 });
  });

  test('starts a new quote with the line', async () => {
    await pressButton('Add Statuario Gold to quote');

    await pressButton('New quote');
    await submitLine({ Area: '20' });

    expect(await screen.findByLabelText('Total ₹16,000.00')).toBeOnTheScreen();
  });

  test('takes one tile to a PDF in 6 taps', async () => {
    await seedDocuments('Lead', [buildLead()]);

    await pressButton('Add Statuario Gold to quote');
    await pressButton('New quote');
    await fillFields({ Area: '20' });
    expect(screen.getByDisplayValue('20')).toHaveProp('autoFocus', true);
    await pressButton(/^Add to quote · /);
    await pressButton('Choose a client');
    await pressButton('Banyan Design Studio');
    await pressButton('Generate PDF');

    expect((await findSharedFile()).mimeType).toBe('application/pdf');
  });

  test('disables an unpriced product and shows the reason', async () => {
    await pressButton('Add Nordic Ash to quote');

    await screen.findByText('Nordic Ash has no price in Retail.');
    expect(screen.getByRole('button', { name: 'New quote' })).toBeDisabled();
  });
});

describe('a line that is open in the catalogue’s line sheet', () => {
  beforeEach(async () => {
    await Promise.all([seedDraft(), renderApp()]);
    await pressButton('Add Statuario Gold to quote');
    await pressButton('Banyan Design Studio');
    await screen.findByLabelText('Area');
  });

  test('is added to the latest version of a draft that another device changed', async () => {
    await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });

    await submitLine({ Area: '20' });

    await screen.findByText('Added to Q-2627-0042');
    expect(await findDocument('Quote/quote-1')).toMatchObject({ siteName: 'River House', total: '32000.00' });
  });

  test('is added at a changed price once the user has seen it', async () => {
    await seedPriceLists([buildPriceList({ prices: { 'product-1': '1100.00' }, version: 2 })]);

    await submitLine({ Area: '20' });
    await screen.findByText('Your prices or limits have changed. Check them and try again.');
    await pressButton('Add to quote · ₹17,600.00');

    await screen.findByText('Added to Q-2627-0042');
    expect(await findDocument('Quote/quote-1')).toMatchObject({ total: '33600.00' });
  });
});

test('the editor’s product picker disables an unpriced product and shows the reason', async () => {
  await openDraft(CATALOGUE);

  await pressButton('Add a tile');

  await screen.findByText('No price in Retail');
  expect(screen.queryByRole('button', { name: 'Nordic Ash' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Crème Marfil' })).toBeEnabled();
});
