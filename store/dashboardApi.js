import { api, createQueryFn, provideTags } from './api.js';

export const { useGetSalesFiguresQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSalesFigures: build.query({
      queryFn: createQueryFn((services, fy) => services.dashboard.getSalesFigures(fy)),
      providesTags: provideTags('Order', 'SalesFigures'),
    }),
  }),
});
