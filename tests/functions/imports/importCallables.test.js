import { buildPriceListDocument } from '../../../functions/priceLists/buildPriceListDocument.js';
import { storeProducts } from '../../../dev/seed/storeProducts.js';
import { callFunction, firestore, findDocument, resetBackend, seedUser } from '../../helpers/backend.js';
import { buildPriceList, buildProduct } from '../../helpers/builders.js';
import { listProductCodes, NEW_PRODUCT } from './importedProducts.js';
import { buildCsv, buildPreviewInput, buildRow, HEADERS } from './sheetFiles.js';

let admin;

function previewRows(rows, overrides) {
  return callFunction('previewImport', buildPreviewInput(buildCsv(rows), overrides), admin);
}

function applyProducts(products, priceListId = 'price-list-1') {
  return callFunction('applyImport', { products, priceListId }, admin);
}

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ id: 'admin-1', role: 'super_admin' });
  await storeProducts({ firestore }, [{ product: buildProduct() }]);
  await firestore.doc('PriceList/price-list-1').set(buildPriceListDocument(buildPriceList(), 'UTC'));
});

test('previews new and changed rows', async () => {
  const changedRow = buildRow({ code: 'au-1001', finish: 'Matt', price: 1520 });

  const { changes } = await previewRows([HEADERS, changedRow, buildRow({ code: 'N-1' })]);

  expect(changes).toMatchObject([
    { row: 2, isNew: false, summary: 'Price ₹1,000.00 → ₹1,520.00 · Finish' },
    { row: 3, isNew: true, summary: 'Aurelia · 600 × 1200 mm · Price ₹1,000.00' },
  ]);
});

