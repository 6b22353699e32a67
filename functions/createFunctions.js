import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { serveMedia } from './media/serveMedia.js';
import { cancelOrder } from './orders/cancelOrder.js';
import { convertQuote } from './orders/convertQuote.js';
import { exportOrderPdf } from './orders/exportOrderPdf.js';
import { assignQuoteNumber } from './quotes/assignQuoteNumber.js';
import { exportQuotePdf } from './quotes/exportQuotePdf.js';
import { createCallable } from './requests/createCallable.js';
import { idSchema, reasonSchema } from './requests/schemas.js';

const DEFAULT_RUNTIME = { memory: '256MiB', timeoutSeconds: 60 };
// Each request holds whole files in memory, so an instance takes fewer than the default 80 at once.
const MEDIA_RUNTIME = { memory: '1GiB', timeoutSeconds: 120, concurrency: 20 };

export function createFunctions({ mediaStore }) {
  const app = initializeApp();
  const services = { firestore: getFirestore(app), auth: getAuth(app), mediaStore };

  return {
    assignQuoteNumber: createCallable(services, assignQuoteNumber, { quoteId: idSchema }, DEFAULT_RUNTIME),
    cancelOrder: createCallable(
      services,
      cancelOrder,
      { orderId: idSchema, reason: reasonSchema },
      DEFAULT_RUNTIME,
    ),
    convertQuote: createCallable(services, convertQuote, { quoteId: idSchema }, MEDIA_RUNTIME),
    exportOrderPdf: createCallable(services, exportOrderPdf, { orderId: idSchema }, MEDIA_RUNTIME),
    exportQuotePdf: createCallable(services, exportQuotePdf, { quoteId: idSchema }, MEDIA_RUNTIME),
    serveMedia: onRequest({ ...MEDIA_RUNTIME, cors: true }, (request, response) =>
      serveMedia(services, request, response),
    ),
  };
}
