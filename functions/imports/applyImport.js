import { createHash } from 'node:crypto';
import { generateId } from '../../domain/ids.js';
import { savePriceList } from '../priceLists/savePriceList.js';
import { assertShardSizes } from '../products/catalogueShards.js';
import { getCodeKey } from '../products/getCodeKey.js';
import { saveProducts } from '../products/saveProduct.js';
import { createImportError } from './importErrors.js';
import { findProductLimitError, loadImportTarget } from './loadImportTarget.js';
import { findChangedFields, findMissingFields } from './importFields.js';

const ID_LENGTH = 20;
const NEW_PRODUCT_DEFAULTS = { finish: '', colour: '', thumbnailUrl: null, active: true };

function validateBatch(products, storedProducts) {
  if (new Set(products.map(({ code }) => getCodeKey(code))).size < products.length) {
    throw createImportError('products has a duplicate code', 'A code appears twice. Choose the file again.');
  }
  const newProducts = products.filter(({ code }) => !storedProducts.has(getCodeKey(code)));
  const incompleteProduct = newProducts.find((product) => findMissingFields(product).length > 0);
  if (incompleteProduct) {
    throw createImportError(
      `New product ${incompleteProduct.code} is missing ${findMissingFields(incompleteProduct).join(', ')}`,
      `Code “${incompleteProduct.code}” isn’t in the catalogue. Choose the file again to see what changed.`,
    );
  }
  const limitError = findProductLimitError(storedProducts.size + newProducts.length);
  if (limitError) throw createImportError('products would exceed MAX_PRODUCT_COUNT', limitError);
}

/**
 * The ID is a hash of the code, so a retry that overlaps the first attempt writes the same document. A product
 * whose code was edited keeps its ID, which is then unavailable.
 */
function createProductId(code, storedIds) {
  const derivedId = createHash('sha256').update(getCodeKey(code)).digest('hex').slice(0, ID_LENGTH);
  return storedIds.has(derivedId) ? generateId() : derivedId;
}

function mergeProducts(products, storedProducts) {
  const storedIds = new Set([...storedProducts.values()].map(({ id }) => id));
  return products.map(({ code, unitPrice, ...fields }) => {
    const storedProduct = storedProducts.get(getCodeKey(code));
    const baseProduct = storedProduct ?? {
      ...NEW_PRODUCT_DEFAULTS,
      code,
      id: createProductId(code, storedIds),
    };
    const isChanged = !storedProduct || findChangedFields(storedProduct, fields).length > 0;
    return { product: { ...baseProduct, ...fields }, unitPrice, isChanged };
  });
}

async function savePrices(context, { id, name, currency, validFrom, validTo, prices }, entries) {
  const changedPrices = entries
    .filter(({ product, unitPrice }) => unitPrice && unitPrice !== prices[product.id])
    .map(({ product, unitPrice }) => [product.id, unitPrice]);
  if (changedPrices.length > 0) {
    const priceChanges = Object.fromEntries(changedPrices);
    await savePriceList(context, { id, name, currency, validFrom, validTo, priceChanges });
  }
  return changedPrices.length;
}

/** Writes only what differs, so a repeat completes a failed attempt. Returns the counts written. */
export async function applyImport(context, { products, priceListId }) {
  const { storedProducts, priceList } = await loadImportTarget(context, priceListId);
  validateBatch(products, storedProducts);

  const entries = mergeProducts(products, storedProducts);
  // All shards together can exceed Firestore's 10 MiB request limit, so each commits separately.
  assertShardSizes([...storedProducts.values(), ...entries.map(({ product }) => product)]);
  const productInputs = entries.filter(({ isChanged }) => isChanged).map(({ product }) => ({ product }));
  if (productInputs.length > 0) await saveProducts(context, productInputs);
  const priceCount = priceList ? await savePrices(context, priceList, entries) : 0;
  return { productCount: productInputs.length, priceCount };
}
