// Differences between a draft and the current catalogue, price list and tax, in the user's words.
import { findUnitPrice, isPriceListValid } from '../catalogue/priceLists.js';
import {
  formatCalendarDate,
  formatCount,
  formatNumber,
  formatPercent,
  formatPrice,
  formatProductName,
} from '../common/formatting.js';
import { normalizeLines } from './lineEdits.js';
import { updateDerivedFields } from './negotiation.js';
import { calculateBoxCount } from './pricing.js';
import { formatCurrencyChange } from './quoteDrafts.js';

function applyPacking(line, { boxCoverageM2, piecesPerBox }) {
  return updateDerivedFields({ ...line, boxCoverageM2, piecesPerBox });
}

function formatPackingChange(line, product, locale) {
  const formatPacking = ({ boxCoverageM2, piecesPerBox }) =>
    `${formatNumber(boxCoverageM2, locale, 4)} m² (${formatCount(piecesPerBox, 'piece')})`;
  const previousBoxCount = calculateBoxCount(line);
  const boxCount = calculateBoxCount(applyPacking(line, product));
  const packingText = `${product.name} is now ${formatPacking(product)} a box, not ${formatPacking(line)}.`;
  if (boxCount === previousBoxCount) return packingText;
  return `${packingText} It needs ${formatCount(boxCount, 'box', 'boxes')}, not ${previousBoxCount}.`;
}

function formatTax({ taxLabel, taxRatePct }, locale) {
  return taxRatePct === null ? 'no tax' : `${formatPercent(taxRatePct, locale)} ${taxLabel ?? 'tax'}`;
}

function formatTaxChange(draft, company) {
  const [draftTax, companyTax] = [draft, company].map((settings) => formatTax(settings, company.locale));
  const roundOffMessage = company.isRoundOffEnabled
    ? 'The amount payable is now rounded off.'
    : 'The amount payable is no longer rounded off.';
  const taxMessage = `Quotes now carry ${companyTax}. This one has ${draftTax}.`;
  if (draft.isRoundOffEnabled === company.isRoundOffEnabled) return taxMessage;
  return draftTax === companyTax ? roundOffMessage : `${taxMessage} ${roundOffMessage}`;
}

/** Returns a sentence for each of issues, from listDraftIssues, that buildDraftUpdates resolves. */
export function listUpdateMessages(draft, issues, { productsById, company }) {
  const { locale } = company;
  const messages = issues.flatMap(({ type, lineId }) => {
    if (type === 'tax') return formatTaxChange(draft, company);
    if (type !== 'packing' && type !== 'inactive-product') return [];
    const line = draft.lines.find(({ id }) => id === lineId);
    const product = productsById.get(line.productId);
    return type === 'packing'
      ? formatPackingChange(line, product, locale)
      : `${product.name} has been withdrawn. Updating removes it.`;
  });
  return [...new Set(messages)];
}

/** Returns draft's fields with the current tax and packing, and without the lines of inactive products. */
export function buildDraftUpdates(draft, issues, { productsById, company }) {
  const hasIssue = (line, issueType) =>
    issues.some(({ type, lineId }) => type === issueType && lineId === line.id);
  const lines = draft.lines
    .filter((line) => !hasIssue(line, 'inactive-product'))
    .map((line) => (hasIssue(line, 'packing') ? applyPacking(line, productsById.get(line.productId)) : line));
  const { taxLabel, taxRatePct, isRoundOffEnabled } = company;
  return { ...normalizeLines({ rooms: draft.rooms, lines }), taxLabel, taxRatePct, isRoundOffEnabled };
}

/** Returns a sentence for each price of draft that is not current. priceList is undefined if it is unassigned. */
export function listPriceChangeMessages(draft, { priceList, productsById, currentDate, locale }) {
  if (priceList?.validTo && priceList.validTo < currentDate) {
    return [`${priceList.name} ended on ${formatCalendarDate(priceList.validTo)}.`];
  }
  if (!priceList || !isPriceListValid(priceList, currentDate)) {
    return ['This quote’s price list is no longer available.'];
  }
  if (priceList.currency !== draft.currency) return [formatCurrencyChange(priceList, draft.currency)];

  const formatAmount = (amount) => formatPrice(amount, draft.currency, locale);
  const messages = draft.lines.flatMap(({ productId, unitPrice }) => {
    const listPrice = findUnitPrice(priceList, productId);
    if (listPrice === unitPrice) return [];
    const productName = formatProductName(productsById.get(productId));
    return listPrice === null
      ? `${productName} is no longer in ${priceList.name}.`
      : `${productName} is now ${formatAmount(listPrice)} a box, quoted at ${formatAmount(unitPrice)}.`;
  });
  return [...new Set(messages)];
}
