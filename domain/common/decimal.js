import BaseDecimal from 'decimal.js';

/** 40 significant digits keep the product of the largest area, waste, price and discount exact. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Decimal(0));
}
