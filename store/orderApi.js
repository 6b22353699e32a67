import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';
import { handleSuccess, updateCachedQueries } from './cacheUpdates.js';

const LIST_TAG = { type: 'Order', id: 'list' };

export const {
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useConvertQuoteMutation,
  useUpdateOrderMutation,
  useCancelOrderMutation,
  useExportOrderPdfMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.orders.listOrders(options)),
      providesTags: provideTags(LIST_TAG),
    }),
    getOrder: build.query({
      queryFn: createQueryFn((services, orderId) => services.orders.getOrder(orderId)),
      providesTags: provideTags('Order'),
    }),
    convertQuote: build.mutation({
      queryFn: createQueryFn((services, conversion) => services.orders.convertQuote(conversion)),
      invalidatesTags: ['Order', 'Quote', 'Lead'],
    }),
    updateOrder: build.mutation({
      queryFn: createQueryFn((services, change) => services.orders.updateOrder(change)),
      onQueryStarted: handleSuccess((order, change, dispatch) =>
        dispatch(
          updateCachedQueries('getOrder', (cachedOrder) =>
            cachedOrder.id === order.id ? order : cachedOrder,
          ),
        ),
      ),
      // A change can move the order between filters. A rejection can mean that the order on screen is outdated.
      invalidatesTags: (order) => (order ? [LIST_TAG] : ['Order']),
    }),
    cancelOrder: build.mutation({
      queryFn: createQueryFn((services, cancellation) => services.orders.cancelOrder(cancellation)),
      invalidatesTags: ['Order', 'Quote', 'Lead'],
    }),
    exportOrderPdf: build.mutation({
      queryFn: createQueryFn((services, orderId) => services.orders.exportPdf(orderId)),
    }),
  }),
});
