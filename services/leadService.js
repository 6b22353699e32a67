import { limit, serverTimestamp, where } from 'firebase/firestore/lite';
import { buildLeadSearchTokens, normalizeLeadSearchText } from '../domain/common/searchTokens.js';
import { listLeadRecordPage } from './leadRecords.js';
import { addRenameWrites } from './leadRenames.js';
import { searchPage } from './paging.js';
import { filterByOwner, getRecord, listRecords } from './records.js';

function buildLeadData(changes, baseLead) {
  return {
    ...changes,
    searchTokens: buildLeadSearchTokens({ ...baseLead, ...changes }),
    updatedAt: serverTimestamp(),
    ...(!baseLead && { createdAt: serverTimestamp() }),
  };
}

export function createLeadService({ auth, firestore, callBackend, saveDocument }) {
  async function addWrites(batch, changes, baseLead) {
    if (baseLead && 'name' in changes) await addRenameWrites(firestore, batch, baseLead, changes.name);
  }

  /** Returns the open tasks of up to 30 leads, the earliest first. */
  async function listOpenTasks(ownerId, leadIds) {
    if (leadIds.length === 0) return [];
    const filters = [...filterByOwner(ownerId), where('leadId', 'in', leadIds), where('done', '==', false)];
    const tasks = await listRecords(firestore, 'Task', ...filters);
    return tasks.sort((first, second) => first.dueAt - second.dueAt);
  }

  const addNextTask = (lead, openTasks) => ({
    ...lead,
    nextTask: openTasks.find((task) => task.leadId === lead.id) ?? null,
  });

  async function listLeads({ ownerId, status, searchText, includesNextTask, cursor }) {
    const page = await searchPage(firestore, {
      collectionName: 'Lead',
      filters: [...filterByOwner(ownerId), ...(status ? [where('status', '==', status)] : [])],
      orderField: 'updatedAt',
      searchText: normalizeLeadSearchText(searchText),
      cursor,
    });
    if (!includesNextTask) return page;
    const openTasks = await listOpenTasks(
      ownerId,
      page.items.map(({ id }) => id),
    );
    return { ...page, items: page.items.map((lead) => addNextTask(lead, openTasks)) };
  }

  async function getLead({ leadId, ownerId }) {
    const [lead, openTasks] = await Promise.all([
      getRecord(firestore, 'Lead', leadId),
      listOpenTasks(ownerId, [leadId]),
    ]);
    return addNextTask(lead, openTasks);
  }

  function listLeadsWithPhone(phone) {
    // Two, because one may be the lead that is being edited.
    return listRecords(
      firestore,
      'Lead',
      ...filterByOwner(auth.currentUser.uid),
      where('phone', '==', phone),
      limit(2),
    );
  }

  return {
    listLeads: (options) => callBackend(() => listLeads(options)),
    listLeadRecords: (options) => callBackend(() => listLeadRecordPage(firestore, options)),
    listLeadsWithPhone: (phone) => callBackend(() => listLeadsWithPhone(phone)),
    getLead: (leadKey) => callBackend(() => getLead(leadKey)),
    saveLead: ({ id, record, values }) =>
      saveDocument({ collectionName: 'Lead', id, record, values, buildData: buildLeadData, addWrites }),
  };
}
