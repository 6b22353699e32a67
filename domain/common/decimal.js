import BaseDecimal from 'decimal.js';

/** 40 significant digits keep the product of the largest area, waste, price and discount exact. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Decimal(0));
}

/** A canonical decimal has no exponent, no group separator, and no redundant zero after minDecimalPlaces. */
export function formatCanonicalDecimal(value, minDecimalPlaces = 0) {
  const decimal = new Decimal(value);
  return decimal.toFixed(Math.max(decimal.decimalPlaces(), minDecimalPlaces));
}

export function isCanonicalDecimal(text, minDecimalPlaces = 0) {
  return /^-?\d+(\.\d+)?$/.test(text) && formatCanonicalDecimal(text, minDecimalPlaces) === text;
}
