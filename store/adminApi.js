import { original } from '@reduxjs/toolkit';
import { omitFields } from '../domain/common/changes.js';
import { api, createQueryFn, provideTags } from './api.js';
import { handleSuccess, updateCachedQueries } from './cacheUpdates.js';

/** Returns a cache update that adds savedRecord to a list, or replaces an older version of it. */
function upsertRecord(savedRecord) {
  return (records) => {
    // A search of the draft would create a proxy for each of up to 20,000 products.
    const index = original(records).findIndex(({ id }) => id === savedRecord.id);
    if (index < 0) records.push(savedRecord);
    else if (records[index].version < savedRecord.version) records[index] = savedRecord;
  };
}

// A success updates the cache from its result, and a failure reloads what changed.
const PRICE_LIST_CACHING = {
  invalidatesTags: (_, error) => (error ? ['PriceList'] : []),
  onQueryStarted: handleSuccess((priceList, _, dispatch) => {
    dispatch(updateCachedQueries('listPriceLists', upsertRecord(priceList)));
  }),
};
const PRODUCT_CACHING = {
  invalidatesTags: (_, error) => (error ? ['Product'] : []),
  onQueryStarted: handleSuccess((product, _, dispatch) => {
    const isOlderVersion = ({ id, version }) => id === product.id && version < product.version;
    dispatch(updateCachedQueries('listProducts', upsertRecord(omitFields(product, ['imageUrls']))));
    dispatch(updateCachedQueries('getProduct', (cached) => (isOlderVersion(cached) ? product : cached)));
  }),
};

export const {
  useSavePriceListMutation,
  useSavePricesMutation,
  useSaveProductMutation,
  useSetFirstProductImageMutation,
  useRemoveProductImageMutation,
  useSetProductImageFaceMutation,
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
      ...PRODUCT_CACHING,
    }),
    setFirstProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.setFirstProductImage(image)),
      ...PRODUCT_CACHING,
    }),
    removeProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.removeProductImage(image)),
      ...PRODUCT_CACHING,
    }),
    setProductImageFace: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.setProductImageFace(image)),
      ...PRODUCT_CACHING,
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
