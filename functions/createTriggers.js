import { onDocumentCreated, onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { removeDeckExports } from './decks/removeDeckExports.js';
import { recordSentQuote } from './figures/recordSentQuote.js';
import { removeQuotePdf } from './quotes/removeQuotePdf.js';
import { REFIT_RUNTIME, TRIGGER_RUNTIME } from './requests/runtimeOptions.js';
import { refitSearchIndex } from './search/indexing/refitSearchIndex.js';

export const DECK_PATH = 'Deck/{deckId}';
export const QUOTE_PATH = 'Quote/{quoteId}';
export const REFIT_REQUEST_PATH = 'SearchRefitRequest/{refitId}';

/** Returns the Firestore triggers. A failed event is delivered again, so every handler is idempotent. */
export function createTriggers(services) {
  return {
    recordSentQuote: onDocumentUpdated({ ...TRIGGER_RUNTIME, document: QUOTE_PATH }, ({ data }) =>
      recordSentQuote(services, data),
    ),
    refitSearchIndex: onDocumentCreated({ ...REFIT_RUNTIME, document: REFIT_REQUEST_PATH }, ({ params }) =>
      refitSearchIndex(services, params.refitId),
    ),
    removeDeckExports: onDocumentDeleted({ ...TRIGGER_RUNTIME, document: DECK_PATH }, ({ params }) =>
      removeDeckExports(services, params.deckId),
    ),
    removeQuotePdf: onDocumentDeleted({ ...TRIGGER_RUNTIME, document: QUOTE_PATH }, ({ data }) =>
      removeQuotePdf(services, data),
    ),
  };
}
