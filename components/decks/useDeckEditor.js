import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { buildDeckItem, validateNewDeckItem } from '../../domain/decks/decks.js';
import { MAX_DECK_ITEM_COUNT } from '../../domain/common/limits.js';
import { useSaveDeckMutation } from '../../store/deckApi.js';
import { ProductPickerSheet } from '../catalogue/ProductPickerSheet.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { DeckDetailsSheet } from './DeckDetailsSheet.js';

const omitItem = (items, { productId }) => items.filter((other) => other.productId !== productId);

/** The edited copy of storedDeck, and the functions that change it. */
export function useDeckEditor(storedDeck) {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [writeDeck] = useSaveDeckMutation();
  // status is 'unconfirmed' until a response arrives, because a failed save may have committed.
  const [lastSave, setLastSave] = useState({ status: 'confirmed', deck: storedDeck });
  const [deck, setDeck] = useState(storedDeck);
  const hasUnsavedChanges = lastSave.status === 'unconfirmed' || !isEqual(deck, lastSave.deck);
  const updateItems = (transformItems) =>
    setDeck((current) => ({ ...current, items: transformItems(current.items) }));

  function moveItem(item, index) {
    updateItems((items) => {
      const otherItems = omitItem(items, item);
      return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
    });
  }

  function removeItem(item) {
    const index = deck.items.indexOf(item);
    updateItems((items) => omitItem(items, item));
    showToast({
      message: 'Product removed',
      action: { label: 'Undo', onPress: () => moveItem(item, index) },
    });
  }

  function setNote(item, note) {
    updateItems((items) => items.map((other) => (other === item ? { ...item, note } : other)));
  }

  async function addProducts() {
    const products = await openSheet(ProductPickerSheet, {
      validateProduct: (product) => validateNewDeckItem(deck, product),
      maxCount: MAX_DECK_ITEM_COUNT - deck.items.length,
    });
    if (products) updateItems((items) => [...items, ...products.map(buildDeckItem)]);
  }

  async function editDetails() {
    const details = await openSheet(DeckDetailsSheet, { deck });
    if (details) setDeck((current) => ({ ...current, ...details }));
  }

  async function saveDeck() {
    if (!hasUnsavedChanges) return;
    setLastSave({ status: 'unconfirmed', deck });
    await writeDeck(deck).unwrap();
    setLastSave({ status: 'confirmed', deck });
  }

  return { deck, hasUnsavedChanges, moveItem, removeItem, setNote, addProducts, editDetails, saveDeck };
}
