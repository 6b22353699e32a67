import { subscribe } from 'node:diagnostics_channel';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { region } from 'firebase-functions/v1';
import { FUNCTIONS_REGION } from '../../domain/common/functionsRegion.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { DECK_PATH, QUOTE_PATH, REFIT_REQUEST_PATH } from '../../functions/createTriggers.js';
import { FakeMediaStore } from '../FakeMediaStore.js';
import { enableClosedTransactionRetries } from '../seed/emulatorTransactions.js';

// The emulator's discovery process inherits no variables. Without this one, Google's auth library probes a
// cloud metadata address. FAKE_MEDIA_DIRECTORY is absent there too, but that process runs no function.
process.env.METADATA_SERVER_DETECTION = 'none';

// The emulator names its single worker's next function over IPC, and a request on a kept-alive socket can
// overtake that message and run the previous function. A new connection is read only after the message.
subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));

setGlobalOptions({ region: FUNCTIONS_REGION });
const cloudFunctions = createFunctions({
  mediaStore: new FakeMediaStore(process.env.FAKE_MEDIA_DIRECTORY),
});
enableClosedTransactionRetries(getFirestore());

export const {
  addProductImage,
  applyImport,
  assignQuoteNumber,
  cancelOrder,
  convertQuote,
  createUser,
  exportDeckPdf,
  exportDeckPptx,
  exportOrderPdf,
  exportQuotePdf,
  findSimilarProducts,
  matchTile,
  previewImport,
  recordSentQuote,
  salesFigures,
  saveCompanySettings,
  savePriceList,
  saveProduct,
  serveMedia,
  setProductImages,
  setUserActive,
  updateUser,
} = cloudFunctions;

// The Firestore emulator ignores a second-generation trigger's path and would queue an event for every
// created or deleted document, delaying other triggers by minutes. It does filter a first-generation trigger.
const { document } = region(FUNCTIONS_REGION).firestore;
export const refitSearchIndex = document(REFIT_REQUEST_PATH).onCreate((snapshot, { params }) =>
  cloudFunctions.refitSearchIndex.run({ params }),
);
export const removeDeckExports = document(DECK_PATH).onDelete((snapshot, { params }) =>
  cloudFunctions.removeDeckExports.run({ params }),
);
export const removeQuotePdf = document(QUOTE_PATH).onDelete((snapshot) =>
  cloudFunctions.removeQuotePdf.run({ data: snapshot }),
);
