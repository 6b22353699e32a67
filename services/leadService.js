import { doc, limit, serverTimestamp, setDoc, updateDoc, where, writeBatch } from 'firebase/firestore/lite';
import { buildLeadSearchTokens, normalizeLeadSearchText } from '../domain/common/searchTokens.js';
import { listLeadRecordPage } from './leadRecords.js';
import { addRenameWrites } from './leadRenames.js';
import { searchPage } from './paging.js';
import { filterByOwner, findRecord, getRecord, listRecords } from './records.js';
import { assertNotAborted } from './ServiceError.js';

export function createLeadService({ auth, firestore, callBackend }) {
  async function updateLead(storedLead, data, signal) {
    const batch = writeBatch(firestore).update(doc(firestore, 'Lead', storedLead.id), data);
    if (data.name !== storedLead.name) await addRenameWrites(firestore, batch, storedLead, data.name);
    assertNotAborted(signal);
    return batch.commit();
  }

  /** Creates or updates, so a retry after a lost response leaves one lead. */
  async function writeLead({ id, ...fields }, signal) {
    const data = { ...fields, searchTokens: buildLeadSearchTokens(fields), updatedAt: serverTimestamp() };
    const storedLead = await findRecord(firestore, 'Lead', id);
    if (storedLead) return updateLead(storedLead, data, signal);
    assertNotAborted(signal);
    const creationFields = { ownerId: auth.currentUser.uid, createdAt: serverTimestamp() };
    return setDoc(doc(firestore, 'Lead', id), { ...data, ...creationFields });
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

  function writeStatus({ leadId, status }) {
    return updateDoc(doc(firestore, 'Lead', leadId), { status, updatedAt: serverTimestamp() });
  }

  return {
    listLeads: (options) => callBackend(() => listLeads(options)),
    listLeadRecords: (options) => callBackend(() => listLeadRecordPage(firestore, options)),
    listLeadsWithPhone: (phone) => callBackend(() => listLeadsWithPhone(phone)),
    getLead: (leadKey) => callBackend(() => getLead(leadKey)),
    saveLead: (lead) => callBackend(({ signal }) => writeLead(lead, signal)),
    changeStatus: (change) => callBackend(() => writeStatus(change)),
  };
}
