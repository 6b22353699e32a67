import { Decimal } from '../../domain/common/decimal.js';
import { formatCell } from './cellText.js';
import { assertInRange, createCellError } from './numberCells.js';
import { extractUnit } from './units.js';

const MM_PER_UNIT = { mm: 1, cm: 10, inch: 25.4, foot: 304.8 };
// No tile's short side is 200 cm, so from here a size with no unit is in millimetres.
const MIN_UNAMBIGUOUS_SIDE = 200;
const DECIMAL_SIDE_PATTERN = /^\d+([.,]\d{1,2})?$/;
const GROUPED_SIDE_PATTERN = /^\d[., ]\d{3}$/;

/** length is NaN where text is not a length. */
function parseSide(text, defaultUnit) {
  const { unit: ownUnit, remainingText } = extractUnit('size', text);
  const unit = ownUnit ?? defaultUnit;
  if (DECIMAL_SIDE_PATTERN.test(remainingText)) {
    return { unit, length: Number(remainingText.replace(',', '.')) };
  }
  const isGrouped = GROUPED_SIDE_PATTERN.test(remainingText) && (unit ?? 'mm') === 'mm';
  return { unit, length: isGrouped ? Number(remainingText.replace(/\D/, '')) : NaN };
}

/** A third dimension is the thickness, which products do not store. */
function parseSides(cell, headerUnit) {
  const [firstText, secondText = '', thicknessText = '0'] = formatCell(cell).split(/[x×*]|\bby\b/i);
  const cellUnit = extractUnit('size', `${firstText} ${secondText}`).unit;
  const sides = [firstText, secondText].map((text) => parseSide(text, cellUnit ?? headerUnit));
  const thickness = parseSide(thicknessText, null);
  if (!sides.every(({ length }) => length > thickness.length)) {
    throw createCellError('size', cell, 'can’t be read. Write it like 600 x 1200 mm.');
  }
  return sides;
}

function convertToSizeMm(sides, defaultUnit) {
  const lengthsMm = sides.map(({ length, unit }) => Math.round(length * MM_PER_UNIT[unit ?? defaultUnit]));
  return { w: Math.min(...lengthsMm), h: Math.max(...lengthsMm) };
}

/** Returns { w, h } with the short side first. isConfirmed(sizeMm) decides the unit where nothing names it. */
export function parseSizeCell(cell, headerUnit, isConfirmed) {
  const sides = parseSides(cell, headerUnit);
  const isUnambiguous = sides.every(({ unit, length }) => unit || length >= MIN_UNAMBIGUOUS_SIDE);
  const defaultUnit = isUnambiguous
    ? 'mm'
    : Object.keys(MM_PER_UNIT).find((unit) => isConfirmed(convertToSizeMm(sides, unit)));
  if (!defaultUnit) {
    throw createCellError('size', cell, 'has no unit. Add mm, cm, inch or ft to it or to the heading.');
  }
  const sizeMm = convertToSizeMm(sides, defaultUnit);
  for (const lengthMm of Object.values(sizeMm)) assertInRange('size', cell, lengthMm);
  return sizeMm;
}

export function calculateTileAreaM2({ w, h }, piecesPerBox) {
  return new Decimal(w * h * piecesPerBox).dividedBy(1_000_000);
}
