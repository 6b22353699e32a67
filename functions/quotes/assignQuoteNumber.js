import { buildQuoteSearchTokens } from '../../domain/searchTokens.js';
import { loadCompanySettings } from '../company/loadCompanySettings.js';
import { allocateDocumentNumber } from '../numbers/allocateDocumentNumber.js';
import { loadQuote, requireQuoteOwner } from './quoteAccess.js';

// Every quote contends for one counter, so the default of 5 attempts can run out in a burst.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/** Returns the quote's number, assigning one if needed. version is unchanged, so an open editor can still save. */
export function ensureQuoteNumber({ firestore }, quoteId, timeZone) {
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const quote = await loadQuote(context, quoteId);
    if (quote.number) return quote.number;

    const number = await allocateDocumentNumber(context, { prefix: 'Q', instant: Date.now(), timeZone });
    const searchTokens = buildQuoteSearchTokens({ ...quote, number });
    transaction.update(firestore.collection('Quote').doc(quoteId), { number, searchTokens });
    return number;
  }, TRANSACTION_OPTIONS);
}

export async function assignQuoteNumber(context, { quoteId }) {
  const [quote, company] = await Promise.all([loadQuote(context, quoteId), loadCompanySettings(context)]);
  requireQuoteOwner(context.caller, quote);
  return { number: await ensureQuoteNumber(context, quoteId, company.timeZone) };
}
