// prices maps a product ID to its price per box. priceChanges does too, with null to remove a price.
// An adjustment is { id, changePct, increment, productIds }, with null for no rounding and for every product.
// A list records the IDs of those it has had, so each applies once.
import { Decimal } from '../common/decimal.js';

const MIN_UNIT_PRICE = '0.01';

export const ROUNDING_INCREMENTS = ['1', '5', '10'];

/** Rounds to the nearest multiple of increment that neither reverses the change from unitPrice nor is zero. */
function roundPrice(exactPrice, unitPrice, increment) {
  const isRise = exactPrice.greaterThan(unitPrice);
  const candidates = [Decimal.ROUND_HALF_UP, Decimal.ROUND_CEIL, Decimal.ROUND_FLOOR].map((mode) =>
    exactPrice.toNearest(increment, mode),
  );
  const isAllowed = (price) => !price.isZero() && (isRise ? price.gte(unitPrice) : price.lte(unitPrice));
  return candidates.find(isAllowed) ?? exactPrice;
}

/** changePct is negative for a reduction. No price falls to zero. */
export function adjustPrice(unitPrice, { changePct, increment }) {
  const exactPrice = new Decimal(changePct).dividedBy(100).plus(1).times(unitPrice);
  return Decimal.max(
    increment ? roundPrice(exactPrice, unitPrice, increment) : exactPrice,
    MIN_UNIT_PRICE,
  ).toFixed(2);
}

/** A null price stays null. */
export function adjustPrices(prices, adjustment) {
  const productIds = new Set(adjustment.productIds ?? Object.keys(prices));
  return Object.fromEntries(
    Object.entries(prices).map(([productId, unitPrice]) => [
      productId,
      unitPrice && productIds.has(productId) ? adjustPrice(unitPrice, adjustment) : unitPrice,
    ]),
  );
}

export function listPendingAdjustments({ adjustmentIds }, adjustments) {
  return adjustments.filter(({ id }) => !adjustmentIds.includes(id));
}

/** Returns priceList's prices after its pending adjustments, and then priceChanges. */
export function calculatePrices(priceList, { adjustments, priceChanges }) {
  const adjustedPrices = listPendingAdjustments(priceList, adjustments).reduce(
    (prices, adjustment) => adjustPrices(prices, adjustment),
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
