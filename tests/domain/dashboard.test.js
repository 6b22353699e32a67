import {
  calculateKpiChanges,
  calculateKpis,
  mergeSmallestShares,
  rankRows,
} from '../../domain/orders/dashboard.js';

const NO_TOTALS = { revenue: '0.00', orders: 0, quotes: 0 };

function buildRow(label, revenue) {
  return { label, months: [{ revenue, orders: 1, quotes: 1 }, ...Array(11).fill(NO_TOTALS)] };
}

test('derives the average order value', () => {
  expect(calculateKpis({ revenue: '1000.00', orders: 3, quotes: 12 }).averageOrderValue).toBe('333.33');
});

test('derives the conversion rate', () => {
  expect(calculateKpis({ revenue: '1000.00', orders: 3, quotes: 12 }).conversionPct).toBe(25);
});

test('leaves a ratio with no denominator null', () => {
  expect(calculateKpis(NO_TOTALS)).toMatchObject({ averageOrderValue: null, conversionPct: null });
});

test('compares conversion in points and the other KPIs in percent', () => {
  const kpis = calculateKpis({ revenue: '300.00', orders: 2, quotes: 4 });
  const previousKpis = calculateKpis({ revenue: '200.00', orders: 1, quotes: 4 });

  expect(calculateKpiChanges(kpis, previousKpis)).toEqual({
    revenue: 50,
    orders: 100,
    averageOrderValue: -25,
    conversionPct: 25,
  });
});

test('ranks rows by their share of revenue', () => {
  const rows = rankRows([buildRow('South', '100.00'), buildRow('West', '300.00')], {
    quarter: null,
    monthIndex: null,
  });

  expect(rows).toMatchObject([
    { label: 'West', sharePct: 75 },
    { label: 'South', sharePct: 25 },
  ]);
});

test('omits a row with nothing in the selected quarter', () => {
  expect(rankRows([buildRow('South', '100.00')], { quarter: 2, monthIndex: null })).toEqual([]);
});

test('merges the smallest shares into Others', () => {
  const rows = [60, 30, 10].map((sharePct) => ({ label: 'Brand', sharePct, revenue: `${sharePct}.00` }));

  expect(mergeSmallestShares(rows, 2)).toEqual([
    rows[0],
    { label: 'Others', sharePct: 40, revenue: '40.00' },
  ]);
});
