import { getQuote } from '../../functions/records.js';
import { captureQuoteSnapshot } from '../../migrations/quoteChains.js';

/** Writes the QuoteSnapshot of a quote that was seeded in a status after draft. It verifies nothing. */
export async function freezeStoredQuote({ firestore }, quoteId) {
  const snapshot = await captureQuoteSnapshot({ firestore }, await getQuote({ firestore }, quoteId));
  await firestore.collection('QuoteSnapshot').doc(quoteId).set(snapshot);
}
