// A three-way merge of a deck's items: seen is the common ancestor of the own and the stored list.
import isEqual from 'fast-deep-equal';
import { pickChanges, rebaseChanges } from '../common/changes.js';
import { MAX_DECK_ITEM_COUNT } from '../common/limits.js';
import { assignPositions, findDeckItem, setItemRoom } from './decks.js';

const listProductIds = (items) => items.map(({ productId }) => productId);

/** Returns the product's { note, room }, or null when items lacks the product. */
export function findItemContent(items, productId) {
  const item = findDeckItem(items, productId);
  return item && { note: item.note, room: item.room ?? null };
}

/** Compares the order of the products that both lists have. */
export function hasSameOrder(firstItems, secondItems) {
  const [firstIds, secondIds] = [firstItems, secondItems].map(listProductIds);
  return isEqual(
    firstIds.filter((productId) => secondIds.includes(productId)),
    secondIds.filter((productId) => firstIds.includes(productId)),
  );
}

/** Each argument is a result of findItemContent. Returns { content }, or { hasConflict: true }. */
function mergeContents(seenContent, ownContent, storedContent) {
  if (isEqual(ownContent, seenContent) || isEqual(ownContent, storedContent)) {
    return { content: storedContent };
  }
  if (isEqual(storedContent, seenContent)) return { content: ownContent };
  if (!ownContent || !storedContent) return { hasConflict: true };

  const seenRecord = seenContent ?? { note: '', room: null };
  const ownChanges = pickChanges(seenRecord, ownContent);
  const { rebasedChanges, conflictingNames } = rebaseChanges(ownChanges, {
    seenRecord,
    storedRecord: storedContent,
  });
  return conflictingNames.length > 0
    ? { hasConflict: true }
    : { content: { ...storedContent, ...rebasedChanges } };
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
 * A merge function for rebaseChanges. Returns undefined when both sides changed one note or room, both
 * reordered differently, or the result would exceed MAX_DECK_ITEM_COUNT.
 */
export function mergeDeckItems({ seenValue: seenItems, ownValue: ownItems, storedValue: storedItems }) {
  const isOwnReordered = !hasSameOrder(seenItems, ownItems);
  const isStoredReordered = !hasSameOrder(seenItems, storedItems);
  if (isOwnReordered && isStoredReordered && !hasSameOrder(ownItems, storedItems)) return undefined;

  const [ownIds, storedIds] = [ownItems, storedItems].map(listProductIds);
  const productIds = isOwnReordered ? mergeOrder(ownIds, storedIds) : mergeOrder(storedIds, ownIds);
  const mergeResults = productIds.map((productId) => {
    const contents = [seenItems, ownItems, storedItems].map((items) => findItemContent(items, productId));
    return { productId, ...mergeContents(...contents) };
  });
  if (mergeResults.some(({ hasConflict }) => hasConflict)) return undefined;

  const items = mergeResults.flatMap(({ productId, content }) =>
    content ? [setItemRoom({ productId, note: content.note }, content.room)] : [],
  );
  return items.length <= MAX_DECK_ITEM_COUNT ? assignPositions(items) : undefined;
}
