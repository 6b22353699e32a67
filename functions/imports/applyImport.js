import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { groupItems } from '../../domain/common/arrays.js';
import { generateId } from '../../domain/common/ids.js';
import { BYTES_PER_MEGABYTE, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { mergePrices } from '../priceLists/savePriceList.js';
import { calculateLargestShardSize, groupProductsByShard } from '../products/catalogueShards.js';
import { writeProducts } from '../products/writeProducts.js';
import { createImportError } from './importErrors.js';
import {
  getImportTarget,
  listChangedFields,
  listMissingFields,
  validateProductCount,
} from './importTarget.js';

const NEW_PRODUCT_DEFAULTS = { finish: '', colour: '', thumbnailUrl: null, active: true };
// Firestore limits a transaction to 10 MiB, and it also writes the shards' Products and the price list.
const MAX_SHARD_BYTES_PER_TRANSACTION = 3 * BYTES_PER_MEGABYTE;

function assertRowsValid(rows, storedProducts) {
  const duplicateRows = groupItems(rows, ({ code }) => normalizeProductCode(code)).find(
    (group) => group.length > 1,
  );
  if (duplicateRows) {
    throw createImportError(
      `products has the duplicate code ${duplicateRows[0].code}`,
      'A code appears twice. Choose the file again.',
    );
  }
  const newRows = rows.filter(({ code }) => !storedProducts.has(normalizeProductCode(code)));
  const incompleteRow = newRows.find((row) => listMissingFields(row).length > 0);
  if (incompleteRow) {
    throw createImportError(
      `New product ${incompleteRow.code} is missing ${listMissingFields(incompleteRow).join(', ')}`,
      `Code “${incompleteRow.code}” isn’t in the catalogue. Choose the file again to see what changed.`,
    );
  }
  const productCount = storedProducts.size + newRows.length;
  const limitError = validateProductCount(productCount);
  if (limitError) {
    throw createImportError(
      `productCount ${productCount} exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`,
      limitError,
    );
  }
}

/** Returns { id, row, product, unitPrice, isChanged }, where product is the stored one with the fields of row. */
function mergeRow(row, storedProducts) {
  const { code, newId, unitPrice, ...fields } = row;
  const storedProduct = storedProducts.get(normalizeProductCode(code));
  const product = { ...(storedProduct ?? { ...NEW_PRODUCT_DEFAULTS, id: newId, code }), ...fields };
  const isChanged = !storedProduct || listChangedFields(storedProduct, fields).length > 0;
  return { id: product.id, row, product, unitPrice, isChanged };
}

/** Returns the Set of the changed entries whose shards do not fit in one transaction. */
function selectDeferredEntries(entries, storedProducts) {
  const mergedProducts = [...storedProducts.values(), ...entries.map(({ product }) => product)];
  const maxShardCount = Math.floor(
    MAX_SHARD_BYTES_PER_TRANSACTION / calculateLargestShardSize(mergedProducts),
  );
  const entriesByShardId = groupProductsByShard(entries.filter(({ isChanged }) => isChanged));
  return new Set([...entriesByShardId.values()].slice(maxShardCount).flat());
}

/** Returns the number of prices that changed. */
function writePrices({ firestore, transaction }, priceList, entries) {
  const priceChanges = entries
    .filter(({ id, unitPrice }) => unitPrice && unitPrice !== priceList.prices[id])
    .map(({ id, unitPrice }) => [id, unitPrice]);
  if (priceChanges.length > 0) {
    const prices = mergePrices(priceList.prices, Object.fromEntries(priceChanges));
    transaction.update(firestore.collection('PriceList').doc(priceList.id), { prices });
  }
  return priceChanges.length;
}

/** Reads the whole catalogue in context.transaction, so no other write can take a code after it is checked. */
async function writeNextRows(context, rows, priceListId) {
  const { storedProducts, priceList } = await getImportTarget(context, priceListId);
  assertRowsValid(rows, storedProducts);
  const allEntries = rows.map((row) => mergeRow(row, storedProducts));
  const deferredEntries = selectDeferredEntries(allEntries, storedProducts);
  const entries = allEntries.filter((entry) => !deferredEntries.has(entry));

  const changedProducts = entries.filter(({ isChanged }) => isChanged).map(({ product }) => product);
  await writeProducts(context, changedProducts);
  return {
    productCount: changedProducts.length,
    priceCount: priceList ? writePrices(context, priceList, entries) : 0,
    remainingRows: [...deferredEntries].map(({ row }) => row),
  };
}

/** Writes only what differs, so a repeat completes a failed attempt. Returns the counts written. */
export async function applyImport(context, { products, priceListId }) {
  const { firestore } = context;
  const counts = { productCount: 0, priceCount: 0 };
  // A new product's ID determines its shard, so it must be the same in every transaction.
  let rows = products.map((product) => ({ ...product, newId: generateId() }));
  while (rows.length > 0) {
    const result = await firestore.runTransaction((transaction) =>
      writeNextRows({ firestore, transaction }, rows, priceListId),
    );
    counts.productCount += result.productCount;
    counts.priceCount += result.priceCount;
    rows = result.remainingRows;
  }
  return counts;
}
