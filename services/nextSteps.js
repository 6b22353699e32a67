import { limit, orderBy, where } from 'firebase/firestore/lite';
import { addCalendarDays } from '../domain/common/calendarDates.js';
import { EXPIRY_WARNING_DAY_COUNT } from '../domain/quotes/quoteStatus.js';
import { getNextTaskFieldsByLeadId } from './leadTasks.js';
import { listPage, PAGE_SIZE } from './paging.js';
import { OPEN_QUOTE_FILTERS } from './quoteQueries.js';
import { filterByOwner, listRecords } from './records.js';

const MAX_LEAD_COUNT = 10;
const MAX_LEAD_PAGE_COUNT = 4;

function listOpenQuotes(firestore, { ownerId, currentDate }, ...filters) {
  const constraints = [
    ...filterByOwner(ownerId),
    ...OPEN_QUOTE_FILTERS,
    where('validUntil', '>=', currentDate),
    ...filters,
  ];
  return listRecords(firestore, 'Quote', ...constraints, orderBy('validUntil'), limit(PAGE_SIZE));
}

/** A query cannot select leads by their tasks, so the latest new leads are read a page at a time. */
async function listLeadsWithoutTask(firestore, ownerId) {
  const filters = [...filterByOwner(ownerId), where('status', '==', 'new')];
  const leads = [];
  let cursor = null;
  for (let pageIndex = 0; pageIndex < MAX_LEAD_PAGE_COUNT; pageIndex += 1) {
    const { items, nextCursor } = await listPage(firestore, {
      collectionName: 'Lead',
      filters,
      orderField: 'updatedAt',
      cursor,
    });
    const taskFields = await getNextTaskFieldsByLeadId(firestore, {
      ownerId,
      leadIds: items.map(({ id }) => id),
    });
    leads.push(...items.filter((lead) => !lead.isUnreadable && taskFields[lead.id].nextTask === null));
    if (nextCursor === null || leads.length >= MAX_LEAD_COUNT) break;
    cursor = nextCursor;
  }
  return leads.slice(0, MAX_LEAD_COUNT);
}

/** Returns { quotes, leads }: sent quotes about to expire, approved quotes with no order, and new leads with no open task. */
export async function getNextSteps(firestore, options) {
  const lastWarningDate = addCalendarDays(options.currentDate, EXPIRY_WARNING_DAY_COUNT);
  const [expiringQuotes, approvedQuotes, leads] = await Promise.all([
    listOpenQuotes(
      firestore,
      options,
      where('status', '==', 'sent'),
      where('validUntil', '<=', lastWarningDate),
    ),
    listOpenQuotes(firestore, options, where('status', '==', 'approved')),
    listLeadsWithoutTask(firestore, options.ownerId),
  ]);
  return { quotes: [...expiringQuotes, ...approvedQuotes], leads };
}
