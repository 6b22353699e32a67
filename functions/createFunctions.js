import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { string } from 'yup';
import { createAdminFunctions } from './createAdminFunctions.js';
import { createTriggers } from './createTriggers.js';
import { exportDeckPdf, exportDeckPptx } from './decks/exportDeck.js';
import { getSalesFigures } from './figures/getSalesFigures.js';
import { serveMedia } from './media/serveMedia.js';
import { cancelOrder } from './orders/cancelOrder.js';
import { convertQuote } from './orders/convertQuote.js';
import { exportOrderPdf } from './orders/exportOrderPdf.js';
import { assignQuoteNumber } from './quotes/assignQuoteNumber.js';
import { exportQuotePdf } from './quotes/exportQuotePdf.js';
import { createCallable } from './requests/createCallable.js';
import { DECK_RUNTIME, DEFAULT_RUNTIME, MEDIA_RUNTIME, SEARCH_RUNTIME } from './requests/runtimeOptions.js';
import { financialYearSchema, idSchema, reasonSchema } from './requests/schemas.js';
import { findSimilarProducts } from './search/findSimilarProducts.js';
import { matchTile } from './search/matchTile.js';
import { SearchIndexCache } from './search/SearchIndexCache.js';

export function createFunctions({ mediaStore }) {
  const app = initializeApp();
  const services = { firestore: getFirestore(app), auth: getAuth(app), mediaStore };
  const searchServices = { ...services, searchIndexCache: new SearchIndexCache() };

  return {
    ...createAdminFunctions(services),
    ...createTriggers(services),
    assignQuoteNumber: createCallable(services, assignQuoteNumber, { quoteId: idSchema }, DEFAULT_RUNTIME),
    cancelOrder: createCallable(
      services,
      cancelOrder,
      { orderId: idSchema, reason: reasonSchema },
      DEFAULT_RUNTIME,
    ),
    convertQuote: createCallable(services, convertQuote, { quoteId: idSchema }, MEDIA_RUNTIME),
    exportDeckPdf: createCallable(services, exportDeckPdf, { deckId: idSchema }, DECK_RUNTIME),
    exportDeckPptx: createCallable(services, exportDeckPptx, { deckId: idSchema }, DECK_RUNTIME),
    exportOrderPdf: createCallable(services, exportOrderPdf, { orderId: idSchema }, MEDIA_RUNTIME),
    exportQuotePdf: createCallable(services, exportQuotePdf, { quoteId: idSchema }, MEDIA_RUNTIME),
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
    salesFigures: createCallable(services, getSalesFigures, { fy: financialYearSchema }, DEFAULT_RUNTIME),
    serveMedia: onRequest({ ...MEDIA_RUNTIME, cors: true }, (request, response) =>
      serveMedia(services, request, response),
    ),
  };
}
