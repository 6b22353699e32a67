// Rates for filtering and sorting only. Decimal is too slow for a whole catalogue; shown rates still use it.
import { convertAreaToM2 } from '../quotes/area.js';

// Rounds a half cent up, as calculateAreaRate does, when its float falls just short.
const ROUNDING_EPSILON = 1e-6;

const latestRatesByIndex = new WeakMap();
const ordersByRates = new WeakMap();

const convertToCents = (amount) => Math.round(Number(amount) * 100 + ROUNDING_EPSILON);

/** Returns each product's rate per areaUnit in cents, or NaN if priceList has no price for it. */
function getRates(catalogueIndex, { priceList: { prices }, areaUnit }) {
  const latest = latestRatesByIndex.get(catalogueIndex);
  if (latest?.prices === prices && latest.areaUnit === areaUnit) return latest.rates;

  const unitAreaM2 = Number(convertAreaToM2('1', areaUnit));
  const rates = catalogueIndex.products.map(({ id, boxCoverageM2 }) =>
    convertToCents((Number(prices[id]) * unitAreaM2) / Number(boxCoverageM2)),
  );
  latestRatesByIndex.set(catalogueIndex, { prices, areaUnit, rates });
  return rates;
}

/** Returns the lowest and highest rate as { min, max }, or null if no product has a price. */
export function findRateRange(catalogueIndex, pricing) {
  const rates = getRates(catalogueIndex, pricing).filter(Number.isFinite);
  if (rates.length === 0) return null;
  const formatBound = (pickBound) => (rates.reduce((bound, rate) => pickBound(bound, rate)) / 100).toFixed(2);
  return { min: formatBound(Math.min), max: formatBound(Math.max) };
}

/** min and max are inclusive, and either may be null. */
export function filterByRate(catalogueIndex, productIndexes, { min, max }, pricing) {
  const rates = getRates(catalogueIndex, pricing);
  const [minRate, maxRate] = [min ?? 0, max ?? Infinity].map(convertToCents);
  return productIndexes.filter(
    (productIndex) => rates[productIndex] >= minRate && rates[productIndex] <= maxRate,
  );
}

/** Sorts the priced products once for each rates array, so a keystroke only filters that order. */
function getAscendingOrder(rates) {
  if (!ordersByRates.has(rates)) {
    const pricedIndexes = [...rates.keys()].filter((productIndex) => rates[productIndex] >= 0);
    ordersByRates.set(
      rates,
      pricedIndexes.sort((first, second) => rates[first] - rates[second]),
    );
  }
  return ordersByRates.get(rates);
}

/** Products without a price come last. */
export function sortByRate(catalogueIndex, productIndexes, { isDescending, ...pricing }) {
  const rates = getRates(catalogueIndex, pricing);
  const isIncluded = new Uint8Array(rates.length);
  productIndexes.forEach((productIndex) => (isIncluded[productIndex] = 1));
  const pricedIndexes = getAscendingOrder(rates).filter((productIndex) => isIncluded[productIndex]);
  if (isDescending) pricedIndexes.reverse();
  return pricedIndexes.concat(productIndexes.filter((productIndex) => Number.isNaN(rates[productIndex])));
}
