import isEqual from 'fast-deep-equal';
import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { PREVIEW_PRODUCT_COUNT } from '../domain/common/limits.js';
import { calculateLineTotals, calculateQuoteTotals } from '../domain/quotes/pricing.js';
import { buildQuoteSearchTokens } from '../domain/common/searchTokens.js';

const STATUS_TIMESTAMP_FIELDS = { sent: 'sentAt', approved: 'approvedAt', rejected: 'rejectedAt' };

function buildEditableFields(draft, savedQuote, saveId) {
  const { leadId, clientName, siteName, priceListId, currency, validUntil, discountPct, lines } = draft;
  const { subtotal, total } = calculateQuoteTotals(draft);

  return {
    leadId,
    clientName,
    siteName,
    priceListId,
    currency,
    validUntil,
    discountPct,
    subtotal,
    total,
    lineIds: lines.map((line) => line.id),
    previewProductIds: [...new Set(lines.map((line) => line.productId))].slice(0, PREVIEW_PRODUCT_COUNT),
    searchTokens: buildQuoteSearchTokens({ number: savedQuote?.number, clientName, siteName }),
    version: (savedQuote?.version ?? 0) + 1,
    saveId,
  };
}

function buildCreationFields({ ownerId, rootQuoteId, taxLabel, taxRatePct }) {
  return {
    ownerId,
    rootQuoteId,
    taxLabel,
    taxRatePct,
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
}

function addLineWrites(firestore, batch, draft, savedLines) {
  for (const line of draft.lines) {
    const isUnchanged = savedLines.some((savedLine) => isEqual(savedLine, line));
    if (isUnchanged) continue;
    const { id, ...fields } = line;
    const data = { ...fields, ...calculateLineTotals(line), quoteId: draft.id, ownerId: draft.ownerId };
    batch.set(doc(firestore, 'QuoteLine', id), data);
  }
  for (const { id } of savedLines) {
    if (!draft.lines.some((line) => line.id === id)) batch.delete(doc(firestore, 'QuoteLine', id));
  }
}

/** Writes draft and its changed lines in one batch, over savedQuote (null if new). Returns the saved quote. */
export async function commitDraft(firestore, { draft, savedQuote, saveId }) {
  const batch = writeBatch(firestore);
  const quoteReference = doc(firestore, 'Quote', draft.id);
  const editableFields = buildEditableFields(draft, savedQuote, saveId);
  const creationFields = buildCreationFields(draft);
  const data = { ...editableFields, updatedAt: serverTimestamp() };

  if (savedQuote) batch.update(quoteReference, data);
  else batch.set(quoteReference, { ...creationFields, ...data, createdAt: serverTimestamp() });
  addLineWrites(firestore, batch, draft, savedQuote?.lines ?? []);
  await batch.commit();

  return { ...creationFields, ...savedQuote, ...editableFields, id: draft.id, lines: draft.lines };
}

/** statusFields are status and, for a rejection, rejectionReason. */
export function commitStatus(firestore, quoteId, statusFields) {
  return updateDoc(doc(firestore, 'Quote', quoteId), {
    ...statusFields,
    [STATUS_TIMESTAMP_FIELDS[statusFields.status]]: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
}

export function commitDeletion(firestore, quote) {
  const batch = writeBatch(firestore).delete(doc(firestore, 'Quote', quote.id));
  for (const line of quote.lines) batch.delete(doc(firestore, 'QuoteLine', line.id));
  return batch.commit();
}
