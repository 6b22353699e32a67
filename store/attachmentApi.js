import { api, createQueryFn } from './api.js';

// The timeline shows each activity with its attachments.
const invalidatesTags = ['Attachment', 'Activity'];

export const { useUploadAttachmentMutation, useRemoveAttachmentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadAttachment: build.mutation({
      queryFn: createQueryFn((services, upload) => services.attachments.uploadAttachment(upload)),
      invalidatesTags,
    }),
    removeAttachment: build.mutation({
      queryFn: createQueryFn((services, attachment) => services.attachments.removeAttachment(attachment)),
      invalidatesTags,
    }),
  }),
});
