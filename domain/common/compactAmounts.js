// Hermes on iOS does not implement Intl.NumberFormat's compact notation.
import { Decimal } from './decimal.js';
import { formatCurrency, formatNumber } from './formatting.js';

const SIGNIFICANT_DIGIT_COUNT = 3;
const INDIAN_UNITS = [
  { size: 1e7, suffix: ' Cr' },
  { size: 1e5, suffix: ' L' },
];
const INTERNATIONAL_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

function usesIndianGrouping(locale) {
  return formatNumber(100_000, locale).split(',').length === 3;
}

/** Formats amount as '₹4.82 Cr' or '$48.2M'. With a null currency, the symbol is omitted. */
export function formatCompactAmount(amount, currency, locale) {
  const roundedAmount = new Decimal(amount).toSignificantDigits(SIGNIFICANT_DIGIT_COUNT);
  const units = usesIndianGrouping(locale) ? INDIAN_UNITS : INTERNATIONAL_UNITS;
  const unit = units.find(({ size }) => roundedAmount.greaterThanOrEqualTo(size));
  const value = unit ? roundedAmount.dividedBy(unit.size) : new Decimal(amount).round();
  const text = currency
    ? formatCurrency(value, currency, locale, value.decimalPlaces())
    : formatNumber(value, locale);
  return unit ? text.replace(LAST_DIGIT, `$&${unit.suffix}`) : text;
}
