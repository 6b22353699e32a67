import { serverTimestamp } from 'firebase/firestore/lite';
import { MAX_DECK_ITEMS_BYTES } from '../domain/common/limits.js';
import { isDeckTooLarge, upsertDeckItem } from '../domain/decks/decks.js';
import { mergeDeckItems } from '../domain/decks/mergeDeckItems.js';
import { listPage } from './paging.js';
import { filterByOwner, getRecord } from './records.js';
import { ServiceError } from './ServiceError.js';

const EXPORT_FUNCTION_NAMES = { pdf: 'exportDeckPdf', pptx: 'exportDeckPptx' };

function buildDeckData(deckId, changes) {
  if ('items' in changes && isDeckTooLarge(changes)) {
    throw new ServiceError(
      'invalid-request',
      `The items of Deck ${deckId} exceed MAX_DECK_ITEMS_BYTES ${MAX_DECK_ITEMS_BYTES}`,
      'This deck has too much text. Shorten some notes.',
    );
  }
  return { ...changes, updatedAt: serverTimestamp() };
}

export function createDeckService({ firestore, callBackend, callFunction, saveDocument, deleteDocument }) {
  function listDecks({ ownerId, cursor }) {
    return listPage(firestore, {
      collectionName: 'Deck',
      filters: filterByOwner(ownerId),
      orderField: 'updatedAt',
      cursor,
    });
  }

  function saveDeck({ id, record, values }) {
    return saveDocument({
      collectionName: 'Deck',
      id,
      record,
      values,
      buildData: (changes) => buildDeckData(id, changes),
      mergeFunctions: { items: mergeDeckItems },
    });
  }

  function addProduct({ deck, product, room }) {
    return saveDeck({
      id: deck.id,
      record: deck,
      values: { items: upsertDeckItem(deck.items, product, room) },
    });
  }

  function exportDeck({ deck, format }) {
    const data = { deckId: deck.id, expectedVersion: deck.version };
    return callFunction(EXPORT_FUNCTION_NAMES[format], data, { isLongRunning: true });
  }

  return {
    listDecks: (options) => callBackend(() => listDecks(options)),
    getDeck: (deckId) => callBackend(() => getRecord(firestore, 'Deck', deckId)),
    saveDeck,
    addProduct,
    deleteDeck: (record) => deleteDocument({ collectionName: 'Deck', record }),
    exportDeck,
  };
}
