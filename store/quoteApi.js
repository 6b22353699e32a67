import { api, CURSOR_PAGING, provideTags } from './api.js';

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
      query: (request) => (services) =>
        services.quotes.listQuotes({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: provideTags('Quote'),
    }),
    countQuotes: build.query({
      query: (options) => (services) => services.quotes.countQuotes(options),
      providesTags: provideTags('Quote'),
    }),
    getQuoteSummary: build.query({
      query: (quoteId) => (services) => services.quotes.getQuoteSummary(quoteId),
      providesTags: provideTags(),
    }),
    getQuote: build.query({
      query: (quoteKey) => (services) => services.quotes.getQuote(quoteKey),
      providesTags: provideTags('Quote'),
      keepUnusedDataFor: 0,
    }),
    saveDraft: build.mutation({
      query: (change) => (services) => services.quotes.saveDraft(change),
      // Rules deny a price that an admin has changed since the lists were read.
      invalidatesTags: (quote, error) =>
        error?.code === 'permission-denied' ? ['Session', 'PriceList'] : ['Quote'],
    }),
    verifyDraft: build.mutation({
      query: (savedQuote) => (services) => services.quotes.verifyDraft(savedQuote),
      invalidatesTags: (quote, error, savedQuote) => (quote && savedQuote.number === null ? ['Quote'] : []),
    }),
    changeQuoteStatus: build.mutation({
      query: (change) => (services) => services.quotes.changeStatus(change),
      invalidatesTags: ['Quote'],
    }),
    deleteDraft: build.mutation({
      query: (quoteKey) => (services) => services.quotes.deleteDraft(quoteKey),
      invalidatesTags: ['Quote'],
    }),
    exportQuotePdf: build.mutation({
      query: (quoteId) => (services) => services.quotes.exportPdf(quoteId),
    }),
  }),
});
