import { api, createQueryFn, provideTags } from './api.js';

export const { usePreviewLeadImportQuery, useApplyLeadImportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewLeadImport: build.query({
      queryFn: createQueryFn((services, options) => services.leadImports.previewImport(options)),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    // This runs once per batch; useBatchWrite reloads the leads at the end.
    applyLeadImport: build.mutation({
      queryFn: createQueryFn((services, leads) => services.leadImports.applyImport(leads)),
    }),
  }),
});
