import { api, createQueryFn, provideTags } from './api.js';

function replacePriceList(priceLists, savedList) {
  const index = priceLists.findIndex(({ id }) => id === savedList.id);
  if (index < 0) priceLists.push(savedList);
  else if (priceLists[index].version < savedList.version) priceLists[index] = savedList;
}

/** A success updates the cached lists from its result, and a failure reloads them. */
const PRICE_LIST_CACHING = {
  invalidatesTags: (_, error) => (error ? ['PriceList'] : []),
  async onQueryStarted(_, { dispatch, getState, queryFulfilled }) {
    const [{ status, value }] = await Promise.allSettled([queryFulfilled]);
    if (status === 'rejected') return;
    for (const argument of api.util.selectCachedArgsForQuery(getState(), 'listPriceLists')) {
      dispatch(
        api.util.updateQueryData('listPriceLists', argument, (lists) => replacePriceList(lists, value.data)),
      );
    }
  },
};

export const {
  useSavePriceListMutation,
  useSavePricesMutation,
  useSaveProductMutation,
  useSetFirstProductImageMutation,
  useRemoveProductImageMutation,
  useAddProductImageMutation,
  usePreviewImportQuery,
  useApplyImportMutation,
} = api.enhanceEndpoints({ addTagTypes: ['ImportPreview'] }).injectEndpoints({
  endpoints: (build) => ({
    savePriceList: build.mutation({
      queryFn: createQueryFn((services, save) => services.admin.savePriceList(save)),
      ...PRICE_LIST_CACHING,
    }),
    savePrices: build.mutation({
      queryFn: createQueryFn((services, save) => services.admin.savePrices(save)),
      ...PRICE_LIST_CACHING,
    }),
    saveProduct: build.mutation({
      queryFn: createQueryFn((services, save) => services.admin.saveProduct(save)),
      invalidatesTags: ['Product'],
    }),
    setFirstProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.setFirstProductImage(image)),
      invalidatesTags: ['Product'],
    }),
    removeProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.removeProductImage(image)),
      invalidatesTags: ['Product'],
    }),
    previewImport: build.query({
      queryFn: createQueryFn((services, options) => services.admin.previewImport(options)),
      providesTags: provideTags('ImportPreview'),
      keepUnusedDataFor: 0,
    }),
    // These two run many times in a row; useBatchWrite reloads the catalogue once at the end.
    addProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.addProductImage(image)),
    }),
    applyImport: build.mutation({
      queryFn: createQueryFn((services, batch) => services.admin.applyImport(batch)),
      invalidatesTags: (_, error) => (error?.code === 'stale-version' ? ['ImportPreview'] : []),
    }),
  }),
});
