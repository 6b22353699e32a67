import { onDocumentDeleted } from 'firebase-functions/firestore';
import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME, MEDIA_RUNTIME, TRIGGER_RUNTIME } from '../requests/runtimeOptions.js';
import { idSchema } from '../requests/schemas.js';
import { versionSchema } from '../requests/versions.js';
import { assignQuoteNumber } from './assignQuoteNumber.js';
import { exportQuotePdf } from './exportQuotePdf.js';
import { removeQuotePdf } from './removeQuotePdf.js';
import { sendQuote } from './sendQuote.js';

export const QUOTE_PATH = 'Quote/{quoteId}';
const SEND_FIELDS = { quoteId: idSchema, expectedVersion: versionSchema };
const EXPORT_FIELDS = { quoteId: idSchema, expectedVersion: versionSchema.optional() };

export function createQuoteFunctions(services) {
  return {
    assignQuoteNumber: createCallable(services, assignQuoteNumber, { quoteId: idSchema }, DEFAULT_RUNTIME),
    exportQuotePdf: createCallable(services, exportQuotePdf, EXPORT_FIELDS, MEDIA_RUNTIME),
    removeQuotePdf: onDocumentDeleted({ ...TRIGGER_RUNTIME, document: QUOTE_PATH }, ({ data }) =>
      removeQuotePdf(services, data),
    ),
    sendQuote: createCallable(services, sendQuote, SEND_FIELDS, DEFAULT_RUNTIME),
  };
}
