import { storeProducts } from '../../../dev/seed/storeProducts.js';
import { getManifest } from '../../../functions/search/indexing/manifest.js';
import { callFunction, findDocument, firestore } from '../../helpers/backend.js';
import { buildProduct } from '../../helpers/builders.js';
import {
  listProductCodes,
  NEW_PRODUCT,
  seedCatalogueEntries,
  seedImportTarget,
  STORED_PRODUCT,
} from './importedProducts.js';
import { buildCsv, buildPreviewInput, buildRow, HEADERS } from './sheetFiles.js';

let admin;

beforeEach(async () => {
  admin = await seedImportTarget();
});

function applyProducts(products, priceListId = 'price-list-1') {
  return callFunction('applyImport', { products, priceListId, expectedPriceListVersion: 1 }, admin);
}

async function importRow(cells) {
  const answers = [{ code: 'AU-1001', kind: 'price', isAccepted: true }];
  const input = buildPreviewInput(buildCsv([HEADERS, buildRow(cells)]), { answers });
  const { changes } = await callFunction('previewImport', input, admin);
  await applyProducts([changes[0].product]);
}

async function getPrices() {
  return (await findDocument('PriceList/price-list-1')).prices;
}

describe('a row that withdraws a product', () => {
  const row = { code: 'AU-1001', expectedVersion: 1, active: false };

  test('deactivates it', async () => {
    await applyProducts([row]);

    expect(await findDocument('Product/product-1')).toMatchObject({ active: false, version: 2 });
  });

  test('writes nothing when it is repeated', async () => {
    await applyProducts([row]);

    expect(await applyProducts([row])).toMatchObject({ productCount: 0 });
  });

  test('is refused after another edit of the product', async () => {
    await callFunction(
      'saveProduct',
      { id: 'product-1', expectedVersion: 1, changes: { name: 'Oro' } },
      admin,
    );

    await expect(applyProducts([row])).rejects.toMatchObject({ code: 'aborted' });
  });

  test('invalidates the cached search index', async () => {
    const { etag } = await getManifest({ firestore });

    await applyProducts([row]);

    expect((await getManifest({ firestore })).etag).not.toBe(etag);
  });
});

describe('a row that renames a stored product', () => {
  test('keeps the stored spelling of the code', async () => {
    await importRow({ code: 'au-1001', name: 'Oro' });

    expect(await findDocument('Product/product-1')).toMatchObject({ code: 'AU-1001', name: 'Oro' });
  });

  test('keeps the fields that a sheet has no column for', async () => {
    const storedFields = { active: false, imageUrls: ['products/product-1/a.jpg'] };
    await storeProducts({ firestore }, [{ product: buildProduct(storedFields) }]);
    await firestore.doc('Product/product-1').update(storedFields);

    await importRow({ name: 'Oro' });

    expect(await findDocument('Product/product-1')).toMatchObject({ ...storedFields, name: 'Oro' });
  });

  test('keeps the colour when its cell is empty', async () => {
    await importRow({ name: 'Oro', colour: '' });

    expect(await findDocument('Product/product-1')).toMatchObject({ colour: 'White', name: 'Oro' });
  });

  test('keeps the price when its cell is empty', async () => {
    await importRow({ name: 'Oro', price: '' });

    expect(await getPrices()).toEqual({ 'product-1': '1000.00' });
  });
});

test('returns the counts written', async () => {
  expect(await applyProducts([NEW_PRODUCT])).toMatchObject({ productCount: 1, priceCount: 1 });
});

test('writes every row of a batch whose shards need several transactions', async () => {
  await storeProducts({ firestore }, [{ product: buildProduct({ finish: 'x'.repeat(900_000) }) }]);
  const products = Array.from({ length: 20 }, (_, index) => ({ ...NEW_PRODUCT, code: `N-${index}` }));

  expect(await applyProducts(products)).toMatchObject({ productCount: 20, priceCount: 20 });
  expect(await listProductCodes()).toHaveLength(21);
  expect(Object.keys(await getPrices())).toHaveLength(21);
});

