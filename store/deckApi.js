import { api, CURSOR_PAGING, provideTags } from './api.js';

const invalidatesTags = ['Deck'];

export const {
  useListDecksInfiniteQuery,
  useGetDeckQuery,
  useSaveDeckMutation,
  useAddToDeckMutation,
  useDeleteDeckMutation,
  useExportDeckMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listDecks: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: (request) => (services) =>
        services.decks.listDecks({ ...request.queryArg, cursor: request.pageParam }),
      providesTags: provideTags('Deck'),
    }),
    // The editor reads a deck once, then holds its own copy.
    getDeck: build.query({
      query: (deckKey) => (services) => services.decks.getDeck(deckKey.deckId),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    saveDeck: build.mutation({
      query: (deck) => (services) => services.decks.saveDeck(deck),
      invalidatesTags,
    }),
    addToDeck: build.mutation({
      query: (addition) => (services) => services.decks.addProduct(addition),
      invalidatesTags,
    }),
    deleteDeck: build.mutation({
      query: (deckId) => (services) => services.decks.deleteDeck(deckId),
      invalidatesTags,
    }),
    exportDeck: build.mutation({ query: (request) => (services) => services.decks.exportDeck(request) }),
  }),
});
