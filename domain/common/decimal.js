import BaseDecimal from 'decimal.js';

/** 40 significant digits keep the product of the largest area, waste, price and discount exact. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Decimal(0));
}

/** A canonical decimal has no exponent, no group separator and no redundant zero. */
export function isCanonicalDecimal(text) {
  return /^-?\d+(\.\d+)?$/.test(text) && new Decimal(text).toFixed() === text;
}
