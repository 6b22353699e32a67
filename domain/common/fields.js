// Field schemas shared by the forms. Their messages are shown to users.
import { string } from 'yup';
import { Decimal } from './decimal.js';
import { parseDecimalInput } from './decimalInput.js';
import { MAX_NAME_LENGTH } from './limits.js';

const CANONICAL_DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function buildTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string().trim().max(maxLength, `Use ${maxLength} characters or fewer`).defined();
}

/** Casts empty text to null. */
export function makeOptional(textSchema) {
  return textSchema.nullable().transform((text) => text || null);
}

export const emailSchema = buildTextSchema().lowercase().email('Enter an email like name@company.com');

/**
 * Casts typed text to a canonical decimal string. findRangeError(decimal) returns a message or null.
 * Empty text is cast to emptyValue if there is one, and otherwise fails with requiredMessage.
 */
export function buildDecimalSchema({
  locale,
  maxDecimalPlaces = 2,
  emptyValue,
  requiredMessage,
  findRangeError,
}) {
  function findError(value) {
    if (value === emptyValue) return null;
    if (!value) return requiredMessage;
    if (!CANONICAL_DECIMAL_PATTERN.test(value)) return 'Enter a number';
    const decimal = new Decimal(value);
    if (decimal.decimalPlaces() <= maxDecimalPlaces) return findRangeError(decimal);
    return maxDecimalPlaces === 0 ? 'Enter a whole number' : `Use up to ${maxDecimalPlaces} decimal places`;
  }

  return string()
    .nullable()
    .trim()
    .transform((text) => (text ? (parseDecimalInput(text, locale) ?? text) : (emptyValue ?? null)))
    .test('decimal', (value, { createError }) => {
      const message = findError(value);
      return message ? createError({ message }) : true;
    });
}

export function buildPercentSchema({ locale, maxPct, limitMessage, emptyValue = '0' }) {
  function findRangeError(percentage) {
    if (percentage.isNegative()) return 'Enter 0 or more';
    return percentage.greaterThan(maxPct) ? limitMessage : null;
  }
  return buildDecimalSchema({ locale, emptyValue, findRangeError });
}

/** Returns the cast value, or null while input is invalid. For live previews. */
export function castIfValid(schema, input) {
  return schema.isValidSync(input) ? schema.cast(input) : null;
}
