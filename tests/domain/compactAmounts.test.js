import { formatCompactAmount } from '../../domain/common/compactAmounts.js';

test.each([
  ['48200000.00', 'INR', 'en-IN', '₹4.82 Cr'],
  ['154000.00', 'INR', 'en-IN', '₹1.54 L'],
  ['9999999.00', 'INR', 'en-IN', '₹1 Cr'],
  ['16049.50', 'INR', 'en-IN', '₹16,050'],
  ['123456789012.00', 'INR', 'en-IN', '₹12,300 Cr'],
  ['48200000.00', 'USD', 'en-US', '$48.2M'],
  ['1500000.00', 'EUR', 'de-DE', '1,5M\u00a0€'],
  ['0.00', null, 'en-IN', '0'],
])('formats %s %s under %s as %s', (amount, currency, locale, expected) => {
  expect(formatCompactAmount(amount, currency, locale)).toBe(expected);
});
