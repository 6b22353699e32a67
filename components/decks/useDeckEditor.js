import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { pickChanges } from '../../domain/common/changes.js';
import { MAX_DECK_ITEM_COUNT } from '../../domain/common/limits.js';
import {
  appendDeckItems,
  assignPositions,
  findDefaultRoom,
  setItemRoom,
  updateDeckItem,
  validateNewDeckItem,
} from '../../domain/decks/decks.js';
import { ProductPickerSheet } from '../catalogue/ProductPickerSheet.js';
import { useOpenSheet, useShowToast } from '../ui/index.js';
import { DeckDetailsSheet } from './DeckDetailsSheet.js';
import { DeckItemSheet, ReadOnlyDeckItemSheet } from './DeckItemSheet.js';
import { useDeckDraft } from './useDeckDraft.js';

const omitItem = (items, { productId }) => items.filter((other) => other.productId !== productId);

/** Returns the result of useDeckDraft with the editor's actions. */
export function useDeckEditor(storedDeck) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { editDeck, ...draft } = useDeckDraft(storedDeck);
  const { deck } = draft;
  const sheetEditsRef = useRef(Promise.resolve());

  const updateItems = (transformItems) =>
    editDeck(({ items }) => ({ items: assignPositions(transformItems(items)) }));

  function editInSheet(SheetComponent, props, applyResult) {
    const editPromise = openSheet(SheetComponent, props).then((result) => result && applyResult(result));
    sheetEditsRef.current = Promise.all([sheetEditsRef.current, editPromise]);
  }

  function moveItem(item, index) {
    updateItems((items) => {
      const otherItems = omitItem(items, item);
      const latestItem = items.find(({ productId }) => productId === item.productId) ?? item;
      return [...otherItems.slice(0, index), latestItem, ...otherItems.slice(index)];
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

  /** With deckId, the room preview can save its room to this deck. */
  function openLink(link, { productId, room }, deckId) {
    if (link === 'product') navigation.push('ProductDetail', { productId });
    if (link === 'room') navigation.push('RoomPreview', { productId, design: room, deckId });
  }

  function editItem(item, product) {
    editInSheet(DeckItemSheet, { item, product }, ({ note, hasRoom, link }) => {
      function applyEdits(latestItem) {
        const notedItem = { ...latestItem, ...pickChanges(item, { note }) };
        if (hasRoom === 'room' in item) return notedItem;
        return setItemRoom(notedItem, hasRoom ? findDefaultRoom(product) : null);
      }
      updateItems((items) => updateDeckItem(items, item.productId, applyEdits));
      openLink(link, item, deck.id);
    });
  }

  async function viewItem(item, product) {
    const result = await openSheet(ReadOnlyDeckItemSheet, { item, product });
    if (result) openLink(result.link, item);
  }

  function addProducts() {
    const pickerProps = {
      validateProduct: (product) => validateNewDeckItem(deck, product),
      maxCount: MAX_DECK_ITEM_COUNT - deck.items.length,
    };
    editInSheet(ProductPickerSheet, pickerProps, (products) =>
      updateItems((items) => appendDeckItems(items, products)),
    );
  }

  function editDetails() {
    editInSheet(DeckDetailsSheet, { deck }, (details) => editDeck(() => pickChanges(deck, details)));
  }

  /** Resolves once the open sheet, if any, has closed and its result is in the deck. */
  const waitForSheetEdits = () => sheetEditsRef.current;

  return { ...draft, moveItem, removeItem, editItem, viewItem, addProducts, editDetails, waitForSheetEdits };
}
