import { isQuotable } from '../catalogue/priceLists.js';
import { pickFields } from '../common/changes.js';
import { generateId } from '../common/ids.js';
import { getRootQuoteId } from './quoteChains.js';
import { buildLine, DRAFT_FIELD_NAMES } from './quoteDrafts.js';

/**
 * Copies quote's lines at priceList's current prices and each product's current packing.
 * Returns { lines, omittedProducts }; a product that is inactive or has no price is omitted.
 */
export function copyLines(quote, { priceList, productsById }) {
  const lines = [];
  const omittedProducts = new Set();

  for (const { productId, unitPrice, roomName, measurement, areaM2, wastePct, discountPct } of quote.lines) {
    const product = productsById.get(productId);
    if (!isQuotable(product, priceList)) {
      omittedProducts.add(product);
      continue;
    }
    const line = { ...buildLine(product, priceList), roomName, measurement, areaM2, wastePct, discountPct };
    const hasPriceChanged = priceList.currency === quote.currency && line.unitPrice !== unitPrice;
    lines.push({ ...line, previousUnitPrice: hasPriceChanged ? unitPrice : null });
  }
  return { lines, omittedProducts: [...omittedProducts] };
}

/** Returns the draft fields of a revision. clientName is the lead's current name. */
export function buildRevisionFields(quote, lines, clientName) {
  const { leadId, siteName, discountPct } = quote;
  return { rootQuoteId: getRootQuoteId(quote), leadId, clientName, siteName, discountPct, lines };
}

/** Returns the fields of a new draft that holds the input of draft, whose own quote has been sent or deleted. */
export function buildRecoveredFields(draft, rootQuoteId) {
  const lines = draft.lines.map((line) => ({ ...line, id: generateId() }));
  return { ...pickFields(draft, DRAFT_FIELD_NAMES), rootQuoteId, lines };
}

/** Returns the draft fields of an unlinked copy for lead. */
export function buildDuplicateFields(quote, lines, lead) {
  return {
    leadId: lead.id,
    clientName: lead.name,
    discountPct: quote.discountPct,
    lines: lines.map((line) => ({ ...line, previousUnitPrice: null })),
  };
}
