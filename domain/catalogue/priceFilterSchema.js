import { object } from 'yup';
import { Decimal, isCanonicalDecimal } from '../common/decimal.js';
import { buildDecimalSchema } from '../common/fields.js';

/** Casts the typed { min, max } to decimal strings. An empty bound is null. */
export function buildPriceFilterSchema(locale) {
  const boundSchema = buildDecimalSchema({
    locale,
    emptyValue: null,
    validateRange: (rate) => (rate.isNegative() ? 'Enter 0 or more' : null),
  });

  return object({
    min: boundSchema,
    max: boundSchema.test(
      'order',
      'Enter at least the lowest rate',
      (max, { parent: { min } }) =>
        !isCanonicalDecimal(min) || !isCanonicalDecimal(max) || new Decimal(max).greaterThanOrEqualTo(min),
    ),
  });
}
