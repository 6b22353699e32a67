import { api, createQueryFn } from './api.js';

export const { useSaveActivityMutation, useDeleteActivityMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveActivity: build.mutation({
      queryFn: createQueryFn((services, change) => services.activities.saveActivity(change)),
      invalidatesTags: ['Activity'],
    }),
    deleteActivity: build.mutation({
      queryFn: createQueryFn((services, activity) => services.activities.deleteActivity(activity)),
      invalidatesTags: ['Activity', 'Attachment'],
    }),
  }),
});
