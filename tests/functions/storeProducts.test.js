import { listCatalogueProducts } from '../../functions/products/catalogueShards.js';
import {
  callFunction,
  firestore,
  mediaStore,
  findDocument,
  resetBackend,
  seedUser,
} from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { createImage, getImageProperties } from '../helpers/images.js';
import { suspendSearchRefits } from '../helpers/searchIndex.js';
import { NEW_PRODUCT } from './imports/importedProducts.js';
import { addProductImage, saveProduct } from './productRequests.js';

const NO_PRICE_LIST = { priceListId: null, expectedPriceListVersion: null };

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
  await suspendSearchRefits();
});

function addImage(bytes) {
  return addProductImage('product-1', bytes, admin);
}

test('saveProduct stores a new product with no images', async () => {
  const { id } = await saveProduct({}, admin);

  expect({ id, ...(await findDocument('Product/product-1')) }).toEqual(
    buildProduct({ imageUrls: [], thumbnailUrl: null }),
  );
});

test('applyImport keeps the other products of a shard', async () => {
  const products = Array.from({ length: 120 }, (_, index) => ({ ...NEW_PRODUCT, code: `N-${index}` }));

  await callFunction('applyImport', { ...NO_PRICE_LIST, products: products.slice(0, 60) }, admin);
  await callFunction('applyImport', { ...NO_PRICE_LIST, products: products.slice(60) }, admin);

  expect(await listCatalogueProducts({ firestore })).toHaveLength(120);
});

describe('with a saved product', () => {
  beforeEach(() => saveProduct({}, admin));

  test.each([
    [{ width: 4000, height: 3000, orientation: 6 }, 1500, 2000],
    [{ width: 200, height: 1200, format: 'webp' }, 200, 1200],
  ])('addProductImage stores the image %j as a JPEG of %i × %i', async (imageOptions, width, height) => {
    const { imageUrls } = await addImage(await createImage(imageOptions));

    expect(await getImageProperties(await mediaStore.get(imageUrls[0]))).toEqual({
      format: 'jpeg',
      width,
      height,
    });
  });

  test('addProductImage stores a square thumbnail of a plank', async () => {
    const { thumbnailUrl } = await addImage(await createImage({ width: 200, height: 1200 }));

    expect(await getImageProperties(await mediaStore.get(thumbnailUrl))).toEqual({
      format: 'jpeg',
      width: 400,
      height: 400,
    });
  });

  test('an edit replaces the Product and its catalogue entry, which has no imageUrls', async () => {
    await saveProduct({ active: false }, admin);
    await addImage(await createImage());

    const { imageUrls, ...catalogueFields } = await findDocument('Product/product-1');
    expect(imageUrls).toEqual([expect.stringMatching(/^products\/product-1\/[0-9a-f]{16}\.jpg$/)]);
    expect(await listCatalogueProducts({ firestore })).toEqual([
      { ...catalogueFields, id: 'product-1', active: false },
    ]);
  });

  test('saveProduct keeps the stored images', async () => {
    const { imageUrls, thumbnailUrl } = await addImage(await createImage());

    const { id } = await saveProduct({ name: 'Renamed' }, admin);

    expect({ id, ...(await findDocument('Product/product-1')) }).toEqual(
      buildProduct({ name: 'Renamed', imageUrls, thumbnailUrl, version: 3 }),
    );
  });

  test.each([
    ['a file that is not an image', async () => Buffer.from('text')],
    ['an image over 50 megapixels', () => createImage({ width: 7100, height: 7100 })],
  ])('addProductImage rejects %s and saves nothing', async (_, createBytes) => {
    await expect(addImage(await createBytes())).rejects.toMatchObject({ code: 'invalid-argument' });

    expect(await listCatalogueProducts({ firestore })).toMatchObject([{ thumbnailUrl: null }]);
  });

  test('addProductImage rejects a ninth image and saves nothing', async () => {
    const imageUrls = Array.from({ length: 8 }, (_, index) => `products/product-1/${index}.jpg`);
    await firestore.doc('Product/product-1').update({ imageUrls });

    await expect(addImage(await createImage())).rejects.toMatchObject({ code: 'invalid-argument' });

    expect(await findDocument('Product/product-1')).toMatchObject({ imageUrls });
  });
});
