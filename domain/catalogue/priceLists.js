import { formatCalendarDate, joinDetails } from '../common/formatting.js';

/** validFrom and validTo are inclusive; a null validTo never expires. */
export function isPriceListValid({ validFrom, validTo, isArchived }, currentDate) {
  return !isArchived && validFrom <= currentDate && (validTo === null || currentDate <= validTo);
}

/** Returns the valid lists first and the archived ones last, each by name. */
export function sortPriceLists(priceLists, currentDate) {
  function getRank(priceList) {
    if (priceList.isArchived) return 2;
    return isPriceListValid(priceList, currentDate) ? 0 : 1;
  }
  return [...priceLists].sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}

/** Returns the price per box, or null when priceList is null or has no price for productId. */
export function findUnitPrice(priceList, productId) {
  return priceList?.prices[productId] ?? null;
}

function formatValidity({ validFrom, validTo, isArchived }, currentDate) {
  if (isArchived) return 'Archived';
  if (currentDate < validFrom) return `Starts ${formatCalendarDate(validFrom)}`;
  if (validTo === null) return 'No end date';
  return `${validTo < currentDate ? 'Ended' : 'Valid until'} ${formatCalendarDate(validTo)}`;
}

export function formatPriceListSummary(priceList, currentDate) {
  return joinDetails(priceList.currency, formatValidity(priceList, currentDate));
}

export function isQuotable(product, priceList) {
  return product.active && findUnitPrice(priceList, product.id) !== null;
}
