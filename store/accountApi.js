import { api, createQueryFn, provideTags } from './api.js';

export const {
  useGetSessionQuery,
  useSignInMutation,
  useSendPasswordResetMutation,
  useSaveCompanySettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      queryFn: createQueryFn((services) => services.account.getSession()),
      providesTags: provideTags('Session'),
    }),
    saveCompanySettings: build.mutation({
      queryFn: createQueryFn((services, change) => services.company.saveSettings(change)),
      invalidatesTags: ['Session'],
    }),
    signIn: build.mutation({
      queryFn: createQueryFn((services, credentials) => services.account.signIn(credentials)),
    }),
    sendPasswordReset: build.mutation({
      queryFn: createQueryFn((services, email) => services.account.sendPasswordReset(email)),
    }),
  }),
});
