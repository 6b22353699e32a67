// The Firestore data of a quote's writes.
import isEqual from 'fast-deep-equal';
import { deleteField, doc, FieldPath, serverTimestamp } from 'firebase/firestore/lite';
import { omitFields, pickFields } from '../domain/common/changes.js';
import { generateId } from '../domain/common/ids.js';
import { PREVIEW_PRODUCT_COUNT } from '../domain/common/limits.js';
import { buildQuoteSearchTokens } from '../domain/common/searchTokens.js';
import { calculateLineTotals, calculateQuoteTotals, selectMainLines } from '../domain/quotes/pricing.js';
import { getRootQuoteId, INITIAL_LINK_FIELDS, isQuoteOpen } from '../domain/quotes/quoteChains.js';
import { DRAFT_FIELD_NAMES } from '../domain/quotes/quoteDrafts.js';

const STATUS_TIMESTAMP_FIELDS = { approved: 'approvedAt', rejected: 'rejectedAt' };

const INITIAL_FIELDS = {
  ...INITIAL_LINK_FIELDS,
  status: 'draft',
  number: null,
  pdfUrl: null,
  orderId: null,
  sentAt: null,
  approvedAt: null,
  rejectedAt: null,
  rejectionReason: null,
  orderedAt: null,
};

/**
 * Returns the values of one save. Every save changes saveId, so two devices' saves always conflict:
 * merging them would store a total that neither user has seen.
 */
export function buildDraftValues(draft) {
  const lineKey = { quoteId: draft.id, ownerId: draft.ownerId };
  return {
    ...pickFields(draft, DRAFT_FIELD_NAMES),
    rootQuoteId: draft.rootQuoteId,
    rooms: draft.rooms,
    extras: draft.extras,
    lines: draft.lines.map((line) => ({ ...line, ...calculateLineTotals(line), ...lineKey })),
    saveId: generateId(),
  };
}

/** Returns the Quote data that applies changes to baseQuote, which is null for a new quote. */
export function buildDraftData(changes, baseQuote) {
  const quote = { ...baseQuote, ...changes };
  const { subtotal, total, amountPayable } = calculateQuoteTotals(quote);
  const productIds = new Set(selectMainLines(quote.lines).map((line) => line.productId));
  const hasNameChange = ['clientName', 'clientCompany', 'siteName'].some((fieldName) => fieldName in changes);

  return {
    ...(!baseQuote && { ...INITIAL_FIELDS, createdAt: serverTimestamp() }),
    ...omitFields(changes, ['lines']),
    ...(hasNameChange && { searchTokens: buildQuoteSearchTokens(quote) }),
    subtotal,
    total,
    amountPayable,
    lineIds: quote.lines.map((line) => line.id),
    previewProductIds: [...productIds].slice(0, PREVIEW_PRODUCT_COUNT),
    updatedAt: serverTimestamp(),
  };
}

/** Adds the writes that turn baseLines into lines. */
export function addLineWrites(firestore, batch, { lines, baseLines }) {
  for (const line of lines) {
    if (baseLines.some((baseLine) => isEqual(baseLine, line))) continue;
    batch.set(doc(firestore, 'QuoteLine', line.id), omitFields(line, ['id']));
  }
  for (const { id } of baseLines) {
    if (!lines.some((line) => line.id === id)) batch.delete(doc(firestore, 'QuoteLine', id));
  }
}

/** changes are status and, for a rejection, rejectionReason. */
export function buildStatusData(changes) {
  return {
    ...changes,
    [STATUS_TIMESTAMP_FIELDS[changes.status]]: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
}

/** Adds the write that removes a rejected quote from its lead's openQuotes. */
export function addStatusWrites(firestore, batch, { changes, baseQuote }) {
  if (changes.status !== 'rejected' || !isQuoteOpen(baseQuote)) return;
  const entryPath = new FieldPath('openQuotes', getRootQuoteId(baseQuote));
  batch.update(doc(firestore, 'Lead', baseQuote.leadId), entryPath, deleteField());
}
