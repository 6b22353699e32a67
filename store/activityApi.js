import { omitFields } from '../domain/common/changes.js';
import { api, createQueryFn } from './api.js';
import { handleSuccess, insertPageItem, removePageItem } from './cacheUpdates.js';
import { LEAD_LIST_TAG, updateCachedLeadRecords } from './leadCache.js';

function updateTimeline({ leadId }, updatePages) {
  return updateCachedLeadRecords({ leadId, collectionName: 'Activity' }, updatePages);
}

/** Keeps the listed attachments, because an upload may have finished while the activity was being edited. */
function upsertActivity(data, activity) {
  const listedActivity = data.pages.flatMap(({ items }) => items).find(({ id }) => id === activity.id);
  const item = { ...(listedActivity ?? { attachments: [] }), ...omitFields(activity, ['attachments']) };
  insertPageItem(data, item, (first, second) => second.at - first.at);
}

export const { useSaveActivityMutation, useDeleteActivityMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveActivity: build.mutation({
      queryFn: createQueryFn((services, change) => services.activities.saveActivity(change)),
      onQueryStarted: handleSuccess((activity, change, dispatch) =>
        dispatch(updateTimeline(activity, (data) => upsertActivity(data, activity))),
      ),
      // A lead's card shows its last contact.
      invalidatesTags: (activity, error) => [LEAD_LIST_TAG, ...(error ? ['Activity'] : [])],
    }),
    deleteActivity: build.mutation({
      queryFn: createQueryFn((services, activity) => services.activities.deleteActivity(activity)),
      onQueryStarted: handleSuccess((result, activity, dispatch) =>
        dispatch(updateTimeline(activity, (data) => removePageItem(data, activity.id))),
      ),
      invalidatesTags: (result, error) => [LEAD_LIST_TAG, 'Attachment', ...(error ? ['Activity'] : [])],
    }),
  }),
});
