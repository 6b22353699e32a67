import { pickFields } from '../common/changes.js';
import { generateId } from '../common/ids.js';
import { MAX_DECK_ITEM_COUNT, MAX_DECK_ITEMS_BYTES, MAX_NAME_LENGTH } from '../common/limits.js';

const DECK_LIMIT_MESSAGE = `A deck can have up to ${MAX_DECK_ITEM_COUNT} products.`;

const EDITABLE_FIELD_NAMES = ['title', 'leadId', 'clientName', 'priceListId', 'items'];

export function pickDeckValues(deck) {
  return pickFields(deck, EDITABLE_FIELD_NAMES);
}

/** Sets each item's position to its index. */
export function assignPositions(items) {
  return items.map((item, position) => (item.position === position ? item : { ...item, position }));
}

/** Skips the products that items already has. */
export function appendDeckItems(items, products) {
  const newProducts = products.filter(({ id }) => !items.some(({ productId }) => productId === id));
  return assignPositions([...items, ...newProducts.map(({ id }) => ({ productId: id, note: '' }))]);
}

export function buildDeck(products = []) {
  return {
    id: generateId(),
    title: '',
    leadId: null,
    clientName: null,
    priceListId: null,
    items: appendDeckItems([], products),
  };
}

/** A copy is usually for another client, who must not inherit this client's name or prices. */
export function buildDeckCopy({ title, items }) {
  return { ...buildDeck(), title: `Copy of ${title}`.slice(0, MAX_NAME_LENGTH), items };
}

/** Returns why product cannot be added to deck, in the user's words, or null. */
export function validateNewDeckItem({ items }, product) {
  if (items.some(({ productId }) => productId === product.id)) return 'Already in this deck';
  return items.length >= MAX_DECK_ITEM_COUNT ? DECK_LIMIT_MESSAGE : null;
}

/** Only long notes in a multi-byte script can pass this limit. */
export function isDeckTooLarge({ items }) {
  return new TextEncoder().encode(JSON.stringify(items)).length > MAX_DECK_ITEMS_BYTES;
}
