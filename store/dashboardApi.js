import { api, provideTags } from './api.js';

export const { useGetSalesFiguresQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSalesFigures: build.query({
      query: (fy) => (services) => services.dashboard.getSalesFigures(fy),
      providesTags: provideTags('Order'),
    }),
  }),
});
