import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

export const {
  useListQuotesInfiniteQuery,
  useCountQuotesQuery,
  useGetQuoteQuery,
  useGetQuoteSummaryQuery,
  useLazyGetQuoteQuery,
  useSaveDraftMutation,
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
      providesTags: provideTags(),
    }),
    getQuote: build.query({
      queryFn: createQueryFn((services, quoteKey) => services.quotes.getQuote(quoteKey)),
      providesTags: provideTags('Quote'),
      keepUnusedDataFor: 0,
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
    changeQuoteStatus: build.mutation({
      queryFn: createQueryFn((services, change) => services.quotes.changeStatus(change)),
      invalidatesTags: ['Quote'],
    }),
    deleteDraft: build.mutation({
      queryFn: createQueryFn((services, quoteKey) => services.quotes.deleteDraft(quoteKey)),
      invalidatesTags: ['Quote'],
    }),
    exportQuotePdf: build.mutation({
      queryFn: createQueryFn((services, quoteId) => services.quotes.exportPdf(quoteId)),
    }),
  }),
});
