import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';
import { buildLeadSearchTokens } from '../domain/searchTokens.js';
import { searchPage } from './paging.js';
import { filterByOwner, findRecord } from './records.js';

export function createLeadService({ auth, firestore, callBackend }) {
  /** Creates or updates, so a retry after a lost response leaves one lead. */
  async function writeLead({ id, ...fields }) {
    const leadReference = doc(firestore, 'Lead', id);
    const data = { ...fields, searchTokens: buildLeadSearchTokens(fields), updatedAt: serverTimestamp() };
    if (await findRecord(firestore, 'Lead', id)) return updateDoc(leadReference, data);
    return setDoc(leadReference, { ...data, ownerId: auth.currentUser.uid, createdAt: serverTimestamp() });
  }

  function readLeadPage({ ownerId, searchText, cursor }) {
    const filters = filterByOwner(ownerId);
    return searchPage(firestore, {
      collectionName: 'Lead',
      filters,
      orderField: 'updatedAt',
      searchText,
      cursor,
    });
  }

  return {
    listLeads: (options) => callBackend(() => readLeadPage(options)),
    saveLead: (lead) => callBackend(() => writeLead(lead)),
  };
}
