// Totals are { revenue, orders, quotes }. A quarter of null means the whole financial year.
import { Decimal, sumDecimals } from '../common/decimal.js';

export function sumPeriod(quarterTotals, quarter) {
  const selectedTotals = quarter === null ? quarterTotals : [quarterTotals[quarter - 1]];

  return {
    revenue: sumDecimals(selectedTotals.map(({ revenue }) => revenue)).toFixed(2),
    orders: selectedTotals.reduce((sum, { orders }) => sum + orders, 0),
    quotes: selectedTotals.reduce((sum, { quotes }) => sum + quotes, 0),
  };
}

/** Returns a number, or null when whole is zero. */
function calculatePercentage(part, whole) {
  return new Decimal(whole).isZero() ? null : new Decimal(part).dividedBy(whole).times(100).toNumber();
}

/** A ratio with no denominator is null. */
export function calculateKpis({ revenue, orders, quotes }) {
  return {
    revenue,
    orders,
    averageOrderValue: orders === 0 ? null : new Decimal(revenue).dividedBy(orders).toFixed(2),
    conversionPct: calculatePercentage(orders, quotes),
  };
}

function calculateGrowthPct(value, previousValue) {
  if (value === null || previousValue === null) return null;
  return calculatePercentage(new Decimal(value).minus(previousValue), previousValue);
}

/** Conversion changes in percentage points and the others in percent. A change with no basis is null. */
export function calculateKpiChanges(kpis, previousKpis) {
  const hasBothRates = kpis.conversionPct !== null && previousKpis.conversionPct !== null;

  return {
    revenue: calculateGrowthPct(kpis.revenue, previousKpis.revenue),
    orders: calculateGrowthPct(kpis.orders, previousKpis.orders),
    averageOrderValue: calculateGrowthPct(kpis.averageOrderValue, previousKpis.averageOrderValue),
    conversionPct: hasBothRates ? kpis.conversionPct - previousKpis.conversionPct : null,
  };
}

/** Returns the rows that had orders or quotes in the period, with its totals and sharePct, by falling revenue. */
export function rankRows(rows, quarter) {
  const activeRows = rows
    .map((row) => ({ ...row, ...sumPeriod(row.quarters, quarter) }))
    .filter(({ orders, quotes }) => orders + quotes > 0);
  const totalRevenue = sumDecimals(activeRows.map(({ revenue }) => revenue));

  return activeRows
    .map((row) => ({
      ...row,
      label: row.label || 'Not set',
      sharePct: calculatePercentage(row.revenue, totalRevenue) ?? 0,
    }))
    .sort((first, second) => second.sharePct - first.sharePct);
}

/** Returns at most maxCount { label, sharePct }, with the smallest of rankedRows merged into the last. */
export function mergeSmallestShares(rankedRows, maxCount) {
  if (rankedRows.length <= maxCount) return rankedRows;
  const sharePct = rankedRows.slice(maxCount - 1).reduce((sum, row) => sum + row.sharePct, 0);
  return [...rankedRows.slice(0, maxCount - 1), { label: 'Others', sharePct }];
}
