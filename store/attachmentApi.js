import { api, createQueryFn } from './api.js';
import { handleSuccess, insertPageItem, removePageItem } from './cacheUpdates.js';
import { updateCachedLeadRecords } from './leadCache.js';

function updateAttachmentList({ leadId }, updatePages) {
  return updateCachedLeadRecords({ leadId, collectionName: 'Attachment' }, updatePages);
}

/** The timeline also shows an activity's attachments, in a form that depends on how many the lead has. */
function listInvalidatedTags(attachment, error) {
  return error || attachment.parentType === 'activity' ? ['Attachment', 'Activity'] : [];
}

export const { useUploadAttachmentMutation, useRemoveAttachmentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadAttachment: build.mutation({
      queryFn: createQueryFn((services, upload) => services.attachments.uploadAttachment(upload)),
      onQueryStarted: handleSuccess((attachment, upload, dispatch) =>
        dispatch(updateAttachmentList(attachment, (data) => insertPageItem(data, attachment))),
      ),
      invalidatesTags: listInvalidatedTags,
    }),
    removeAttachment: build.mutation({
      queryFn: createQueryFn((services, attachment) => services.attachments.removeAttachment(attachment)),
      onQueryStarted: handleSuccess((result, attachment, dispatch) =>
        dispatch(updateAttachmentList(attachment, (data) => removePageItem(data, attachment.id))),
      ),
      invalidatesTags: (result, error, attachment) => listInvalidatedTags(attachment, error),
    }),
  }),
});
