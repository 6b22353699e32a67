import { buildPercentSchema, buildRequiredTextSchema, emailSchema } from '../../domain/common/fields.js';
import { parseDecimalInput } from '../../domain/common/decimalInput.js';
import { cleanText, foldText } from '../../domain/common/textInput.js';
import { parseAmountInput } from '../../domain/quotes/targetAmount.js';
import { formatCell } from '../../functions/imports/cellText.js';

test.each([
  ['१२.५', 'en-IN', '12.5'],
  ['١٢٫٥', 'en-IN', '12.5'],
  ['１２．５', 'en-IN', '12.5'],
  ['\u200e12.5', 'en-IN', '12.5'],
  ['૧,૨૦૦', 'en-IN', '1200'],
  ['١٫٢٠٠', 'de-DE', '1.2'],
  ['١٬٢٠٠', 'de-DE', '1200'],
  ['−5', 'en-IN', '-5'],
  ['5²', 'en-IN', null],
  ['2½', 'en-IN', null],
])('reads the number %j under %s as %j', (text, locale, expected) => {
  expect(parseDecimalInput(text, locale)).toBe(expected);
});

test.each([
  'arab',
  'arabext',
  'beng',
  'deva',
  'fullwide',
  'gujr',
  'guru',
  'khmr',
  'knda',
  'laoo',
  'mlym',
  'mtei',
  'mymr',
  'olck',
  'orya',
  'sinh',
  'tamldec',
  'telu',
  'thai',
  'tibt',
])('folds the digits of the numbering system %s', (numberingSystem) => {
  const text = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(9876543210);

  expect(foldText(text)).toBe('9876543210');
});

test.each([
  ['\u202a Asha\u00a0Mehta\u200b \u202c', 'Asha Mehta'],
  ['Floor\r\nWall\u0002', 'Floor\nWall'],
  ['Cafe\u0301', 'Caf\u00e9'],
  ['\u200d\ufe0f', ''],
  ['फ्लैट १२', 'फ्लैट १२'],
  ['क्\u200dष ❤\ufe0f D’Souza', 'क्\u200dष ❤\ufe0f D’Souza'],
])('cleans %j to %j', (text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test('a required field rejects text with nothing visible', () => {
  expect(buildRequiredTextSchema('Enter a name').isValidSync('\u200b\u200e')).toBe(false);
});

test('an optional number with nothing visible is empty', () => {
  expect(buildPercentSchema({ locale: 'en-IN', maxPct: 30 }).validateSync('\u200e')).toBe('0');
});

test('a pasted email loses its direction marks', () => {
  expect(emailSchema.validateSync('\u202aAsha＠example.com\u202c')).toBe('asha@example.com');
});

test('a pasted amount may end in a direction mark', () => {
  expect(parseAmountInput('२.५ lakh\u200e', 'en-IN')).toBe('250000');
});

test('an imported cell loses its direction marks', () => {
  expect(formatCell('\u200eKH-21\u202c')).toBe('KH-21');
});
