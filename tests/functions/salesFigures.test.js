import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import { callFunction, firestore, seedQuote, seedUser } from '../helpers/backend.js';
import { buildOrder, buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';
import { seedSalesFigures } from '../helpers/salesFigures.js';

const confirmedAt = new Date('2026-06-15T06:00:00Z');

beforeEach(seedQuotePrerequisites);

function getYear(fy = '2026-27', instant = confirmedAt) {
  return getYearFigures({ firestore }, { fy, instant });
}

describe('an order of two brands', () => {
  let figures;

  beforeEach(async () => {
    const lines = ['Aurelia', 'Basalt'].map((brand) =>
      buildQuoteLine({ areaM2: '1', unitPrice: '1000.05', product: buildProduct({ brand }) }),
    );
    await seedSalesFigures([buildOrder({ lines, discountPct: '10', confirmedAt })]);
    [figures] = (await getYear()).currencies;
  });

  test('counts once', () => {
    expect(figures.quarters[0]).toEqual({ revenue: '1800.09', orders: 1, quotes: 0 });
  });

  test('is split between its brands', () => {
    expect(figures.brands.map((row) => row.quarters[0].revenue)).toEqual(['900.05', '900.04']);
  });

  test("is listed under its owner's name", () => {
    expect(figures.executives).toMatchObject([{ key: 'user-1', label: 'Asha Mehta' }]);
  });
});

test('totals each currency separately, highest order count first', async () => {
  await seedSalesFigures([
    buildOrder({ confirmedAt, total: '50000.00' }),
    buildOrder({ confirmedAt, id: 'order-2', currency: 'USD', total: '400.00' }),
    buildOrder({ confirmedAt, id: 'order-3', currency: 'USD', total: '200.00' }),
  ]);

  const { currencies } = await getYear();

  expect(currencies.map(({ currency, quarters }) => [currency, quarters[0].revenue])).toEqual([
    ['USD', '600.00'],
    ['INR', '50000.00'],
  ]);
});

test('assigns an order to its quarter in the company time zone', async () => {
  await seedQuote({ status: 'approved', number: 'Q-2627-0001', validUntil: '2027-04-01' });
  await confirmOrder(
    { firestore, caller: { id: 'user-1' } },
    { quoteId: 'quote-1', expectedVersion: 1, instant: new Date('2027-03-31T19:00:00Z') },
  );

  const [figures] = (await getYear('2027-28')).currencies;

  expect(figures.quarters.map((totals) => totals.orders)).toEqual([1, 0, 0, 0]);
  expect((await getYear('2026-27')).currencies).toEqual([]);
});

describe.each([
  ['2026-06-15T06:00:00Z', 1, ['2026-27', '2025-26']],
  ['2027-04-01T06:00:00Z', 2, ['2027-28', '2026-27', '2025-26']],
])('FY 2026-27 at %s', (instant, expectedCount, expectedYears) => {
  let result;

  beforeEach(async () => {
    await seedSalesFigures([
      buildOrder({ confirmedAt: new Date('2025-06-15T18:29:00Z') }),
      buildOrder({ confirmedAt: new Date('2025-06-15T18:30:00Z'), id: 'order-2' }),
    ]);
    result = await getYear('2026-27', new Date(instant));
  });

  test('lists the years since the first sale', () => {
    expect(result.financialYears).toEqual(expectedYears);
  });

  test('counts every order of the previous year', () => {
    expect(result.currencies[0].previousQuarters[0].orders).toBe(2);
  });

  test('is compared with the orders up to the same day a year earlier', () => {
    expect(result.currencies[0].comparableQuarters[0].orders).toBe(expectedCount);
  });
});

test('deletes figures that have no confirmed order in a rebuild', async () => {
  await seedSalesFigures([buildOrder({ confirmedAt })]);

  await seedSalesFigures([buildOrder({ confirmedAt, status: 'cancelled' })]);

  expect(await getYear()).toEqual({
    currentDate: '2026-06-15',
    comparisonDate: '2025-06-15',
    financialYears: ['2026-27'],
    currencies: [],
  });
});

test.each(['2026-28', '2026', undefined])('rejects fy %s', async (fy) => {
  const partner = await seedUser({ id: 'user-2', role: 'partner' });

  await expect(callFunction('salesFigures', { fy }, partner)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
