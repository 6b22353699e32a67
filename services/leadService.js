import { limit, serverTimestamp, where } from 'firebase/firestore/lite';
import { buildLeadSearchTokens, normalizeLeadSearchText } from '../domain/common/searchTokens.js';
import { listActivityAttachmentPage, listLeadRecordPage } from './leadRecords.js';
import { addRenameWrites } from './leadRenames.js';
import { getNextTaskFieldsByLeadId } from './leadTasks.js';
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

  return {
    listLeads: (options) => callBackend(() => listLeads(options)),
    listLeadRecords: (options) => callBackend(() => listLeadRecordPage(firestore, options)),
    listActivityAttachments: (options) => callBackend(() => listActivityAttachmentPage(firestore, options)),
    listLeadsWithPhone: (phone) => callBackend(() => listLeadsWithPhone(phone)),
    getLead: (leadKey) => callBackend(() => getLead(leadKey)),
    saveLead: ({ id, record, values }) =>
      saveDocument({ collectionName: 'Lead', id, record, values, buildData: buildLeadData, addWrites }),
  };
}
