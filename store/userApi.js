import { api, provideTags } from './api.js';

export const { useListUsersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.query({
      query: () => (services) => services.users.listUsers(),
      providesTags: provideTags('User'),
    }),
  }),
});
