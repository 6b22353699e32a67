import { validateNewDeckItem, isDeckTooLarge } from '../../domain/decks/decks.js';

test.each([
  [99, null],
  [100, 'A deck can have up to 100 products.'],
])('validateNewDeckItem for a deck of %i products returns %j', (itemCount, expectedError) => {
  const items = Array(itemCount).fill({ productId: 'product-1', note: '' });

  expect(validateNewDeckItem({ items }, { id: 'product-2' })).toBe(expectedError);
});

test.each([
  ['a', false],
  ['क', true],
])('whether 100 notes of 5,000 × %s are too large is %s', (character, expected) => {
  const items = Array(100).fill({ productId: 'product-1', note: character.repeat(5000) });

  expect(isDeckTooLarge({ items })).toBe(expected);
});
