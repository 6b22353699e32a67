import { where } from 'firebase/firestore/lite';
import { EXPIRABLE_STATUSES } from '../domain/quoteStatus.js';
import { fetchPage } from './paging.js';
import { filterByOwner, findRecord, listRecords } from './records.js';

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

export function readQuotePage(firestore, { ownerId, status, currentDate, cursor }) {
  const { filters, ...ordering } = buildStatusQuery(status, currentDate);
  return fetchPage(firestore, {
    collectionName: 'Quote',
    filters: [...filterByOwner(ownerId), ...filters],
    ...ordering,
    cursor,
  });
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
