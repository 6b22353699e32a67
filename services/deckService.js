import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { MAX_DECK_ITEMS_BYTES } from '../domain/common/limits.js';
import { buildDeckItem, isDeckTooLarge } from '../domain/decks/decks.js';
import { listPage } from './paging.js';
import { deleteRecord, filterByOwner, getRecord } from './records.js';
import { assertNotAborted, ServiceError } from './ServiceError.js';

export function createDeckService({ auth, firestore, callBackend, callFunction }) {
  function listDecks({ ownerId, cursor }) {
    return listPage(firestore, {
      collectionName: 'Deck',
      filters: filterByOwner(ownerId),
      orderField: 'updatedAt',
      cursor,
    });
  }

  function writeDeck({ id, title, leadId, clientName, priceListId, items }) {
    if (isDeckTooLarge({ items })) {
      throw new ServiceError(
        'invalid-request',
        `The items of Deck ${id} exceed MAX_DECK_ITEMS_BYTES ${MAX_DECK_ITEMS_BYTES}`,
        'This deck has too much text. Shorten some notes.',
      );
    }
    return setDoc(doc(firestore, 'Deck', id), {
      ownerId: auth.currentUser.uid,
      title,
      leadId,
      clientName,
      priceListId,
      items: items.map(({ productId, note }, position) => ({ productId, note, position })),
      updatedAt: serverTimestamp(),
    });
  }

  /** Rereads the deck, so a cached list cannot overwrite newer edits and a retry adds nothing twice. */
  async function appendProduct({ deckId, product }, signal) {
    const deck = await getRecord(firestore, 'Deck', deckId);
    if (deck.items.some(({ productId }) => productId === product.id)) return;
    assertNotAborted(signal);
    await writeDeck({ ...deck, items: [...deck.items, buildDeckItem(product)] });
  }

  function exportDeck({ deckId, format }) {
    return callFunction(
      format === 'pdf' ? 'exportDeckPdf' : 'exportDeckPptx',
      { deckId },
      { isLongRunning: true },
    );
  }

  return {
    listDecks: (options) => callBackend(() => listDecks(options)),
    getDeck: (deckId) => callBackend(() => getRecord(firestore, 'Deck', deckId)),
    saveDeck: (deck) => callBackend(() => writeDeck(deck)),
    addProduct: (addition) => callBackend(({ signal }) => appendProduct(addition, signal)),
    deleteDeck: (deckId) => callBackend(() => deleteRecord(firestore, 'Deck', deckId)),
    exportDeck,
  };
}
