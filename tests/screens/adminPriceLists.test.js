import {
  buildProduct,
  fillFields,
  listDocuments,
  openAdminSection,
  pressButton,
  pressMenuAction,
  pressTab,
  findDocument,
  screen,
  waitForTextRemoval,
} from '../helpers/phone/index.js';

async function savePrices() {
  await pressButton('Save 1 change');
  await screen.findByText('Prices saved');
  return (await findDocument('PriceList/price-list-1')).prices;
}

beforeEach(async () => {
  const products = [buildProduct(), buildProduct({ id: 'product-2', code: 'KH-21', name: 'Kota Blue' })];
  await openAdminSection('Price lists', { products });
  await pressButton('Retail');
});

test('saves an edited price', async () => {
  await pressButton('Statuario Gold');
  await fillFields({ 'Price per box': '1,150.5' });
  await pressButton('Done');

  expect(await savePrices()).toEqual({ 'product-1': '1150.50' });
});

test('raises every price by a percentage', async () => {
  await pressMenuAction('Raise all prices');
  await fillFields({ Percentage: '7.5' });
  await pressButton('Done');

  expect(await savePrices()).toEqual({ 'product-1': '1075.00' });
});

test('the No price tab lists a product until it has a price', async () => {
  await pressTab(/^No price/);

  await pressButton('Kota Blue');
  await fillFields({ 'Price per box': '800' });
  await pressButton('Done');

  expect(await screen.findByText('No products here')).toBeOnTheScreen();
});

test('a duplicate has the prices of the original', async () => {
  await pressMenuAction('Duplicate');

  await pressButton('Save price list');

  await screen.findByText('Copy of Retail saved');
  const priceLists = await listDocuments('PriceList');
  expect(Object.fromEntries(priceLists.map(({ name, prices }) => [name, prices]))).toEqual({
    Retail: { 'product-1': '1000.00' },
    'Copy of Retail': { 'product-1': '1000.00' },
  });
});

test('a rise after Duplicate and a search applies to the copy’s rows shown', async () => {
  await pressMenuAction('Duplicate');
  await pressButton('Save price list');
  await screen.findByRole('heading', { name: 'Copy of Retail' });
  await fillFields({ 'Search prices': 'Statuario' });
  await waitForTextRemoval('Kota Blue');

  await pressMenuAction('Raise the 1 price shown');
  await screen.findByText('Copy of Retail · only the rows shown');
  await fillFields({ Percentage: '7.3' });
  await pressButton('Round to 5');
  await screen.findByText(/becomes ₹1,075.00/);
  await pressButton('Done');

  expect(await savePrices()).toEqual({ 'product-1': '1000.00' });
  expect(await listDocuments('PriceList')).toContainEqual(
    expect.objectContaining({ prices: { 'product-1': '1075.00' } }),
  );
});

test('archives a list after a confirmation', async () => {
  await pressMenuAction('Archive');
  await screen.findByText('Archive Retail?');

  await pressButton('Archive');

  await screen.findByText('INR · Archived');
  expect(await findDocument('PriceList/price-list-1')).toMatchObject({ isArchived: true });
});
