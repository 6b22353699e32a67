// Totals are { revenue, orders, quotes }. dashboardPeriods.js describes a selection.
import { Decimal, sumDecimals } from '../common/decimal.js';
import { listMonthIndexes } from './dashboardPeriods.js';

export function sumPeriod(monthTotals, selection) {
  const selectedTotals = listMonthIndexes(selection).map((monthIndex) => monthTotals[monthIndex]);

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

function calculateTargetProgress({ revenue, monthlyTarget }, monthCount) {
  if (!monthlyTarget || monthCount === 0) return { target: null, targetPct: null };
  const target = new Decimal(monthlyTarget).times(monthCount).toFixed(2);
  // Rounded down, so that 100 means the target is met.
  return { target, targetPct: Math.floor(calculatePercentage(revenue, target)) };
}

export function selectTopTiles({ year, quarters, months }, { quarter, monthIndex }) {
  if (monthIndex !== null) return months[monthIndex];
  return quarter === null ? year : quarters[quarter - 1];
}

/**
 * Returns the rows with orders, quotes or a target in selection, by falling revenue. Each gains the selection's totals,
 * its sharePct, and its target and targetPct over targetMonthCount months.
 */
export function rankRows(rows, { targetMonthCount = 0, ...selection }) {
  const activeRows = rows
    .map((row) => ({ ...row, ...sumPeriod(row.months, selection) }))
    .map((row) => ({ ...row, ...calculateTargetProgress(row, targetMonthCount) }))
    .filter(({ orders, quotes, target }) => orders + quotes > 0 || target !== null);
  const totalRevenue = sumDecimals(activeRows.map(({ revenue }) => revenue));

  return activeRows
    .map((row) => ({
      ...row,
      label: row.label || 'Not set',
      sharePct: calculatePercentage(row.revenue, totalRevenue) ?? 0,
    }))
    .sort((first, second) => second.sharePct - first.sharePct);
}

/** Returns at most maxCount { label, sharePct, revenue }, with the smallest of rankedRows merged into the last. */
export function mergeSmallestShares(rankedRows, maxCount) {
  if (rankedRows.length <= maxCount) return rankedRows;
  const mergedRows = rankedRows.slice(maxCount - 1);
  const revenue = sumDecimals(mergedRows.map((row) => row.revenue)).toFixed(2);
  const sharePct = mergedRows.reduce((sum, row) => sum + row.sharePct, 0);
  return [...rankedRows.slice(0, maxCount - 1), { label: 'Others', sharePct, revenue }];
}
