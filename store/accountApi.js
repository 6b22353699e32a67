import { api, createQueryFn, provideTags } from './api.js';

async function getSession(services, argument, { getState }) {
  const cachedSession = api.endpoints.getSession.select()(getState()).data;
  const session = await services.account.getSession(cachedSession);
  const { role, priceListIds } = session.user;
  services.preferences.savePriceListAccess({ role, priceListIds }).catch(services.reportError);
  return session;
}

export const {
  useGetSessionQuery,
  useSignInMutation,
  useSendPasswordResetMutation,
  useSaveCompanySettingsMutation,
  useUploadCompanyLogoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getSession: build.query({
      queryFn: createQueryFn(getSession),
      providesTags: provideTags('Session'),
    }),
    saveCompanySettings: build.mutation({
      queryFn: createQueryFn((services, change) => services.company.saveSettings(change)),
      invalidatesTags: ['Session'],
    }),
    uploadCompanyLogo: build.mutation({
      queryFn: createQueryFn((services, pickedFile) => services.company.uploadLogo(pickedFile)),
    }),
    signIn: build.mutation({
      queryFn: createQueryFn((services, credentials) => services.account.signIn(credentials)),
    }),
    sendPasswordReset: build.mutation({
      queryFn: createQueryFn((services, email) => services.account.sendPasswordReset(email)),
    }),
  }),
});
