import { api } from './api.js';

// The timeline shows each activity with its attachments.
const invalidatesTags = ['Attachment', 'Activity'];

export const { useUploadAttachmentMutation, useRemoveAttachmentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadAttachment: build.mutation({
      query: (upload) => (services) => services.attachments.uploadAttachment(upload),
      invalidatesTags,
    }),
    removeAttachment: build.mutation({
      query: (attachment) => (services) => services.attachments.removeAttachment(attachment),
      invalidatesTags,
    }),
  }),
});
