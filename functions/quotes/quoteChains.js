import { getRootQuoteId } from '../../domain/quotes/quoteChains.js';
import { getQuote, listRecords } from '../records.js';

/** Returns the root quote and its revisions. Reads in context.transaction. */
async function listChainQuotes(context, rootQuoteId) {
  const revisionQuery = context.firestore.collection('Quote').where('rootQuoteId', '==', rootQuoteId);
  const [rootQuote, revisions] = await Promise.all([
    getQuote(context, rootQuoteId),
    listRecords(context, revisionQuery),
  ]);
  return [rootQuote, ...revisions];
}

/** Returns the quotes that are not drafts, in the order in which they were sent. */
export function selectSentVersions(quotes) {
  return quotes
    .filter((quote) => quote.status !== 'draft')
    .sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
}

/** Returns the sent versions of the chain of quote, the newest last. Reads in context.transaction. */
export async function listSentVersions(context, quote) {
  // Only a sent quote can be revised.
  if (quote.status === 'draft' && quote.rootQuoteId === null) return [];
  return selectSentVersions(await listChainQuotes(context, getRootQuoteId(quote)));
}

/** Returns the supersedes field of a quote that follows earlierVersions. */
export function buildSupersedesLink(earlierVersions) {
  const previousVersion = earlierVersions.at(-1);
  return previousVersion ? { id: previousVersion.id, number: previousVersion.number } : null;
}

/** Returns the supersededBy field of each version that was sent before the given one. */
export function buildSupersededByLink({ id, number, total, amountPayable, currency }) {
  return { id, number, total, amountPayable, currency };
}

/** Writes chainFields to each of sentVersions, and quoteFields also to the one with quoteId. */
export function updateSentVersions(
  { firestore, transaction },
  sentVersions,
  { chainFields, quoteId, quoteFields },
) {
  for (const { id, version } of sentVersions) {
    const fields = id === quoteId ? { ...chainFields, ...quoteFields } : chainFields;
    transaction.update(firestore.collection('Quote').doc(id), { ...fields, version: version + 1 });
  }
}
