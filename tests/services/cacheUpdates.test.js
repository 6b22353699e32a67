import { insertPageItem, updateCachedQueries } from '../../store/cacheUpdates.js';
import { firestore, openPhone, seedCompany } from '../helpers/services/index.js';

const compareIds = (first, second) => first.id - second.id;

test.each([
  ['between two items', 2, 'cursor', [1, 2, 3]],
  ['at the end of the last page', 4, null, [1, 3, 4]],
  ['nowhere if its page has not loaded', 4, 'cursor', [1, 3]],
  ['once if it is already listed', 1, null, [1, 3]],
])('insertPageItem puts a record %s', (description, id, nextCursor, expectedIds) => {
  const data = { pages: [{ items: [{ id: 1 }, { id: 3 }], nextCursor }] };

  insertPageItem(data, { id }, compareIds);

  expect(data.pages[0].items.map((item) => item.id)).toEqual(expectedIds);
});

test('a response from before the update does not stay in the cache', async () => {
  const phone = await openPhone(await seedCompany());
  const productPromise = phone.runQuery('getProduct', 'product-1');
  const releaseResponse = await (await phone.proxy.interceptRequest(/batchGet/)).holdResponse();
  await firestore.doc('Product/product-1').update({ name: 'Calacatta' });
  phone.store.dispatch(updateCachedQueries('getProduct', (product) => ({ ...product, name: 'Calacatta' })));

  releaseResponse();

  await productPromise;
  await (await phone.proxy.interceptRequest(/batchGet/)).deliverResponse();
  expect(await phone.getCachedData('getProduct', 'product-1')).toMatchObject({ name: 'Calacatta' });
});
