import { getFieldLabel, IMPORT_FIELDS } from '../../domain/catalogue/importFields.js';
import { Decimal } from '../../domain/common/decimal.js';
import { parseDecimalWithSeparator } from '../../domain/common/decimalInput.js';
import { formatNumber } from '../../domain/common/formatting.js';
import { MAX_NAME_LENGTH } from '../../domain/common/limits.js';
import { formatCell } from './cellText.js';
import { removeCurrencySign } from './currencySigns.js';
import { RowError } from './importErrors.js';
import { extractUnit } from './units.js';

// What "2 pcs/box", "62 per sq ft" and "1,480/-" end with once the unit is removed.
const SUFFIX_PATTERN = / *(\/|per) *(box|carton|ctn|-)?$/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
// A conversion is often nominal: 16 sq ft is 3% more than 1.44 m².
const EQUIVALENCE_TOLERANCE = 0.05;

export function createCellError(field, cell, explanation) {
  return new RowError(`${getFieldLabel(field)} “${formatCell(cell)}” ${explanation}`);
}

/** Returns the cell's unit, and a { separator, value } for each decimal separator under which it is a number. */
function listNumberCandidates(field, cell) {
  const text = formatCell(cell).normalize('NFKC');
  if (typeof cell === 'number' || EXPONENT_PATTERN.test(text)) {
    return { unit: null, candidates: [{ separator: null, value: text.replace(',', '.') }] };
  }
  const { unit, remainingText } = extractUnit(field, text);
  const amountText = remainingText.replace(SUFFIX_PATTERN, '');
  const numberText = field === 'price' ? removeCurrencySign(amountText) : amountText;
  const candidates = ['.', ',']
    .map((separator) => ({ separator, value: parseDecimalWithSeparator(numberText, separator) }))
    .filter(({ value }) => value !== null);
  return { unit, candidates };
}

/** Returns the distinct decimal separators that the unambiguous cells of a column use. */
export function listDecimalSeparators(field, cells) {
  const separators = cells
    .filter((cell) => typeof cell === 'string' && cell.length <= MAX_NAME_LENGTH)
    .map((cell) => listNumberCandidates(field, cell).candidates)
    .filter((candidates) => candidates.length === 1)
    .map(([{ separator }]) => separator);
  return [...new Set(separators)].filter(Boolean);
}

/** Returns { value, unit }. decimalSeparator (or null) decides a spelling such as "1,480". */
export function parseNumberCell(field, cell, decimalSeparator) {
  const { unit, candidates } = listNumberCandidates(field, cell);
  if (candidates.length === 0) throw createCellError(field, cell, 'isn’t a number. Enter it in digits.');
  const values = [...new Set(candidates.map(({ value }) => value))];
  if (values.length === 1) return { unit, value: new Decimal(values[0]) };

  const candidate = candidates.find(({ separator }) => separator === decimalSeparator);
  if (candidate) return { unit, value: new Decimal(candidate.value) };
  throw createCellError(
    field,
    cell,
    `could mean ${values.join(' or ')}. Remove the thousands separator, or add a 0 after the decimals.`,
  );
}

export function assertInRange(field, cell, value) {
  const { maxValue } = IMPORT_FIELDS[field];
  const decimal = new Decimal(value);
  if (decimal.lessThanOrEqualTo(0)) throw createCellError(field, cell, 'is too low. Enter more than 0.');
  if (decimal.greaterThan(maxValue)) {
    throw createCellError(field, cell, `is too high. The limit is ${formatNumber(maxValue, 'en')}.`);
  }
}

export function areEquivalent(value, otherValue) {
  return Math.abs(value / otherValue - 1) <= EQUIVALENCE_TOLERANCE;
}
