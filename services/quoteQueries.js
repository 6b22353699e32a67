import { orderBy, where } from 'firebase/firestore/lite';
import { EXPIRABLE_STATUSES, QUOTE_STATUS_LABELS } from '../domain/quotes/quoteStatus.js';
import { searchPage } from './paging.js';
import { countRecords, filterByOwner, findRecord, listRecords } from './records.js';

/** Mirrors getQuoteStatus, so each quote is in exactly one tab. */
function buildStatusQuery(status, currentDate) {
  if (status === 'expired') {
    const filters = [where('status', 'in', EXPIRABLE_STATUSES), where('validUntil', '<', currentDate)];
    return { filters, orderField: 'validUntil', direction: 'desc' };
  }
  if (EXPIRABLE_STATUSES.includes(status)) {
    const filters = [where('status', '==', status), where('validUntil', '>=', currentDate)];
    return { filters, orderField: 'validUntil', direction: 'asc' };
  }
  return { filters: [where('status', '==', status)], orderField: 'updatedAt', direction: 'desc' };
}

const ANY_STATUS_QUERY = { filters: [], orderField: 'updatedAt' };

/** Reads the quotes in one status, or those of any status that match searchText. */
export function listQuotePage(firestore, { ownerId, status, currentDate, searchText = '', cursor }) {
  const statusQuery = status ? buildStatusQuery(status, currentDate) : ANY_STATUS_QUERY;
  const filters = [...filterByOwner(ownerId), ...statusQuery.filters];
  return searchPage(firestore, { ...statusQuery, collectionName: 'Quote', filters, searchText, cursor });
}

export async function countQuotesByStatus(firestore, { ownerId, currentDate }) {
  const countEntries = Object.keys(QUOTE_STATUS_LABELS).map(async (status) => {
    const { filters, orderField, direction } = buildStatusQuery(status, currentDate);
    // With the list's ordering, the count uses the list's index.
    const constraints = [...filterByOwner(ownerId), ...filters, orderBy(orderField, direction)];
    return [status, await countRecords(firestore, 'Quote', ...constraints)];
  });
  return Object.fromEntries(await Promise.all(countEntries));
}

/** Returns the quote with `lines` in order, or null. ownerId lets both reads run at once. */
export async function findQuoteWithLines(firestore, { quoteId, ownerId }) {
  const [quote, lines] = await Promise.all([
    findRecord(firestore, 'Quote', quoteId),
    listRecords(firestore, 'QuoteLine', ...filterByOwner(ownerId), where('quoteId', '==', quoteId)),
  ]);
  if (!quote) return null;
  return { ...quote, lines: quote.lineIds.flatMap((lineId) => lines.filter((line) => line.id === lineId)) };
}
