import { weakMapMemoize } from '@reduxjs/toolkit';
import { isSuperAdmin } from '../domain/company/roles.js';
import { createRevisionCache } from './createRevisionCache.js';
import { getRecord } from './records.js';

const parseShard = ({ id, version, productsJson }) => ({ id, version, products: JSON.parse(productsJson) });

// An unchanged catalogue keeps its identity, so no screen rebuilds its search index.
const joinShards = weakMapMemoize((shards) => shards.flatMap(({ products }) => products));

export function createCatalogueService(backend) {
  const { firestore, callBackend, callFunction, timeouts } = backend;
  const listShards = createRevisionCache(backend, 'CatalogueShard', parseShard);
  const listPriceLists = createRevisionCache(backend, 'PriceList');

  return {
    /** Includes inactive products, which older quotes still show. */
    listProducts: async () => joinShards(await listShards(null)),
    getProduct: (productId) => callBackend(() => getRecord(firestore, 'Product', productId)),
    matchTile: (imageBase64) => callFunction('matchTile', { imageBase64 }, { timeoutMs: timeouts.searchMs }),
    findSimilarProducts: async (productId) =>
      (await callFunction('findSimilarProducts', { productId })).productIds,
    listPriceLists: (user) => listPriceLists(isSuperAdmin(user) ? null : user.priceListIds),
  };
}
