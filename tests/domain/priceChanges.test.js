import { adjustPrices, diffPrices, replacePrice } from '../../domain/catalogue/priceChanges.js';

test.each([
  ['1000.00', '+7.5', '1075.00'],
  ['1000.00', '-12.5', '875.00'],
  ['1.00', '+0.5', '1.01'],
  ['0.01', '-99', '0.01'],
])('adjustPrices changes %s by %s percent to %s', (unitPrice, changePct, expected) => {
  expect(adjustPrices({ a: unitPrice }, changePct)).toEqual({ a: expected });
});

test.each([
  ['a', '12.5', { a: '12.50' }],
  ['b', '7', { a: '10.00', b: '7.00' }],
  ['a', null, {}],
])('replacePrice returns a copy with product %s at %s', (productId, unitPrice, expected) => {
  expect(replacePrice(Object.freeze({ a: '10.00' }), productId, unitPrice)).toStrictEqual(expected);
});

test('diffPrices returns changed and added prices, and null for a removed one', () => {
  const savedPrices = { unchanged: '1.00', changed: '2.00', removed: '3.00' };
  const prices = { unchanged: '1.00', changed: '2.50', added: '4.00' };

  expect(diffPrices(savedPrices, prices)).toEqual({ changed: '2.50', removed: null, added: '4.00' });
});
