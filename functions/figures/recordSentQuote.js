import { getCompanySettings } from '../company/companySettings.js';
import { findRecord } from '../records.js';
import { buildSentQuotes } from './buildSentQuotes.js';
import { calculateUpdatedFigures, writeFigures } from './figureDocuments.js';
import { buildSentQuoteEntry } from './figureEntries.js';

/** Adds the quote that was sent at sentAt (a Timestamp) to the figures, unless it has a SentQuote document. */
export function countSentQuote({ firestore }, { quoteId, sentAt }) {
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    if (await findRecord(context, 'SentQuote', quoteId)) return;

    // The quote and its lead are read outside the transaction, so no lock delays their owner's next write.
    const quote = await findRecord({ firestore }, 'Quote', quoteId);
    // An event can be redelivered after the database was restored to an earlier state.
    if (!quote?.sentAt?.isEqual(sentAt)) return;

    const companySettings = await getCompanySettings({ firestore });
    const [{ id, ...sentQuote }] = await buildSentQuotes({ firestore }, [quote], companySettings);
    writeFigures(
      context,
      await calculateUpdatedFigures(context, buildSentQuoteEntry(sentQuote, companySettings)),
    );
    transaction.create(firestore.collection('SentQuote').doc(id), sentQuote);
  });
}

/**
 * Handles every Quote update, and reads nothing unless a root quote was sent. The rules allow a revision only
 * after its root was sent, so ignoring revisions counts each chain once.
 */
export async function recordSentQuote(services, { before, after }) {
  const isSendEvent = before.get('status') === 'draft' && after.get('status') === 'sent';
  if (!isSendEvent || after.get('rootQuoteId')) return;
  await countSentQuote(services, { quoteId: after.id, sentAt: after.get('sentAt') });
}
