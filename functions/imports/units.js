import { removeCurrencySign } from './currencySigns.js';

const AREA_UNIT_PATTERNS = {
  m2: /(?<![a-z])(m\^?[2²]|sq(uare)?[. _]*(m|mtr?s?|met(re|er)s?))(?![a-z])\.?/i,
  sqft: /(?<![a-z])(ft\^?[2²]|sft?|sq(uare)?[. _]*(ft?|feet|foot))(?![a-z])\.?/i,
};
const PRICE_BASIS_PATTERNS = { ...AREA_UNIT_PATTERNS, box: /box|carton|ctn/i };
const LENGTH_UNIT_PATTERNS = {
  mm: /(?<![a-z])(mm|millimet(re|er)s?)(?![a-z])\.?/i,
  cm: /(?<![a-z])(cms?|centimet(re|er)s?)(?![a-z])\.?/i,
  // In "Size in feet", "in" is not a unit.
  inch: /(?<![a-z])(inch(es)?(?![a-z])|in(?![ _]*[a-z]))\.?|["”″]|''/i,
  foot: /(?<![a-z])(ft|feet|foot)(?![a-z])\.?|['’′]/i,
};

// size is last, because isUnitText must not take the "ft" of "sq ft" for a length.
const UNIT_PATTERNS_BY_FIELD = {
  piecesPerBox: { piece: /(pcs?|pieces?|tiles?|nos?)\.?/i },
  boxCoverage: AREA_UNIT_PATTERNS,
  weight: { kg: /(?<![a-z])(kgs?|kilo(gram)?s?)(?![a-z])\.?/i, lb: /(?<![a-z])(lbs?|pounds?)(?![a-z])\.?/i },
  price: PRICE_BASIS_PATTERNS,
  size: LENGTH_UNIT_PATTERNS,
};

/** Returns the unit of field that text names (or null), and the text without it. */
export function extractUnit(field, text) {
  for (const [unit, pattern] of Object.entries(UNIT_PATTERNS_BY_FIELD[field])) {
    if (pattern.test(text)) return { unit, remainingText: text.replace(pattern, '').trim() };
  }
  return { unit: null, remainingText: text.trim() };
}

/** Returns whether text has only units, currency signs and punctuation, as in "₹ per sq ft". */
export function isUnitText(text) {
  const remainingText = Object.keys(UNIT_PATTERNS_BY_FIELD).reduce(
    (currentText, field) => extractUnit(field, currentText).remainingText,
    text,
  );
  return removeCurrencySign(remainingText.replace(/\b(in|per)\b|[\s\p{P}]/giu, '')) === '';
}
