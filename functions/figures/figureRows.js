// An entry is what one order or sent quote adds to the figures:
// { date, currency, region, channel, executiveId, revenue, orders, quotes, brands: [{ brand, revenue }],
// products: [{ productId, revenue, boxes, orders }] }.
import { sumDecimals } from '../../domain/common/decimal.js';
import { groupItems } from '../../domain/common/arrays.js';

export const OTHER_KEY = 'Other';
// Five groupings of this size and the days of a month take about half of Firestore's 1 MiB per document.
const MAX_GROUPING_SIZE_BYTES = 110_000;

/** Storing these groupings, and not every combination of dimensions, keeps a document to a few hundred rows. */
const DIMENSIONS_BY_GROUPING = {
  days: ['date'],
  regions: ['region'],
  brands: ['brand'],
  channels: ['channel'],
  channelBrands: ['channel', 'brand'],
  executives: ['executiveId'],
};

export function sumTotals(rows) {
  return {
    revenue: sumDecimals(rows.map((row) => row.revenue)).toFixed(2),
    orders: rows.reduce((sum, row) => sum + row.orders, 0),
    quotes: rows.reduce((sum, row) => sum + row.quotes, 0),
  };
}

/** Returns one row per combination of dimensions, omitting a row that cancellations reduced to zero. */
function mergeRows(rows, dimensions) {
  const getDimensionEntries = (row) => dimensions.map((dimension) => [dimension, row[dimension]]);
  return groupItems(rows, (row) => JSON.stringify(getDimensionEntries(row)))
    .map((group) => ({ ...Object.fromEntries(getDimensionEntries(group[0])), ...sumTotals(group) }))
    .filter((row) => row.orders !== 0 || row.quotes !== 0 || row.revenue !== '0.00');
}

/** Returns rows with those beyond MAX_GROUPING_SIZE_BYTES merged into the OTHER_KEY row, so the totals stay exact. */
function limitRows(rows, dimensions) {
  const otherKeys = Object.fromEntries(dimensions.map((dimension) => [dimension, OTHER_KEY]));
  let sizeBytes = 0;
  const limitedRows = rows.map((row) => {
    sizeBytes += Buffer.byteLength(JSON.stringify(row));
    return sizeBytes > MAX_GROUPING_SIZE_BYTES ? { ...row, ...otherKeys } : row;
  });
  return mergeRows(limitedRows, dimensions);
}

/** Brands that differ only in case are one brand. */
export function groupByBrand(rows) {
  return groupItems(rows, ({ brand }) => brand.toLowerCase());
}

/** A sale counts once per brand. The spelling is chosen by sorting, so that its cancellation finds the same row. */
function mergeBrandShares(shares) {
  return groupByBrand(shares).map((group) => ({
    brand: group
      .map(({ brand }) => brand)
      .sort()
      .at(-1),
    revenue: sumDecimals(group.map(({ revenue }) => revenue)).toFixed(2),
  }));
}

/** Returns groupings (rows by grouping name; {} for none) with entries added. */
export function addEntries(groupings, entries) {
  const brandEntries = entries.flatMap((entry) =>
    mergeBrandShares(entry.brands).map((share) => ({ ...entry, ...share })),
  );
  return Object.fromEntries(
    Object.entries(DIMENSIONS_BY_GROUPING).map(([name, dimensions]) => {
      const addedRows = dimensions.includes('brand') ? brandEntries : entries;
      const rows = mergeRows([...(groupings[name] ?? []), ...addedRows], dimensions);
      return [name, limitRows(rows, dimensions)];
    }),
  );
}
