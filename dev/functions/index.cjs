// CommonJS, because an ES module cannot export an object's properties without naming each one.
const { subscribe } = require('node:diagnostics_channel');
const { getFirestore } = require('firebase-admin/firestore');
const { setGlobalOptions } = require('firebase-functions/options');
const { region } = require('firebase-functions/v1');
const { DEFAULT_FUNCTIONS_REGION } = require('../../domain/common/functionsRegion.js');
const { DELETION_PATH } = require('../../functions/attachments/index.js');
const { createFunctions } = require('../../functions/createFunctions.js');
const { DECK_PATH } = require('../../functions/decks/index.js');
const { QUOTE_PATH } = require('../../functions/quotes/index.js');
const { REFIT_REQUEST_PATH } = require('../../functions/search/index.js');
const { FakeMediaStore } = require('../FakeMediaStore.js');
const { enableClosedTransactionRetries } = require('../seed/emulatorTransactions.js');

// The emulator's discovery process inherits no variables. Without this one, Google's auth library probes a
// cloud metadata address. FAKE_MEDIA_DIRECTORY is absent there too, but that process runs no function.
process.env.METADATA_SERVER_DETECTION = 'none';

// The emulator names its single worker's next function over IPC, and a request on a kept-alive socket can
// overtake that message and run the previous function. A new connection is read only after the message.
subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));

setGlobalOptions({ region: DEFAULT_FUNCTIONS_REGION });
const cloudFunctions = createFunctions({
  mediaStore: new FakeMediaStore(process.env.FAKE_MEDIA_DIRECTORY),
});
enableClosedTransactionRetries(getFirestore());

/**
 * Production retries a trigger that throws. The emulator instead kills its single worker, which fails every other
 * call in progress, so the error is only logged.
 */
function createHandler(name) {
  return (data, { params }) =>
    cloudFunctions[name]
      .run({ data, params })
      .catch((error) => console.error(`Trigger ${name} failed`, error));
}

// The Firestore emulator ignores a second-generation trigger's path and would queue an event for every
// written document, delaying other triggers by minutes. It does filter a first-generation trigger.
const { document } = region(DEFAULT_FUNCTIONS_REGION).firestore;
const firstGenerationTriggers = {
  recordSentQuote: document(QUOTE_PATH).onUpdate(createHandler('recordSentQuote')),
  refitSearchIndex: document(REFIT_REQUEST_PATH).onCreate(createHandler('refitSearchIndex')),
  removeAttachmentFiles: document(DELETION_PATH).onCreate(createHandler('removeAttachmentFiles')),
  removeDeckExports: document(DECK_PATH).onDelete(createHandler('removeDeckExports')),
  removeQuotePdf: document(QUOTE_PATH).onDelete(createHandler('removeQuotePdf')),
};

module.exports = { ...cloudFunctions, ...firstGenerationTriggers };
