import { HttpsError } from 'firebase-functions/https';
import { readRecord } from '../readRecords.js';

export async function loadQuote(context, quoteId) {
  const quote = await readRecord(context, 'Quote', quoteId);
  if (!quote) {
    throw new HttpsError('not-found', `Quote ${quoteId} does not exist`, {
      userMessage: "This quotation wasn't found. Save it and try again.",
    });
  }
  return quote;
}

export function requireQuoteOwner(caller, quote) {
  if (quote.ownerId !== caller.id) {
    throw new HttpsError('permission-denied', `User ${caller.id} does not own Quote ${quote.id}`, {
      userMessage: 'This quotation belongs to someone else.',
    });
  }
}
