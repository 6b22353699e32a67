import { IMPORT_FIELDS } from '../../domain/catalogue/importFields.js';
import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { getPriceList } from '../priceLists/savePriceList.js';
import { listCatalogueProducts } from '../products/catalogueShards.js';
import { formatCell } from './cellText.js';

/** Returns the catalogue by normalized code, and the price list (null where priceListId is). */
export async function getImportTarget(context, priceListId) {
  const [products, priceList] = await Promise.all([
    listCatalogueProducts(context),
    priceListId && getPriceList(context, priceListId),
  ]);
  return {
    storedProducts: new Map(products.map((product) => [normalizeProductCode(product.code), product])),
    priceList,
  };
}

/** Returns the keys of the IMPORT_FIELDS that product needs before it can be created. */
export function listMissingFields(product) {
  return Object.entries(IMPORT_FIELDS)
    .filter(([, { property, isRequired }]) => isRequired && product[property] === undefined)
    .map(([field]) => field);
}

/** The form can store repeated spaces, or a size with its long side first, and a sheet is read without either. */
function normalizeValue(value) {
  if (typeof value === 'string') return formatCell(value);
  if (Array.isArray(value)) return value.map(formatCell).join();
  return value?.w ? `${Math.min(value.w, value.h)}x${Math.max(value.w, value.h)}` : value;
}

/** Returns the keys of the IMPORT_FIELDS, code and price aside, that product sets to another value. */
export function listChangedFields(storedProduct, product) {
  return Object.entries(IMPORT_FIELDS)
    .filter(([field, { property }]) => !['code', 'price'].includes(field) && product[property] !== undefined)
    .filter(
      ([, { property }]) => normalizeValue(product[property]) !== normalizeValue(storedProduct[property]),
    )
    .map(([field]) => field);
}

/** A new product, which has no storedProduct, is active unless its row says otherwise. */
export function isActiveChanged(storedProduct, { active }) {
  return active !== undefined && active !== (storedProduct?.active ?? true);
}

/** Returns the message for the admin, or null within the limit. */
export function validateProductCount(productCount) {
  if (productCount <= MAX_PRODUCT_COUNT) return null;
  return `This import would bring the catalogue to ${formatNumber(productCount, 'en')} products. The limit is ${formatNumber(MAX_PRODUCT_COUNT, 'en')}. Remove some new rows.`;
}
