import { HttpsError } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { buildDerivedOrderFields } from '../../domain/orders/orderFields.js';
import { getQuoteStatus } from '../../domain/quotes/quoteStatus.js';
import { getCompanySettings } from '../company/companySettings.js';
import { calculateUpdatedFigures, writeFigures } from '../figures/figureDocuments.js';
import { buildOrderEntry } from '../figures/figureEntries.js';
import { allocateDocumentNumber, COUNTER_TRANSACTION_OPTIONS } from '../numbers/allocateDocumentNumber.js';
import { writeOpenQuote } from '../pipeline/pipelineFields.js';
import { listSentVersions, updateSentVersions } from '../quotes/quoteChains.js';
import { getQuoteSnapshot } from '../quotes/quoteSnapshots.js';
import { verifyFigures } from '../quotes/verifyQuote.js';
import { findRecord, getOrder, getQuote, serializeRecord } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { requireVersion } from '../requests/versions.js';
import { buildOrderDocument } from './buildOrderDocument.js';
import { ensureOrderPdf } from './exportOrderPdf.js';
import { verifyOrderChanges } from './orderChanges.js';

function requireApprovedQuote(quote, currentDate) {
  const status = getQuoteStatus(quote, currentDate);
  if (status === 'approved') return;
  throw new HttpsError('failed-precondition', `Quote ${quote.id} has status ${status}, expected approved`, {
    userMessage:
      status === 'expired'
        ? 'This quote has expired. Revise it to use current prices.'
        : 'Only an approved quote can be converted to an order.',
  });
}

function requireNoConfirmedOrder({ id, confirmedOrderId }) {
  if (!confirmedOrderId) return;
  throw new HttpsError('failed-precondition', `Quote ${id} has confirmedOrderId ${confirmedOrderId}`, {
    userMessage: 'Another version of this quote already has an order. Cancel that order first.',
  });
}

function markLeadWon({ firestore, transaction }, lead, instant) {
  // Also for a lead that is already won, so that a delayed status change cannot undo this one.
  const version = lead.version + 1;
  transaction.update(firestore.collection('Lead').doc(lead.id), {
    status: 'won',
    lossReason: null,
    lostAt: null,
    version,
    updatedAt: instant,
  });
}

function buildEnteredFields({ details, advance, signature }, instant) {
  return {
    ...details,
    ...(advance && { payments: [advance] }),
    ...(signature && { signedBy: signature.name, signedAt: instant }),
  };
}

/** The strokes are a separate document, so that no list downloads them. */
function writeSignature({ firestore, transaction }, orderId, { ownerId, strokes }) {
  transaction.create(firestore.collection('OrderSignature').doc(orderId), { ownerId, strokes });
}

/** Returns the ID of the new order. Reads and writes in context.transaction. */
async function createOrder(context, { quote, company, instant, input }) {
  const { lines } = await getQuoteSnapshot(context, quote.id);
  // A quote from format 1 was sent without verification.
  verifyFigures(quote, lines);
  const [lead, sentVersions] = await Promise.all([
    findRecord(context, 'Lead', quote.leadId),
    listSentVersions(context, quote),
  ]);
  const order = buildOrderDocument({ quote, lines, lead, company, confirmedAt: instant });
  const enteredFields = buildEnteredFields(input, instant);
  verifyOrderChanges(order, enteredFields, { company, instant });
  const figures = await calculateUpdatedFigures(context, buildOrderEntry(order));
  const number = await allocateDocumentNumber(context, { prefix: 'SO', instant, timeZone: company.timeZone });

  const orderReference = context.firestore.collection('Order').doc();
  const orderId = orderReference.id;
  const fields = { ...order, ...enteredFields, number };
  context.transaction.create(orderReference, { ...fields, ...buildDerivedOrderFields(fields) });
  if (input.signature) writeSignature(context, orderId, { ...input.signature, ownerId: order.ownerId });
  writeFigures(context, figures);
  updateSentVersions(context, sentVersions, {
    chainFields: { confirmedOrderId: orderId, confirmedOrderNumber: number },
    quoteId: quote.id,
    quoteFields: { status: 'ordered', orderId, orderedAt: instant, updatedAt: instant },
  });
  markLeadWon(context, lead, instant);
  writeOpenQuote(context, { ...sentVersions.at(-1), confirmedOrderId: orderId });
  return orderId;
}

/** Returns the ID of the quote's order, confirming one at instant (a Date) if the quote has none. */
export async function confirmOrder({ firestore, caller }, { quoteId, expectedVersion, instant, ...input }) {
  const company = await getCompanySettings({ firestore });

  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const quote = await getQuote(context, quoteId);
    requireOwner(caller, 'Quote', quote);
    if (quote.orderId) return quote.orderId;
    requireApprovedQuote(quote, getCalendarDate(instant, company.timeZone));
    requireNoConfirmedOrder(quote);
    requireVersion('Quote', quote, expectedVersion);
    return createOrder(context, { quote, company, instant, input });
  }, COUNTER_TRANSACTION_OPTIONS);
}

export async function convertQuote(context, input) {
  const orderId = await confirmOrder(context, { ...input, instant: new Date() });
  // The order is committed, and exportOrderPdf generates a missing document, so a failure here is only logged.
  await ensureOrderPdf(context, orderId).catch(logWarning);
  return { orderId, order: serializeRecord(await getOrder(context, orderId)) };
}
