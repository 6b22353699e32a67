// Applies the result of a quote's write to the cached lists, counts and records. Search results are read again.
import { omitFields } from '../domain/common/changes.js';
import { isQuoteOpen } from '../domain/quotes/quoteChains.js';
import { getQuoteStatus } from '../domain/quotes/quoteStatus.js';
import { getStatusOrder } from '../services/quoteQueries.js';
import { api } from './api.js';
import { insertPageItem, removePageItem, updateCachedQueries } from './cacheUpdates.js';

export const QUOTE_SEARCH_TAG = { type: 'Quote', id: 'search' };

function createComparator({ orderField, direction }) {
  const sign = direction === 'asc' ? 1 : -1;
  return (first, second) => (first[orderField] < second[orderField] ? -sign : sign);
}

/** A cached count can predate the quote, so it stops at zero. */
function adjustCounts(quote, delta) {
  return updateCachedQueries('countQuotes', (counts, { ownerId, currentDate }) => {
    if (!matchesOwner(quote, ownerId)) return;
    const status = getQuoteStatus(quote, currentDate);
    counts[status] = Math.max(0, counts[status] + delta);
    if (status === 'sent' && isQuoteOpen(quote)) {
      counts.awaitingReply = Math.max(0, counts.awaitingReply + delta);
    }
  });
}

/** A null ownerId selects everyone's quotes. */
function matchesOwner(quote, ownerId) {
  return ownerId === null || ownerId === quote.ownerId;
}

function insertIntoLists(quote, dispatch) {
  dispatch(
    updateCachedQueries('listQuotes', (data, { ownerId, status, currentDate }) => {
      if (!matchesOwner(quote, ownerId) || status !== getQuoteStatus(quote, currentDate)) return;
      insertPageItem(data, quote, createComparator(getStatusOrder(status)));
    }),
  );
  dispatch(
    updateCachedQueries('listLeadRecords', (data, { collectionName, leadId }) => {
      if (collectionName === 'Quote' && leadId === quote.leadId) insertPageItem(data, quote);
    }),
  );
  dispatch(adjustCounts(quote, 1));
}

function removeFromLists(quote, dispatch) {
  dispatch(
    updateCachedQueries('listQuotes', (data, { status }) => {
      if (status) removePageItem(data, quote.id);
    }),
  );
  dispatch(updateCachedQueries('listLeadRecords', (data) => removePageItem(data, quote.id)));
  dispatch(adjustCounts(quote, -1));
}

export function removeCachedQuote(quote, dispatch) {
  removeFromLists(quote, dispatch);
  dispatch(api.util.invalidateTags([QUOTE_SEARCH_TAG]));
}

/** previousQuote is the version that the write was based on, or null for a new quote. */
export function replaceCachedQuote(quote, previousQuote, dispatch) {
  // Another write came between the two versions, and the cached counts may or may not include it.
  const hasSkippedVersion = quote.version !== (previousQuote?.version ?? 0) + 1;
  if (previousQuote) removeFromLists(previousQuote, dispatch);
  insertIntoLists(omitFields(quote, ['lines']), dispatch);
  dispatch(
    updateCachedQueries('getQuote', (cachedQuote) => {
      if (cachedQuote.id === quote.id) Object.assign(cachedQuote, quote);
    }),
  );
  dispatch(api.util.invalidateTags([hasSkippedVersion ? 'Quote' : QUOTE_SEARCH_TAG]));
}
