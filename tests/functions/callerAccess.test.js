import { createFunctions } from '../../functions/createFunctions.js';
import {
  callFunction,
  fetchMedia,
  firestore,
  mediaStore,
  putMedia,
  registerAccount,
  seedDocuments,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildDeck, buildOrder, buildQuoteLine } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const OK = 'ok';
const DENIED = 'permission-denied';
// The data is validated only after the caller is accepted.
const INVALID = 'invalid-argument';
const NO_FIGURES = 'failed-precondition';

// The last column is the outcome for the owner, another executive, a partner and a super admin.
const CALLABLE_ROWS = [
  ['assignQuoteNumber', { quoteId: 'quote-1' }, [OK, DENIED, DENIED, DENIED]],
  ['sendQuote', { quoteId: 'draft-quote', expectedVersion: 1 }, [OK, DENIED, DENIED, DENIED]],
  ['convertQuote', { quoteId: 'quote-1', expectedVersion: 1 }, [OK, DENIED, DENIED, DENIED]],
  [
    'updateOrder',
    { orderId: 'order-1', expectedVersion: 1, changes: { purchaseOrderNumber: 'PO-1' } },
    [OK, DENIED, DENIED, DENIED],
  ],
  [
    'cancelOrder',
    { orderId: 'order-1', expectedVersion: 2, reason: 'Wrong shade' },
    [OK, DENIED, DENIED, DENIED],
  ],
  ['exportQuotePdf', { quoteId: 'quote-1' }, [OK, DENIED, DENIED, OK]],
  ['exportOrderPdf', { orderId: 'order-1' }, [OK, DENIED, DENIED, OK]],
  ['exportDeckPdf', { deckId: 'deck-1' }, [OK, DENIED, DENIED, OK]],
  ['exportDeckPptx', { deckId: 'deck-1' }, [OK, DENIED, DENIED, OK]],
  ['exportLeads', { ownerId: 'user-1' }, [OK, DENIED, DENIED, OK]],
  ['exportOrders', { ownerId: 'user-1', period: null }, [OK, DENIED, DENIED, OK]],
  ['exportQuotes', { ownerId: 'user-1', period: null }, [OK, DENIED, DENIED, OK]],
  ['exportProducts', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['ownSalesFigures', {}, [OK, OK, OK, OK]],
  ['salesFigures', { fy: '2026-27' }, [DENIED, DENIED, OK, OK]],
  [
    'pipelineFigures',
    { currency: 'INR', period: { startDate: '2026-04-01', endDate: '2027-03-31' } },
    [DENIED, DENIED, OK, OK],
  ],
  ['exportFigures', { fy: '2010-11', currency: 'INR' }, [DENIED, DENIED, NO_FIGURES, NO_FIGURES]],
  ['findSimilarProducts', { productId: 'product-1' }, [OK, OK, OK, OK]],
  ['previewLeadImport', {}, [INVALID, INVALID, INVALID, INVALID]],
  ['applyLeadImport', {}, [INVALID, INVALID, INVALID, INVALID]],
  ['matchTile', {}, [INVALID, INVALID, INVALID, INVALID]],
  ['renderRoom', {}, [INVALID, INVALID, INVALID, INVALID]],
  ['exportRoomImage', {}, [INVALID, INVALID, INVALID, INVALID]],
  ['addProductImage', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['applyImport', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['createUser', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['previewImport', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['removeProductImage', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['saveCompanySettings', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['savePriceList', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['saveProduct', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['setFirstProductImage', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['setProductImageFace', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['setUserActive', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['updateUser', {}, [DENIED, DENIED, DENIED, INVALID]],
  ['uploadCompanyLogo', {}, [DENIED, DENIED, DENIED, INVALID]],
];
const MEDIA_ROWS = [
  ['GET', 'products/product-1/0123456789abcdef.jpg', [200, 200, 200, 200]],
  ['GET', 'company/logo-0123456789abcdef.png', [200, 200, 200, 200]],
  ['GET', 'documents/user-1/quotes/quote-2-v1.pdf', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/orders/order-2-confirmed.pdf', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/decks/deck-2.pdf', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/decks/deck-2.pptx', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/rooms/priced.jpg', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/orders/order-2-confirmed-v2.pdf', [200, 403, 403, 200]],
  ['GET', 'documents/user-1/exports/orders.xlsx', [200, 403, 403, 200]],
  ['GET', 'attachments/user-1/file-1', [200, 403, 403, 200]],
  ['GET', 'attachments/user-1/file-1-thumbnail.jpg', [200, 403, 403, 200]],
  ['PUT', 'attachments/user-1/file-1', [200, 403, 403, 403]],
];

const PDF_FILE = { bytes: Buffer.from('%PDF-1.7\n'.padEnd(100)), contentType: 'application/pdf' };
const MEDIA_REQUESTS_BY_METHOD = {
  GET: fetchMedia,
  PUT: (url, caller) => putMedia(url, caller, PDF_FILE),
};

let callers;

beforeAll(async () => {
  callers = {
    owner: await seedQuotePrerequisites(),
    otherExecutive: await seedUser({ id: 'executive' }),
    partner: await seedUser({ id: 'partner', role: 'partner' }),
    superAdmin: await seedUser({ id: 'admin', role: 'super_admin' }),
    disabled: await seedUser({ id: 'disabled', role: 'super_admin' }),
    demoted: await seedUser({ id: 'demoted', role: 'super_admin' }),
    revokedSession: await seedUser({
      id: 'revoked',
      role: 'super_admin',
      minAuthTime: Number.MAX_SAFE_INTEGER,
    }),
    selfRegistered: await registerAccount('self-registered@example.com'),
    signedOut: null,
  };
  // The account stays enabled: unlike production, the emulator refuses the token of a disabled account.
  await firestore.doc('User/disabled').update({ active: false });
  await firestore.doc('User/demoted').update({ role: 'partner' });
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
  await seedQuote({ id: 'draft-quote', lines: [buildQuoteLine({ id: 'line-2', quoteId: 'draft-quote' })] });
  await seedDocuments('Order', [buildOrder()]);
  await seedDocuments('Deck', [buildDeck()]);
});

async function collectOutcomes(sendRequest) {
  const outcomes = {};
  for (const [callerName, caller] of Object.entries(callers)) {
    outcomes[callerName] = await sendRequest(caller);
  }
  return outcomes;
}

function buildExpectedOutcomes([owner, otherExecutive, partner, superAdmin], errorCode) {
  const errorCodes = {
    disabled: errorCode,
    demoted: errorCode,
    revokedSession: errorCode,
    selfRegistered: errorCode,
    signedOut: errorCode,
  };
  return { owner, otherExecutive, partner, superAdmin, ...errorCodes };
}

test('has a row for every function but the triggers, which no client can call', () => {
  const expectedNames = [
    ...CALLABLE_ROWS.map(([name]) => name),
    'serveMedia',
    'recordSentQuote',
    'refitSearchIndex',
    'removeAttachmentFiles',
    'removeDeckExports',
    'removeQuotePdf',
  ];

  expect(Object.keys(createFunctions({ mediaStore })).sort()).toEqual(expectedNames.sort());
});

test.each(CALLABLE_ROWS)('%s(%j) answers %j, and refuses inactive callers', async (name, data, expected) => {
  const outcomes = await collectOutcomes((caller) =>
    callFunction(name, data, caller).then(
      () => OK,
      (error) => error.code,
    ),
  );

  expect(outcomes).toEqual(buildExpectedOutcomes(expected, 'unauthenticated'));
});

test.each(MEDIA_ROWS)(
  'serveMedia %s %s answers %j, and refuses inactive callers',
  async (method, url, expected) => {
    await mediaStore.put(PDF_FILE, url);

    const outcomes = await collectOutcomes(
      async (caller) => (await MEDIA_REQUESTS_BY_METHOD[method](url, caller)).status,
    );

    expect(outcomes).toEqual(buildExpectedOutcomes(expected, 401));
  },
);
