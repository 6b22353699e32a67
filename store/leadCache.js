import { omitFields } from '../domain/common/changes.js';
import { buildNextTaskFields } from '../domain/crm/nextTasks.js';
import { insertPageItem, updateCachedQueries } from './cacheUpdates.js';

export const LEAD_LIST_TAG = { type: 'Lead', id: 'list' };

const NEXT_TASK_FIELD_NAMES = ['nextTask', 'laterTasks', 'hasUnloadedTasks'];

/** Calls updateLead(draft) for each cached copy of a lead. */
export function updateCachedLead(leadId, updateLead) {
  const updateIfMatching = (lead) => {
    if (lead.id === leadId) updateLead(lead);
  };
  return (dispatch) => {
    dispatch(updateCachedQueries('getLead', updateIfMatching));
    dispatch(
      updateCachedQueries('listLeads', ({ pages }) =>
        pages.flatMap(({ items }) => items).forEach(updateIfMatching),
      ),
    );
  };
}

/** savedLead carries the tasks of the copy that was edited, which may be older than the cached ones. */
export function cacheSavedLead(savedLead) {
  return updateCachedLead(savedLead.id, (lead) =>
    Object.assign(lead, omitFields(savedLead, NEXT_TASK_FIELD_NAMES)),
  );
}

/** Lists a new lead before the lists reload, so that the user does not take it for unsaved and add it again. */
export function cacheCreatedLead(lead) {
  return updateCachedQueries('listLeads', (data, { ownerId, status, searchText }) => {
    const isListed = [null, lead.ownerId].includes(ownerId) && !status && !searchText;
    if (isListed) insertPageItem(data, { ...lead, ...buildNextTaskFields([], false) });
  });
}

/** Calls updatePages(draft) for the cached list of a lead's records in collectionName. */
export function updateCachedLeadRecords({ leadId, collectionName }, updatePages) {
  return updateCachedQueries('listLeadRecords', (data, options) => {
    if (options.leadId === leadId && options.collectionName === collectionName) updatePages(data);
  });
}
