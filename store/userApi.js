import { api, createQueryFn, provideTags } from './api.js';

// An admin may be editing their own account.
const invalidatesTags = ['User', 'Session'];

export const { useListUsersQuery, useCreateUserMutation, useUpdateUserMutation, useSetUserActiveMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listUsers: build.query({
        queryFn: createQueryFn((services) => services.users.listUsers()),
        providesTags: provideTags('User'),
      }),
      createUser: build.mutation({
        queryFn: createQueryFn((services, user) => services.users.createUser(user)),
        invalidatesTags,
      }),
      updateUser: build.mutation({
        queryFn: createQueryFn((services, user) => services.users.updateUser(user)),
        invalidatesTags,
      }),
      setUserActive: build.mutation({
        queryFn: createQueryFn((services, change) => services.users.setUserActive(change)),
        invalidatesTags,
      }),
    }),
  });
