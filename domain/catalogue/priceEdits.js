// The unsaved edits of a price list, held apart from it so that a reload shows through them.
// priceChanges maps a product ID to its new price or null, and seenPrices to the price that this replaces.
// seenVersion is the list's version at the first of those entries, or null while there is none.
import { pickFields } from '../common/changes.js';
import { Decimal } from '../common/decimal.js';
import { generateId } from '../common/ids.js';
import { adjustPrices, diffPrices, listPendingAdjustments } from './priceChanges.js';
import { findUnitPrice } from './priceLists.js';

const PRICE_FIELD_PREFIX = 'prices.';

export const NO_PRICE_EDITS = { adjustments: [], priceChanges: {}, seenPrices: {}, seenVersion: null };

/** A null unitPrice removes the product's price. */
export function addPriceChange(edits, priceList, { productId, unitPrice }) {
  return {
    ...edits,
    priceChanges: { ...edits.priceChanges, [productId]: unitPrice && new Decimal(unitPrice).toFixed(2) },
    seenPrices: { [productId]: findUnitPrice(priceList, productId), ...edits.seenPrices },
    seenVersion: edits.seenVersion ?? priceList.version,
  };
}

/** The server adjusts the stored prices. Those entered so far are adjusted here. */
export function addAdjustment(edits, changePct, { increment = null, productIds = null } = {}) {
  const adjustment = { id: generateId(), changePct, increment, productIds };
  return {
    ...edits,
    adjustments: [...edits.adjustments, adjustment],
    priceChanges: adjustPrices(edits.priceChanges, adjustment),
  };
}

/** Returns the edits that were made while savedEdits was being saved as savedList. */
export function removeSavedEdits(edits, savedEdits, savedList) {
  const priceChanges = diffPrices(savedEdits.priceChanges, edits.priceChanges);
  const productIds = Object.keys(priceChanges);
  return {
    adjustments: listPendingAdjustments(savedList, edits.adjustments),
    priceChanges,
    seenPrices: pickFields(savedList.prices, productIds),
    seenVersion: productIds.length > 0 ? savedList.version : null,
  };
}

export function convertToPriceFields(productIds, prices) {
  return Object.fromEntries(productIds.map((id) => [PRICE_FIELD_PREFIX + id, prices[id] ?? null]));
}

export function convertFromPriceFields(productIds, fields) {
  return Object.fromEntries(productIds.map((id) => [id, fields[PRICE_FIELD_PREFIX + id]]));
}

export function getPriceFieldProductId(fieldName) {
  return fieldName.slice(PRICE_FIELD_PREFIX.length);
}

/** Returns a versioned save in which each price is a field, so only changes to the same product conflict. */
export function buildPriceSave(
  { id, version, currency },
  { adjustments, priceChanges, seenPrices, seenVersion },
) {
  const productIds = Object.keys(priceChanges);
  return {
    id,
    productIds,
    record: { version: seenVersion ?? version, currency, ...convertToPriceFields(productIds, seenPrices) },
    values: { adjustments, ...convertToPriceFields(productIds, priceChanges) },
  };
}
