import { limit, serverTimestamp, where } from 'firebase/firestore/lite';
import { splitIntoChunks } from '../domain/common/arrays.js';
import { buildLeadSearchTokens, normalizeLeadSearchText } from '../domain/common/searchTokens.js';
import { isQuoteOpen } from '../domain/quotes/quoteChains.js';
import { getQuoteStatus } from '../domain/quotes/quoteStatus.js';
import { listActivityAttachmentPage, listLeadRecordPage } from './leadRecords.js';
import { addRenameWrites } from './leadRenames.js';
import { getNextTaskFieldsByLeadId } from './leadTasks.js';
import { searchPage } from './paging.js';
import { filterByOwner, getRecord, listRecords } from './records.js';

const CONCURRENT_TASK_WRITE_COUNT = 10;

function buildLossFields(lead, baseLead) {
  if (lead.status !== 'lost') return { lossReason: null, lostAt: null };
  return baseLead?.status === 'lost'
    ? {}
    : { lossReason: lead.lossReason ?? null, lostAt: serverTimestamp() };
}

function buildLeadData(changes, baseLead) {
  const lead = { ...baseLead, ...changes };
  return {
    ...changes,
    ...buildLossFields(lead, baseLead),
    searchTokens: buildLeadSearchTokens(lead),
    updatedAt: serverTimestamp(),
    ...(!baseLead && { createdAt: serverTimestamp(), lastContactAt: null, openQuotes: {} }),
  };
}

export function createLeadService({ auth, firestore, callBackend, saveDocument }, taskService) {
  async function addWrites(batch, changes, baseLead) {
    const isRenamed = 'name' in changes || 'company' in changes;
    if (baseLead && isRenamed) await addRenameWrites(firestore, batch, { ...baseLead, ...changes });
  }

  async function listLeads({ ownerId, status, searchText, includesNextTask, cursor }) {
    const page = await searchPage(firestore, {
      collectionName: 'Lead',
      filters: [...filterByOwner(ownerId), ...(status ? [where('status', '==', status)] : [])],
      orderField: 'updatedAt',
      searchText: normalizeLeadSearchText(searchText),
      cursor,
    });
    if (!includesNextTask) return page;
    const leadIds = page.items.map(({ id }) => id);
    const taskFields = await getNextTaskFieldsByLeadId(firestore, { ownerId, leadIds });
    return { ...page, items: page.items.map((lead) => ({ ...lead, ...taskFields[lead.id] })) };
  }

  async function getLead({ leadId, ownerId }) {
    const [lead, taskFields] = await Promise.all([
      getRecord(firestore, 'Lead', leadId),
      getNextTaskFieldsByLeadId(firestore, { ownerId, leadIds: [leadId] }),
    ]);
    return { ...lead, ...taskFields[leadId] };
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

  /** Returns the lead's open tasks, and its quotes that await a reply. */
  async function getOpenRecords({ leadId, ownerId, currentDate }) {
    const filters = [...filterByOwner(ownerId), where('leadId', '==', leadId)];
    const [tasks, sentQuotes] = await Promise.all([
      listRecords(firestore, 'Task', ...filters, where('done', '==', false)),
      listRecords(firestore, 'Quote', ...filters, where('status', '==', 'sent')),
    ]);
    const isAwaitingReply = (quote) => isQuoteOpen(quote) && getQuoteStatus(quote, currentDate) === 'sent';
    return { tasks, quotes: sentQuotes.filter(isAwaitingReply) };
  }

  async function completeTasks(tasks) {
    for (const records of splitIntoChunks(tasks, CONCURRENT_TASK_WRITE_COUNT)) {
      await Promise.all(
        records.map((record) => taskService.saveTask({ id: record.id, record, values: { done: true } })),
      );
    }
  }

  return {
    completeTasks,
    listLeads: (options) => callBackend(() => listLeads(options)),
    listLeadRecords: (options) => callBackend(() => listLeadRecordPage(firestore, options)),
    listActivityAttachments: (options) => callBackend(() => listActivityAttachmentPage(firestore, options)),
    listLeadsWithPhone: (phone) => callBackend(() => listLeadsWithPhone(phone)),
    getOpenRecords: (options) => callBackend(() => getOpenRecords(options)),
    getLead: (leadKey) => callBackend(() => getLead(leadKey)),
    saveLead: ({ id, record, values }) =>
      saveDocument({ collectionName: 'Lead', id, record, values, buildData: buildLeadData, addWrites }),
  };
}
