import {
  callFunction,
  findDocument,
  resetBackend,
  seedCompanySettings,
  seedUser,
} from '../helpers/backend.js';

const DETAILS = { name: 'Retail', currency: 'INR', validFrom: '2026-04-01', validTo: null };

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
});

async function savePriceList({ id = 'retail', priceChanges = {}, adjustments = [], ...details } = {}) {
  const expectedVersion = (await findDocument('PriceList/retail'))?.version ?? 0;
  const changes = { ...DETAILS, ...details };
  return callFunction(
    'savePriceList',
    { id, expectedVersion, sourceId: null, changes, priceChanges, adjustments },
    admin,
  );
}

test("starts a list at midnight in the company's time zone", async () => {
  await seedCompanySettings();

  await savePriceList();

  expect((await findDocument('PriceList/retail')).startsAt.toDate()).toEqual(new Date('2026-03-31T18:30Z'));
});

test.each([
  ['adds', { c: '0.01' }, { a: '1.00', b: '2.00', c: '0.01' }],
  ['changes', { b: '2.50' }, { a: '1.00', b: '2.50' }],
  ['removes', { b: null }, { a: '1.00' }],
])('%s one price without touching the others', async (_, priceChanges, expectedPrices) => {
  await savePriceList({ priceChanges: { a: '1.00', b: '2.00' } });

  await savePriceList({ priceChanges });

  expect((await findDocument('PriceList/retail')).prices).toEqual(expectedPrices);
});

test.each([
  [{ currency: 'ABC' }, 'currency'],
  [{ validFrom: '2026-02-30' }, 'valid date'],
  [{ validTo: '2026-03-31' }, 'end date'],
  [{ priceChanges: { a: '0.00' } }, 'more than 0'],
  [{ priceChanges: { a: '-1.00' } }, 'more than 0'],
  [{ priceChanges: { a: 1.25 } }, 'more than 0'],
  [{ name: undefined }, 'not valid'],
  [{ adjustments: [{ id: 'a', changePct: '-100' }] }, 'not valid'],
  [{ adjustments: [{ id: 'a', changePct: '--5' }] }, 'not valid'],
  [{ adjustments: [{ id: 'a', changePct: '5', increment: '0' }] }, 'not valid'],
  [{ adjustments: [{ id: 'a', changePct: '5', productIds: ['a/b'] }] }, 'not valid'],
  [{ id: '__list__' }, 'not valid'],
])('refuses %j', async (overrides, expectedText) => {
  await expect(savePriceList(overrides)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { userMessage: expect.stringContaining(expectedText) },
  });
});

test('rejects a second list whose name differs only in case and spaces', async () => {
  await savePriceList({ name: 'Retail 2027' });
  const request = {
    id: 'other',
    expectedVersion: 0,
    sourceId: null,
    changes: { ...DETAILS, name: 'RETAIL  2027' },
    priceChanges: {},
    adjustments: [],
  };

  await expect(callFunction('savePriceList', request, admin)).rejects.toMatchObject({
    details: { userMessage: 'Another price list is called Retail 2027. Choose another name.' },
  });
});

test('adjusts and rounds only the prices of productIds', async () => {
  await savePriceList({ priceChanges: { a: '1480.00', b: '1480.00' } });

  await savePriceList({ adjustments: [{ id: 'rise', changePct: '7', increment: '5', productIds: ['a'] }] });

  expect((await findDocument('PriceList/retail')).prices).toEqual({ a: '1585.00', b: '1480.00' });
});

test('refuses a rise that takes a price past the limit', async () => {
  await savePriceList({ priceChanges: { a: '999999999999.99' } });

  await expect(savePriceList({ adjustments: [{ id: 'rise', changePct: '1' }] })).rejects.toMatchObject({
    details: { userMessage: 'This rise would make a price too large.' },
  });
});

describe('the limit of 20,000 prices', () => {
  const priceChanges = Object.fromEntries(
    Array.from({ length: 20_000 }, (_, index) => [`product-${index}`, '1480.00']),
  );

  test('stores 20,000', async () => {
    await savePriceList({ priceChanges });

    expect(Object.keys((await findDocument('PriceList/retail')).prices)).toHaveLength(20_000);
  });

  test('refuses one more', async () => {
    await savePriceList({ priceChanges });

    await expect(savePriceList({ priceChanges: { extra: '1.00' } })).rejects.toMatchObject({
      details: { userMessage: 'A price list can have up to 20,000 prices.' },
    });
  });
});
