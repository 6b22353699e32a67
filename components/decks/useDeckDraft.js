import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { hasChanges, pickChanges, rebaseChanges } from '../../domain/common/changes.js';
import { getUserMessage, isUnexpectedError, UserError } from '../../domain/common/UserError.js';
import { pickDeckValues } from '../../domain/decks/decks.js';
import { mergeDeckItems } from '../../domain/decks/mergeDeckItems.js';
import { useServices } from '../../hooks/useServices.js';
import { useLazyGetDeckQuery } from '../../store/deckApi.js';
import { useSaveDeck } from './useSaveDeck.js';

const DELETED_MESSAGE = 'This deck was deleted on another device. To keep it, choose Duplicate in the menu.';

/** saveStatus is 'unconfirmed' from a request until its response, because a failed save may have committed. */
function buildDraft(record, changes = {}) {
  return { record, deck: { ...record, ...changes }, saveStatus: 'confirmed', errorMessage: null };
}

function isUnsaved({ record, deck, saveStatus }) {
  return saveStatus === 'unconfirmed' || hasChanges(record, pickDeckValues(deck));
}

/** Holds the edited copy of storedDeck and saves each edit. Its functions read the latest edits, also after an await. */
export function useDeckDraft(storedDeck) {
  const [draft, setDraft] = useState(() => buildDraft(storedDeck));
  const draftRef = useRef(draft);
  const lastOperationRef = useRef(Promise.resolve());
  const { reportError } = useServices();
  const writeDeck = useSaveDeck(draft.record.items);
  const [getDeck] = useLazyGetDeckQuery();

  /** Runs operations in turn, so that each save starts from the version that the last one stored. */
  function enqueueOperation(runOperation) {
    lastOperationRef.current = lastOperationRef.current.then(runOperation, runOperation);
    return lastOperationRef.current;
  }

  function updateDraft(changes) {
    draftRef.current = { ...draftRef.current, ...changes };
    setDraft(draftRef.current);
  }

  /** Applies the edits made since seenRecord to storedRecord. If they conflict, the next save reports it. */
  function rebaseDraft(seenRecord, storedRecord) {
    const changes = pickChanges(seenRecord, pickDeckValues(draftRef.current.deck));
    const { rebasedChanges, conflictingNames } = rebaseChanges(changes, {
      seenRecord,
      storedRecord,
      mergeFunctions: { items: mergeDeckItems },
    });
    if (conflictingNames.length === 0) updateDraft(buildDraft(storedRecord, rebasedChanges));
  }

  async function writeEdits() {
    const { record, deck } = draftRef.current;
    if (!isUnsaved(draftRef.current)) return record;
    updateDraft({ saveStatus: 'unconfirmed', errorMessage: null });
    try {
      const savedDeck = await writeDeck({ id: deck.id, record, values: pickDeckValues(deck) });
      rebaseDraft(deck, savedDeck);
      return savedDeck;
    } catch (error) {
      if (isUnexpectedError(error)) reportError(error);
      const errorMessage = error.code === 'not-found' ? DELETED_MESSAGE : getUserMessage(error);
      updateDraft({ errorMessage });
      throw new UserError(`Saving Deck ${deck.id} failed: ${error.message}`, errorMessage);
    }
  }

  /** Resolves with the stored deck once it has every edit made so far. */
  const saveDeck = () => enqueueOperation(writeEdits);

  /** Like saveDeck, but resolves with whether it succeeded. A failure is in saveErrorMessage. */
  async function trySaveDeck() {
    const [{ status }] = await Promise.allSettled([saveDeck()]);
    return status === 'fulfilled';
  }

  /** buildChanges(deck) returns the fields to replace. */
  function editDeck(buildChanges) {
    const { deck } = draftRef.current;
    updateDraft({ deck: { ...deck, ...buildChanges(deck) } });
    trySaveDeck();
  }

  function applyNewerDeck(latestDeck) {
    return enqueueOperation(() => {
      const { record, saveStatus } = draftRef.current;
      if (saveStatus === 'confirmed' && latestDeck.version > record.version) rebaseDraft(record, latestDeck);
    });
  }

  // A screen above the editor, such as the room preview, can save this deck too.
  const handleStoredDeck = useEffectEvent(applyNewerDeck);
  useEffect(() => {
    handleStoredDeck(storedDeck);
  }, [storedDeck]);

  return {
    deck: draft.deck,
    hasUnsavedChanges: isUnsaved(draft),
    saveErrorMessage: draft.errorMessage,
    editDeck,
    saveDeck,
    trySaveDeck,
    reloadDeck: async () => applyNewerDeck(await getDeck(storedDeck.id).unwrap()),
  };
}
