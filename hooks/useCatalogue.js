import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { buildCatalogueIndex, searchCatalogue } from '../domain/catalogue/catalogueSearch.js';
import { useListProductsQuery } from '../store/catalogueApi.js';

const NO_PRODUCTS = [];

// Every screen shares one index and one map per loaded catalogue.
const getCatalogueIndex = weakMapMemoize(buildCatalogueIndex);
const getProductsById = weakMapMemoize(
  (products) => new Map(products.map((product) => [product.id, product])),
);

/**
 * Returns a Map that includes inactive products, and is empty until the catalogue loads.
 * Products are never deleted, so a catalogue that lacks one of requiredIds is outdated and is reloaded.
 */
export function useProductsById(requiredIds = []) {
  const { data: products, refetch } = useListProductsQuery();
  const productsById = getProductsById(products ?? NO_PRODUCTS);
  const isOutdated = products !== undefined && requiredIds.some((id) => !productsById.has(id));

  useEffect(() => {
    if (isOutdated) refetch();
  }, [isOutdated, refetch]);

  return productsById;
}

export function useCatalogueSearch({ searchText, filters, sortOrder, priceList, areaUnit }) {
  const productsQuery = useListProductsQuery();
  const catalogueIndex = getCatalogueIndex(productsQuery.data ?? NO_PRODUCTS);
  const { products, correctedText } = useMemo(
    () => searchCatalogue(catalogueIndex, { searchText, filters, sortOrder, priceList, areaUnit }),
    [catalogueIndex, searchText, filters, sortOrder, priceList, areaUnit],
  );
  return { productsQuery, catalogueIndex, products, correctedText };
}
