import { api, createQueryFn } from './api.js';

export const { useExportWorkbookMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    exportWorkbook: build.mutation({
      queryFn: createQueryFn((services, request) => services.exports.exportWorkbook(request)),
    }),
  }),
});