test('writes nothing in a preview', async () => {
  await previewRows([HEADERS, buildRow({ code: 'N-1' })]);

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test("previews no change for prices that are not in the list's currency", async () => {
  const message =
    'Row 2 gives prices in $, but the price list is in INR. Choose another list, or give the prices in INR and say so in their heading.';

  const preview = await previewRows([HEADERS, buildRow({ price: '$14' })]);

  expect(preview).toMatchObject({ changes: [], errors: [{ row: null, message }] });
});

test('does not compare prices without a price list', async () => {
  const preview = await previewRows([HEADERS, buildRow({ price: 1520 })], { priceListId: null });

  expect(preview).toMatchObject({ changes: [], unchangedCount: 1 });
});

describe('a sheet with unrecognised headers', () => {
  const headers = ['Artikel', 'Preis'];

  async function previewWithOverrides(row) {
    const { columnMapping } = await previewRows([headers, row]);
    return previewRows([headers, row], {
      columnMapping: { ...columnMapping, code: 0, price: 1 },
      priceBasis: 'sqft',
    });
  }

  test('asks for the code column', async () => {
    const { errors } = await previewRows([headers, ['AU-1001', 62]]);

    expect(errors).toEqual([{ row: null, message: expect.stringContaining('No column is chosen for Code') }]);
  });

  test('prices a stored product with the chosen columns and basis', async () => {
    const { changes } = await previewWithOverrides(['AU-1001', 62]);

    expect(changes.map(({ product }) => product)).toEqual([{ code: 'AU-1001', unitPrice: '961.00' }]);
  });

  test('reports an unknown code', async () => {
    const { errors } = await previewWithOverrides(['N-1', 70]);

    expect(errors).toEqual([{ row: 2, message: expect.stringContaining('“N-1” isn’t in the catalogue') }]);
  });
});

test('keeps the code, images, active flag and the values of empty cells', async () => {
  const storedFields = { active: false, imageUrls: ['products/product-1/a.jpg'], colour: 'Ivory' };
  await storeProducts({ firestore }, [{ product: buildProduct(storedFields) }]);
  await firestore.doc('Product/product-1').update(storedFields);
  const { changes } = await previewRows([
    HEADERS,
    buildRow({ code: 'au-1001', name: 'Oro', colour: '', price: '' }),
  ]);

  await applyProducts([changes[0].product]);

  expect(await findDocument('Product/product-1')).toMatchObject({
    ...storedFields,
    code: 'AU-1001',
    name: 'Oro',
  });
  expect((await findDocument('PriceList/price-list-1')).prices).toEqual({ 'product-1': '1000.00' });
});

test('returns the counts written', async () => {
  expect(await applyProducts([NEW_PRODUCT])).toEqual({ productCount: 1, priceCount: 1 });
});

test('writes every row of a batch whose shards need several transactions', async () => {
  await storeProducts({ firestore }, [{ product: buildProduct({ finish: 'x'.repeat(900_000) }) }]);
  const products = Array.from({ length: 20 }, (_, index) => ({ ...NEW_PRODUCT, code: `N-${index}` }));

  expect(await applyProducts(products)).toEqual({ productCount: 20, priceCount: 20 });
  expect(await listProductCodes()).toHaveLength(21);
  expect(Object.keys((await findDocument('PriceList/price-list-1')).prices)).toHaveLength(21);
});

test('writes nothing when a batch is repeated', async () => {
  await applyProducts([NEW_PRODUCT]);

  expect(await applyProducts([NEW_PRODUCT])).toEqual({ productCount: 0, priceCount: 0 });
  const { prices } = await findDocument('PriceList/price-list-1');
  expect(Object.values(prices).sort()).toEqual(['1000.00', '900.00']);
  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('keeps an imported product whose code was edited when its old code is imported again', async () => {
  await applyProducts([NEW_PRODUCT], null);
  const { docs } = await firestore.collection('Product').where('code', '==', 'N-1').get();
  await storeProducts({ firestore }, [{ product: buildProduct({ id: docs[0].id, code: 'N-2' }) }]);

  await applyProducts([NEW_PRODUCT], null);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1', 'N-2']);
});

test.each([
  ['a zero price', { code: 'AU-1001', unitPrice: '0.00' }],
  ['a price of 13 digits', { code: 'AU-1001', unitPrice: '1000000000000.00' }],
  ['an unknown field', { code: 'AU-1001', active: false }],
  ['an incomplete new product', { code: 'N-2', unitPrice: '900.00' }],
  ['a repeated code', { ...NEW_PRODUCT, code: 'n-1' }],
])('refuses a whole batch with %s', async (_, product) => {
  await expect(applyProducts([NEW_PRODUCT, product])).rejects.toMatchObject({ code: 'invalid-argument' });

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test('refuses a missing price list before writing', async () => {
  await expect(applyProducts([NEW_PRODUCT], 'missing')).rejects.toMatchObject({ code: 'not-found' });

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test('accepts product 20,000, and reports and refuses the next', async () => {
  const products = Array.from({ length: 19_998 }, (_, index) => ({ id: `p${index}`, code: `P${index}` }));
  await firestore.doc('CatalogueShard/extra').set({ productsJson: JSON.stringify(products) });
  await applyProducts([{ ...NEW_PRODUCT, code: 'N-0' }]);
  const message = expect.stringContaining('20,001 products. The limit is 20,000.');

  const preview = await previewRows([HEADERS, buildRow({ code: 'N-1' })]);

  expect(preview).toMatchObject({ changes: [], errors: [{ row: null, message }] });
  await expect(applyProducts([NEW_PRODUCT])).rejects.toMatchObject({ details: { userMessage: message } });
});

test('imports a price of 12 digits', async () => {
  const { changes } = await previewRows([HEADERS, buildRow({ price: 999_999_999_999 })]);

  await applyProducts([changes[0].product]);

  expect((await findDocument('PriceList/price-list-1')).prices).toEqual({ 'product-1': '999999999999.00' });
});

test('refuses a whole batch if a long non-Latin name would take one shard past 1 MiB', async () => {
  await storeProducts({ firestore }, [{ product: buildProduct({ finish: 'क'.repeat(349_200) }) }]);

  await expect(
    applyProducts([NEW_PRODUCT, { code: 'AU-1001', name: 'क'.repeat(200) }]),
  ).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining('The catalogue has too much text.') },
  });
  expect(await listProductCodes()).toEqual(['AU-1001']);
});
