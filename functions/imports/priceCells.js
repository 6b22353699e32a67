import { PRICE_BASIS_LABELS } from '../../domain/catalogue/importFields.js';
import { convertAreaToM2 } from '../../domain/quotes/area.js';
import { formatCell } from './cellText.js';
import { listFieldColumns } from './columns.js';
import { isFormulaError } from './formulaErrors.js';
import { areEquivalent, assertInRange, createCellError, parseNumberCell } from './numberCells.js';
import { createNoteLookup } from './sheetNotes.js';
import { extractUnit, listPriceBases, splitEquivalents } from './units.js';

/** A column often gives the unit only in its first cell, or in its number format. */
function listColumnBases({ records, columnFormats }, priceIndex) {
  const texts = records
    .map(({ cells }) => cells[priceIndex])
    .filter((cell) => typeof cell === 'string' && /\d/.test(cell));
  const units = [...new Set(texts), ...(columnFormats[priceIndex] ?? [])].map(
    (text) => extractUnit('price', splitEquivalents(text)[0]).unit,
  );
  return [...new Set(units)].filter(Boolean);
}

/**
 * Returns listRowBases(record): the units that the sheet states for a price that has none of its own, from the first of
 * the admin's choice, the heading, a unit column, the nearest note above, and the other notes and prices.
 */
export function createBasisLookup(table, notes, { priceIndex, priceBasis }) {
  const fixedBases = priceBasis ? [priceBasis] : listPriceBases(table.headers[priceIndex] ?? '');
  if (fixedBases.length > 0) return () => fixedBases;

  const [unitIndex] = listFieldColumns(table.headers, 'priceUnit');
  const findNoteBases = createNoteLookup(notes, 'priceBases');
  const noteBases = [...new Set(notes.flatMap(({ priceBases }) => priceBases))];
  const sheetBases = [noteBases, listColumnBases(table, priceIndex), ['box']].find(
    (bases) => bases.length > 0,
  );

  return function listRowBases({ row, cells }) {
    const unitText = formatCell(cells[unitIndex]);
    return unitText ? listPriceBases(`per ${unitText}`) : (findNoteBases(row) ?? sheetBases);
  };
}

/** 'On request', 'POA', a dash and a failed formula all state no price. */
export function hasPrice(cell) {
  return /\p{Nd}/u.test(formatCell(cell)) && !isFormulaError(cell);
}

function convertToBoxPrice({ value, unit }, { piecesPerBox, coverageM2 }) {
  if (unit === 'box') return value;
  return unit === 'piece'
    ? value.times(piecesPerBox)
    : value.times(coverageM2).dividedBy(convertAreaToM2(1, unit));
}

function getOnlyBasis(cell, bases) {
  if (bases.length === 1 && bases[0] in PRICE_BASIS_LABELS) return bases[0];
  throw createCellError(
    'price',
    cell,
    'isn’t clearly per box, piece, m² or sq ft. Choose what the prices are per.',
  );
}

/** Returns the price per box. packing is { piecesPerBox, coverageM2 }. */
export function parsePriceCell(cell, { bases, decimalSeparator }, packing) {
  const rates = splitEquivalents(cell).map((part) => {
    const { value, unit } = parseNumberCell('price', part, decimalSeparator);
    assertInRange('price', cell, value);
    return { value, unit: unit ?? getOnlyBasis(cell, bases) };
  });
  const boxPrice = convertToBoxPrice(rates.find(({ unit }) => unit === 'box') ?? rates[0], packing);
  const hasRepeatedUnit = new Set(rates.map(({ unit }) => unit)).size < rates.length;
  if (hasRepeatedUnit || !rates.every((rate) => areEquivalent(convertToBoxPrice(rate, packing), boxPrice))) {
    throw createCellError('price', cell, 'holds more than one price. Keep one.');
  }
  assertInRange('price', cell, boxPrice.toFixed(2));
  return boxPrice.toFixed(2);
}
