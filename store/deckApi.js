import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';

const invalidatesTags = ['Deck'];

export const {
  useListDecksInfiniteQuery,
  useGetDeckQuery,
  useLazyGetDeckQuery,
  useSaveDeckMutation,
  useAddToDeckMutation,
  useDeleteDeckMutation,
  useExportDeckMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listDecks: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createPageQueryFn((services, options) => services.decks.listDecks(options)),
      providesTags: provideTags('Deck'),
    }),
    // The editor reads a deck once, then holds its own copy.
    getDeck: build.query({
      queryFn: createQueryFn((services, deckId) => services.decks.getDeck(deckId)),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    saveDeck: build.mutation({
      queryFn: createQueryFn((services, change) => services.decks.saveDeck(change)),
      invalidatesTags,
    }),
    addToDeck: build.mutation({
      queryFn: createQueryFn((services, addition) => services.decks.addProduct(addition)),
      invalidatesTags,
    }),
    deleteDeck: build.mutation({
      queryFn: createQueryFn((services, deck) => services.decks.deleteDeck(deck)),
      invalidatesTags,
    }),
    exportDeck: build.mutation({
      queryFn: createQueryFn((services, request) => services.decks.exportDeck(request)),
    }),
  }),
});
