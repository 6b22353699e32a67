// Size, pieces and coverage are read together, because each can settle what another leaves open.
import { calculateTileAreaM2 } from '../../domain/catalogue/packing.js';
import { Decimal } from '../../domain/common/decimal.js';
import { AREA_DECIMAL_PLACES } from '../../domain/common/limits.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { areEquivalent, assertInRange, createCellError, parseNumberCell } from './numberCells.js';
import { isSameSize, listSizeCandidates } from './sizeCells.js';
import { splitEquivalents } from './units.js';

// Nominal sizes differ from real ones by a few percent, and units by a factor of 6 or more in area.
const UNIT_MATCH_TOLERANCE = 0.1;
const NOMINAL_MATCH_TOLERANCE = 0.02;

function parsePieceCount(cell, { decimalSeparators }) {
  const { value } = parseNumberCell('piecesPerBox', cell, decimalSeparators.piecesPerBox);
  assertInRange('piecesPerBox', cell, value);
  if (!value.isInteger()) throw createCellError('piecesPerBox', cell, 'has decimals. Enter a whole number.');
  return value.toNumber();
}

function listAreas(cell, defaultUnit, { decimalSeparators }) {
  const { value, unit: ownUnit } = parseNumberCell('boxCoverage', cell, decimalSeparators.boxCoverage);
  const namedUnit = ownUnit ?? defaultUnit;
  return (namedUnit ? [namedUnit] : ['m2', 'sqft']).map((unit) => ({
    unit,
    areaM2: convertAreaToM2(value, unit),
  }));
}

/** Returns the exact areas in m² that the cell can mean: two where nothing names its unit. */
function listCoverageCandidates(cell, layout) {
  const parts = splitEquivalents(cell);
  if (parts.length === 1) return listAreas(cell, layout.coverageUnit, layout).map(({ areaM2 }) => areaM2);

  const areasByPart = parts.map((part) => listAreas(part, null, layout));
  const consistentArea = areasByPart
    .flat()
    .filter(({ unit }) => unit === 'm2')
    .find(({ areaM2 }) =>
      areasByPart.every((areas) => areas.some((area) => areEquivalent(area.areaM2, areaM2))),
    );
  if (!consistentArea) throw createCellError('boxCoverage', cell, 'holds different areas. Keep one.');
  return [consistentArea.areaM2];
}

/** Returns the pairing of a size and a coverage that agrees best, or undefined if none agrees. */
function findBestMatch(sizes, coverages, piecesPerBox) {
  const matches = sizes.flatMap(({ sizeMm, isNominal }) =>
    coverages.map((coverageM2) => {
      const difference = Math.abs((coverageM2 * 1e6) / (sizeMm.w * sizeMm.h * piecesPerBox) - 1);
      return { sizeMm, coverageM2, difference, isNominal };
    }),
  );
  return matches
    .filter(
      ({ difference, isNominal }) =>
        difference <= (isNominal ? NOMINAL_MATCH_TOLERANCE : UNIT_MATCH_TOLERANCE),
    )
    .sort((first, second) => first.difference - second.difference)[0];
}

function chooseUnconfirmedSize(cell, sizes, storedProduct) {
  if (storedProduct && sizes.some(({ sizeMm }) => isSameSize(sizeMm, storedProduct.sizeMm))) {
    return storedProduct.sizeMm;
  }
  if (sizes[0].hasUnit) return sizes[0].sizeMm;
  throw createCellError('size', cell, 'has no unit. Add mm, cm, inch or ft to it or to the heading.');
}

/** A stored coverage stays while the size and the pieces do. */
function deriveCoverage(packing, storedProduct) {
  const { sizeMm, piecesPerBox } = { ...storedProduct, ...packing };
  if (!sizeMm || !piecesPerBox) return undefined;
  const isUnchanged =
    storedProduct?.piecesPerBox === piecesPerBox && isSameSize(sizeMm, storedProduct.sizeMm);
  return isUnchanged ? undefined : calculateTileAreaM2(sizeMm, piecesPerBox).toFixed();
}

/** Returns { packing, exactCoverageM2 }. packing has only the product fields that the row determines. */
export function parsePacking({ size, piecesPerBox, boxCoverage }, layout, storedProduct) {
  const packing = {};
  if (piecesPerBox !== undefined) packing.piecesPerBox = parsePieceCount(piecesPerBox, layout);
  const coverages = boxCoverage === undefined ? [] : listCoverageCandidates(boxCoverage, layout);
  const storedSizes = storedProduct ? [{ sizeMm: storedProduct.sizeMm }] : [];
  const sizes = size === undefined ? storedSizes : listSizeCandidates(size, layout.sizeUnit);
  const match = findBestMatch(sizes, coverages, packing.piecesPerBox ?? storedProduct?.piecesPerBox);

  if (size !== undefined) {
    packing.sizeMm = match?.sizeMm ?? chooseUnconfirmedSize(size, sizes, storedProduct);
    for (const lengthMm of Object.values(packing.sizeMm)) assertInRange('size', size, lengthMm);
  }
  const exactCoverageM2 = match?.coverageM2 ?? coverages[0] ?? deriveCoverage(packing, storedProduct);
  if (exactCoverageM2 !== undefined) {
    packing.boxCoverageM2 = new Decimal(exactCoverageM2).toDecimalPlaces(AREA_DECIMAL_PLACES).toFixed();
    assertInRange('boxCoverage', boxCoverage ?? packing.boxCoverageM2, packing.boxCoverageM2);
  }
  return { packing, exactCoverageM2 };
}
