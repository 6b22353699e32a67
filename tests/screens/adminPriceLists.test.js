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
