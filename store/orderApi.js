import { api, CURSOR_PAGING, provideTags } from './api.js';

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
      query: (request) => (services) =>
        services.orders.listOrders({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: provideTags('Order'),
    }),
    getOrder: build.query({
      query: (orderId) => (services) => services.orders.getOrder(orderId),
      providesTags: provideTags('Order'),
    }),
    convertQuote: build.mutation({
      query: (quoteId) => (services) => services.orders.convertQuote(quoteId),
      invalidatesTags: ['Order', 'Quote', 'Lead'],
    }),
    cancelOrder: build.mutation({
      query: (cancellation) => (services) => services.orders.cancelOrder(cancellation),
      invalidatesTags: ['Order'],
    }),
    exportOrderPdf: build.mutation({ query: (orderId) => (services) => services.orders.exportPdf(orderId) }),
  }),
});
