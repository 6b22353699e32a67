import { Decimal } from './decimal.js';
import { formatNumber } from './formatting.js';
import { foldText } from './textInput.js';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';

// Group separators delimit three digits, or two in the Indian system.
const PATTERN_BY_DECIMAL_SEPARATOR = {
  '.': /^-?(\d*|[1-9]\d{0,2}([,\s'’]\d{2,3})*[,\s'’]\d{3})(\.\d*)?$/,
  ',': /^-?(\d*|[1-9]\d{0,2}([.\s'’]\d{2,3})*[.\s'’]\d{3})(,\d*)?$/,
};

function getDecimalSeparator(locale) {
  return formatNumber(1.5, locale).includes(',') ? ',' : '.';
}

/** Returns the canonical decimal string, or null if text is not a number with that decimalSeparator. */
export function parseDecimalWithSeparator(text, decimalSeparator) {
  const trimmedText = foldText(text).trim();
  if (!/\d/.test(trimmedText) || !PATTERN_BY_DECIMAL_SEPARATOR[decimalSeparator].test(trimmedText)) {
    return null;
  }
  const [integerPart, fractionPart] = trimmedText.split(decimalSeparator);
  return new Decimal(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart || '0'}`).toFixed();
}

/**
 * Parses typed or pasted text with either decimal separator, because the keyboard's locale may not be
 * the company's. locale decides only where both readings are valid, as in '1,200'. Returns null otherwise.
 */
export function parseDecimalInput(text, locale) {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return parseDecimalWithSeparator(text, '.');
  const localeSeparator = getDecimalSeparator(locale);
  const otherSeparator = localeSeparator === '.' ? ',' : '.';
  return parseDecimalWithSeparator(text, localeSeparator) ?? parseDecimalWithSeparator(text, otherSeparator);
}

/** Returns the field text that parseDecimalInput reads back as value. */
export function formatDecimalInput(value, locale) {
  return value.replace('.', getDecimalSeparator(locale));
}
