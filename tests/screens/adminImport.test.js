import {
  buildPriceList,
  fillFields,
  chooseOption,
  listDocuments,
  openAdminSection,
  pickCsvFile,
  pressButton,
  findDocument,
  screen,
} from '../helpers/phone/index.js';

async function importPrices() {
  await pressButton('Import 1 row');
  await screen.findByText('1 row imported');
  return (await findDocument('PriceList/price-list-1')).prices;
}

describe('with one price list', () => {
  beforeEach(() => openAdminSection('Import'));

  describe('the preview of one valid and one invalid row', () => {
    beforeEach(() =>
      pickCsvFile([
        'Code,Name,Brand,Size,Pieces per box,Box coverage,Price',
        'KH-21,Kota Blue,Kaveri,600x600,4,1.44,800',
        'KH-22,Kota Brown,Kaveri,large,4,1.44,800',
      ]),
    );

    test('excludes the invalid row and gives its number', async () => {
      expect(await screen.findByText(/^Row 3/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
    });

    test('writes nothing', async () => {
      await screen.findByRole('button', { name: 'Import 1 row' });

      expect(await listDocuments('Product')).toMatchObject([{ code: 'AU-1001' }]);
      expect((await findDocument('PriceList/price-list-1')).prices).toEqual({ 'product-1': '1000.00' });
    });
  });

  test('imports prices from the column that the admin chooses', async () => {
    await pickCsvFile(['Code,Price,Dealer', 'AU-1001,1200,900']);
    await pressButton('Columns found: Code, Price');

    await chooseOption('Price', 'Dealer');
    await pressButton('Use these columns');

    await screen.findByText(/900\.00/);
    expect(await importPrices()).toEqual({ 'product-1': '900.00' });
  });

  test('converts a price per m² to a price per box', async () => {
    await pickCsvFile(['Code,Price', 'AU-1001,500']);

    await chooseOption('Prices in the file are', 'Per m²');

    await screen.findByText(/720\.00/);
    expect(await importPrices()).toEqual({ 'product-1': '720.00' });
  });

  test('imports a probable match and a large price change once both are confirmed', async () => {
    await pickCsvFile(['Code,Price', 'AU 1001,2500']);

    await pressButton('Same product');
    await pressButton('Use new price');

    expect(await importPrices()).toEqual({ 'product-1': '2500.00' });
  });

  test('gives new products the brand entered for the sheet', async () => {
    await pickCsvFile(['Code,Name,Size,Pieces per box,Box coverage', 'KH-21,Kota Blue,600x600,4,1.44']);

    await pressButton(/^Brand: /);
    await fillFields({ Brand: 'Kaveri' });
    await pressButton('Use this brand');
    await importPrices();

    expect(await listDocuments('Product')).toContainEqual(
      expect.objectContaining({ code: 'KH-21', brand: 'Kaveri' }),
    );
  });
});

test('requires the price column and the price list before it previews', async () => {
  await openAdminSection('Import', {
    priceLists: [buildPriceList(), buildPriceList({ id: 'trade', name: 'Trade' })],
  });
  await pickCsvFile(['Code,MRP,Dealer price', 'AU-1001,1200,900']);

  await chooseOption('Price column', 'Dealer price');
  await screen.findByText('Choose the price list that the prices go to.');
  expect(screen.queryByText(/already up to date/)).not.toBeOnTheScreen();
  await chooseOption('Prices go to', 'Retail');

  expect(await importPrices()).toEqual({ 'product-1': '900.00' });
});
