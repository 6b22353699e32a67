import { MAX_NAME_LENGTH } from '../../domain/common/limits.js';
import { formatCell } from './cellText.js';
import { removeCurrencySign } from './currencySigns.js';

const AREA_UNIT_PATTERNS = {
  m2: /(?<![a-z])(m\^?[2²]|sq(uare)?[. _]*(m|mtr?s?|met(re|er)s?))(?![a-z])\.?/i,
  sqft: /(?<![a-z])(ft\^?[2²]|sft?|sq(uare)?[. _]*(ft?|feet|foot))(?![a-z])\.?/i,
};
const PRICE_BASIS_PATTERNS = {
  ...AREA_UNIT_PATTERNS,
  box: /box|carton|ctn/i,
  // "Tile price" names no unit.
  piece: /(?<![a-z])(pcs?|pieces?|each|ea|(?<=(per|\/)[ _]*)(tiles?|nos?|slab|sheet))(?![a-z])\.?/i,
};
const UNSUPPORTED_BASIS_PATTERN =
  /(\bper |\/ ?)(\d+ ?[a-z]|(r\.?ft|rmt?|running|linear|kg|ton|set|dozen|sq\w*[. ]*y(ar)?d)s?\b)/i;
// As in "Rate per box (15.5 sq ft)" and "Price list, 4 pcs per box".
const PACKING_PATTERN =
  /(?<![\w.,-])\d{1,3}([.,]\d+)? ?(pcs?|pieces|tiles|m[2²]|sft|sq[. ]*[a-z]+)\b\.?( ?(per|\/|a) ?(box|carton|ctn))?/gi;
const AMOUNT_START = String.raw`(?=(?:\p{Sc}|Rs\.?|[A-Z]{3})? ?\d)`;
const EQUIVALENT_SEPARATOR_PATTERN = new RegExp(
  String.raw`(?<=\d.*)(?: ?(?:[/(=|;≈~]| or )|(?<=[^\d]2?),|(?<=(?:[Mm][2²Mm]?|[Ff][Tt])\.?) ) ?${AMOUNT_START}`,
  'u',
);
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

/** Returns every unit of price that a heading or a note names. One that cannot be converted is 'other'. */
export function listPriceBases(text) {
  if (UNSUPPORTED_BASIS_PATTERN.test(text)) return ['other'];
  const basisText = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(PACKING_PATTERN, '');
  return Object.keys(PRICE_BASIS_PATTERNS).filter((basis) => PRICE_BASIS_PATTERNS[basis].test(basisText));
}

/** Returns the parts of a cell such as '1.44 m² (15.5 sq ft)', or else the cell alone. */
export function splitEquivalents(cell) {
  if (typeof cell !== 'string' || cell.length > MAX_NAME_LENGTH) return [cell];
  const parts = formatCell(cell).split(EQUIVALENT_SEPARATOR_PATTERN);
  return parts.length === 1 ? [cell] : parts.map((part) => part.replace(/\)$/, ''));
}
