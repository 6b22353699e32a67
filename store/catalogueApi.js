import { api, createQueryFn, provideTags } from './api.js';

export const {
  useListProductsQuery,
  useGetProductQuery,
  useListPriceListsQuery,
  useFindSimilarProductsQuery,
  useMatchTileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query({
      queryFn: createQueryFn((services) => services.catalogue.listProducts()),
      providesTags: provideTags('Product'),
    }),
    getProduct: build.query({
      queryFn: createQueryFn((services, productId) => services.catalogue.getProduct(productId)),
      providesTags: provideTags('Product'),
    }),
    findSimilarProducts: build.query({
      queryFn: createQueryFn((services, productId) => services.catalogue.findSimilarProducts(productId)),
      providesTags: provideTags('Product'),
    }),
    matchTile: build.mutation({
      queryFn: createQueryFn((services, imageBase64) => services.catalogue.matchTile(imageBase64)),
    }),
    listPriceLists: build.query({
      queryFn: createQueryFn((services, user) => services.catalogue.listPriceLists(user)),
      providesTags: provideTags('PriceList'),
    }),
  }),
});
