import { onDocumentUpdated } from 'firebase-functions/firestore';
import { QUOTE_PATH } from '../quotes/index.js';
import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME, TRIGGER_RUNTIME } from '../requests/runtimeOptions.js';
import { financialYearSchema } from '../requests/schemas.js';
import { getSalesFigures } from './getSalesFigures.js';
import { recordSentQuote } from './recordSentQuote.js';

export function createFigureFunctions(services) {
  return {
    recordSentQuote: onDocumentUpdated({ ...TRIGGER_RUNTIME, document: QUOTE_PATH }, ({ data }) =>
      recordSentQuote(services, data),
    ),
    salesFigures: createCallable(services, getSalesFigures, { fy: financialYearSchema }, DEFAULT_RUNTIME),
  };
}
