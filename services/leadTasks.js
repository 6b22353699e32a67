import { where } from 'firebase/firestore/lite';
import { buildNextTaskFields } from '../domain/crm/nextTasks.js';
import { listPage } from './paging.js';
import { filterByOwner } from './records.js';

const TASK_COUNT_PER_LEAD = 3;

/** Reads a page of a lead's tasks: the open ones, the earliest first, then the completed ones, the latest first. */
export async function listLeadTaskPage(firestore, leadFilters, cursor) {
  async function listSection(done) {
    const { items, nextCursor } = await listPage(firestore, {
      collectionName: 'Task',
      filters: [...leadFilters, where('done', '==', done)],
      orderField: 'dueAt',
      direction: done ? 'desc' : 'asc',
      cursor: cursor?.done === done ? cursor : null,
    });
    return { items, nextCursor: nextCursor && { ...nextCursor, done } };
  }

  if (cursor?.done) return listSection(true);
  const [openPage, donePage] = await Promise.all([listSection(false), listSection(true)]);
  return openPage.nextCursor ? openPage : { ...donePage, items: [...openPage.items, ...donePage.items] };
}

/**
 * Returns buildNextTaskFields' result for each of up to 30 leadIds, keyed by ID. A further query is needed only
 * if some leads' tasks fill the page before another lead's first task.
 */
export async function getNextTaskFieldsByLeadId(firestore, { ownerId, leadIds }) {
  if (leadIds.length === 0) return {};
  const { items: tasks, nextCursor } = await listPage(firestore, {
    collectionName: 'Task',
    filters: [...filterByOwner(ownerId), where('leadId', 'in', leadIds), where('done', '==', false)],
    orderField: 'dueAt',
    direction: 'asc',
    pageSize: leadIds.length * TASK_COUNT_PER_LEAD,
  });
  const isPageFull = nextCursor !== null;
  const buildFields = (leadId) =>
    buildNextTaskFields(
      tasks.filter((task) => task.leadId === leadId),
      isPageFull,
    );
  const fieldsByLeadId = Object.fromEntries(leadIds.map((leadId) => [leadId, buildFields(leadId)]));

  const remainingIds = leadIds.filter((leadId) => fieldsByLeadId[leadId].nextTask === null);
  if (!isPageFull || remainingIds.length === leadIds.length) return fieldsByLeadId;
  return {
    ...fieldsByLeadId,
    ...(await getNextTaskFieldsByLeadId(firestore, { ownerId, leadIds: remainingIds })),
  };
}
