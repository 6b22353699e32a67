// Sizes as the trade types them: 600x1200, 60 × 120 cm, 600 by 1200, 2'x4', 24x48.
const NOMINAL_MM_PER_UNIT = { mm: 1, cm: 10, inch: 25, foot: 300 };
// A "2 × 4" tile measures anything from 598 × 1198 to 610 × 1220 mm. Metric sizes are exact.
const TOLERANCE_BY_UNIT = { mm: 1e-9, cm: 1e-9, inch: 0.02, foot: 0.02 };
const UNIT_PATTERNS = { mm: /^mm$/, cm: /^cm$/, inch: /^(in|["”]|['’′]{2})/, foot: /^(f|['’′]$)/ };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const UNIT = `mm|cm|feet|foot|ft|inches|inch|in|['’′]{1,2}|["”]`;
const SEPARATOR = String.raw`\s*(?:[x×*]|by)`;
const THICKNESS = String.raw`\s*[x×*]\s*${NUMBER}`;
const PARTIAL_UNIT = String.raw`(?:[cmfi]|fe|fee|inc)$`;
const SIZE_PATTERN = new RegExp(
  String.raw`\b(${NUMBER})\s*(${UNIT})?${SEPARATOR}` +
    String.raw`(?:\s*(${NUMBER})(?:${THICKNESS})?(?:\s*(?:(${UNIT})(?![a-z])|${PARTIAL_UNIT}))?|(?=\s|$))`,
  'g',
);

function listUnits(unitText) {
  return Object.keys(UNIT_PATTERNS).filter((unit) => !unitText || UNIT_PATTERNS[unit].test(unitText));
}

/**
 * Splits lower-case text into its sizes, { firstSide, secondSide, units }, and the rest. The sides are decimal
 * strings, and secondSide is empty while it is being typed.
 */
export function extractSizeQueries(text) {
  const sizeQueries = [...text.matchAll(SIZE_PATTERN)].map(
    ([, firstSide, firstUnit, secondSide = '', secondUnit]) => ({
      firstSide: firstSide.replace(',', '.'),
      secondSide: secondSide.replace(',', '.'),
      // "in" may be the preposition, as in "600x1200 in white".
      units: listUnits(secondUnit === 'in' ? firstUnit : (secondUnit ?? firstUnit)),
    }),
  );
  return { sizeQueries, remainingText: text.replace(SIZE_PATTERN, ' ').replace(/(\d)\s*[cm]m\b/g, '$1') };
}

function isSideEqual(sideMm, side, unit) {
  return Math.abs(sideMm / (Number(side) * NOMINAL_MM_PER_UNIT[unit]) - 1) <= TOLERANCE_BY_UNIT[unit];
}

function isSidePrefix(sideMm, side, unit) {
  return String(Math.round(sideMm / NOMINAL_MM_PER_UNIT[unit])).startsWith(side);
}

/** Returns those of sizesMm that query names in either orientation or, if none, those that it is the start of. */
export function listMatchingSizes(sizesMm, { firstSide, secondSide, units }) {
  function filterSizes(isSecondSideMatch) {
    const isMatch = (firstMm, secondMm) =>
      units.some(
        (unit) => isSideEqual(firstMm, firstSide, unit) && isSecondSideMatch(secondMm, secondSide, unit),
      );
    return sizesMm.filter(({ w, h }) => isMatch(w, h) || isMatch(h, w));
  }

  const exactSizes = filterSizes(isSideEqual);
  // A size in feet is complete after one digit: 1x2 is not the start of 1 × 1.5.
  const isComplete = exactSizes.length > 0 || (Number(firstSide) < 10 && secondSide !== '');
  return isComplete ? exactSizes : filterSizes(isSidePrefix);
}
