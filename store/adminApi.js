import { api, provideTags } from './api.js';

export const {
  useSaveCompanySettingsMutation,
  useSavePriceListMutation,
  useSaveProductMutation,
  useSetProductImagesMutation,
  useAddProductImageMutation,
  usePreviewImportQuery,
  useApplyImportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    saveCompanySettings: build.mutation({
      query: (change) => (services) => services.admin.saveCompanySettings(change),
      invalidatesTags: ['Session'],
    }),
    savePriceList: build.mutation({
      query: (priceList) => (services) => services.admin.savePriceList(priceList),
      invalidatesTags: ['PriceList'],
    }),
    saveProduct: build.mutation({
      query: (product) => (services) => services.admin.saveProduct(product),
      invalidatesTags: ['Product'],
    }),
    setProductImages: build.mutation({
      query: (change) => (services) => services.admin.setProductImages(change),
      invalidatesTags: ['Product'],
    }),
    previewImport: build.query({
      query: (options) => (services) => services.admin.previewImport(options),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    // These two run many times in a row; useBatchWrite reloads the catalogue once at the end.
    addProductImage: build.mutation({
      query: (image) => (services) => services.admin.addProductImage(image),
    }),
    applyImport: build.mutation({ query: (batch) => (services) => services.admin.applyImport(batch) }),
  }),
});
