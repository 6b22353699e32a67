// prices maps a product ID to its price per box.
import { Decimal } from '../common/decimal.js';

const MIN_UNIT_PRICE = '0.01';

/** changePct is negative for a reduction. No price falls to zero. */
export function adjustPrices(prices, changePct) {
  const factor = new Decimal(changePct).dividedBy(100).plus(1);
  const adjustPrice = (unitPrice) => Decimal.max(factor.times(unitPrice), MIN_UNIT_PRICE).toFixed(2);
  return Object.fromEntries(
    Object.entries(prices).map(([productId, unitPrice]) => [productId, adjustPrice(unitPrice)]),
  );
}

/** A null unitPrice removes the product's price. */
export function replacePrice(prices, productId, unitPrice) {
  const nextPrices = { ...prices };
  if (unitPrice === null) delete nextPrices[productId];
  else nextPrices[productId] = new Decimal(unitPrice).toFixed(2);
  return nextPrices;
}

/** Returns the entries of prices that differ from savedPrices, with null for each removed price. */
export function diffPrices(savedPrices, prices) {
  const changedIds = Object.keys({ ...savedPrices, ...prices }).filter(
    (productId) => savedPrices[productId] !== prices[productId],
  );
  return Object.fromEntries(changedIds.map((productId) => [productId, prices[productId] ?? null]));
}
