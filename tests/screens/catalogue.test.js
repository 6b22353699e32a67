import {
  buildPriceList,
  buildProduct,
  fillFields,
  openDraft,
  pressButton,
  pressElement,
  readDocument,
  renderApp,
  screen,
  seedDraft,
  submitLine,
} from '../helpers/phone/index.js';

const CATALOGUE = {
  products: [
    buildProduct(),
    buildProduct({
      id: 'product-2',
      code: 'TV-2002',
      name: 'Crème Marfil',
      brand: 'Terravia',
      sizeMm: { w: 600, h: 600 },
    }),
    buildProduct({
      id: 'product-3',
      code: 'KL-3003',
      name: 'Nordic Ash',
      brand: 'Kilnworks',
      sizeMm: { w: 200, h: 1200 },
    }),
    buildProduct({ id: 'product-4', code: 'AU-4004', name: 'Onyx Jade', active: false }),
  ],
  priceLists: [buildPriceList({ prices: { 'product-1': '1000.00', 'product-2': '840.05' } })],
};

function listProductNames() {
  const elements = screen.queryAllByText(/^(Statuario Gold|Crème Marfil|Nordic Ash|Onyx Jade)$/);
  return elements.map((element) => element.props.children).sort();
}

describe('with the catalogue open', () => {
  beforeEach(async () => {
    await renderApp(CATALOGUE);
    await screen.findByText('3 products');
  });

  test.each([
    ['MARFIL creme', 'Crème Marfil'],
    ['KL-3003', 'Nordic Ash'],
    ['60 x 120', 'Statuario Gold'],
  ])('searching "%s" finds only %s', async (searchText, expectedName) => {
    await fillFields({ 'Search the catalogue': searchText });

    await screen.findByText('1 of 3 products');
    expect(listProductNames()).toEqual([expectedName]);
  });

  test('a filter sheet counts active products and selects several values', async () => {
    await pressButton('Brand');

    await pressElement('checkbox', 'Aurelia, 1 product');
    await pressElement('checkbox', 'Kilnworks, 1 product');
    await pressButton('Show 2 products');

    await screen.findByRole('button', { name: 'Brand · 2' });
    expect(listProductNames()).toEqual(['Nordic Ash', 'Statuario Gold']);
  });

  test('Clear resets the search and the filters when nothing matches', async () => {
    await pressButton('Brand');
    await pressElement('checkbox', 'Aurelia, 1 product');
    await pressButton('Show 1 product');
    await fillFields({ 'Search the catalogue': 'nordic' });
    await screen.findByText('No products match these filters');

    await pressButton('Clear');

    await screen.findByText('3 products');
    expect(listProductNames()).toEqual(['Crème Marfil', 'Nordic Ash', 'Statuario Gold']);
  });

  test('product detail shows every attribute and the price from the user’s list', async () => {
    await pressButton('Statuario Gold');

    await screen.findByRole('button', { name: 'Price list: Retail' });
    const expectedTexts = [
      'AU-1001',
      'Aurelia',
      'Polished',
      '600 × 1200 mm',
      'White',
      '1.44 m²',
      '₹1,000',
      '₹694.44 / m² · ₹64.52 / sq ft',
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('Add to quote saves a line to the chosen draft', async () => {
    await seedDraft();
    await pressButton('Crème Marfil');

    await pressButton('Add to quote');
    await pressButton('Banyan Design Studio');
    await submitLine({ Area: '1' });

    await screen.findByText('Added to Q-2627-0042');
    expect(await readDocument('Quote/quote-1')).toMatchObject({ total: '16840.05', version: 2 });
  });

  test('Add to quote starts a new quote with the line', async () => {
    await pressButton('Add Statuario Gold to quote');

    await pressButton('New quote');
    await submitLine({ Area: '20' });

    expect(await screen.findByLabelText('Total ₹16,000.00')).toBeOnTheScreen();
  });

  test('Add to quote refuses an unpriced product and says why', async () => {
    await pressButton('Add Nordic Ash to quote');

    await screen.findByText('Nordic Ash has no price in Retail.');
    expect(screen.getByRole('button', { name: 'New quote' })).toBeDisabled();
  });
});

test('the editor’s product picker refuses an unpriced product and says why', async () => {
  await openDraft(CATALOGUE);

  await pressButton('Add product');

  await screen.findByText('No price in Retail');
  expect(screen.queryByRole('checkbox', { name: 'Nordic Ash' })).not.toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Crème Marfil' })).toBeEnabled();
});
