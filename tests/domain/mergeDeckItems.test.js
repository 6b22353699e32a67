import { mergeDeckItems } from '../../domain/decks/mergeDeckItems.js';

/** Parses 'a b:note' into the items of products a and b. */
function parseItems(text) {
  return text.split(' ').map((entry, position) => {
    const [productId, note = ''] = entry.split(':');
    return { productId, note, position };
  });
}

function mergeItems(seen, own, stored) {
  return mergeDeckItems({
    seenValue: parseItems(seen),
    ownValue: parseItems(own),
    storedValue: parseItems(stored),
  });
}

test.each([
  ['two additions', 'a b c x', 'a b c y', 'a b c y x'],
  ['the same addition', 'a b c x', 'a b c x:wall', 'a b c x:wall'],
  ['an addition at the start', 'x a b c', 'a b c y', 'x a b c y'],
  ['notes on two products', 'a:floor b c', 'a b:wall c', 'a:floor b:wall c'],
  ['an own removal and a note', 'a c', 'a:floor b c', 'a:floor c'],
  ['a stored removal and a note', 'a:floor b c', 'a c', 'a:floor c'],
  ['an own reordering and an addition', 'c a b', 'a b c y', 'c a b y'],
  ['a stored reordering and a note', 'a:floor b c', 'c b a', 'c b a:floor'],
  ['the same reordering', 'b a c x', 'b a c', 'b a c x'],
])('merges %s', (description, own, stored, expected) => {
  expect(mergeItems('a b c', own, stored)).toEqual(parseItems(expected));
});

test.each([
  ['two notes on one product', 'a:floor b c', 'a:wall b c'],
  ['a note on a product that the other side removed', 'a:floor b c', 'b c'],
  ['the removal of a product with a new note', 'b c', 'a:wall b c'],
  ['one addition with two notes', 'a b c x:floor', 'a b c x:wall'],
  ['two different orders', 'b a c', 'a c b'],
])('reports a conflict for %s', (description, own, stored) => {
  expect(mergeItems('a b c', own, stored)).toBeUndefined();
});

test('reports a conflict when two additions make 101 products', () => {
  const seen = Array.from({ length: 99 }, (_, index) => `product-${index}`).join(' ');

  expect(mergeItems(seen, `${seen} x`, `${seen} y`)).toBeUndefined();
});

describe('an item’s room', () => {
  const buildItems = (fields) => [{ productId: 'a', note: '', position: 0, ...fields }];
  const seenValue = buildItems({ room: { sceneId: 'bathroom' } });

  test('is removed beside the other side’s note', () => {
    const storedValue = [{ ...seenValue[0], note: 'floor' }];

    expect(mergeDeckItems({ seenValue, ownValue: buildItems(), storedValue })).toStrictEqual(
      buildItems({ note: 'floor' }),
    );
  });

  test('conflicts when both sides change it', () => {
    const storedValue = buildItems({ room: { sceneId: 'kitchen' } });

    expect(mergeDeckItems({ seenValue, ownValue: buildItems(), storedValue })).toBeUndefined();
  });
});
