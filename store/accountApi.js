import { api, provideTags } from './api.js';

export const { useGetSessionQuery, useSignInMutation, useSendPasswordResetMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      query: () => (services) => services.account.getSession(),
      providesTags: provideTags('Session'),
    }),
    signIn: build.mutation({
      query: (credentials) => (services) => services.account.signIn(credentials),
    }),
    sendPasswordReset: build.mutation({
      query: (email) => (services) => services.account.sendPasswordReset(email),
    }),
  }),
});
