// A year has tens of thousands of rows, so revenue is summed as BigInt minor units, which are exact and fast.
import { splitIntoChunks } from '../../domain/common/arrays.js';
import { convertFromMinorUnits } from '../pipeline/pipelineFields.js';
import { getMonthIndex } from './figureDocuments.js';

const TOP_TILE_COUNT = 10;

function addSale(totalsById, { productId, minorUnits, boxes, orders }) {
  const totals = totalsById.get(productId);
  if (!totals) {
    totalsById.set(productId, { productId, minorUnits, boxes, orders });
    return;
  }
  totals.minorUnits += minorUnits;
  totals.boxes += boxes;
  totals.orders += orders;
}

function sumPeriods(periods) {
  const totalsById = new Map();
  for (const sales of periods) sales.forEach((sale) => addSale(totalsById, sale));
  return [...totalsById.values()];
}

function compareSales(first, second) {
  if (first.minorUnits !== second.minorUnits) return first.minorUnits > second.minorUnits ? -1 : 1;
  return first.productId < second.productId ? -1 : 1;
}

/** Keeps a short sorted list, because sorting every product of every period would dominate the request. */
function selectTopSales(sales) {
  let topSales = [];
  for (const sale of sales) {
    if (topSales.length < TOP_TILE_COUNT || compareSales(sale, topSales.at(-1)) < 0) {
      topSales = [...topSales, sale].sort(compareSales).slice(0, TOP_TILE_COUNT);
    }
  }
  return topSales.map(({ minorUnits, ...sale }) => ({
    ...sale,
    revenue: convertFromMinorUnits(String(minorUnits)),
  }));
}

/** Returns the top { productId, revenue, boxes, orders } of each period, from one currency's ProductFigures of a year. */
export function calculateTopTiles(records) {
  const months = Array.from({ length: 12 }, () => []);
  for (const { month, rowsJson } of records) {
    const sales = months[getMonthIndex(month)];
    for (const [productId, revenue, boxes, orders] of JSON.parse(rowsJson)) {
      sales.push({ productId, minorUnits: BigInt(revenue.replace('.', '')), boxes, orders });
    }
  }
  const quarters = splitIntoChunks(months, 3).map(sumPeriods);
  return {
    year: selectTopSales(sumPeriods(quarters)),
    quarters: quarters.map(selectTopSales),
    months: months.map(selectTopSales),
  };
}
