// The Functions emulator serves one request at a time, so these tests call the handlers.
import { applyImport } from '../../../functions/imports/applyImport.js';
import { saveProduct } from '../../../functions/products/saveProduct.js';
import { firestore, findDocument, resetBackend, seedDocuments } from '../../helpers/backend.js';
import { buildPriceList, buildProduct } from '../../helpers/builders.js';
import { listProductCodes, NEW_PRODUCT } from './importedProducts.js';

beforeEach(async () => {
  await resetBackend();
  await saveProduct({ firestore }, buildProduct());
  await seedDocuments('PriceList', [buildPriceList()]);
});

afterEach(() => jest.restoreAllMocks());

function importProduct(product) {
  return applyImport({ firestore }, { products: [product], priceListId: 'price-list-1' });
}

/** Runs concurrentWrite when the next transaction is about to start, after any read that precedes it. */
function runBeforeNextTransaction(concurrentWrite) {
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await concurrentWrite();
    return firestore.runTransaction(updateFunction);
  });
}

test('creates one product when an import and a save of its code run at once', async () => {
  await Promise.allSettled([
    importProduct(NEW_PRODUCT),
    saveProduct({ firestore }, buildProduct({ id: 'product-2', code: 'N-1' })),
  ]);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('creates one product when two saves of a code run at once', async () => {
  await Promise.allSettled(
    ['product-2', 'product-3'].map((id) => saveProduct({ firestore }, buildProduct({ id, code: 'N-1' }))),
  );

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('creates one product when an import overlaps its retry', async () => {
  await Promise.all([importProduct(NEW_PRODUCT), importProduct(NEW_PRODUCT)]);

  expect(await listProductCodes()).toEqual(['AU-1001', 'N-1']);
});

test('updates a product that was saved with its code after the import started', async () => {
  runBeforeNextTransaction(() => saveProduct({ firestore }, buildProduct({ id: 'product-2', code: 'n-1' })));

  await importProduct(NEW_PRODUCT);

  expect(await listProductCodes()).toEqual(['AU-1001', 'n-1']);
});

test('keeps a deactivation that was saved after the import started', async () => {
  runBeforeNextTransaction(() => saveProduct({ firestore }, buildProduct({ active: false })));

  await importProduct({ code: 'AU-1001', name: 'Oro' });

  expect(await findDocument('Product/product-1')).toMatchObject({ name: 'Oro', active: false });
});

test('keeps a price list name that was saved after the import started', async () => {
  runBeforeNextTransaction(() => firestore.doc('PriceList/price-list-1').update({ name: 'Dealer' }));

  await importProduct({ code: 'AU-1001', unitPrice: '900.00' });

  expect(await findDocument('PriceList/price-list-1')).toMatchObject({
    name: 'Dealer',
    prices: { 'product-1': '900.00' },
  });
});
