import { api } from './api.js';

export const { useSaveActivityMutation, useDeleteActivityMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveActivity: build.mutation({
      query: (activity) => (services) => services.activities.saveActivity(activity),
      invalidatesTags: ['Activity'],
    }),
    deleteActivity: build.mutation({
      query: (activity) => (services) => services.activities.deleteActivity(activity),
      invalidatesTags: ['Activity', 'Attachment'],
    }),
  }),
});
