// The Functions emulator serves one request at a time, so these tests call the handlers.
import { applyImport } from '../../../functions/imports/applyImport.js';
import { saveProduct } from '../../../functions/products/saveProduct.js';
import { firestore, findDocument, resetBackend, seedDocuments } from '../../helpers/backend.js';
import { buildPriceList } from '../../helpers/builders.js';
import { buildProductRequest } from '../productRequests.js';
import { listProductCodes, NEW_PRODUCT, STORED_PRODUCT } from './importedProducts.js';

beforeEach(async () => {
  await resetBackend();
  await submitProduct();
  await seedDocuments('PriceList', [buildPriceList()]);
});

afterEach(() => jest.restoreAllMocks());

async function submitProduct(overrides) {
  return saveProduct({ firestore }, await buildProductRequest(overrides));
}

function importProduct(product) {
  return applyImport(
    { firestore },
    { products: [product], priceListId: 'price-list-1', expectedPriceListVersion: 1 },
  );
}

/** Runs concurrentWrite when the next transaction is about to start, after any read that precedes it. */
function runBeforeNextTransaction(concurrentWrite) {
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await concurrentWrite();
    return firestore.runTransaction(updateFunction);
  });
}

test('creates one product when an import and a save of its code run at once', async () => {
  await Promise.allSettled([importProduct(NEW_PRODUCT), submitProduct({ id: 'product-2', code: 'N-1' })]);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('creates one product when two saves of a code run at once', async () => {
  await Promise.allSettled(['product-2', 'product-3'].map((id) => submitProduct({ id, code: 'N-1' })));

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('creates one product when an import overlaps its retry', async () => {
  await Promise.all([importProduct(NEW_PRODUCT), importProduct(NEW_PRODUCT)]);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('keeps a product that was saved with its code after the import started', async () => {
  runBeforeNextTransaction(() => submitProduct({ id: 'product-2', code: 'n-1' }));

  await expect(importProduct(NEW_PRODUCT)).rejects.toMatchObject({ code: 'aborted' });

  expect(await listProductCodes()).toEqual(['AU-1001', 'n-1']);
});

test('keeps a deactivation that was saved after the import started', async () => {
  runBeforeNextTransaction(() => submitProduct({ active: false }));

  await expect(importProduct({ ...STORED_PRODUCT, name: 'Oro' })).rejects.toMatchObject({ code: 'aborted' });

  expect(await findDocument('Product/product-1')).toMatchObject({ active: false });
});

test('keeps a price list name that was saved after the import started', async () => {
  runBeforeNextTransaction(() => firestore.doc('PriceList/price-list-1').update({ name: 'Dealer' }));

  await importProduct({ ...STORED_PRODUCT, unitPrice: '900.00' });

  expect(await findDocument('PriceList/price-list-1')).toMatchObject({
    name: 'Dealer',
    prices: { 'product-1': '900.00' },
  });
});
