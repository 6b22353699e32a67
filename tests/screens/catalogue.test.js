import {
  buildPriceList,
  buildProduct,
  fillFields,
  pressButton,
  pressElement,
  renderApp,
  screen,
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

test('a filter sheet counts only active products', async () => {
  await pressButton('Brand');

  expect(await screen.findByRole('checkbox', { name: 'Aurelia, 1 product' })).toBeOnTheScreen();
});

test('a filter sheet selects several values', async () => {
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

describe('product detail', () => {
  beforeEach(async () => {
    await pressButton('Statuario Gold');
    await screen.findByRole('button', { name: 'Price list: Retail' });
  });

  test('shows every attribute', () => {
    const expectedTexts = ['AU-1001', 'Aurelia', 'Polished', '600 × 1200 mm', 'White', '1.44 m²'];

    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('shows the price from the user’s list', () => {
    expect(screen.getByText('₹1,000')).toBeOnTheScreen();
    expect(screen.getByText('₹694.44 / m² · ₹64.52 / sq ft')).toBeOnTheScreen();
  });
});
