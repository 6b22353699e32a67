import { HttpsError } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { getQuoteStatus } from '../../domain/quotes/quoteStatus.js';
import { getCompanySettings } from '../company/companySettings.js';
import { calculateUpdatedFigures, writeFigures } from '../figures/figureDocuments.js';
import { buildOrderEntry } from '../figures/figureEntries.js';
import { allocateDocumentNumber, COUNTER_TRANSACTION_OPTIONS } from '../numbers/allocateDocumentNumber.js';
import { assignQuoteNumber } from '../quotes/assignQuoteNumber.js';
import { verifyQuote } from '../quotes/verifyQuote.js';
import { findRecord, getQuote } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';
import { buildOrderDocument } from './buildOrderDocument.js';
import { ensureOrderPdf } from './exportOrderPdf.js';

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
  throw new HttpsError('failed-precondition', `Root Quote ${id} has confirmedOrderId ${confirmedOrderId}`, {
    userMessage: 'Another version of this quote already has an order. Cancel that order first.',
  });
}

async function writeOrder(context, { quoteId, instant, timeZone }) {
  const { firestore, transaction, caller } = context;
  const quote = await getQuote(context, quoteId);
  if (quote.orderId) return quote.orderId;
  requireApprovedQuote(quote, getCalendarDate(instant, timeZone));

  const rootQuote = quote.rootQuoteId ? await getQuote(context, quote.rootQuoteId) : quote;
  requireOwner(caller, 'Quote', rootQuote);
  requireNoConfirmedOrder(rootQuote);
  const { lines } = await verifyQuote(context, quote);
  const lead = await findRecord(context, 'Lead', quote.leadId);
  const order = buildOrderDocument({ quote, lines, lead, confirmedAt: instant, timeZone });
  const figures = await calculateUpdatedFigures(context, buildOrderEntry(order));
  const number = await allocateDocumentNumber(context, { prefix: 'SO', instant, timeZone });

  const orderReference = firestore.collection('Order').doc();
  const orderId = orderReference.id;
  const quotes = firestore.collection('Quote');
  transaction.create(orderReference, { ...order, number });
  writeFigures(context, figures);
  transaction.update(quotes.doc(quoteId), {
    status: 'ordered',
    orderId,
    orderedAt: instant,
    updatedAt: instant,
  });
  transaction.update(quotes.doc(rootQuote.id), { confirmedOrderId: orderId });
  transaction.update(firestore.collection('Lead').doc(lead.id), { status: 'won', updatedAt: instant });
  return orderId;
}

/** Returns the ID of the quote's order, confirming one at instant (a Date) if the quote has none. */
export async function confirmOrder(context, { quoteId, instant }) {
  const [quote, { timeZone }] = await Promise.all([getQuote(context, quoteId), getCompanySettings(context)]);
  requireOwner(context.caller, 'Quote', quote);
  if (!quote.number) await assignQuoteNumber(context, { quoteId });

  return context.firestore.runTransaction(
    (transaction) => writeOrder({ ...context, transaction }, { quoteId, instant, timeZone }),
    COUNTER_TRANSACTION_OPTIONS,
  );
}

export async function convertQuote(context, { quoteId }) {
  const orderId = await confirmOrder(context, { quoteId, instant: new Date() });
  // The order is committed, and exportOrderPdf generates a missing document, so a failure here is only logged.
  await ensureOrderPdf(context, orderId).catch(logWarning);
  return { orderId };
}
