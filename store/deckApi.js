import { api, createPageQueryFn, createQueryFn, CURSOR_PAGING, provideTags } from './api.js';
import { handleSuccess, insertPageItem, removePageItem, updateCachedQueries } from './cacheUpdates.js';

// A failed write may have committed, or may have met a newer version.
const invalidatesTags = (result, error) => (error ? ['Deck'] : []);

const cacheSavedDeck = handleSuccess((deck, argument, dispatch) => {
  dispatch(updateCachedQueries('getDeck', (cachedDeck, deckId) => (deckId === deck.id ? deck : cachedDeck)));
  dispatch(
    updateCachedQueries('listDecks', (data, { ownerId }) => {
      if (ownerId === null || ownerId === deck.ownerId) insertPageItem(data, deck);
    }),
  );
});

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
    getDeck: build.query({
      queryFn: createQueryFn((services, deckId) => services.decks.getDeck(deckId)),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    saveDeck: build.mutation({
      queryFn: createQueryFn((services, change) => services.decks.saveDeck(change)),
      onQueryStarted: cacheSavedDeck,
      invalidatesTags,
    }),
    addToDeck: build.mutation({
      queryFn: createQueryFn((services, addition) => services.decks.addProduct(addition)),
      onQueryStarted: cacheSavedDeck,
      invalidatesTags,
    }),
    deleteDeck: build.mutation({
      queryFn: createQueryFn((services, deck) => services.decks.deleteDeck(deck)),
      onQueryStarted: handleSuccess((result, { id }, dispatch) =>
        dispatch(updateCachedQueries('listDecks', (data) => removePageItem(data, id))),
      ),
      invalidatesTags,
    }),
    exportDeck: build.mutation({
      queryFn: createQueryFn((services, request) => services.decks.exportDeck(request)),
    }),
  }),
});
