import {
  callFunction,
  findDocument,
  resetBackend,
  seedCompanySettings,
  seedUser,
} from '../helpers/backend.js';

const DETAILS = { id: 'retail', name: 'Retail', currency: 'INR', validFrom: '2026-04-01', validTo: null };

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
});

function savePriceList(overrides) {
  return callFunction('savePriceList', { ...DETAILS, priceChanges: {}, ...overrides }, admin);
}

test("starts a list at midnight in the company's time zone", async () => {
  await seedCompanySettings();

  await savePriceList();

  expect((await findDocument('PriceList/retail')).startsAt.toDate()).toEqual(new Date('2026-03-31T18:30Z'));
});

test('adds, changes and removes prices, and keeps the others', async () => {
  await savePriceList({ priceChanges: { a: '1.00', b: '2.00', c: '3.00' } });

  await savePriceList({ priceChanges: { b: '2.50', c: null, d: '0.01' } });

  expect((await findDocument('PriceList/retail')).prices).toEqual({ a: '1.00', b: '2.50', d: '0.01' });
});

test.each([
  [{ currency: 'ABC' }, 'currency'],
  [{ validFrom: '2026-02-30' }, 'valid date'],
  [{ validTo: '2026-03-31' }, 'end date'],
  [{ priceChanges: { a: '0.00' } }, 'more than 0'],
  [{ priceChanges: { a: '-1.00' } }, 'more than 0'],
  [{ priceChanges: { a: 1.25 } }, 'more than 0'],
  [{ id: '__list__' }, 'not valid'],
])('refuses %j', async (overrides, expectedText) => {
  await expect(savePriceList(overrides)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { userMessage: expect.stringContaining(expectedText) },
  });
});

test('accepts 20,000 prices and refuses one more', async () => {
  const entries = Array.from({ length: 20_000 }, (_, index) => [`product-${index}`, '1480.00']);
  await savePriceList({ priceChanges: Object.fromEntries(entries) });

  await expect(savePriceList({ priceChanges: { extra: '1.00' } })).rejects.toMatchObject({
    details: { userMessage: 'A price list can have up to 20,000 prices.' },
  });
});
