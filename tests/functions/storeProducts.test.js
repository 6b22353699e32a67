import { listCatalogueProducts } from '../../functions/products/catalogueShards.js';
import { storeProducts } from '../../dev/seed/storeProducts.js';
import { firestore, mediaStore, findDocument, resetBackend } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { createImage, getImageProperties } from '../helpers/images.js';

const context = { firestore, mediaStore };

beforeEach(resetBackend);

async function storeProduct(productInput) {
  const [product] = await storeProducts(context, [productInput]);
  return product;
}

test.each([
  [{ width: 4000, height: 3000, orientation: 6 }, 1500, 2000],
  [{ width: 200, height: 1200, format: 'webp' }, 200, 1200],
])('stores the image %j as a JPEG of %i × %i', async (imageOptions, width, height) => {
  const { imageUrls } = await storeProduct({
    product: buildProduct(),
    images: [await createImage(imageOptions)],
  });

  expect(await getImageProperties(await mediaStore.get(imageUrls[0]))).toEqual({
    format: 'jpeg',
    width,
    height,
  });
});

test('stores a square thumbnail of a plank', async () => {
  const images = [await createImage({ width: 200, height: 1200 })];

  const { thumbnailUrl } = await storeProduct({ product: buildProduct(), images });

  expect(await getImageProperties(await mediaStore.get(thumbnailUrl))).toEqual({
    format: 'jpeg',
    width: 400,
    height: 400,
  });
});

test('replaces the Product and its catalogue entry, which has no imageUrls', async () => {
  await storeProduct({ product: buildProduct(), images: [] });
  await storeProduct({ product: buildProduct({ active: false }), images: [await createImage()] });

  const { imageUrls, ...catalogueFields } = await findDocument('Product/product-1');
  expect(imageUrls).toEqual([expect.stringMatching(/^products\/product-1\/[0-9a-f]{16}\.jpg$/)]);
  expect(await listCatalogueProducts(context)).toEqual([
    { ...catalogueFields, id: 'product-1', active: false },
  ]);
});

test('keeps the stored images when images is not given', async () => {
  const savedProduct = await storeProduct({ product: buildProduct(), images: [await createImage()] });

  const products = await storeProducts(context, [
    { product: buildProduct({ name: 'Renamed' }) },
    { product: buildProduct({ id: 'product-2' }) },
  ]);

  expect(products).toEqual([{ ...savedProduct, name: 'Renamed' }, buildProduct({ id: 'product-2' })]);
  expect(await findDocument('Product/product-1')).toMatchObject({ imageUrls: savedProduct.imageUrls });
});

test('keeps the other products of a shard', async () => {
  const inputs = Array.from({ length: 120 }, (_, index) => ({
    product: buildProduct({ id: `product-${index}` }),
    images: [],
  }));

  await storeProducts(context, inputs.slice(0, 60));
  await storeProducts(context, inputs.slice(60));

  expect(await listCatalogueProducts(context)).toHaveLength(120);
});

test.each([
  ['a file that is not an image', async () => [Buffer.from('text')]],
  ['an image over 50 megapixels', async () => [await createImage({ width: 7100, height: 7100 })]],
  ['nine images', async () => Array(9).fill(await createImage())],
])('refuses %s and saves nothing', async (_, createImages) => {
  const input = { product: buildProduct(), images: await createImages() };

  await expect(storeProduct(input)).rejects.toMatchObject({ code: 'invalid-argument' });
  expect(await listCatalogueProducts(context)).toEqual([]);
});
