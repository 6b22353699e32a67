import { ImageMatchSheet } from '../../../components/admin/ImageMatchSheet.js';
import { ProductImagesCard } from '../../../components/admin/ProductImagesCard.js';
import { ProductFormScreen } from '../../../screens/admin/ProductFormScreen.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildProduct,
  fillFields,
  pressButton,
  pressElement,
  renderComponent,
  renderScreen,
  renderSheet,
  screen,
} from '../../helpers/components/index.js';

const PRODUCTS = [buildProduct(), buildProduct({ id: 'product-2', code: '2041', name: 'Kota Blue' })];
const catalogue = { listProducts: async () => PRODUCTS, getProduct: async () => PRODUCTS[0] };

const buildPickedFile = (fileName) => ({ uri: fileName, fileName, mimeType: 'image/jpeg' });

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

  test('saves nothing and keeps the input when the coverage confirmation is dismissed', async () => {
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

  test('saves typed tags together with those toggled by their chips', async () => {
    const saveProduct = renderProductForm();
    await fillFields({ Tags: 'wall, Bookmatch' });
    await pressElement('checkbox', 'Wall');
    await pressElement('checkbox', 'Marble');

    await pressButton('Save product');

    await screen.findByText('Product saved');
    expect(saveProduct.mock.lastCall[0].values.tags).toEqual(['Bookmatch', 'Marble']);
  });

  test('shows no coverage confirmation for unedited packing', async () => {
    renderProductForm(buildProduct({ boxCoverageM2: '1.5' }));
    await fillFields({ Name: 'Statuario' });

    await pressButton('Save product');

    expect(await screen.findByText('Product saved')).toBeOnTheScreen();
  });
});

test('Match images clears one match and assigns another manually', async () => {
  const addProductImage = jest.fn(async () => PRODUCTS[1]);
  const pickedFiles = ['AU-1001.jpg', 'IMG_2041.jpg'].map(buildPickedFile);
  renderSheet(
    ImageMatchSheet,
    { pickedFiles, products: PRODUCTS },
    { services: { catalogue, admin: { addProductImage } } },
  );
  await pressButton('Don’t add AU-1001.jpg');
  await pressButton(/^IMG_2041\.jpg/);
  await pressButton('Kota Blue');

  await pressButton('Add 1 image');

  await screen.findByText('Added');
  expect(addProductImage.mock.calls).toMatchObject([
    [{ product: { id: 'product-2' }, pickedFile: pickedFiles[1] }],
  ]);
});

test('Match images continues after a rejected image and offers it again', async () => {
  const addProductImage = jest
    .fn(async () => PRODUCTS[0])
    .mockRejectedValueOnce(
      new ServiceError('invalid-request', 'Invalid contentType', 'This file isn’t a photo.'),
    );
  const pickedFiles = ['AU-1001 a.jpg', 'AU-1001 b.jpg'].map(buildPickedFile);
  renderSheet(
    ImageMatchSheet,
    { pickedFiles, products: PRODUCTS },
    { services: { admin: { addProductImage } } },
  );

  await pressButton('Add 2 images');

  await screen.findByText('Added');
  expect(screen.getByText('This file isn’t a photo.')).toBeOnTheScreen();
  expect(screen.getByText('Add 1 image')).toBeOnTheScreen();
});

test('Match images shows the discard confirmation after a match was assigned manually', async () => {
  const pickedFiles = [buildPickedFile('IMG_1.jpg')];
  renderSheet(ImageMatchSheet, { pickedFiles, products: PRODUCTS }, { services: { catalogue } });
  await pressButton(/^IMG_1\.jpg/);
  await pressButton('Kota Blue');
  await screen.findByText('Add 1 image');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('labels an image that the admin marks as not a face', async () => {
  const imageUrl = 'products/product-1/a.jpg';
  const product = buildProduct({ imageUrls: [imageUrl] });
  const setProductImageFace = jest.fn(async () => ({ ...product, version: 2, nonFaceImageUrls: [imageUrl] }));
  const services = { catalogue: { getProduct: async () => product }, admin: { setProductImageFace } };
  renderComponent(<ProductImagesCard productId={product.id} />, { services });

  await pressButton('Image 1');
  await pressButton('Mark as not a face');

  expect(await screen.findByRole('button', { name: 'Image 1, not a face' })).toBeOnTheScreen();
  expect(setProductImageFace).toHaveBeenCalledWith({ product, imageUrl, isFace: false });
});
