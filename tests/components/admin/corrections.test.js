import { ImageMatchSheet } from '../../../components/admin/ImageMatchSheet.js';
import { ProductFormScreen } from '../../../screens/admin/ProductFormScreen.js';
import {
  buildProduct,
  fillFields,
  pressButton,
  renderScreen,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const PRODUCTS = [buildProduct(), buildProduct({ id: 'product-2', code: '2041', name: 'Kota Blue' })];
const catalogue = { listProducts: async () => PRODUCTS, getProduct: async () => PRODUCTS[0] };

describe('the product form', () => {
  function renderProductForm(product = PRODUCTS[0]) {
    const saveProduct = jest.fn(async ({ record, values }) => ({ ...record, ...values }));
    renderScreen(ProductFormScreen, { params: { product }, services: { catalogue, admin: { saveProduct } } });
    return saveProduct;
  }

  test.each([
    ['Use 1.44 m²', '1.44'],
    ['Keep 15.5 m²', '15.5'],
  ])('after "%s", saves a coverage of %s', async (buttonName, boxCoverageM2) => {
    const saveProduct = renderProductForm();
    await fillFields({ 'Box covers': '15.5' });
    await pressButton('Save product');

    await pressButton(buttonName);

    await screen.findByText('Product saved');
    expect(saveProduct.mock.lastCall[0].values).toMatchObject({ boxCoverageM2 });
  });

  test('saves nothing and keeps the input when the coverage question is dismissed', async () => {
    const saveProduct = renderProductForm();
    await fillFields({ 'Pieces per box': '4' });
    await pressButton('Save product');

    await pressButton('Close');

    expect(await screen.findByRole('alert', { name: /would cover 2\.88 m²/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Pieces per box')).toHaveDisplayValue('4');
    expect(saveProduct).not.toHaveBeenCalled();
  });

  test("saves a brand and finish in the catalogue's spelling, and a new colour as typed", async () => {
    const saveProduct = renderProductForm(buildProduct({ brand: 'Kiln', finish: 'Matt' }));
    await fillFields({ Brand: 'AURE-LIA', Finish: 'polished', Colour: 'Sea green' });

    await pressButton('Save product');

    await screen.findByText('Product saved');
    expect(saveProduct.mock.lastCall[0].values).toMatchObject({
      brand: 'Aurelia',
      finish: 'Polished',
      colour: 'Sea green',
    });
  });

  test('does not question stored packing that was not edited', async () => {
    renderProductForm(buildProduct({ boxCoverageM2: '1.5' }));
    await fillFields({ Name: 'Statuario' });

    await pressButton('Save product');

    expect(await screen.findByText('Product saved')).toBeOnTheScreen();
  });
});

test('Match images drops one match and assigns another by hand', async () => {
  const addProductImage = jest.fn(async () => PRODUCTS[1]);
  const pickedFiles = ['AU-1001.jpg', 'IMG_2041.jpg'].map((fileName) => ({
    uri: fileName,
    fileName,
    mimeType: 'image/jpeg',
  }));
  renderSheet(
    ImageMatchSheet,
    { pickedFiles, products: PRODUCTS },
    { services: { catalogue, admin: { addProductImage } } },
  );
  await pressButton('Don’t add AU-1001.jpg');
  await pressButton(/^IMG_2041\.jpg/);
  await pressButton('Kota Blue');

  await pressButton('Add 1 image');

  await waitFor(() => expect(screen.getByText('Added')).toBeOnTheScreen());
  expect(addProductImage.mock.calls).toMatchObject([
    [{ product: { id: 'product-2' }, pickedFile: pickedFiles[1] }],
  ]);
});

test('Match images shows the discard confirmation after a match was assigned by hand', async () => {
  const pickedFiles = [{ uri: 'IMG_1.jpg', fileName: 'IMG_1.jpg', mimeType: 'image/jpeg' }];
  renderSheet(ImageMatchSheet, { pickedFiles, products: PRODUCTS }, { services: { catalogue } });
  await pressButton(/^IMG_1\.jpg/);
  await pressButton('Kota Blue');
  await screen.findByText('Add 1 image');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
