// A three-way merge of a deck's items: seen is the common ancestor of the own and the stored list.
import isEqual from 'fast-deep-equal';
import { MAX_DECK_ITEM_COUNT } from '../common/limits.js';
import { assignPositions } from './decks.js';

const listProductIds = (items) => items.map(({ productId }) => productId);

/** Returns the product's note, or null when items lacks the product. */
export function findDeckNote(items, productId) {
  return items.find((item) => item.productId === productId)?.note ?? null;
}

/** Compares the order of the products that both lists have. */
export function hasSameOrder(firstItems, secondItems) {
  const [firstIds, secondIds] = [firstItems, secondItems].map(listProductIds);
  return isEqual(
    firstIds.filter((productId) => secondIds.includes(productId)),
    secondIds.filter((productId) => firstIds.includes(productId)),
  );
}

/** Each argument is a result of findDeckNote. Returns { note }, or { hasConflict: true }. */
function mergeNotes(seenNote, ownNote, storedNote) {
  if (ownNote === seenNote || ownNote === storedNote) return { note: storedNote };
  if (storedNote === seenNote) return { note: ownNote };
  const isAddedWithOneNote = seenNote === null && (ownNote === '' || storedNote === '');
  return isAddedWithOneNote ? { note: ownNote || storedNote } : { hasConflict: true };
}

/** Returns primaryIds, with each ID that only secondaryIds has inserted before its successor there. */
function mergeOrder(primaryIds, secondaryIds) {
  const mergedIds = [...primaryIds];
  secondaryIds.forEach((productId, index) => {
    if (mergedIds.includes(productId)) return;
    const successorId = secondaryIds.slice(index + 1).find((otherId) => mergedIds.includes(otherId));
    mergedIds.splice(successorId ? mergedIds.indexOf(successorId) : mergedIds.length, 0, productId);
  });
  return mergedIds;
}

/**
 * A merge function for rebaseChanges. Returns undefined when both sides changed one product, both
 * reordered differently, or the result would exceed MAX_DECK_ITEM_COUNT.
 */
export function mergeDeckItems({ seenValue: seenItems, ownValue: ownItems, storedValue: storedItems }) {
  const isOwnReordered = !hasSameOrder(seenItems, ownItems);
  const isStoredReordered = !hasSameOrder(seenItems, storedItems);
  if (isOwnReordered && isStoredReordered && !hasSameOrder(ownItems, storedItems)) return undefined;

  const [ownIds, storedIds] = [ownItems, storedItems].map(listProductIds);
  const productIds = isOwnReordered ? mergeOrder(ownIds, storedIds) : mergeOrder(storedIds, ownIds);
  const mergeResults = productIds.map((productId) => {
    const notes = [seenItems, ownItems, storedItems].map((items) => findDeckNote(items, productId));
    return { productId, ...mergeNotes(...notes) };
  });
  if (mergeResults.some(({ hasConflict }) => hasConflict)) return undefined;

  const items = mergeResults.filter(({ note }) => note !== null);
  return items.length <= MAX_DECK_ITEM_COUNT ? assignPositions(items) : undefined;
}
