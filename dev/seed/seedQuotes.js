import { addHours } from 'date-fns/addHours';
import { PREVIEW_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { findUnitPrice } from '../../domain/catalogue/priceLists.js';
import { calculateLineTotals, calculateQuoteTotals, DEFAULT_WASTE_PCT } from '../../domain/quotes/pricing.js';
import { INITIAL_LINK_FIELDS } from '../../domain/quotes/quoteChains.js';
import { buildQuoteSearchTokens } from '../../domain/common/searchTokens.js';
import { allocateDocumentNumber } from '../../functions/numbers/allocateDocumentNumber.js';
import { DEMO_QUOTES } from './demoQuotes.js';
import { freezeStoredQuote } from './freezeStoredQuote.js';
import { DEMO_TIME_ZONE, getRelativeDate, getRelativeInstant } from './relativeDates.js';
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

function buildQuoteLine(fields, product, priceList) {
  const line = {
    unitPrice: findUnitPrice(priceList, product.id),
    previousUnitPrice: null,
    ...fields,
    priceListId: priceList.id,
    measurement: { unit: 'm2', area: fields.areaM2, surfaces: [] },
    wastePct: DEFAULT_WASTE_PCT,
    boxCoverageM2: product.boxCoverageM2,
    piecesPerBox: product.piecesPerBox,
  };
  return { ...line, ...calculateLineTotals(line) };
}

/** Returns { quote, lines } for a demoQuote that has a number. */
export function buildQuoteRecords(demoQuote, { leads, products, priceLists }) {
  const { id, number, leadId, siteName, priceListId, discountPct = '0', rootQuoteId = null } = demoQuote;
  const { ownerId, name: clientName } = getDemoRecord(leads, leadId);
  const priceList = getDemoRecord(priceLists, priceListId);
  const lines = demoQuote.lines.map((line, index) =>
    buildQuoteLine(
      { ...line, id: `${id}-line-${index + 1}`, quoteId: id, ownerId },
      getDemoRecord(products, line.productId),
      priceList,
    ),
  );
  const { subtotal, total } = calculateQuoteTotals({ lines, discountPct });
  const createdAt = getRelativeInstant(-demoQuote.ageDays);

  const quote = {
    id,
    ...buildStatusFields(demoQuote, createdAt),
    ownerId,
    number,
    leadId,
    clientName,
    siteName,
    priceListId,
    currency: priceList.currency,
    validUntil: getRelativeDate(demoQuote.remainingDays),
    discountPct,
    subtotal,
    total,
    taxLabel: null,
    taxRatePct: null,
    lineIds: lines.map((line) => line.id),
    previewProductIds: [...new Set(lines.map((line) => line.productId))].slice(0, PREVIEW_PRODUCT_COUNT),
    version: 1,
    saveId: `${id}-save`,
    searchTokens: buildQuoteSearchTokens({ number, clientName, siteName }),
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
