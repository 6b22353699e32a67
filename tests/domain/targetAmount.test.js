import { listRoundAmounts, listScaledAmounts, parseAmountInput } from '../../domain/quotes/targetAmount.js';

test.each([
  ['2,50,000', '250000'],
  ['2.5 lakh', '250000'],
  ['2.5L', '250000'],
  ['3 lacs', '300000'],
  ['250k', '250000'],
  ['1.25 Cr', '12500000'],
  ['1.2 million', '1200000'],
  ['', null],
  ['lakh', null],
  ['2.5 boxes', null],
  ['1e5', null],
])('parseAmountInput reads %j as %j', (text, expectedAmount) => {
  expect(parseAmountInput(text, 'en-IN')).toBe(expectedAmount);
});

test('listScaledAmounts omits lakh and crore outside India', () => {
  expect(listScaledAmounts('2,5', 'de-DE')).toEqual([
    { label: '2,5 thousand', amount: '2500' },
    { label: '2,5 million', amount: '2500000' },
  ]);
});

test.each([
  ['74570.17', ['74500', '74000', '72500', '70000']],
  ['263412.00', ['263000', '260000', '250000']],
  ['7.40', ['7']],
])('listRoundAmounts of %s is %j', (amount, expectedAmounts) => {
  expect(listRoundAmounts(amount)).toEqual(expectedAmounts);
});
