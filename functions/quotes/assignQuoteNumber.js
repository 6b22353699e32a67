import { buildQuoteSearchTokens } from '../../domain/common/searchTokens.js';
import { getCompanySettings } from '../company/companySettings.js';
import { allocateDocumentNumber, COUNTER_TRANSACTION_OPTIONS } from '../numbers/allocateDocumentNumber.js';
import { getQuote } from '../records.js';
import { requireOwner } from '../requests/requireOwner.js';

/** Returns the quote's number, assigning one if needed. version is unchanged, so an open editor can still save. */
export function ensureQuoteNumber({ firestore }, quoteId, timeZone) {
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const quote = await getQuote(context, quoteId);
    const number =
      quote.number ?? (await allocateDocumentNumber(context, { prefix: 'Q', instant: Date.now(), timeZone }));
    const searchTokens = buildQuoteSearchTokens({ ...quote, number });
    // An editor that opened before the number was assigned saves searchTokens without it.
    const isUpToDate = quote.number && searchTokens.every((token) => quote.searchTokens.includes(token));
    if (!isUpToDate) transaction.update(firestore.collection('Quote').doc(quoteId), { number, searchTokens });
    return number;
  }, COUNTER_TRANSACTION_OPTIONS);
}

export async function assignQuoteNumber(context, { quoteId }) {
  const [quote, company] = await Promise.all([getQuote(context, quoteId), getCompanySettings(context)]);
  requireOwner(context.caller, 'Quote', quote);
  return { number: await ensureQuoteNumber(context, quoteId, company.timeZone) };
}
