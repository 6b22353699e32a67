import { api, createQueryFn, provideTags } from './api.js';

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
      queryFn: createQueryFn((services, change) => services.admin.saveCompanySettings(change)),
      invalidatesTags: ['Session'],
    }),
    savePriceList: build.mutation({
      queryFn: createQueryFn((services, priceList) => services.admin.savePriceList(priceList)),
      invalidatesTags: ['PriceList'],
    }),
    saveProduct: build.mutation({
      queryFn: createQueryFn((services, product) => services.admin.saveProduct(product)),
      invalidatesTags: ['Product'],
    }),
    setProductImages: build.mutation({
      queryFn: createQueryFn((services, change) => services.admin.setProductImages(change)),
      invalidatesTags: ['Product'],
    }),
    previewImport: build.query({
      queryFn: createQueryFn((services, options) => services.admin.previewImport(options)),
      providesTags: provideTags(),
      keepUnusedDataFor: 0,
    }),
    // These two run many times in a row; useBatchWrite reloads the catalogue once at the end.
    addProductImage: build.mutation({
      queryFn: createQueryFn((services, image) => services.admin.addProductImage(image)),
    }),
    applyImport: build.mutation({
      queryFn: createQueryFn((services, batch) => services.admin.applyImport(batch)),
    }),
  }),
});
