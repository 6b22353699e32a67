import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';
import { handleSuccess, replacePageItem, updateCachedQueries } from './cacheUpdates.js';
import { LEAD_LIST_TAG } from './leadCache.js';
import { QUOTE_SEARCH_TAG, removeCachedQuote, replaceCachedQuote } from './quoteCache.js';

/** The server rejects a draft by its own products, tax and roles, so the cached ones may be outdated. */
function listRejectionTags(error) {
  return error?.code === 'invalid-request' ? ['Session', 'Product', 'PriceList'] : [];
}

/** A failed write may have committed, or may have met another device's change. */
function listFailureTags(result, error) {
  return error ? ['Quote', ...listRejectionTags(error)] : [];
}

/** A save does not wait for the number. If numbering fails, the next save, export or send numbers the quote. */
function requestMissingNumber({ id, number }, dispatch) {
  if (number === null) dispatch(api.endpoints.assignQuoteNumber.initiate(id, { fixedCacheKey: id }));
}

export const {
  useAssignQuoteNumberMutation,
  useListQuotesInfiniteQuery,
  useCountQuotesQuery,
  useGetQuoteQuery,
  useGetQuoteSummaryQuery,
  useLazyGetClientQuery,
  useRereadQuoteMutation,
  useSaveDraftMutation,
  useSendQuoteMutation,
  useVerifyDraftMutation,
  useChangeQuoteStatusMutation,
  useDeleteDraftMutation,
  useExportQuotePdfMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listQuotes: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.quotes.listQuotes(options)),
      providesTags: (result, error, { searchText }) =>
        provideTags(searchText ? QUOTE_SEARCH_TAG : 'Quote')(result, error),
    }),
    countQuotes: build.query({
      queryFn: createQueryFn((services, options) => services.quotes.countQuotes(options)),
      providesTags: provideTags('Quote'),
    }),
    getQuoteSummary: build.query({
      queryFn: createQueryFn((services, quoteId) => services.quotes.getQuoteSummary(quoteId)),
      providesTags: provideTags('Quote'),
    }),
    getQuote: build.query({
      queryFn: createQueryFn((services, quoteKey) => services.quotes.getQuote(quoteKey)),
      providesTags: provideTags('Quote'),
      keepUnusedDataFor: 0,
    }),
    getClient: build.query({
      queryFn: createQueryFn((services, leadId) => services.quotes.getClient(leadId)),
      keepUnusedDataFor: 0,
    }),
    // A mutation, because a query could join a request that started before the conflicting write.
    rereadQuote: build.mutation({
      queryFn: createQueryFn((services, quoteKey) => services.quotes.findQuote(quoteKey)),
    }),
    saveDraft: build.mutation({
      queryFn: createQueryFn((services, change) => services.quotes.saveDraft(change)),
      onQueryStarted: handleSuccess((quote, { savedQuote }, dispatch) => {
        replaceCachedQuote(quote, savedQuote, dispatch);
        requestMissingNumber(quote, dispatch);
      }),
      invalidatesTags: listFailureTags,
    }),
    assignQuoteNumber: build.mutation({
      queryFn: createQueryFn((services, quoteId) => services.quotes.assignNumber(quoteId)),
      onQueryStarted: handleSuccess((number, id, dispatch) => {
        dispatch(updateCachedQueries('listQuotes', (data) => replacePageItem(data, { id, number })));
        dispatch(updateCachedQueries('listLeadRecords', (data) => replacePageItem(data, { id, number })));
      }),
    }),
    verifyDraft: build.mutation({
      queryFn: createQueryFn((services, savedQuote) => services.quotes.verifyDraft(savedQuote)),
      onQueryStarted: handleSuccess((quote, savedQuote, dispatch) => requestMissingNumber(quote, dispatch)),
    }),
    sendQuote: build.mutation({
      queryFn: createQueryFn((services, quote) => services.quotes.sendQuote(quote)),
      onQueryStarted: handleSuccess(replaceCachedQuote),
      // Sending changes the lead's open quotes, and a revision's earlier versions.
      invalidatesTags: (quote, error) => [
        LEAD_LIST_TAG,
        ...(quote?.supersedes ? ['Quote'] : listFailureTags(quote, error)),
      ],
    }),
    changeQuoteStatus: build.mutation({
      queryFn: createQueryFn((services, change) => services.quotes.changeStatus(change)),
      onQueryStarted: handleSuccess((changedQuote, { quote }, dispatch) =>
        replaceCachedQuote(changedQuote, quote, dispatch),
      ),
      invalidatesTags: (quote, error) =>
        quote?.status === 'rejected' ? [LEAD_LIST_TAG] : listFailureTags(quote, error),
    }),
    deleteDraft: build.mutation({
      queryFn: createQueryFn((services, savedQuote) => services.quotes.deleteDraft(savedQuote)),
      onQueryStarted: handleSuccess((result, savedQuote, dispatch) =>
        removeCachedQuote(savedQuote, dispatch),
      ),
      invalidatesTags: listFailureTags,
    }),
    exportQuotePdf: build.mutation({
      queryFn: createQueryFn((services, quote) => services.quotes.exportPdf(quote)),
      invalidatesTags: (file, error) => listRejectionTags(error),
    }),
  }),
});