describe('a repeated batch', () => {
  beforeEach(() => applyProducts([NEW_PRODUCT]));

  test('reports that nothing was written', async () => {
    expect(await applyProducts([NEW_PRODUCT])).toMatchObject({ productCount: 0, priceCount: 0 });
  });

  test('creates no duplicate', async () => {
    await applyProducts([NEW_PRODUCT]);

    expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
    expect(Object.values(await getPrices()).sort()).toEqual(['1000.00', '900.00']);
  });
});

test('keeps an imported product whose code was edited when its old code is imported again', async () => {
  await applyProducts([NEW_PRODUCT], null);
  const { docs } = await firestore.collection('Product').where('code', '==', 'N-1').get();
  await storeProducts({ firestore }, [{ product: buildProduct({ id: docs[0].id, code: 'N-2' }) }]);

  await applyProducts([NEW_PRODUCT], null);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1', 'N-2']);
});

test.each([
  ['a zero price', { ...STORED_PRODUCT, unitPrice: '0.00' }],
  ['a price of 13 digits', { ...STORED_PRODUCT, unitPrice: '1000000000000.00' }],
  ['an unknown field', { ...STORED_PRODUCT, imageUrls: [] }],
  ['an incomplete new product', { expectedVersion: 0, code: 'N-2', unitPrice: '900.00' }],
  ['a repeated code', { ...NEW_PRODUCT, code: 'n-1' }],
])('refuses a whole batch with %s', async (_, product) => {
  await expect(applyProducts([NEW_PRODUCT, product])).rejects.toMatchObject({ code: 'invalid-argument' });

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test.each([
  ['a rename of its product', { ...STORED_PRODUCT, name: 'Oro' }, { ...STORED_PRODUCT, name: 'Late' }],
  ['a change to its price list', NEW_PRODUCT, { ...STORED_PRODUCT, unitPrice: '1.00' }],
  [
    'a change to the coverage of a product that it prices',
    { ...STORED_PRODUCT, boxCoverageM2: '1.08' },
    { ...STORED_PRODUCT, unitPrice: '1.00' },
  ],
])('refuses a batch previewed before %s', async (_, newerRow, outdatedRow) => {
  await applyProducts([newerRow]);

  await expect(applyProducts([outdatedRow])).rejects.toMatchObject({ code: 'aborted' });
});

test('returns the price list version that the next batch must expect', async () => {
  const { priceListVersion } = await applyProducts([NEW_PRODUCT]);

  expect(priceListVersion).toBe(2);
  expect(await findDocument('PriceList/price-list-1')).toMatchObject({ version: 2 });
});

test('refuses a missing price list before writing', async () => {
  await expect(applyProducts([NEW_PRODUCT], 'missing')).rejects.toMatchObject({ code: 'not-found' });

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test('accepts product 20,000', async () => {
  await seedCatalogueEntries(19_998);

  expect(await applyProducts([NEW_PRODUCT])).toMatchObject({ productCount: 1 });
});

test('refuses product 20,001', async () => {
  await seedCatalogueEntries(19_999);

  await expect(applyProducts([NEW_PRODUCT])).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining('20,001 products. The limit is 20,000.') },
  });
});

test('imports a price of 12 digits', async () => {
  await importRow({ price: 999_999_999_999 });

  expect(await getPrices()).toEqual({ 'product-1': '999999999999.00' });
});

test('refuses a whole batch if a long non-Latin name would take one shard past 1 MiB', async () => {
  await storeProducts({ firestore }, [{ product: buildProduct({ finish: 'क'.repeat(349_200) }) }]);

  await expect(
    applyProducts([NEW_PRODUCT, { ...STORED_PRODUCT, name: 'क'.repeat(200) }]),
  ).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining('The catalogue has too much text.') },
  });
  expect(await listProductCodes()).toEqual(['AU-1001']);
});
