import { api, provideTags } from './api.js';

// An admin may be editing their own account.
const invalidatesTags = ['User', 'Session'];

export const { useListUsersQuery, useCreateUserMutation, useUpdateUserMutation, useSetUserActiveMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listUsers: build.query({
        query: () => (services) => services.users.listUsers(),
        providesTags: provideTags('User'),
      }),
      createUser: build.mutation({
        query: (user) => (services) => services.users.createUser(user),
        invalidatesTags,
      }),
      updateUser: build.mutation({
        query: (user) => (services) => services.users.updateUser(user),
        invalidatesTags,
      }),
      setUserActive: build.mutation({
        query: (change) => (services) => services.users.setUserActive(change),
        invalidatesTags,
      }),
    }),
  });
