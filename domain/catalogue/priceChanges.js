// prices maps a product ID to its price per box. priceChanges does too, with null to remove a price.
// An adjustment is { id, changePct }. A list records the IDs of those it has had, so each applies once.
import { Decimal } from '../common/decimal.js';

const MIN_UNIT_PRICE = '0.01';

/** changePct is negative for a reduction. No price falls to zero. */
export function adjustPrice(unitPrice, changePct) {
  const factor = new Decimal(changePct).dividedBy(100).plus(1);
  return Decimal.max(factor.times(unitPrice), MIN_UNIT_PRICE).toFixed(2);
}

export function adjustPrices(prices, changePct) {
  return Object.fromEntries(
    Object.entries(prices).map(([productId, unitPrice]) => [productId, adjustPrice(unitPrice, changePct)]),
  );
}

export function listPendingAdjustments({ adjustmentIds }, adjustments) {
  return adjustments.filter(({ id }) => !adjustmentIds.includes(id));
}

/** Returns priceList's prices after its pending adjustments, and then priceChanges. */
export function calculatePrices(priceList, { adjustments, priceChanges }) {
  const adjustedPrices = listPendingAdjustments(priceList, adjustments).reduce(
    (prices, { changePct }) => adjustPrices(prices, changePct),
    priceList.prices,
  );
  const entries = Object.entries({ ...adjustedPrices, ...priceChanges });
  return Object.fromEntries(entries.filter(([, unitPrice]) => unitPrice !== null));
}

/** Returns the entries of prices that differ from savedPrices, with null for each removed price. */
export function diffPrices(savedPrices, prices) {
  const changedIds = Object.keys({ ...savedPrices, ...prices }).filter(
    (productId) => savedPrices[productId] !== prices[productId],
  );
  return Object.fromEntries(changedIds.map((productId) => [productId, prices[productId] ?? null]));
}
