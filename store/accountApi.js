import { api, createQueryFn, provideTags } from './api.js';

export const { useGetSessionQuery, useSignInMutation, useSendPasswordResetMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      queryFn: createQueryFn((services) => services.account.getSession()),
      providesTags: provideTags('Session'),
    }),
    signIn: build.mutation({
      queryFn: createQueryFn((services, credentials) => services.account.signIn(credentials)),
    }),
    sendPasswordReset: build.mutation({
      queryFn: createQueryFn((services, email) => services.account.sendPasswordReset(email)),
    }),
  }),
});
