import { api } from './api.js';

export const { useDownloadFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadFile: build.mutation({
      query: (file) => (services) => services.mediaStore.get(file.url, file.fileName),
    }),
  }),
});
