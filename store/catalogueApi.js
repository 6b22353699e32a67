import { api, provideTags } from './api.js';

export const { useListProductsQuery, useGetProductQuery, useListPriceListsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query({
      query: () => (services) => services.catalogue.listProducts(),
      providesTags: provideTags('Product'),
    }),
    getProduct: build.query({
      query: (productId) => (services) => services.catalogue.getProduct(productId),
      providesTags: provideTags('Product'),
    }),
    listPriceLists: build.query({
      query: (user) => (services) => services.catalogue.listPriceLists(user),
      providesTags: provideTags('PriceList'),
    }),
  }),
});
