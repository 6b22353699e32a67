import { sumDecimals } from '../../domain/common/decimal.js';
import { groupBy, groupItems, splitIntoChunks } from '../../domain/common/arrays.js';
import { getMonthIndex } from './figureDocuments.js';
import { groupByBrand, OTHER_KEY, sumTotals } from './figureRows.js';
import { calculateTopTiles } from './topTiles.js';

/** Returns the rows of groupingName in every SalesFigures record, each with its monthIndex. */
function listRows(records, groupingName) {
  return records.flatMap(({ month, groupings }) => {
    const monthIndex = getMonthIndex(month);
    return groupings[groupingName].map((row) => ({ ...row, monthIndex }));
  });
}

/** Returns the totals of rows in 12 months and in 4 quarters. */
function sumByPeriod(rows) {
  const rowsByMonth = groupBy(rows, (row) => row.monthIndex);
  const months = Array.from({ length: 12 }, (_, monthIndex) => sumTotals(rowsByMonth.get(monthIndex) ?? []));
  return { months, quarters: splitIntoChunks(months, 3).map(sumTotals) };
}

function sumRevenue({ quarters }) {
  return sumDecimals(quarters.map((totals) => totals.revenue));
}

/** Returns { key, label, months, quarters } per value of dimension, highest revenue first. */
function buildPanel(rows, dimension) {
  const panelRows = Array.from(
    groupBy(rows, (row) => row[dimension]),
    ([key, group]) => ({ key, label: key, ...sumByPeriod(group) }),
  );
  const revenues = new Map(panelRows.map((row) => [row, sumRevenue(row)]));
  return panelRows.sort(
    (first, second) =>
      revenues.get(second).comparedTo(revenues.get(first)) || (first.key < second.key ? -1 : 1),
  );
}

/** An active user with a target in currency has a row even before their first sale. */
function buildExecutivePanel(rows, currency, usersById) {
  const findTarget = (user) =>
    user?.monthlyTarget?.currency === currency ? user.monthlyTarget.amount : null;
  const targetRows = [...usersById]
    .filter(([, user]) => user.active && findTarget(user))
    .map(([executiveId]) => ({ ...sumTotals([]), executiveId, monthIndex: 0 }));

  return buildPanel([...rows, ...targetRows], 'executiveId').map((row) => {
    const user = usersById.get(row.key);
    return {
      ...row,
      label: row.key === OTHER_KEY ? OTHER_KEY : (user?.name ?? ''),
      monthlyTarget: findTarget(user),
    };
  });
}

/** Returns a function that gives a row the spelling of its brand that has the most revenue in brandRows. */
function createBrandUnifier(brandRows) {
  const spellingsByBrand = new Map(
    groupByBrand(brandRows).flatMap((group) => {
      const [{ key: spelling }] = buildPanel(group, 'brand');
      return group.map(({ brand }) => [brand, spelling]);
    }),
  );
  // A full grouping counts further brands as OTHER_KEY, so another grouping can name one that brandRows lacks.
  return (row) => ({ ...row, brand: spellingsByBrand.get(row.brand) ?? row.brand });
}

function summarizeCurrency(records, { fy, comparisonDate, usersById }) {
  const [{ currency }] = records;
  const salesRecords = records.filter(({ collectionName }) => collectionName === 'SalesFigures');
  const productRecords = records.filter(
    (record) => record.collectionName === 'ProductFigures' && record.fy === fy,
  );
  const yearRecords = salesRecords.filter((record) => record.fy === fy);
  const previousRecords = salesRecords.filter((record) => record.fy !== fy);
  const previousDays = listRows(previousRecords, 'days');
  const brands = listRows(yearRecords, 'brands');
  const unifyBrand = createBrandUnifier(brands);
  const channelBrands = listRows(yearRecords, 'channelBrands').map(unifyBrand);
  const previous = sumByPeriod(previousDays);
  // For a completed fy, comparisonDate is later than every date in previousDays.
  const comparable = sumByPeriod(previousDays.filter((row) => row.date <= comparisonDate));

  return {
    currency,
    ...sumByPeriod(listRows(yearRecords, 'days')),
    previousMonths: previous.months,
    previousQuarters: previous.quarters,
    comparableMonths: comparable.months,
    comparableQuarters: comparable.quarters,
    regions: buildPanel(listRows(yearRecords, 'regions'), 'region'),
    brands: buildPanel(brands.map(unifyBrand), 'brand'),
    channels: buildPanel(listRows(yearRecords, 'channels'), 'channel').map((channelRow) => {
      const brandRows = channelBrands.filter((row) => row.channel === channelRow.key);
      return { ...channelRow, brands: buildPanel(brandRows, 'brand') };
    }),
    executives: buildExecutivePanel(listRows(yearRecords, 'executives'), currency, usersById),
    topTiles: calculateTopTiles(productRecords),
  };
}

/**
 * Returns one summary per currency, highest order count first. records are the figures of options.fy and the
 * SalesFigures of the year before.
 */
export function summarizeFigures(records, options) {
  const countOrders = (summary) => sumTotals(summary.quarters).orders;
  return groupItems(records, (record) => record.currency)
    .map((group) => summarizeCurrency(group, options))
    .sort(
      (first, second) =>
        countOrders(second) - countOrders(first) || first.currency.localeCompare(second.currency),
    );
}
