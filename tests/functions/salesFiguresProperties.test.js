import * as fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { sumDecimals } from '../../domain/common/decimal.js';
import { buildFigures } from '../../functions/figures/figureDocuments.js';
import { buildOrderEntry } from '../../functions/figures/figureEntries.js';
import { sumTotals } from '../../functions/figures/figureRows.js';
import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { countSentQuote } from '../../functions/figures/recordSentQuote.js';
import { summarizeFigures } from '../../functions/figures/summarizeFigures.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import { firestore, mediaStore, seedCompanySettings, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildLead, buildOrder, buildProduct, buildQuoteLine, buildUser } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const LABELS = ['', 'West', '__proto__', '~West', 'a/b.c', 'पश्चिम'];
const MONTHS = ['04', '05', '06', '07', '08', '09', '10', '11', '12', '01', '02', '03'];
const PRODUCTS = LABELS.map((brand, index) => buildProduct({ id: `product-${index}`, brand }));

const lineArbitrary = fc.record({
  product: fc.constantFrom(...PRODUCTS),
  unitPrice: fc.integer({ min: 1, max: 999_999_999 }).map((minorUnits) => (minorUnits / 100).toFixed(2)),
});
const SALE_ARBITRARIES = {
  ownerId: fc.constantFrom('user-1', 'user-2', 'user-3'),
  region: fc.constantFrom(...LABELS),
  channel: fc.constantFrom(...LABELS),
  discountPct: fc.constantFrom('0', '10', '12.37'),
  lines: fc.array(
    lineArbitrary.map((line) => buildQuoteLine({ ...line, productId: line.product.id })),
    { minLength: 1, maxLength: 4 },
  ),
};

function sumRevenue(rows) {
  return sumDecimals(rows.flatMap((row) => row.quarters.map((totals) => totals.revenue))).toFixed(2);
}

async function recordSale({ ownerId, region, channel, lines, instant, outcome, ...quoteFields }, quoteId) {
  const context = { firestore, mediaStore, caller: { id: ownerId } };
  await seedDocuments('Lead', [buildLead({ ownerId, region, channel })]);
  await seedQuote({
    ...quoteFields,
    id: quoteId,
    ownerId,
    number: 'Q-2627-0001',
    status: 'approved',
    sentAt: instant,
    lines: lines.map(({ product, unitPrice }, index) =>
      buildQuoteLine({ id: `${quoteId}-${index}`, quoteId, ownerId, productId: product.id, unitPrice }),
    ),
  });
  await countSentQuote(context, { quoteId, sentAt: Timestamp.fromDate(instant) });
  if (outcome === 'sent') return;
  const orderId = await confirmOrder(context, { quoteId, expectedVersion: 1, instant });
  if (outcome === 'cancelled') {
    await cancelOrder(context, { orderId, expectedVersion: 1, reason: 'Postponed' });
  }
}

describe('the summary of any orders', () => {
  const confirmedOn = fc.constantFrom('2026-04-01', '2026-05-31', '2026-09-30', '2026-10-01', '2027-03-31');
  const orderArbitrary = fc.record({ ...SALE_ARBITRARIES, confirmedOn }).map(buildOrder);
  const options = { fy: '2026-27', comparisonDate: '2026-03-31', usersById: new Map() };

  let samples;

  // Summarizing dominates the time, so the properties share one seeded sample.
  beforeAll(() => {
    samples = fc
      .sample(fc.array(orderArbitrary, { minLength: 1, maxLength: 30 }), { seed: 2627, numRuns: 200 })
      .map((orders) => ({
        orders,
        figures: summarizeFigures(buildFigures(orders.map(buildOrderEntry)), options)[0],
      }));
  });

  function assertSummaryProperty(checkSummary) {
    for (const { figures, orders } of samples) checkSummary(figures, orders);
  }

  test('sums the quarters and every panel exactly to the total of the orders', () => {
    assertSummaryProperty((figures, orders) => {
      const { regions, brands, channels, executives } = figures;
      const expectedRevenue = sumDecimals(orders.map((order) => order.total)).toFixed(2);
      expect([[figures], regions, brands, channels, executives].map(sumRevenue)).toEqual(
        Array(5).fill(expectedRevenue),
      );
    });
  });

  test("sums each channel's brands exactly to its revenue", () => {
    assertSummaryProperty(({ channels }) => {
      expect(channels.map((row) => sumRevenue(row.brands))).toEqual(channels.map((row) => sumRevenue([row])));
    });
  });

  test("gives each month the total of that month's orders", () => {
    assertSummaryProperty(({ months }, orders) => {
      const sumMonth = (month) =>
        sumDecimals(
          orders.filter((order) => order.confirmedOn.slice(5, 7) === month).map(({ total }) => total),
        ).toFixed(2);
      expect(months.map(({ revenue }) => revenue)).toEqual(MONTHS.map(sumMonth));
    });
  });

  test('sums the months of every row to its quarters', () => {
    assertSummaryProperty((figures) => {
      const rows = [
        figures,
        ...figures.regions,
        ...figures.brands,
        ...figures.channels,
        ...figures.executives,
      ];
      expect(
        rows.map(({ months }) => [0, 3, 6, 9].map((index) => sumTotals(months.slice(index, index + 3)))),
      ).toEqual(rows.map(({ quarters }) => quarters));
    });
  });

  test('sums the top tiles of each period to its revenue when fewer than ten were sold', () => {
    assertSummaryProperty((figures) => {
      const { year, quarters, months } = figures.topTiles;
      const sumRows = (rows) => sumDecimals(rows.map(({ revenue }) => revenue)).toFixed(2);
      expect([year, ...quarters, ...months].map(sumRows)).toEqual([
        sumRevenue([figures]),
        ...[...figures.quarters, ...figures.months].map(({ revenue }) => revenue),
      ]);
    });
  });

  test('counts each order once', () => {
    assertSummaryProperty(({ quarters }, orders) => {
      expect(quarters.reduce((sum, totals) => sum + totals.orders, 0)).toBe(orders.length);
    });
  });
});

test('gives the same figures incrementally and in a rebuild', async () => {
  const saleArbitrary = fc.record({
    ...SALE_ARBITRARIES,
    currency: fc.constantFrom('INR', 'USD'),
    instant: fc
      .constantFrom('2026-03-31T18:29Z', '2026-03-31T18:30Z', '2026-05-10T06:00Z')
      .map((text) => new Date(text)),
    outcome: fc.constantFrom('sent', 'confirmed', 'cancelled'),
  });
  const getYear = () => getYearFigures({ firestore }, { fy: '2026-27', instant: new Date('2027-01-01') });

  await fc.assert(
    fc.asyncProperty(fc.array(saleArbitrary, { minLength: 12, maxLength: 16 }), async (sales) => {
      await seedQuotePrerequisites();
      await seedDocuments('Product', PRODUCTS);
      await seedDocuments('User', [buildUser({ id: 'user-2' }), buildUser({ id: 'user-3' })]);
      // The last label counts as Other.
      await seedCompanySettings({ regions: LABELS.slice(1, -1), channels: LABELS.slice(1, -1) });
      for (const [index, sale] of sales.entries()) await recordSale(sale, `quote-${index}`);
      const incrementalFigures = await getYear();

      await firestore.recursiveDelete(firestore.collection('SalesFigures'));
      await firestore.recursiveDelete(firestore.collection('ProductFigures'));
      const { quoteCount } = await rebuildSalesFigures({ firestore });

      expect(quoteCount).toBe(sales.length);
      expect(await getYear()).toEqual(incrementalFigures);
    }),
    { seed: 2627, numRuns: 3, endOnFailure: true },
  );
});
