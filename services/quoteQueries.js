import { orderBy, where } from 'firebase/firestore/lite';
import { calculateQuoteTotals } from '../domain/quotes/pricing.js';
import { EXPIRABLE_STATUSES, QUOTE_STATUS_LABELS } from '../domain/quotes/quoteStatus.js';
import { searchPage } from './paging.js';
import { countRecords, filterByOwner, findRecord, listRecords } from './records.js';
import { ServiceError } from './ServiceError.js';

/** Mirrors isQuoteOpen. */
export const OPEN_QUOTE_FILTERS = [where('supersededBy', '==', null), where('confirmedOrderId', '==', null)];

export function getStatusOrder(status) {
  if (status === 'expired') return { orderField: 'validUntil', direction: 'desc' };
  if (EXPIRABLE_STATUSES.includes(status)) return { orderField: 'validUntil', direction: 'asc' };
  return { orderField: 'updatedAt', direction: 'desc' };
}

/** Mirrors getQuoteStatus, so each quote is in exactly one tab. */
function listStatusFilters(status, currentDate) {
  if (status === 'expired') {
    return [where('status', 'in', EXPIRABLE_STATUSES), where('validUntil', '<', currentDate)];
  }
  if (!EXPIRABLE_STATUSES.includes(status)) return [where('status', '==', status)];
  return [where('status', '==', status), where('validUntil', '>=', currentDate)];
}

function buildStatusQuery(status, currentDate) {
  return { filters: listStatusFilters(status, currentDate), ...getStatusOrder(status) };
}

const ANY_STATUS_QUERY = { filters: [], orderField: 'updatedAt' };

/** Reads the quotes in one status, or those of any status that match searchText. */
export function listQuotePage(firestore, { ownerId, status, currentDate, searchText = '', cursor }) {
  const statusQuery = status ? buildStatusQuery(status, currentDate) : ANY_STATUS_QUERY;
  const filters = [...filterByOwner(ownerId), ...statusQuery.filters];
  return searchPage(firestore, { ...statusQuery, collectionName: 'Quote', filters, searchText, cursor });
}

/** Returns a count for each status, and awaitingReply: the sent quotes for which isQuoteOpen holds. */
export async function countQuotesByStatus(firestore, { ownerId, currentDate }) {
  function countQuotes(status, ...extraFilters) {
    const { filters, orderField, direction } = buildStatusQuery(status, currentDate);
    // With the list's ordering, the count uses the list's index.
    const constraints = [
      ...filterByOwner(ownerId),
      ...filters,
      ...extraFilters,
      orderBy(orderField, direction),
    ];
    return countRecords(firestore, 'Quote', ...constraints);
  }

  const [awaitingReply, ...countEntries] = await Promise.all([
    countQuotes('sent', ...OPEN_QUOTE_FILTERS),
    ...Object.keys(QUOTE_STATUS_LABELS).map(async (status) => [status, await countQuotes(status)]),
  ]);
  return { ...Object.fromEntries(countEntries), awaitingReply };
}

async function findQuoteDocuments(firestore, { quoteId, ownerId }) {
  const [quote, snapshot, storedLines] = await Promise.all([
    findRecord(firestore, 'Quote', quoteId),
    findRecord(firestore, 'QuoteSnapshot', quoteId),
    listRecords(firestore, 'QuoteLine', ...filterByOwner(ownerId), where('quoteId', '==', quoteId)),
  ]);
  if (!quote) return null;
  const lines =
    snapshot?.lines ?? quote.lineIds.flatMap((lineId) => storedLines.filter(({ id }) => id === lineId));
  return { ...quote, lines };
}

const hasAllLines = (quote) => quote.lines.length === quote.lineIds.length;

/**
 * Returns the quote with `lines` in order, or null. The lines of a sent quote carry their frozen `product`.
 * ownerId lets the reads run at once. A save can commit between them, so they are repeated if they disagree.
 */
export async function findQuoteWithLines(firestore, quoteKey) {
  const quote = await findQuoteDocuments(firestore, quoteKey);
  if (!quote || (hasAllLines(quote) && calculateQuoteTotals(quote).subtotal === quote.subtotal)) return quote;

  const rereadQuote = await findQuoteDocuments(firestore, quoteKey);
  if (!rereadQuote || hasAllLines(rereadQuote)) return rereadQuote;
  throw new ServiceError('unreadable', `Quote ${quote.id} has lineIds without a valid QuoteLine`);
}
