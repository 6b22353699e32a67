import { addPriceChange, buildPriceSave, NO_PRICE_EDITS } from '../../domain/catalogue/priceEdits.js';
import { DEFAULT_TIMEOUTS } from '../../services/backend.js';
import { saveProduct } from '../functions/productRequests.js';
import {
  buildPriceList,
  buildProduct,
  openPhone,
  seedCompany,
  seedProducts,
  seedUser,
} from '../helpers/services/index.js';

const READ_URL_PATTERN = /:(batchGet|runQuery)/;
const NEW_LIST = { name: 'Dealer', currency: 'INR', validFrom: '2026-04-01', validTo: null };

let admin;
let executive;
let phone;

beforeEach(async () => {
  executive = await seedCompany();
  admin = await seedUser({ id: 'admin-1', role: 'super_admin' });
  await seedProducts([buildProduct({ id: 'product-2', code: 'KH-21', name: 'Kota Blue' })]);
  phone = await openPhone(executive);
});

const listProducts = () => phone.services.catalogue.listProducts();
const listPriceLists = (user = executive) => phone.services.catalogue.listPriceLists(user);

async function countReads(listRecords) {
  const initialCount = phone.proxy.countRequests(READ_URL_PATTERN);
  const records = await listRecords();
  return { records, readCount: phone.proxy.countRequests(READ_URL_PATTERN) - initialCount };
}

async function createPriceList() {
  const { services } = await openPhone(admin);
  await services.admin.savePriceList({ id: 'dealer', record: null, values: NEW_LIST });
}

test.each([
  ['products', listProducts],
  ['price lists', listPriceLists],
])('unchanged %s cost one read and keep their identity', async (_, listRecords) => {
  const cachedRecords = await listRecords();

  const { records, readCount } = await countReads(listRecords);

  expect(records).toBe(cachedRecords);
  expect(readCount).toBe(1);
});

test('a changed product reloads only its shard', async () => {
  await listProducts();
  await saveProduct({ name: 'Oro' }, admin);

  const { records, readCount } = await countReads(listProducts);

  expect(records.map(({ name }) => name).sort()).toEqual(['Kota Blue', 'Oro']);
  expect(readCount).toBe(2);
});

test('a new product appears', async () => {
  await listProducts();

  await saveProduct({ id: 'product-3', code: 'N-1' }, admin);

  expect(await listProducts()).toHaveLength(3);
});

test.each([
  [
    'savePrices',
    buildPriceSave(
      buildPriceList(),
      addPriceChange(NO_PRICE_EDITS, buildPriceList(), { productId: 'product-1', unitPrice: '1400' }),
    ),
  ],
  [
    'applyImport',
    {
      products: [{ code: 'AU-1001', expectedVersion: 1, unitPrice: '1400.00' }],
      priceListId: 'price-list-1',
      expectedPriceListVersion: 1,
    },
  ],
])('a price from %s reaches a phone that has the list', async (endpointName, argument) => {
  await listPriceLists();

  await (await openPhone(admin)).runMutation(endpointName, argument).unwrap();

  expect(await listPriceLists()).toMatchObject([{ prices: { 'product-1': '1400.00' } }]);
});

test('a list that is not assigned to the user is not requested', async () => {
  const cachedLists = await listPriceLists();

  await createPriceList();

  expect(await listPriceLists()).toBe(cachedLists);
});

test('an unassigned list leaves the cache', async () => {
  await listPriceLists();

  expect(await listPriceLists({ ...executive, priceListIds: [] })).toEqual([]);
});

test("a super admin receives another admin's new list", async () => {
  const { catalogue } = (await openPhone(admin)).services;
  await catalogue.listPriceLists(admin);

  await createPriceList();

  expect(await catalogue.listPriceLists(admin)).toHaveLength(2);
});

test('signing out discards the cached prices', async () => {
  const cachedLists = await listPriceLists();

  await phone.services.account.signOut();
  await phone.services.account.signIn(executive);

  expect(await listPriceLists()).not.toBe(cachedLists);
});

test('a hung matchTile fails after timeouts.searchMs', async () => {
  phone.proxy.appOptions.serviceOptions.timeouts.searchMs = 100;

  const [{ error }] = await Promise.all([
    phone.runMutation('matchTile', 'AAAA'),
    phone.proxy.interceptRequest(/matchTile/),
  ]);

  expect(error.code).toBe('unconfirmed');
});

test('a search and the connection probe after it end within 20 s', () => {
  expect(DEFAULT_TIMEOUTS.searchMs + DEFAULT_TIMEOUTS.probeMs).toBeLessThan(20_000);
});
