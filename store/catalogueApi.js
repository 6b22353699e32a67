import { api, provideTags } from './api.js';

export const {
  useListProductsQuery,
  useGetProductQuery,
  useListPriceListsQuery,
  useFindSimilarProductsQuery,
  useMatchTileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query({
      query: () => (services) => services.catalogue.listProducts(),
      providesTags: provideTags('Product'),
    }),
    getProduct: build.query({
      query: (productId) => (services) => services.catalogue.getProduct(productId),
      providesTags: provideTags('Product'),
    }),
    findSimilarProducts: build.query({
      query: (productId) => (services) => services.catalogue.findSimilarProducts(productId),
      providesTags: provideTags('Product'),
    }),
    matchTile: build.mutation({
      query: (imageBase64) => (services) => services.catalogue.matchTile(imageBase64),
    }),
    listPriceLists: build.query({
      query: (user) => (services) => services.catalogue.listPriceLists(user),
      providesTags: provideTags('PriceList'),
    }),
  }),
});
