import { api, createQueryFn, provideTags } from './api.js';

// An admin may be editing their own account. After a rejection the list stays, so the action can be retried.
const invalidatesTags = (user, error) =>
  ['invalid-request', 'unavailable'].includes(error?.code) ? [] : ['User', 'Session'];

export const { useListUsersQuery, useSaveUserMutation, useSetUserActiveMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query({
      queryFn: createQueryFn((services) => services.users.listUsers()),
      providesTags: provideTags('User'),
    }),
    saveUser: build.mutation({
      queryFn: createQueryFn((services, change) => services.users.saveUser(change)),
      invalidatesTags,
    }),
    setUserActive: build.mutation({
      queryFn: createQueryFn((services, change) => services.users.setUserActive(change)),
      invalidatesTags,
    }),
  }),
});
