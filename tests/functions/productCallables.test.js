import { listFaceUrls } from '../../domain/catalogue/productFaces.js';
import { listCatalogueProducts } from '../../functions/products/catalogueShards.js';
import { storeProducts } from '../../dev/seed/storeProducts.js';
import {
  callFunction,
  firestore,
  mediaStore,
  findDocument,
  resetBackend,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { createImage } from '../helpers/images.js';
import { suspendSearchRefits } from '../helpers/searchIndex.js';
import * as productRequests from './productRequests.js';

const productId = 'product-1';

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
  await suspendSearchRefits();
});

async function seedProduct(colors) {
  const images = await Promise.all(colors.map((color) => createImage({ color })));
  const [product] = await storeProducts({ firestore, mediaStore }, [{ product: buildProduct(), images }]);
  return product;
}

const saveProduct = (overrides) => productRequests.saveProduct(overrides, admin);
const addImage = async (color) =>
  productRequests.addProductImage(productId, await createImage({ color }), admin);
const setFirstImage = (imageUrl) => productRequests.setFirstProductImage(productId, imageUrl, admin);
const removeFirstImage = () => productRequests.removeFirstProductImage(productId, admin);

describe('saveProduct', () => {
  test('refuses a new product that lacks a field', async () => {
    const request = { id: productId, expectedVersion: 0, changes: { code: 'N-1', name: 'Slate' } };

    await expect(callFunction('saveProduct', request, admin)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('updates the Product and its shard', async () => {
    await seedProduct([]);

    await saveProduct({ finish: '', colour: '', active: false });

    expect(await findDocument('Product/product-1')).toMatchObject({ finish: '', active: false });
    expect(await listCatalogueProducts({ firestore })).toMatchObject([{ active: false }]);
  });

  test('keeps the images', async () => {
    const { imageUrls, thumbnailUrl } = await seedProduct(['red']);

    await saveProduct({ active: false });

    expect(await findDocument('Product/product-1')).toMatchObject({ imageUrls });
    expect(await listCatalogueProducts({ firestore })).toMatchObject([{ thumbnailUrl }]);
  });

  test("refuses another product's code, ignoring case", async () => {
    await saveProduct();

    await expect(saveProduct({ id: 'product-2', code: 'au-1001' })).rejects.toMatchObject({
      details: { userMessage: 'Statuario Gold already has the code AU-1001.' },
    });
    expect(await listCatalogueProducts({ firestore })).toHaveLength(1);
  });

  test('accepts product 20,000 and refuses the next', async () => {
    const entries = Array.from({ length: 19_999 }, (_, index) => ({ id: `${index}`, code: `${index}` }));
    await seedDocuments('CatalogueShard', [{ id: '00', productsJson: JSON.stringify(entries) }]);
    await saveProduct();

    await expect(saveProduct({ id: 'product-2', code: 'AU-1002' })).rejects.toMatchObject({
      details: { userMessage: 'The catalogue can have up to 20,000 products.' },
    });
  });

  test.each([
    { boxCoverageM2: '0' },
    { boxCoverageM2: '999999999' },
    { piecesPerBox: 1.5 },
    { sizeMm: { w: 600 } },
    { code: 'AU-1001 ' },
  ])('refuses %j', async (overrides) => {
    await expect(saveProduct(overrides)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('addProductImage', () => {
  test('adds the same image once', async () => {
    await saveProduct();
    await addImage('red');

    expect((await addImage('red')).imageUrls).toHaveLength(1);
  });

  test('stores a thumbnail', async () => {
    await saveProduct();

    const { thumbnailUrl } = await addImage('red');

    expect(await mediaStore.get(thumbnailUrl)).not.toBeNull();
  });

  test('indexes the image', async () => {
    await saveProduct();

    const { imageUrls } = await addImage('red');

    expect(await findDocument('SearchDescriptor/product-1')).toMatchObject({ imageUrls });
  });

  test('accepts an eighth image and refuses a ninth', async () => {
    await seedProduct(['red', 'green', 'blue', 'black', 'white', 'grey', 'pink']);
    await addImage('teal');

    await expect(addImage('gold')).rejects.toMatchObject({
      details: { userMessage: 'A product can have up to 8 images.' },
    });
  });

  test('leaves the product unchanged when the upload fails', async () => {
    await saveProduct();
    await mediaStore.setFault({ isFailing: true });

    await expect(addImage('red')).rejects.toMatchObject({ code: 'unavailable' });
    expect(await findDocument('Product/product-1')).toMatchObject({ imageUrls: [] });
  });
});

describe('reordering and removing images', () => {
  test('derives the thumbnail from the new first image', async () => {
    const [, blueUrl] = (await seedProduct(['red', 'blue'])).imageUrls;
    const thumbnailUrl = blueUrl.replace('.jpg', '-thumbnail.jpg');

    await setFirstImage(blueUrl);

    expect(await listCatalogueProducts({ firestore })).toMatchObject([{ thumbnailUrl }]);
    expect(await mediaStore.get(thumbnailUrl)).not.toBeNull();
  });

  test('returns no thumbnailUrl once every image is removed', async () => {
    await seedProduct(['red']);

    expect(await removeFirstImage()).toMatchObject({ imageUrls: [], thumbnailUrl: null });
  });

  test('deletes the file of a removed image', async () => {
    const { imageUrls } = await seedProduct(['red']);

    await removeFirstImage();

    expect(await mediaStore.get(imageUrls[0])).toBeNull();
  });

  test('keeps the thumbnails of a removed image, which orders show', async () => {
    const { thumbnailUrl } = await seedProduct(['red']);

    await removeFirstImage();

    expect(await mediaStore.get(thumbnailUrl)).not.toBeNull();
    expect(await mediaStore.get(thumbnailUrl.replace('-thumbnail', '-print'))).not.toBeNull();
  });

  test('deletes the descriptors of a removed image', async () => {
    await saveProduct();
    await addImage('red');

    await removeFirstImage();

    expect(await findDocument('SearchDescriptor/product-1')).toMatchObject({ descriptors: null });
  });

  test('stores the thumbnail of the image that a removal makes the first', async () => {
    await seedProduct(['red', 'blue']);

    const { thumbnailUrl } = await removeFirstImage();

    expect(await mediaStore.get(thumbnailUrl)).not.toBeNull();
  });

  test("does not delete another product's file", async () => {
    const [imageUrl] = (await seedProduct(['red'])).imageUrls;
    await saveProduct({ id: 'product-2', code: 'N-1' });

    await productRequests.removeProductImage('product-2', imageUrl, admin);

    expect(await mediaStore.get(imageUrl)).not.toBeNull();
  });

  test('refuses a URL that the product lacks', async () => {
    await saveProduct();

    await expect(setFirstImage('attachments/user-2/file-1')).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('an image marked as not a face', () => {
  const setFace = (imageUrl, isFace) =>
    productRequests.setProductImageFace({ productId, imageUrl, isFace }, admin);
  let redUrl;
  let blueUrl;

  beforeEach(async () => {
    [redUrl, blueUrl] = (await seedProduct(['red', 'blue'])).imageUrls;
    await setFace(redUrl, false);
  });

  test('stays in the gallery and out of the faces after an edit of its product', async () => {
    const product = await saveProduct({ name: 'Oro' });

    expect(product.imageUrls).toEqual([redUrl, blueUrl]);
    expect(listFaceUrls(product)).toEqual([blueUrl]);
  });

  test('can be marked as a face again', async () => {
    expect(listFaceUrls(await setFace(redUrl, true))).toEqual([redUrl, blueUrl]);
  });

  test('loses its mark when it is removed', async () => {
    expect(await removeFirstImage()).toMatchObject({ nonFaceImageUrls: [] });
  });
});
