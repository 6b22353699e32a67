import { omitFields, pickFields } from '../common/changes.js';
import { generateId } from '../common/ids.js';
import { MAX_DECK_ITEM_COUNT, MAX_DECK_ITEMS_BYTES, MAX_NAME_LENGTH } from '../common/limits.js';
import { buildDefaultDesign } from '../rooms/designs.js';
import { LAYOUT_LABELS } from '../rooms/layouts.js';
import { SCENES } from '../rooms/scenes/index.js';

const DECK_LIMIT_MESSAGE = `A deck can have up to ${MAX_DECK_ITEM_COUNT} products.`;

const EDITABLE_FIELD_NAMES = ['title', 'leadId', 'clientName', 'priceListId', 'items'];

export function pickDeckValues(deck) {
  return pickFields(deck, EDITABLE_FIELD_NAMES);
}

/** Sets each item's position to its index. */
export function assignPositions(items) {
  return items.map((item, position) => (item.position === position ? item : { ...item, position }));
}

/** Returns item with room, a room design, or without one if room is null. */
export function setItemRoom(item, room) {
  return room ? { ...item, room } : omitFields(item, ['room']);
}

/** Returns null for a product without an image, which a room cannot show. */
export function findDefaultRoom(product) {
  return product.thumbnailUrl ? buildDefaultDesign(product) : null;
}

/** Returns the scene's name, followed by its layouts other than straight. */
export function formatDeckRoom({ sceneId, surfaces }) {
  const layouts = new Set(Object.values(surfaces).map(({ layout }) => layout));
  layouts.delete('straight');
  return [SCENES[sceneId].name, ...[...layouts].map((layout) => LAYOUT_LABELS[layout].toLowerCase())].join(
    ', ',
  );
}

export function findDeckItem(items, productId) {
  return items.find((item) => item.productId === productId) ?? null;
}

export function updateDeckItem(items, productId, updateItem) {
  return items.map((item) => (item.productId === productId ? updateItem(item) : item));
}

/** Skips the products that items already has. */
export function appendDeckItems(items, products) {
  const newItems = products
    .filter(({ id }) => !findDeckItem(items, id))
    .map((product) => setItemRoom({ productId: product.id, note: '' }, findDefaultRoom(product)));
  return assignPositions([...items, ...newItems]);
}

/** Adds product if items lacks it. The optional room replaces that item's. */
export function upsertDeckItem(items, product, room) {
  const allItems = appendDeckItems(items, [product]);
  return room ? updateDeckItem(allItems, product.id, (item) => setItemRoom(item, room)) : allItems;
}

export function buildDeck(items = []) {
  return {
    id: generateId(),
    title: '',
    leadId: null,
    clientName: null,
    priceListId: null,
    items,
  };
}

/** A copy is usually for another client, who must not inherit this client's name or prices. */
export function buildDeckCopy({ title, items }) {
  return { ...buildDeck(), title: `Copy of ${title}`.slice(0, MAX_NAME_LENGTH), items };
}

/** Returns why product cannot be added to deck, in the user's words, or null. */
export function validateNewDeckItem({ items }, product) {
  if (findDeckItem(items, product.id)) return 'Already in this deck';
  return items.length >= MAX_DECK_ITEM_COUNT ? DECK_LIMIT_MESSAGE : null;
}

/** Only long notes in a multi-byte script can pass this limit. */
export function isDeckTooLarge({ items }) {
  return new TextEncoder().encode(JSON.stringify(items)).length > MAX_DECK_ITEMS_BYTES;
}
