import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { listCatalogueProducts } from '../products/catalogueShards.js';
import { getCodeKey } from '../products/getCodeKey.js';
import { getRecord } from '../records.js';

const MISSING_PRICE_LIST_MESSAGE = 'This price list no longer exists. Choose another.';

/** Returns the catalogue by code key, and the price list (null where priceListId is). */
export async function getImportTarget(context, priceListId) {
  const [products, priceList] = await Promise.all([
    listCatalogueProducts(context),
    priceListId && getRecord(context, 'PriceList', priceListId, MISSING_PRICE_LIST_MESSAGE),
  ]);
  return {
    storedProducts: new Map(products.map((product) => [getCodeKey(product.code), product])),
    priceList,
  };
}

/** Returns the message for the admin, or null within the limit. */
export function findProductLimitError(productCount) {
  if (productCount <= MAX_PRODUCT_COUNT) return null;
  return `This import would bring the catalogue to ${formatNumber(productCount, 'en')} products. The limit is ${formatNumber(MAX_PRODUCT_COUNT, 'en')}. Remove some new rows.`;
}
