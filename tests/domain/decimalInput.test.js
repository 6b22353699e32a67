import { assert as assertProperty, nat, property } from 'fast-check';
import { Decimal } from '../../domain/common/decimal.js';
import { formatDecimalInput, parseDecimalInput } from '../../domain/common/decimalInput.js';

test.each([
  ['12,5', 'en-IN', '12.5'],
  ['12.5', 'en-IN', '12.5'],
  ['1,200', 'en-IN', '1200'],
  ['1.200', 'en-IN', '1.2'],
  ['0,125', 'en-IN', '0.125'],
  ['845,50', 'en-IN', '845.5'],
  ['1,23,456.50', 'en-IN', '123456.5'],
  ['1.234,5', 'en-IN', '1234.5'],
  ['12.', 'en-IN', '12'],
  ['12,', 'en-IN', '12'],
  ['.5', 'en-IN', '0.5'],
  [' 007 ', 'en-IN', '7'],
  ['-5', 'en-IN', '-5'],
  ['-0', 'en-IN', '0'],
  ['1,200', 'de-DE', '1.2'],
  ['1.200', 'de-DE', '1200'],
  ['12.5', 'de-DE', '12.5'],
  ['1\u202f200,5', 'fr-FR', '1200.5'],
  ['1’200.5', 'de-CH', '1200.5'],
])('parses %j under %s as %s', (text, locale, expectedValue) => {
  expect(parseDecimalInput(text, locale)).toBe(expectedValue);
});

test.each(['', ' ', '.', '-', 'abc', '12 m', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '12 5', '5-'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimalInput(text, 'en-IN')).toBeNull();
  },
);

test.each(['en-IN', 'de-DE', 'fr-FR'])('parses every formatted value back unchanged under %s', (locale) => {
  assertProperty(
    property(nat({ max: 2_000_000 }), (thousandths) => {
      const value = new Decimal(thousandths).dividedBy(1000).toFixed();
      return parseDecimalInput(formatDecimalInput(value, locale), locale) === value;
    }),
    { seed: 1 },
  );
});
