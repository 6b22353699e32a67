import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { buildCatalogueIndex, searchCatalogue } from '../domain/catalogueSearch.js';
import { useListProductsQuery } from '../store/catalogueApi.js';

const NO_PRODUCTS = [];

// Every screen shares one index and one map per loaded catalogue.
const getCatalogueIndex = weakMapMemoize(buildCatalogueIndex);
const getProductsById = weakMapMemoize(
  (products) => new Map(products.map((product) => [product.id, product])),
);

/** Returns a Map that includes inactive products, and is empty until the catalogue loads. */
export function useProductsById() {
  return getProductsById(useListProductsQuery().data ?? NO_PRODUCTS);
}

export function useCatalogueSearch({ searchText, filters }) {
  const productsQuery = useListProductsQuery();
  const catalogueIndex = getCatalogueIndex(productsQuery.data ?? NO_PRODUCTS);
  const { products } = useMemo(
    () => searchCatalogue(catalogueIndex, { searchText, filters }),
    [catalogueIndex, searchText, filters],
  );
  return { productsQuery, catalogueIndex, products };
}
