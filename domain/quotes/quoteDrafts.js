// A draft is a quote's editable fields with its `lines`, as the editor holds them.
import { addCalendarDays } from '../common/calendarDates.js';
import { Decimal } from '../common/decimal.js';
import { generateId } from '../common/ids.js';
import { MAX_QUOTE_LINE_COUNT } from '../common/limits.js';
import { findUnitPrice } from '../catalogue/priceLists.js';
import { updateDerivedFields } from './negotiation.js';
import { DEFAULT_WASTE_PCT } from './pricing.js';
import { DEFAULT_LINE_FIELDS, DEFAULT_QUOTE_FIELDS } from './quoteFields.js';

export const DRAFT_FIELD_NAMES = [
  'leadId',
  'clientName',
  'clientCompany',
  'siteName',
  'priceListId',
  'currency',
  'validUntil',
  'discountPct',
  'taxLabel',
  'taxRatePct',
  'isRoundOffEnabled',
  'note',
];

export const DRAFT_LIST_NAMES = ['rooms', 'lines', 'extras'];

export function buildDraft({ user, company, currentDate, priceList }) {
  return {
    ...DEFAULT_QUOTE_FIELDS,
    id: generateId(),
    ownerId: user.id,
    rootQuoteId: null,
    leadId: '',
    clientName: '',
    clientCompany: null,
    siteName: '',
    priceListId: priceList.id,
    currency: priceList.currency,
    validUntil: addCalendarDays(currentDate, company.defaultValidityDays),
    discountPct: '0',
    taxLabel: company.taxLabel,
    taxRatePct: company.taxRatePct,
    isRoundOffEnabled: company.isRoundOffEnabled,
    lines: [],
  };
}

export function buildClientFields(lead) {
  return { leadId: lead.id, clientName: lead.name, clientCompany: lead.company };
}

/** currency is the draft's, which priceList had when the draft was priced. */
export function formatCurrencyChange(priceList, currency) {
  return `${priceList.name} is now in ${priceList.currency}, and this quote is in ${currency}. Update its prices or choose another list.`;
}

/** Returns why a line cannot be added, in the user's words, or null. priceList is null when it is not valid. */
export function validateNewLine({ lineCount, priceList, product, currency }) {
  if (lineCount >= MAX_QUOTE_LINE_COUNT) return `A quote can have up to ${MAX_QUOTE_LINE_COUNT} lines.`;
  if (!priceList) return 'This quote’s price list is no longer available. Choose another.';
  if (currency && currency !== priceList.currency) return formatCurrencyChange(priceList, currency);
  const isUnpriced = product && findUnitPrice(priceList, product.id) === null;
  return isUnpriced ? `${product.name} has no price in ${priceList.name}.` : null;
}

/** Returns a line for product that still lacks its measurement. */
export function buildLine(product, priceList) {
  return {
    ...DEFAULT_LINE_FIELDS,
    id: generateId(),
    productId: product.id,
    priceListId: priceList.id,
    unitPrice: findUnitPrice(priceList, product.id),
    previousUnitPrice: null,
    boxCoverageM2: product.boxCoverageM2,
    piecesPerBox: product.piecesPerBox,
    roomName: '',
    measurement: null,
    areaM2: null,
    wastePct: DEFAULT_WASTE_PCT,
    discountPct: '0',
  };
}

/** Returns lines with new IDs. Each alternative refers to the copy of its main line. */
export function assignNewLineIds(lines) {
  const newIds = new Map(lines.map(({ id }) => [id, generateId()]));
  return lines.map((line) => ({
    ...line,
    id: newIds.get(line.id),
    alternativeToLineId: newIds.get(line.alternativeToLineId) ?? null,
  }));
}

/** A copied line, or one saved under another role, can have a discount above limitPct. */
export function findLineOverDiscountLimit(lines, limitPct) {
  return lines.find(({ discountPct }) => new Decimal(discountPct).greaterThan(limitPct)) ?? null;
}

export function listUnpricedLines(lines, priceList) {
  return lines.filter((line) => findUnitPrice(priceList, line.productId) === null);
}

/** An agreed rate stays as it is, unless priceList is not in currency, the quote's so far. */
export function repriceLine(line, priceList, currency) {
  const unitPrice = findUnitPrice(priceList, line.productId);
  if (line.priceListId === priceList.id && line.unitPrice === unitPrice) return line;
  const netRate = priceList.currency === currency ? line.netRate : null;
  return updateDerivedFields({
    ...line,
    priceListId: priceList.id,
    unitPrice,
    previousUnitPrice: null,
    netRate,
  });
}

export function hasSavedPrice(line, savedLines) {
  return savedLines.some(
    ({ id, priceListId, unitPrice }) =>
      id === line.id && priceListId === line.priceListId && unitPrice === line.unitPrice,
  );
}

/** Returns the lines that rules would deny: their price is neither already saved nor the list's current one. */
export function listOutdatedLines(lines, savedLines, priceList) {
  return lines.filter(
    (line) => line.unitPrice !== findUnitPrice(priceList, line.productId) && !hasSavedPrice(line, savedLines),
  );
}

/** Identifies a choice to keep the prices of draft, until its list changes. priceList is null when it is not valid. */
export function buildKeptPriceKey(draft, priceList) {
  return [draft.id, draft.priceListId, priceList?.version ?? 'invalid'].join('/');
}
