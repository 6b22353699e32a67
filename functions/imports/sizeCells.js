import { formatCell } from './cellText.js';
import { areEquivalent, createCellError } from './numberCells.js';
import { extractUnit, splitEquivalents } from './units.js';

const MM_PER_UNIT = { mm: 1, cm: 10, inch: 25.4, foot: 304.8 };
const NOMINAL_MM_PER_UNIT = { ...MM_PER_UNIT, inch: 25, foot: 300 };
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

function convertToSizeMm(sides, defaultUnit, mmPerUnit) {
  const lengthsMm = sides.map(({ length, unit }) => Math.round(length * mmPerUnit[unit ?? defaultUnit]));
  return { w: Math.min(...lengthsMm), h: Math.max(...lengthsMm) };
}

export function isSameSize(first, second) {
  return (first.w === second.w && first.h === second.h) || (first.w === second.h && first.h === second.w);
}

function listPartCandidates(text, headerUnit) {
  const sides = parseSides(text, headerUnit);
  const hasUnit = sides.every(({ unit, length }) => unit || length >= MIN_UNAMBIGUOUS_SIDE);
  return (hasUnit ? ['mm'] : Object.keys(MM_PER_UNIT)).flatMap((defaultUnit) => {
    const exactCandidate = {
      sizeMm: convertToSizeMm(sides, defaultUnit, MM_PER_UNIT),
      hasUnit,
      isNominal: false,
    };
    const sizeMm = convertToSizeMm(sides, defaultUnit, NOMINAL_MM_PER_UNIT);
    return isSameSize(sizeMm, exactCandidate.sizeMm)
      ? [exactCandidate]
      : [exactCandidate, { sizeMm, hasUnit, isNominal: true }];
  });
}

/**
 * Returns each { sizeMm, hasUnit, isNominal } that the cell can mean, with the short side first. A size in feet or inches
 * has its exact value, and then its nominal one. Of a size in two units, the less ambiguous is used.
 */
export function listSizeCandidates(cell, headerUnit) {
  const parts = splitEquivalents(cell);
  if (parts.length === 1) return listPartCandidates(cell, headerUnit);

  const candidatesByPart = parts
    .map((part) => listPartCandidates(part, null))
    .sort((first, second) => first.length - second.length);
  const isEquivalent = (first, second) =>
    areEquivalent(first.w, second.w) && areEquivalent(first.h, second.h);
  const consistentCandidates = candidatesByPart[0].filter(({ sizeMm }) =>
    candidatesByPart.every((candidates) =>
      candidates.some((candidate) => isEquivalent(candidate.sizeMm, sizeMm)),
    ),
  );
  if (consistentCandidates.length === 0) {
    throw createCellError('size', cell, 'holds different sizes. Give each its own row.');
  }
  return consistentCandidates.map((candidate) => ({ ...candidate, hasUnit: true }));
}
