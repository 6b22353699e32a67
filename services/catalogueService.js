import { isSuperAdmin } from '../domain/company/roles.js';
import { findRecord, getRecord, listRecords } from './records.js';

export function createCatalogueService({ firestore, callBackend, callFunction }) {
  async function listProducts() {
    const shards = await listRecords(firestore, 'CatalogueShard');
    return shards.flatMap((shard) => JSON.parse(shard.productsJson));
  }

  async function listPriceLists(user) {
    if (isSuperAdmin(user)) return listRecords(firestore, 'PriceList');
    const priceLists = await Promise.all(
      user.priceListIds.map((id) => findRecord(firestore, 'PriceList', id)),
    );
    return priceLists.filter(Boolean);
  }

  return {
    /** Includes inactive products, which older quotes still show. */
    listProducts: () => callBackend(listProducts, { isLongRunning: true }),
    getProduct: (productId) => callBackend(() => getRecord(firestore, 'Product', productId)),
    matchTile: async (imageBase64) =>
      (await callFunction('matchTile', { imageBase64 }, { isLongRunning: true })).matches,
    findSimilarProducts: async (productId) =>
      (await callFunction('findSimilarProducts', { productId })).productIds,
    listPriceLists: (user) => callBackend(() => listPriceLists(user), { isLongRunning: true }),
  };
}
