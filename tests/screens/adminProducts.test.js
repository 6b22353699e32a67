import {
  createImage,
  fillFields,
  listDocuments,
  openAdminSection,
  pickDocuments,
  pressButton,
  pressElement,
  findDocument,
  screen,
  waitForSearchRefit,
} from '../helpers/phone/index.js';

async function submitNewProduct(code) {
  await pressButton('New product');
  await fillFields({
    Name: 'Kota Blue',
    Code: code,
    Brand: 'Kaveri',
    Width: '600',
    Length: '600',
    'Pieces per box': '4',
    'Box covers': '1.44',
  });
  await pressButton('Save product');
}

beforeEach(() => openAdminSection('Products'));
afterEach(() => waitForSearchRefit());

test('stores a new product', async () => {
  await submitNewProduct('KH-21');

  await screen.findByText(/^Product saved/);
  expect(await listDocuments('Product')).toContainEqual(
    expect.objectContaining({
      code: 'KH-21',
      sizeMm: { w: 600, h: 600 },
      piecesPerBox: 4,
      boxCoverageM2: '1.44',
    }),
  );
});

test('offers to add the images of a new product', async () => {
  await submitNewProduct('KH-21');

  expect(await screen.findByRole('button', { name: 'Add images' })).toBeOnTheScreen();
});

test('a deactivated product stays in the admin’s list as not sold', async () => {
  await pressButton('Statuario Gold');
  await pressElement('checkbox', 'In the catalogue');

  await pressButton('Save product');

  await screen.findByText('Not sold');
  expect(await findDocument('Product/product-1')).toMatchObject({ active: false });
});

test('refuses a duplicate code and keeps the input', async () => {
  await submitNewProduct('au-1001');

  await screen.findByRole('alert', { name: /already/ });
  expect(screen.getByDisplayValue('Kota Blue')).toBeOnTheScreen();
  expect(await listDocuments('Product')).toHaveLength(1);
});

test('adds only the image files whose names contain a product code', async () => {
  const image = { mimeType: 'image/jpeg', bytes: await createImage() };
  await pickDocuments(
    [
      { ...image, fileName: 'au1001 front.jpg' },
      { ...image, fileName: 'Showroom.jpg' },
    ],
    'Match images',
  );
  await screen.findByText('No match');

  await pressButton('Add 1 image');

  await screen.findByText('Added');
  expect((await findDocument('Product/product-1')).imageUrls).toHaveLength(1);
});
