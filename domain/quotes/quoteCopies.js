import { isQuotable } from '../catalogue/priceLists.js';
import { pickFields } from '../common/changes.js';
import { normalizeLines } from './lineEdits.js';
import { getRootQuoteId } from './quoteChains.js';
import { assignNewLineIds, buildClientFields, buildLine, DRAFT_FIELD_NAMES } from './quoteDrafts.js';

const COPIED_LINE_FIELD_NAMES = [
  'id',
  'alternativeToLineId',
  'roomId',
  'roomName',
  'surface',
  'measurement',
  'areaM2',
  'enteredBoxes',
  'wastePct',
  'discountPct',
];

/**
 * Copies quote at priceList's current prices and each product's current packing. Returns { rooms, lines, extras,
 * omittedProducts, omittedExtras }. An inactive or unpriced product is omitted, and so are extras in another currency.
 */
export function copyLines(quote, { priceList, productsById }) {
  const isSameCurrency = priceList.currency === quote.currency;
  const copiedLines = [];
  const omittedProducts = new Set();

  for (const sourceLine of quote.lines) {
    const product = productsById.get(sourceLine.productId);
    if (!isQuotable(product, priceList)) {
      omittedProducts.add(product);
      continue;
    }
    const line = { ...buildLine(product, priceList), ...pickFields(sourceLine, COPIED_LINE_FIELD_NAMES) };
    const previousUnitPrice = line.unitPrice === sourceLine.unitPrice ? null : sourceLine.unitPrice;
    copiedLines.push(isSameCurrency ? { ...line, previousUnitPrice, netRate: sourceLine.netRate } : line);
  }

  const { rooms, lines } = normalizeLines({ rooms: quote.rooms, lines: copiedLines });
  return {
    rooms,
    lines: assignNewLineIds(lines),
    extras: isSameCurrency ? quote.extras : [],
    omittedProducts: [...omittedProducts],
    omittedExtras: isSameCurrency ? [] : quote.extras,
  };
}

/** Returns the draft fields of a revision, from the result of copyLines. lead is quote's client as stored now. */
export function buildRevisionFields(quote, { rooms, lines, extras }, lead) {
  const { siteName, discountPct, note } = quote;
  return {
    rootQuoteId: getRootQuoteId(quote),
    ...buildClientFields(lead),
    siteName,
    discountPct,
    note,
    rooms,
    lines,
    extras,
  };
}

/** Returns the fields of a new draft that holds the input of draft, whose own quote has been sent or deleted. */
export function buildRecoveredFields(draft, rootQuoteId) {
  const { rooms, lines, extras } = draft;
  return {
    ...pickFields(draft, DRAFT_FIELD_NAMES),
    rootQuoteId,
    rooms,
    lines: assignNewLineIds(lines),
    extras,
  };
}

export function hasDiscounts(quote) {
  return [quote, ...quote.lines].some(({ discountPct }) => discountPct !== '0');
}

/** Returns the draft fields of an unlinked copy for lead. The site and the note belong to the first client. */
export function buildDuplicateFields(quote, { rooms, lines, extras }, { lead, shouldKeepDiscounts }) {
  const resetFields = {
    previousUnitPrice: null,
    ...(!shouldKeepDiscounts && { discountPct: '0', netRate: null }),
  };
  return {
    ...buildClientFields(lead),
    discountPct: shouldKeepDiscounts ? quote.discountPct : '0',
    rooms,
    lines: lines.map((line) => ({ ...line, ...resetFields })),
    extras,
  };
}
