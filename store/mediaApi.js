import { api, createQueryFn } from './api.js';

export const { useDownloadFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadFile: build.mutation({
      queryFn: createQueryFn((services, file) => services.mediaStore.get(file.url, file.fileName)),
    }),
  }),
});
