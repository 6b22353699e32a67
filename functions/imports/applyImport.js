import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { groupItems } from '../../domain/common/arrays.js';
import { generateId } from '../../domain/common/ids.js';
import { BYTES_PER_MEGABYTE, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { assertPriceCount } from '../priceLists/savePriceList.js';
import { calculateLargestShardSize, groupProductsByShard } from '../products/catalogueShards.js';
import { writeProducts } from '../products/writeProducts.js';
import { requireVersion } from '../requests/versions.js';
import { writeRevisedRecords } from '../revisions.js';
import { updateManifest } from '../search/indexing/manifest.js';
import { createImportError } from './importErrors.js';
import {
  getImportTarget,
  isActiveChanged,
  listChangedFields,
  listMissingFields,
  validateProductCount,
} from './importTarget.js';

const NEW_PRODUCT_DEFAULTS = {
  finish: '',
  colour: '',
  tags: [],
  weightKgPerBox: null,
  thumbnailUrl: null,
  active: true,
};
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

/** In the result, product is the next version of storedProduct, with the fields of row. */
function mergeRow(row, { storedProducts, priceList }) {
  const { code, newId, expectedVersion, unitPrice, ...fields } = row;
  const storedProduct = storedProducts.get(normalizeProductCode(code));
  const baseProduct = storedProduct ?? { ...NEW_PRODUCT_DEFAULTS, id: newId, code };
  return {
    id: baseProduct.id,
    row,
    storedProduct,
    product: { ...baseProduct, ...fields, version: expectedVersion + 1 },
    isChanged:
      !storedProduct ||
      isActiveChanged(storedProduct, fields) ||
      listChangedFields(storedProduct, fields).length > 0,
    isPriceChanged: Boolean(priceList && unitPrice) && unitPrice !== priceList.prices[baseProduct.id],
  };
}

/** Only what the batch would write must be as previewed, so a repeat of an applied batch succeeds. */
function requirePreviewedVersions(entries, priceList, expectedPriceListVersion) {
  for (const { row, storedProduct, isChanged, isPriceChanged } of entries) {
    // A price per m² was converted with the previewed product's coverage.
    if (isChanged || isPriceChanged) requireVersion('Product', storedProduct, row.expectedVersion);
    if (isPriceChanged) requireVersion('PriceList', priceList, expectedPriceListVersion);
  }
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

function writePrices(context, priceList, entries) {
  const prices = {
    ...priceList.prices,
    ...Object.fromEntries(entries.map(({ id, row }) => [id, row.unitPrice])),
  };
  assertPriceCount(prices);
  writeRevisedRecords(context, 'PriceList', [{ ...priceList, prices, version: priceList.version + 1 }]);
}

/** Reads the whole catalogue in context.transaction, so no other write can take a code after it is checked. */
async function writeNextRows(context, { rows, priceListId, priceListVersion }) {
  const target = await getImportTarget(context, priceListId);
  const { storedProducts, priceList } = target;
  const allEntries = rows.map((row) => mergeRow(row, target));
  requirePreviewedVersions(allEntries, priceList, priceListVersion);
  assertRowsValid(rows, storedProducts);
  const deferredEntries = selectDeferredEntries(allEntries, storedProducts);
  const entries = allEntries.filter((entry) => !deferredEntries.has(entry));

  const changedProducts = entries.filter(({ isChanged }) => isChanged).map(({ product }) => product);
  const repricedEntries = entries.filter(({ isPriceChanged }) => isPriceChanged);
  await writeProducts(context, changedProducts);
  if (repricedEntries.length > 0) writePrices(context, priceList, repricedEntries);
  // Each function instance caches which products photo search may return, until the manifest changes.
  if (entries.some(({ storedProduct, row }) => isActiveChanged(storedProduct, row))) updateManifest(context);
  return {
    productCount: changedProducts.length,
    priceCount: repricedEntries.length,
    remainingRows: [...deferredEntries].map(({ row }) => row),
  };
}

/** Writes only what differs. Returns the counts written, and the priceListVersion that the next batch expects. */
export async function applyImport({ firestore }, { products, priceListId, expectedPriceListVersion }) {
  const counts = { productCount: 0, priceCount: 0 };
  let priceListVersion = expectedPriceListVersion;
  // A new product's ID determines its shard, so it must be the same in every transaction.
  let rows = products.map((product) => ({ ...product, newId: generateId() }));
  while (rows.length > 0) {
    const result = await firestore.runTransaction((transaction) =>
      writeNextRows({ firestore, transaction }, { rows, priceListId, priceListVersion }),
    );
    counts.productCount += result.productCount;
    counts.priceCount += result.priceCount;
    if (result.priceCount > 0) priceListVersion += 1;
    rows = result.remainingRows;
  }
  return { ...counts, priceListVersion };
}
