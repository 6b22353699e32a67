import { onDocumentCreated } from 'firebase-functions/firestore';
import { string } from 'yup';
import { createCallable } from '../requests/createCallable.js';
import { idSchema } from '../requests/schemas.js';
import { findSimilarProducts } from './findSimilarProducts.js';
import { refitSearchIndex } from './indexing/refitSearchIndex.js';
import { matchTile } from './matchTile.js';
import { SearchIndexCache } from './SearchIndexCache.js';

export const REFIT_REQUEST_PATH = 'SearchRefitRequest/{refitId}';
// A search is CPU-bound, so concurrent requests on one instance delay each other.
const SEARCH_RUNTIME = { memory: '2GiB', timeoutSeconds: 60, concurrency: 4 };
const REFIT_RUNTIME = { memory: '4GiB', timeoutSeconds: 540, concurrency: 1, retry: true };

export function createSearchFunctions(services) {
  const searchServices = { ...services, searchIndexCache: new SearchIndexCache() };

  return {
    findSimilarProducts: createCallable(
      searchServices,
      findSimilarProducts,
      { productId: idSchema },
      SEARCH_RUNTIME,
    ),
    matchTile: createCallable(
      searchServices,
      matchTile,
      { imageBase64: string().required() },
      SEARCH_RUNTIME,
    ),
    refitSearchIndex: onDocumentCreated({ ...REFIT_RUNTIME, document: REFIT_REQUEST_PATH }, ({ params }) =>
      refitSearchIndex(services, params.refitId),
    ),
  };
}
