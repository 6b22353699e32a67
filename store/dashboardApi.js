import { api, createQueryFn, provideTags } from './api.js';

export const { useGetSalesFiguresQuery, useGetPipelineFiguresQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSalesFigures: build.query({
      queryFn: createQueryFn((services, fy) => services.dashboard.getSalesFigures(fy)),
      providesTags: provideTags('Order', 'SalesFigures'),
    }),
    getPipelineFigures: build.query({
      queryFn: createQueryFn((services, options) => services.dashboard.getPipelineFigures(options)),
      providesTags: provideTags('SalesFigures'),
    }),
  }),
});
