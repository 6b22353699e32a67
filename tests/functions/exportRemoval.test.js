import { setTimeout as delay } from 'node:timers/promises';
import { exportDeckPptx } from '../../functions/decks/exportDeck.js';
import { removeDeckExports } from '../../functions/decks/removeDeckExports.js';
import { removeQuotePdf } from '../../functions/quotes/removeQuotePdf.js';
import { replaceQuotePdf } from '../../functions/quotes/replaceQuotePdf.js';
import { callFunction, fetchMedia, firestore, mediaStore, seedQuote, seedUser } from '../helpers/backend.js';
import { buildQuote } from '../helpers/builders.js';
import { seedDeck } from '../helpers/deckExport.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const mockRenderDeck = jest.fn();
jest.mock('../../functions/decks/renderDeckPptx.js', () => ({ renderDeckPptx: mockRenderDeck }));
// It imports fontkit, an ES module that Jest cannot load. These decks have no rooms.
jest.mock('../../functions/decks/deckRooms.js', () => ({ renderDeckRooms: (context, content) => content }));

const DECK_URL = 'documents/user-1/decks/deck-1.pptx';
const QUOTE_URL = 'documents/user-1/quotes/quote-1-v1.pdf';
const FILE = { bytes: Buffer.from('export'), contentType: 'application/pdf' };
const POLL_INTERVAL_MS = 50;
const TRIGGER_TIMEOUT_MS = 60_000;
const context = { firestore, mediaStore };
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

/** Resolves to null once the file is removed, or to the file after TRIGGER_TIMEOUT_MS. */
async function pollUntilRemoved(url) {
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  while ((await mediaStore.get(url)) && Date.now() < deadlineMs) await delay(POLL_INTERVAL_MS);
  return mediaStore.get(url);
}

describe('a deck', () => {
  beforeEach(() => seedDeck());

  test.each(['exportDeckPdf', 'exportDeckPptx'])('loses the file of %s when it is deleted', async (name) => {
    const { url } = await callFunction(name, { deckId: 'deck-1' }, owner);

    await firestore.doc('Deck/deck-1').delete();

    expect(await pollUntilRemoved(url)).toBeNull();
  });

  test("loses a former super admin's export when it is deleted", async () => {
    const admin = await seedUser({ id: 'admin', role: 'super_admin' });
    const { url } = await callFunction('exportDeckPdf', { deckId: 'deck-1' }, admin);
    await firestore.doc('User/admin').update({ role: 'partner' });

    await firestore.doc('Deck/deck-1').delete();

    expect(await pollUntilRemoved(url)).toBeNull();
  });

  test('does not abort concurrent requests when its removal fails', async () => {
    const getStatus = async () => (await fetchMedia(DECK_URL, owner)).status;
    await mediaStore.setFault({ isFailing: true, delayMs: 500 });

    await firestore.doc('Deck/deck-1').delete();

    expect([await getStatus(), await getStatus()]).toEqual([503, 503]);
  });

  test('keeps its export if it exists again when the deletion event arrives', async () => {
    await mediaStore.put(FILE, DECK_URL);

    await removeDeckExports(context, 'deck-1');

    expect(await mediaStore.get(DECK_URL)).toEqual(FILE);
  });

  test('leaves no file if it is deleted during the export', async () => {
    mockRenderDeck.mockImplementation(async () => {
      await firestore.doc('Deck/deck-1').delete();
      return FILE.bytes;
    });

    await expect(exportDeckPptx({ ...context, caller: owner }, { deckId: 'deck-1' })).rejects.toMatchObject({
      details: { userMessage: 'This deck has just been deleted.' },
    });
    expect(await mediaStore.get(DECK_URL)).toBeNull();
  });
});

describe('a draft quote', () => {
  beforeEach(() => mediaStore.put(FILE, QUOTE_URL));

  test('loses its PDF when it is deleted', async () => {
    await seedQuote({ pdfUrl: QUOTE_URL });

    await firestore.doc('Quote/quote-1').delete();

    expect(await pollUntilRemoved(QUOTE_URL)).toBeNull();
  });

  test('leaves no file if it is deleted during the export', async () => {
    await expect(replaceQuotePdf(context, buildQuote(), QUOTE_URL)).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(await mediaStore.get(QUOTE_URL)).toBeNull();
  });

  test('keeps its PDF if it exists again when the deletion event arrives', async () => {
    await seedQuote({ pdfUrl: QUOTE_URL });

    await removeQuotePdf(context, await firestore.doc('Quote/quote-1').get());

    expect(await mediaStore.get(QUOTE_URL)).toEqual(FILE);
  });
});
