import { HttpsError } from 'firebase-functions/https';
import { normalizeProductCode } from '../../domain/catalogue/productSchemas.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { invalidateSearchIndexCaches } from '../search/indexing/updateSearchIndex.js';
import { listCatalogueProducts } from './catalogueShards.js';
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

/** Creates or edits one product, which keeps its images. */
export async function saveProduct(context, product) {
  await context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const catalogueProducts = await listCatalogueProducts(transactionContext);
    const otherProducts = catalogueProducts.filter(({ id }) => id !== product.id);
    assertUniqueCode(product.code, otherProducts);
    assertProductCount(otherProducts.length + 1);
    await writeProducts(transactionContext, [product]);
  });
  await invalidateSearchIndexCaches(context);
  return { id: product.id };
}
