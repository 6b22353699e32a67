import { sumDecimals } from '../../domain/common/decimal.js';
import { groupItems } from '../../domain/common/arrays.js';
import { groupByBrand, OTHER_KEY, sumTotals } from './figureRows.js';

const QUARTERS = [1, 2, 3, 4];

/** Returns the rows of groupingName in every SalesFigures record, each with its quarter. */
export function listRows(records, groupingName) {
  return records.flatMap(({ quarter, groupings }) =>
    groupings[groupingName].map((row) => ({ ...row, quarter })),
  );
}

function sumByQuarter(rows) {
  return QUARTERS.map((quarter) => sumTotals(rows.filter((row) => row.quarter === quarter)));
}

function sumRevenue({ quarters }) {
  return sumDecimals(quarters.map((totals) => totals.revenue));
}

/** Returns { key, label, quarters } per value of dimension, highest revenue first. */
function buildPanel(rows, dimension, getLabel = (key) => key) {
  return groupItems(rows, (row) => row[dimension])
    .map((group) => {
      const key = group[0][dimension];
      return { key, label: getLabel(key), quarters: sumByQuarter(group) };
    })
    .sort(
      (first, second) =>
        sumRevenue(second).comparedTo(sumRevenue(first)) || (first.key < second.key ? -1 : 1),
    );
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

function summarizeCurrency(records, { fy, currentDate, userNamesById }) {
  const yearRecords = records.filter((record) => record.fy === fy);
  const previousRecords = records.filter((record) => record.fy !== fy);
  const previousDays = listRows(previousRecords, 'days');
  const brands = listRows(yearRecords, 'brands');
  const unifyBrand = createBrandUnifier(brands);
  const channelBrands = listRows(yearRecords, 'channelBrands').map(unifyBrand);
  // For a completed fy, cutoffDate is later than every date in previousDays.
  const cutoffDate = currentDate.replace(/^\d{4}/, (year) => Number(year) - 1);

  return {
    currency: records[0].currency,
    quarters: sumByQuarter(listRows(yearRecords, 'days')),
    previousQuarters: sumByQuarter(previousDays),
    comparableQuarters: sumByQuarter(previousDays.filter((row) => row.date <= cutoffDate)),
    regions: buildPanel(listRows(yearRecords, 'regions'), 'region'),
    brands: buildPanel(brands.map(unifyBrand), 'brand'),
    channels: buildPanel(listRows(yearRecords, 'channels'), 'channel').map((channelRow) => {
      const brandRows = channelBrands.filter((row) => row.channel === channelRow.key);
      return { ...channelRow, brands: buildPanel(brandRows, 'brand') };
    }),
    executives: buildPanel(listRows(yearRecords, 'executives'), 'executiveId', (id) =>
      id === OTHER_KEY ? OTHER_KEY : (userNamesById.get(id) ?? ''),
    ),
  };
}

/**
 * Returns one summary per currency, highest order count first. records are the SalesFigures of options.fy and
 * of the year before.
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
