import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

/** The server rejects a draft by its own products, tax and roles, so the cached ones may be outdated. */
function listRejectionTags(error) {
  return error?.code === 'invalid-request' ? ['Session', 'Product', 'PriceList'] : [];
}

export const {
  useListQuotesInfiniteQuery,
  useCountQuotesQuery,
  useGetQuoteQuery,
  useGetQuoteSummaryQuery,
  useLazyGetQuoteQuery,
  useLazyGetClientNameQuery,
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
      providesTags: provideTags('Quote'),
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
    getClientName: build.query({
      queryFn: createQueryFn((services, leadId) => services.quotes.getClientName(leadId)),
      keepUnusedDataFor: 0,
    }),
    // A mutation, because a query could join a request that started before the conflicting write.
    rereadQuote: build.mutation({
      queryFn: createQueryFn((services, quoteKey) => services.quotes.findQuote(quoteKey)),
    }),
    saveDraft: build.mutation({
      queryFn: createQueryFn((services, change) => services.quotes.saveDraft(change)),
      // Rules deny a price that an admin has changed since the lists were read.
      invalidatesTags: (quote, error) =>
        error?.code === 'permission-denied' ? ['Session', 'PriceList'] : ['Quote'],
    }),
    verifyDraft: build.mutation({
      queryFn: createQueryFn((services, savedQuote) => services.quotes.verifyDraft(savedQuote)),
      invalidatesTags: (quote, error, savedQuote) => (quote && savedQuote.number === null ? ['Quote'] : []),
    }),
    sendQuote: build.mutation({
      queryFn: createQueryFn((services, quote) => services.quotes.sendQuote(quote)),
      invalidatesTags: (quote, error) => ['Quote', ...listRejectionTags(error)],
    }),
    changeQuoteStatus: build.mutation({
      queryFn: createQueryFn((services, change) => services.quotes.changeStatus(change)),
      invalidatesTags: ['Quote'],
    }),
    deleteDraft: build.mutation({
      queryFn: createQueryFn((services, savedQuote) => services.quotes.deleteDraft(savedQuote)),
      invalidatesTags: ['Quote'],
    }),
    exportQuotePdf: build.mutation({
      queryFn: createQueryFn((services, quote) => services.quotes.exportPdf(quote)),
      invalidatesTags: (file, error) => listRejectionTags(error),
    }),
  }),
});
