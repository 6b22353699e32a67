import { addHours } from 'date-fns/addHours';
import { PREVIEW_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import {
  calculateLineTotals,
  calculateQuoteTotals,
  DEFAULT_WASTE_PCT,
  selectMainLines,
} from '../../domain/quotes/pricing.js';
import { updateDerivedFields } from '../../domain/quotes/negotiation.js';
import { INITIAL_LINK_FIELDS } from '../../domain/quotes/quoteChains.js';
import { DEFAULT_LINE_FIELDS, DEFAULT_QUOTE_FIELDS } from '../../domain/quotes/quoteFields.js';
import { applyRooms } from '../../domain/quotes/rooms.js';
import { buildQuoteSearchTokens } from '../../domain/common/searchTokens.js';
import { allocateDocumentNumber } from '../../functions/numbers/allocateDocumentNumber.js';
import { DEMO_QUOTES } from './demoQuotes.js';
import { freezeStoredQuote } from './freezeStoredQuote.js';
import { DEMO_TIME_ZONE, getRelativeDate, getRelativeInstant } from './relativeDates.js';
import { DEMO_TAX_FIELDS } from './seedCompany.js';
import { writeDocuments } from './writeDocuments.js';

export function getDemoRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new Error(`id "${id}" matches none of ${records.length} demo records`);
  return record;
}

function buildStatusFields({ status, rejectionReason = null }, createdAt) {
  const sentAt = status === 'draft' ? null : addHours(createdAt, 1);
  const approvedAt = status === 'approved' ? addHours(createdAt, 48) : null;
  const rejectedAt = status === 'rejected' ? addHours(createdAt, 96) : null;
  const updatedAt = approvedAt ?? rejectedAt ?? sentAt ?? createdAt;
  return { status, rejectionReason, createdAt, updatedAt, sentAt, approvedAt, rejectedAt };
}

function buildQuoteLine(fields, product, priceList, rooms) {
  const enteredLine = {
    ...DEFAULT_LINE_FIELDS,
    unitPrice: findUnitPrice(priceList, product.id),
    previousUnitPrice: null,
    ...fields,
    priceListId: priceList.id,
    measurement: { unit: 'm2', area: fields.areaM2, surfaces: [] },
    wastePct: DEFAULT_WASTE_PCT,
    boxCoverageM2: product.boxCoverageM2,
    piecesPerBox: product.piecesPerBox,
  };
  const line = updateDerivedFields(applyRooms(enteredLine, rooms));
  return { ...line, ...calculateLineTotals(line) };
}

/** Returns { quote, lines } for a demoQuote that has a number. */
export function buildQuoteRecords(demoQuote, { leads, products, priceLists }) {
  const { id, number, leadId, siteName, priceListId, discountPct = '0', rootQuoteId = null } = demoQuote;
  const { ownerId, name: clientName, company: clientCompany } = getDemoRecord(leads, leadId);
  const priceList = getDemoRecord(priceLists, priceListId);
  const { rooms, extras, note } = { ...DEFAULT_QUOTE_FIELDS, ...demoQuote };
  const buildLineId = (index) => `${id}-line-${index + 1}`;
  const lines = demoQuote.lines.map(({ isAlternative, ...line }, index) =>
    buildQuoteLine(
      {
        ...line,
        id: buildLineId(index),
        quoteId: id,
        ownerId,
        alternativeToLineId: isAlternative ? buildLineId(index - 1) : null,
      },
      getDemoRecord(products, line.productId),
      priceList,
      rooms,
    ),
  );
  const { subtotal, total, amountPayable } = calculateQuoteTotals({
    lines,
    discountPct,
    extras,
    ...DEMO_TAX_FIELDS,
  });
  const createdAt = getRelativeInstant(-demoQuote.ageDays);

  const quote = {
    id,
    ...buildStatusFields(demoQuote, createdAt),
    ownerId,
    number,
    leadId,
    clientName,
    clientCompany,
    siteName,
    priceListId,
    currency: priceList.currency,
    validUntil: getRelativeDate(demoQuote.remainingDays),
    discountPct,
    subtotal,
    total,
    amountPayable,
    ...DEMO_TAX_FIELDS,
    rooms,
    extras,
    note,
    lineIds: lines.map((line) => line.id),
    previewProductIds: [...new Set(selectMainLines(lines).map((line) => line.productId))].slice(
      0,
      PREVIEW_PRODUCT_COUNT,
    ),
    version: 1,
    saveId: `${id}-save`,
    searchTokens: buildQuoteSearchTokens({ number, clientName, clientCompany, siteName }),
    rootQuoteId,
    pdfUrl: null,
    orderId: null,
    orderedAt: null,
    ...INITIAL_LINK_FIELDS,
  };
  return { quote, lines };
}

/** Returns the ID of the quote's owner. */
export async function seedQuote(firestore, demoQuote, seededRecords) {
  const number = await firestore.runTransaction((transaction) =>
    allocateDocumentNumber(
      { firestore, transaction },
      { prefix: 'Q', instant: getRelativeInstant(-demoQuote.ageDays), timeZone: DEMO_TIME_ZONE },
    ),
  );
  const { quote, lines } = buildQuoteRecords({ ...demoQuote, number }, seededRecords);
  await writeDocuments(firestore, 'QuoteLine', lines);
  await writeDocuments(firestore, 'Quote', [quote]);
  if (quote.status !== 'draft') await freezeStoredQuote({ firestore }, quote.id);
  return quote.ownerId;
}

/** Saves the oldest quote first, so numbers follow creation dates. */
export async function seedQuotes({ firestore }, seededRecords) {
  const demoQuotes = DEMO_QUOTES.toSorted((first, second) => second.ageDays - first.ageDays);
  for (const [index, demoQuote] of demoQuotes.entries()) {
    await seedQuote(firestore, { ...demoQuote, id: `demo-quote-${index + 1}` }, seededRecords);
  }
}
