import { api, createQueryFn, provideTags } from './api.js';

// Each result holds up to 270 KB, so one that is no longer shown is soon dropped.
const UNUSED_IMAGE_LIFETIME_SECONDS = 30;

export const { useRenderRoomQuery, useExportRoomImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    renderRoom: build.query({
      queryFn: createQueryFn((services, { design }) => services.rooms.renderRoom({ design })),
      providesTags: provideTags(),
      keepUnusedDataFor: UNUSED_IMAGE_LIFETIME_SECONDS,
    }),
    exportRoomImage: build.mutation({
      queryFn: createQueryFn((services, request) => services.rooms.exportImage(request)),
    }),
  }),
});
