import { listFieldColumns } from './columns.js';
import { listDecimalSeparators } from './numberCells.js';
import { createBasisLookup } from './priceCells.js';
import { createNoteLookup, listNotes } from './sheetNotes.js';
import { extractUnit } from './units.js';

const NUMBER_FIELDS = ['piecesPerBox', 'boxCoverage', 'weight', 'price'];
// This number format adds leading zeros, which the cell's value lacks.
const PADDED_FORMAT_PATTERN = /^0{2,}$/;

/** A sheet often has one column each for use, look and body, so the other unmapped tag columns are read too. */
function listTagColumns(headers, columnMapping) {
  if (columnMapping.tags === null) return [];
  const mappedIndexes = Object.values(columnMapping);
  return [
    columnMapping.tags,
    ...listFieldColumns(headers, 'tags').filter((index) => !mappedIndexes.includes(index)),
  ];
}

/** Returns the separator by field. An ambiguous column uses the sheet's, and conflicting cells give null. */
function detectDecimalSeparators(records, columnMapping) {
  const columnSeparators = NUMBER_FIELDS.map((field) => {
    const distinctCells = new Set(records.map(({ cells }) => cells[columnMapping[field]]));
    return listDecimalSeparators(field, [...distinctCells]);
  });
  const sheetSeparators = [...new Set(columnSeparators.flat())];
  return Object.fromEntries(
    NUMBER_FIELDS.map((field, index) => {
      const separators = columnSeparators[index].length > 0 ? columnSeparators[index] : sheetSeparators;
      return [field, separators.length === 1 ? separators[0] : null];
    }),
  );
}

/** Returns what parseRow needs to know about table. A priceBasis replaces the one that the table states. */
export function detectLayout(table, { columnMapping, priceBasis }) {
  const { headers, records, columnFormats } = table;
  const notes = listNotes(table);
  const findHeaderUnit = (field) => extractUnit(field, headers[columnMapping[field]] ?? '').unit;
  const codeFormats = [...(columnFormats[columnMapping.code] ?? [])];

  return {
    columnCount: headers.length,
    columnMapping,
    hasPaddedCodes: codeFormats.some((format) => PADDED_FORMAT_PATTERN.test(format)),
    listRowBases: createBasisLookup(table, notes, { priceIndex: columnMapping.price, priceBasis }),
    findNoteSizes: createNoteLookup(notes, 'sizeTexts'),
    hasNoteSize: notes.some(({ sizeTexts }) => sizeTexts.length === 1),
    sizeUnit: findHeaderUnit('size'),
    coverageUnit: findHeaderUnit('boxCoverage'),
    weightUnit: findHeaderUnit('weight'),
    activeColumn: listFieldColumns(headers, 'active')[0] ?? null,
    tagColumns: listTagColumns(headers, columnMapping),
    decimalSeparators: detectDecimalSeparators(records, columnMapping),
  };
}
