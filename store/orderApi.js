import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useConvertQuoteMutation,
  useCancelOrderMutation,
  useExportOrderPdfMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.orders.listOrders(options)),
      providesTags: provideTags('Order'),
    }),
    getOrder: build.query({
      queryFn: createQueryFn((services, orderId) => services.orders.getOrder(orderId)),
      providesTags: provideTags('Order'),
    }),
    convertQuote: build.mutation({
      queryFn: createQueryFn((services, quote) => services.orders.convertQuote(quote)),
      invalidatesTags: ['Order', 'Quote', 'Lead'],
    }),
    cancelOrder: build.mutation({
      queryFn: createQueryFn((services, cancellation) => services.orders.cancelOrder(cancellation)),
      invalidatesTags: ['Order', 'Quote'],
    }),
    exportOrderPdf: build.mutation({
      queryFn: createQueryFn((services, orderId) => services.orders.exportPdf(orderId)),
    }),
  }),
});
