import {
  formatArea,
  formatCalendarDate,
  formatCount,
  formatCurrency,
  formatPercent,
  formatPrice,
  formatTileSize,
  joinDetails,
} from '../../domain/common/formatting.js';

test.each([
  ['123456.5', 'INR', 'en-IN', '₹1,23,456.50'],
  ['14', 'USD', 'en-IN', '$14.00'],
  ['4536.28', 'EUR', 'de-DE', '4.536,28\u00a0€'],
])('formats %s %s under %s as %s', (amount, currency, locale, expectedText) => {
  expect(formatCurrency(amount, currency, locale)).toBe(expectedText);
});

test.each([
  ['1480.00', '₹1,480'],
  ['1480.50', '₹1,480.50'],
])('formats the price %s as %s', (amount, expectedText) => {
  expect(formatPrice(amount, 'INR', 'en-IN')).toBe(expectedText);
});

test.each([
  ['m2', '14.4 m²'],
  ['sqft', '155 sq ft'],
])('formats an area in %s', (areaUnit, expectedText) => {
  expect(formatArea('14.3999712', areaUnit, 'en-IN')).toBe(expectedText);
});

test("formats a percentage with the locale's decimal separator", () => {
  expect(formatPercent('12.5', 'de-DE')).toBe('12,5%');
});

test('formats a tile size in millimetres', () => {
  expect(formatTileSize({ w: 600, h: 1200 })).toBe('600 × 1200 mm');
});

test('formats a calendar date', () => {
  expect(formatCalendarDate('2027-06-01')).toBe('1 Jun 2027');
});

test.each([
  [0, '0 boxes'],
  [1, '1 box'],
  [16, '16 boxes'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'box', 'boxes')).toBe(expectedText);
});

test('joins only the non-empty details', () => {
  expect(joinDetails('Aurelia', null, '', 'Polished')).toBe('Aurelia · Polished');
});
