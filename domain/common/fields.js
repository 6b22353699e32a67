// Field schemas for forms and functions. A form casts typed text to the stored value, using the company's
// locale and phoneCountry. A function validates strictly, so it casts nothing. Messages are shown to users.
import { number, string } from 'yup';
import { Decimal, formatCanonicalDecimal, isCanonicalDecimal } from './decimal.js';
import { parseDecimalInput } from './decimalInput.js';
import { formatNumber } from './formatting.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { normalizePhoneNumber, validatePhoneNumber } from './phoneNumbers.js';
import { cleanText, foldText } from './textInput.js';

/** Returns a yup test that skips null. A form shows fieldMessage, and a function returns userMessage. */
export function buildFieldTest(name, isValid, userMessage, fieldMessage = userMessage) {
  return { name, test: isValid, message: fieldMessage, params: { userMessage }, skipAbsent: true };
}

export function buildTextSchema(maxLength = MAX_NAME_LENGTH) {
  return string()
    .transform((text) => text && cleanText(text))
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .defined();
}

export function buildRequiredTextSchema(requiredMessage, maxLength) {
  return buildTextSchema(maxLength).required(requiredMessage).matches(/\S/, requiredMessage);
}

/** Casts empty text to null. */
export function makeOptional(textSchema) {
  return textSchema
    .min(1)
    .nullable()
    .transform((text) => text || null);
}

export const emailSchema = buildTextSchema()
  .transform((text) => text && foldText(text).toLowerCase())
  .email('Enter an email like name@company.com');

export function buildPhoneSchema(phoneCountry) {
  return makeOptional(buildTextSchema())
    .transform((text) => text && (normalizePhoneNumber(text, phoneCountry) ?? text))
    .test('phone', (phone, { createError }) => {
      const message = phone && validatePhoneNumber(phone, phoneCountry);
      return message ? createError({ message }) : true;
    });
}

function formatLimitMessage(maxValue, locale) {
  return `The limit is ${formatNumber(maxValue, locale)}`;
}

/** Casts typed text to a number from 1 to maxValue. rangeMessage replaces the messages of both bounds. */
export function buildPositiveIntegerSchema({ locale, maxValue, rangeMessage }) {
  return number()
    .transform((_, text) => (cleanText(text) ? Number(parseDecimalInput(text, locale) ?? NaN) : null))
    .typeError('Enter a number')
    .required('Required')
    .integer('Enter a whole number')
    .positive(rangeMessage ?? 'Enter more than 0')
    .max(maxValue, rangeMessage ?? formatLimitMessage(maxValue, locale));
}

/**
 * Casts typed text to a canonical decimal string. validateRange(decimal) returns a message or null.
 * Empty text is cast to emptyValue if there is one, and otherwise fails with requiredMessage.
 */
export function buildDecimalSchema({
  locale,
  minDecimalPlaces = 0,
  maxDecimalPlaces = 2,
  emptyValue,
  requiredMessage = 'Required',
  validateRange,
}) {
  function castText(text) {
    const value = parseDecimalInput(text, locale);
    return value === null ? text : formatCanonicalDecimal(value, minDecimalPlaces);
  }

  function validateDecimal(value) {
    if (value === undefined || value === emptyValue) return null;
    if (value === null) return requiredMessage;
    if (!isCanonicalDecimal(value, minDecimalPlaces)) return 'Enter a number';
    const decimal = new Decimal(value);
    if (decimal.decimalPlaces() <= maxDecimalPlaces) return validateRange(decimal);
    return `Use up to ${maxDecimalPlaces} decimal places`;
  }

  return string()
    .defined(requiredMessage)
    .nullable()
    .transform((text) => (text && cleanText(text) ? castText(text) : (emptyValue ?? null)))
    .test('decimal', (value, { createError }) => {
      const message = validateDecimal(value);
      return message ? createError({ message }) : true;
    });
}

export function buildPositiveDecimalSchema({ locale, maxValue, limitMessage, ...options }) {
  function validateRange(value) {
    if (value.lessThanOrEqualTo(0)) return 'Enter more than 0';
    return value.greaterThan(maxValue) ? (limitMessage ?? formatLimitMessage(maxValue, locale)) : null;
  }
  return buildDecimalSchema({ locale, validateRange, ...options });
}

export function buildPercentSchema({
  locale,
  maxPct,
  limitMessage = `The limit is ${maxPct}%`,
  maxDecimalPlaces,
  emptyValue = '0',
}) {
  function validateRange(percentage) {
    if (percentage.isNegative()) return 'Enter 0 or more';
    return percentage.greaterThan(maxPct) ? limitMessage : null;
  }
  return buildDecimalSchema({ locale, maxDecimalPlaces, emptyValue, validateRange });
}

/** Returns the cast value, or null while input is invalid. For live previews. */
export function castIfValid(schema, input) {
  return schema.isValidSync(input) ? schema.cast(input) : null;
}
