import { getStartOfDay, getStartOfNextDay } from '../periods.js';

/** Returns the valid days in timeZone as instants. endsAt is exclusive. */
export function calculateValidityRange({ validFrom, validTo }, timeZone) {
  const startsAt = getStartOfDay(validFrom, timeZone);
  const endsAt = validTo === null ? null : getStartOfNextDay(validTo, timeZone);
  return { startsAt, endsAt };
}

export function buildPriceListDocument(priceList, timeZone) {
  const {
    name,
    currency,
    prices,
    validFrom,
    validTo,
    isArchived = false,
    adjustmentIds = [],
    version = 1,
  } = priceList;
  const validityRange = calculateValidityRange(priceList, timeZone);
  return { name, currency, prices, validFrom, validTo, ...validityRange, isArchived, adjustmentIds, version };
}
