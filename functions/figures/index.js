import { onDocumentUpdated } from 'firebase-functions/firestore';
import { QUOTE_PATH } from '../quotes/index.js';
import { createCallable } from '../requests/createCallable.js';
import { DEFAULT_RUNTIME, TRIGGER_RUNTIME } from '../requests/runtimeOptions.js';
import { financialYearSchema } from '../requests/schemas.js';
import { getOwnSalesFigures, getSalesFigures } from './getSalesFigures.js';
import { recordSentQuote } from './recordSentQuote.js';

// A request holds a year's product rows in memory.
const YEAR_RUNTIME = { ...DEFAULT_RUNTIME, memory: '1GiB', concurrency: 20 };

export function createFigureFunctions(services) {
  return {
    ownSalesFigures: createCallable(services, getOwnSalesFigures, {}, DEFAULT_RUNTIME),
    recordSentQuote: onDocumentUpdated({ ...TRIGGER_RUNTIME, document: QUOTE_PATH }, ({ data }) =>
      recordSentQuote(services, data),
    ),
    salesFigures: createCallable(services, getSalesFigures, { fy: financialYearSchema }, YEAR_RUNTIME),
  };
}
