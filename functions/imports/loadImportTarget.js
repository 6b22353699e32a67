import { HttpsError } from 'firebase-functions/https';
import { formatNumber } from '../../domain/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/limits.js';
import { readCatalogueProducts } from '../products/catalogueShards.js';
import { readRecord } from '../readRecords.js';
import { getCodeKey } from './importFields.js';

async function loadPriceList(context, priceListId) {
  const priceList = await readRecord(context, 'PriceList', priceListId);
  if (priceList) return priceList;
  throw new HttpsError('not-found', `PriceList ${priceListId} does not exist`, {
    userMessage: 'This price list no longer exists. Choose another.',
  });
}

/** Returns the catalogue by code key, and the price list (null where priceListId is). */
export async function loadImportTarget(context, priceListId) {
  const [products, priceList] = await Promise.all([
    readCatalogueProducts(context),
    priceListId && loadPriceList(context, priceListId),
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
