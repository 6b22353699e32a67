import { adjustPrices, calculatePrices, diffPrices } from '../../domain/catalogue/priceChanges.js';
import {
  addAdjustment,
  addPriceChange,
  NO_PRICE_EDITS,
  removeSavedEdits,
} from '../../domain/catalogue/priceEdits.js';

const PRICE_LIST = { version: 1, adjustmentIds: [], prices: Object.freeze({ a: '10.00' }) };

test.each([
  ['1000.00', '+7.5', '1075.00'],
  ['1000.00', '-12.5', '875.00'],
  ['1.00', '+0.5', '1.01'],
  ['0.01', '-99', '0.01'],
])('adjustPrices changes %s by %s percent to %s', (unitPrice, changePct, expected) => {
  expect(adjustPrices({ a: unitPrice }, { changePct })).toEqual({ a: expected });
});

test.each([
  ['a', '12.5', { a: '12.50' }],
  ['b', '7', { a: '10.00', b: '7.00' }],
  ['a', null, {}],
])('an edit sets the price of product %s to %s', (productId, unitPrice, expected) => {
  const edits = addPriceChange(NO_PRICE_EDITS, PRICE_LIST, { productId, unitPrice });

  expect(calculatePrices(PRICE_LIST, edits)).toStrictEqual(expected);
});

test.each([
  ['1480.00', '7', '1', '1584.00'],
  ['1480.00', '7', '5', '1585.00'],
  ['1480.00', '7', '10', '1580.00'],
  ['14.00', '5', '10', '20.00'],
  ['18.00', '-5', '10', '10.00'],
  ['4.00', '-5', '10', '3.80'],
])('%s changed by %s percent and rounded to %s is %s', (unitPrice, changePct, increment, expected) => {
  expect(adjustPrices({ a: unitPrice }, { changePct, increment })).toEqual({ a: expected });
});

test('an adjustment also applies to the prices entered before it', () => {
  const edits = addPriceChange(NO_PRICE_EDITS, PRICE_LIST, { productId: 'b', unitPrice: '20' });

  expect(calculatePrices(PRICE_LIST, addAdjustment(edits, '5'))).toEqual({ a: '10.50', b: '21.00' });
});

test('an adjustment that the list has had is not applied again', () => {
  const edits = addAdjustment(NO_PRICE_EDITS, '5');
  const adjustedList = { adjustmentIds: [edits.adjustments[0].id], prices: { a: '10.50' } };

  expect(calculatePrices(adjustedList, edits)).toEqual({ a: '10.50' });
});

test('removeSavedEdits keeps a price that was entered during the save', () => {
  const savedEdits = addPriceChange(NO_PRICE_EDITS, PRICE_LIST, { productId: 'a', unitPrice: '11' });
  const edits = addPriceChange(savedEdits, PRICE_LIST, { productId: 'a', unitPrice: '12' });

  expect(removeSavedEdits(edits, savedEdits, { ...PRICE_LIST, version: 2, prices: { a: '11.00' } })).toEqual({
    adjustments: [],
    priceChanges: { a: '12.00' },
    seenPrices: { a: '11.00' },
    seenVersion: 2,
  });
});

test('diffPrices returns changed and added prices, and null for a removed one', () => {
  const savedPrices = { unchanged: '1.00', changed: '2.00', removed: '3.00' };
  const prices = { unchanged: '1.00', changed: '2.50', added: '4.00' };

  expect(diffPrices(savedPrices, prices)).toEqual({ changed: '2.50', removed: null, added: '4.00' });
});
