import { useEffect, useRef, useState } from 'react';
import { hasChanges, pickChanges, rebaseChanges } from '../../domain/common/changes.js';
import { pickDeckValues } from '../../domain/decks/decks.js';
import { mergeDeckItems } from '../../domain/decks/mergeDeckItems.js';
import { useLazyGetDeckQuery } from '../../store/deckApi.js';
import { useSaveDeck } from './useSaveDeck.js';

/** saveStatus is 'unconfirmed' from a request until its response, because a failed save may have committed. */
function buildDraft(record, changes = {}) {
  return { record, deck: { ...record, ...changes }, saveStatus: 'confirmed' };
}

function isUnsaved({ record, deck, saveStatus }) {
  return saveStatus === 'unconfirmed' || hasChanges(record, pickDeckValues(deck));
}

/** Holds the edited copy of storedDeck. Its functions read the latest edits, also after an await. */
export function useDeckDraft(storedDeck) {
  const [draft, setDraft] = useState(() => buildDraft(storedDeck));
  const draftRef = useRef(draft);
  const isMountedRef = useRef(false);
  const writeDeck = useSaveDeck(draft.record.items);
  const [getDeck] = useLazyGetDeckQuery();

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function updateDraft(changes) {
    draftRef.current = { ...draftRef.current, ...changes };
    setDraft(draftRef.current);
  }

  /** buildChanges(deck) returns the fields to replace. */
  function editDeck(buildChanges) {
    const { deck } = draftRef.current;
    updateDraft({ deck: { ...deck, ...buildChanges(deck) } });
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

  /** Resolves with the stored deck. */
  async function saveDeck() {
    const { record, deck } = draftRef.current;
    if (!isUnsaved(draftRef.current)) return record;
    updateDraft({ saveStatus: 'unconfirmed' });
    const savedDeck = await writeDeck({ id: deck.id, record, values: pickDeckValues(deck) });
    rebaseDraft(deck, savedDeck);
    return savedDeck;
  }

  async function reloadDeck() {
    const latestDeck = await getDeck(storedDeck.id).unwrap();
    rebaseDraft(draftRef.current.record, latestDeck);
  }

  return {
    deck: draft.deck,
    hasUnsavedChanges: isUnsaved(draft),
    // Leaving discards the edits, so a pending export must not save them.
    needsSave: () => isMountedRef.current && isUnsaved(draftRef.current),
    editDeck,
    saveDeck,
    reloadDeck,
  };
}
