import { HttpsError } from 'firebase-functions/https';
import { object } from 'yup';
import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { findRecord } from '../records.js';
import { requireVersion } from '../requests/versions.js';
import { invalidateSearchIndexCaches } from '../search/indexing/updateSearchIndex.js';
import { listCatalogueProducts } from './catalogueShards.js';
import { PRODUCT_FIELDS } from './productFields.js';
import { writeProducts } from './writeProducts.js';

function assertUniqueCode(code, otherProducts) {
  const duplicate = otherProducts.find(
    (product) => normalizeProductCode(product.code) === normalizeProductCode(code),
  );
  if (!duplicate) return;
  throw new HttpsError('already-exists', `Product ${duplicate.id} already has code ${code}`, {
    userMessage: `${duplicate.name} already has the code ${duplicate.code}.`,
  });
}

function assertProductCount(productCount) {
  if (productCount <= MAX_PRODUCT_COUNT) return;
  throw new HttpsError(
    'failed-precondition',
    `productCount ${productCount} exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`,
    {
      userMessage: `The catalogue can have up to ${formatNumber(MAX_PRODUCT_COUNT, 'en')} products.`,
    },
  );
}

/** Reads the whole catalogue, which blocks other product writes until the transaction ends. */
async function assertFitsCatalogue(context, product) {
  const otherProducts = (await listCatalogueProducts(context)).filter(({ id }) => id !== product.id);
  assertUniqueCode(product.code, otherProducts);
  assertProductCount(otherProducts.length + 1);
}

/** Creates or edits one product, and returns it. A new product needs every field in changes. */
export async function saveProduct(context, { id, expectedVersion, changes }) {
  if (expectedVersion === 0) await object(PRODUCT_FIELDS).validate(changes, { strict: true });

  const [savedProduct] = await context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const storedProduct = await findRecord(transactionContext, 'Product', id);
    requireVersion('Product', storedProduct, expectedVersion);
    const product = { ...storedProduct, ...changes, id, version: expectedVersion + 1 };
    if ('code' in changes) await assertFitsCatalogue(transactionContext, product);
    return writeProducts(transactionContext, [product]);
  });
  await invalidateSearchIndexCaches(context);
  return savedProduct;
}
