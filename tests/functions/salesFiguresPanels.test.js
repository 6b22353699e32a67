import { buildFigures } from '../../functions/figures/figureDocuments.js';
import { buildOrderEntry } from '../../functions/figures/figureEntries.js';
import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { callFunction, firestore, mediaStore, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildOrder, buildQuoteLine, buildUser } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';
import { seedSalesFigures } from '../helpers/salesFigures.js';

const APRIL = new Date('2026-04-15T06:00Z');
const MAY = new Date('2026-05-15T06:00Z');
let owner;

const getYear = (instant = MAY) => getYearFigures({ firestore }, { fy: '2026-27', instant });
const getSummary = async () => (await getYear()).currencies[0];
const buildBoxLine = (productId, unitPrice) => buildQuoteLine({ productId, unitPrice, areaM2: '1' });

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

test("a tile outside every month's top ten can lead the quarter", async () => {
  const buildMonthOrder = (id, confirmedAt) => {
    const otherLines = Array.from({ length: 10 }, (_, index) => buildBoxLine(`${id}-${index}`, '100.00'));
    return buildOrder({ id, confirmedAt, lines: [buildBoxLine('product-1', '60.00'), ...otherLines] });
  };
  await seedSalesFigures([buildMonthOrder('april', APRIL), buildMonthOrder('may', MAY)]);

  const { topTiles } = await getSummary();

  expect(topTiles.months[0].map(({ revenue }) => revenue)).toEqual(Array(10).fill('100.00'));
  expect(topTiles.quarters[0][0]).toEqual({ productId: 'product-1', revenue: '120.00', boxes: 2, orders: 2 });
});

test('a tile in two rooms counts one order, after the overall discount', async () => {
  const lines = [buildBoxLine('product-1', '100.00'), buildBoxLine('product-1', '100.00')];
  await seedSalesFigures([buildOrder({ confirmedAt: MAY, lines, discountPct: '10' })]);

  expect((await getSummary()).topTiles).toMatchObject({
    year: [{ productId: 'product-1', revenue: '180.00', boxes: 2, orders: 1 }],
    productsById: { 'product-1': { name: 'Statuario Gold' } },
  });
});

test('lists each active person with a target in the currency, with or without sales', async () => {
  const monthlyTarget = { amount: '800000.00', currency: 'INR' };
  await seedDocuments('User', [
    buildUser({ monthlyTarget: { amount: '9000.00', currency: 'USD' } }),
    buildUser({ id: 'user-2', monthlyTarget }),
    buildUser({ id: 'user-3', monthlyTarget, active: false }),
  ]);
  await seedSalesFigures([buildOrder({ confirmedAt: MAY })]);

  expect((await getSummary()).executives).toMatchObject([
    { key: 'user-1', monthlyTarget: null },
    { key: 'user-2', monthlyTarget: '800000.00' },
  ]);
});

test('compares the running month with the same days a year earlier', async () => {
  await seedSalesFigures(
    ['2025-05-15', '2025-05-16'].map((id) => buildOrder({ id, confirmedAt: new Date(id) })),
  );

  const { comparableMonths, previousMonths } = await getSummary();

  expect([comparableMonths[1].orders, previousMonths[1].orders]).toEqual([1, 2]);
});

test('compares a leap day with 28 February', async () => {
  expect(await getYear(new Date('2028-02-29T06:00Z'))).toMatchObject({
    currentDate: '2028-02-29',
    comparisonDate: '2027-02-28',
  });
});

test("ownSalesFigures returns only the caller's current month", async () => {
  await seedSalesFigures([
    buildOrder(),
    buildOrder({ id: 'order-2', ownerId: 'user-2' }),
    buildOrder({ id: 'order-3', ownerId: 'user-2', currency: 'USD' }),
    buildOrder({ id: 'order-4', confirmedAt: APRIL }),
  ]);

  const { currencies } = await callFunction('ownSalesFigures', {}, owner);

  expect(currencies).toEqual([{ currency: 'INR', revenue: '16000.00', orders: 1, quotes: 0 }]);
});

test('a rebuild starts again when an order is cancelled during its scan', async () => {
  await seedQuote({ status: 'ordered', orderId: 'order-1' });
  await seedSalesFigures([buildOrder({ confirmedAt: MAY }), buildOrder({ id: 'order-2', confirmedAt: MAY })]);
  const transactionSpy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (...args) => {
    transactionSpy.mockRestore();
    await cancelOrder(
      { firestore, mediaStore, caller: owner },
      { orderId: 'order-1', expectedVersion: 1, reason: 'Postponed' },
    );
    return firestore.runTransaction(...args);
  });

  await rebuildSalesFigures({ firestore });

  expect((await getSummary()).topTiles.year).toMatchObject([{ revenue: '16000.00', orders: 1 }]);
});

test('20,000 products sold in one month leave every document under 150 KB', () => {
  const products = Array.from({ length: 20_000 }, (_, index) => ({
    productId: String(index).padStart(21, 'p'),
    revenue: '12345678.90',
    boxes: 12_345,
    orders: 123,
  }));

  const records = buildFigures([{ ...buildOrderEntry(buildOrder()), products }]);

  expect(Math.max(...records.map((record) => JSON.stringify(record).length))).toBeLessThan(150_000);
});
