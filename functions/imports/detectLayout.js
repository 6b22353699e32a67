import { getFieldLabel, IMPORT_FIELDS } from '../../domain/catalogue/importFields.js';
import { formatCell } from './cellText.js';
import { listFieldColumns } from './columns.js';
import { listDecimalSeparators } from './numberCells.js';
import { extractUnit } from './units.js';

const NUMBER_FIELDS = ['piecesPerBox', 'boxCoverage', 'weight', 'price'];
const SAMPLED_ROW_COUNT = 1000;
// This number format adds leading zeros, which the cell's value lacks.
const PADDED_FORMAT_PATTERN = /^0{2,}$/;

function buildColumns({ headers, records }) {
  const firstRecords = records.slice(0, SAMPLED_ROW_COUNT);
  return headers.map((header, index) => {
    const sampleRecord = firstRecords.find(({ cells }) => formatCell(cells[index]));
    return { header, sample: formatCell(sampleRecord?.cells[index]) };
  });
}

function detectMapping(headers) {
  const columnMapping = {};
  const warnings = [];
  for (const field of Object.keys(IMPORT_FIELDS)) {
    const [index = null, otherIndex] = listFieldColumns(headers, field);
    columnMapping[field] = index;
    if (otherIndex !== undefined && field !== 'tags') {
      warnings.push(
        `${getFieldLabel(field)} is read from “${headers[index]}”, not the later “${headers[otherIndex]}”. Change the column if that is wrong.`,
      );
    }
  }
  return { columnMapping, warnings };
}

function validateMapping(columnMapping, headers) {
  if (columnMapping.code === null) return 'No column is chosen for Code. Choose the one with product codes.';
  const indexes = Object.values(columnMapping).filter((index) => index !== null);
  if (indexes.length === 1) {
    return 'Only Code has a column. Choose the columns with prices or product details.';
  }
  if (indexes.some((index) => index >= headers.length)) {
    return 'A chosen column isn’t in this file. Choose again.';
  }
  const repeatedIndex = indexes.find((index) => indexes.indexOf(index) !== indexes.lastIndexOf(index));
  if (repeatedIndex === undefined) return null;
  return `The column “${headers[repeatedIndex]}” is chosen twice. Choose it for one detail only.`;
}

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

/** Returns the layout for parseRow. overrides.columnMapping and priceBasis replace the detected values. */
export function detectLayout(table, overrides) {
  const { headers, records, columnFormats } = table;
  const columns = buildColumns(table);
  const { columnMapping, warnings = [] } = overrides.columnMapping ? overrides : detectMapping(headers);
  const findHeaderUnit = (field) => extractUnit(field, headers[columnMapping[field]] ?? '').unit;
  const samplePriceUnit = extractUnit('price', columns[columnMapping.price]?.sample ?? '').unit;
  const codeFormats = [...(columnFormats[columnMapping.code] ?? [])];

  return {
    columns,
    columnCount: headers.length,
    columnMapping,
    mappingError: validateMapping(columnMapping, headers),
    warnings,
    hasPaddedCodes: codeFormats.some((format) => PADDED_FORMAT_PATTERN.test(format)),
    priceBasis: overrides.priceBasis ?? findHeaderUnit('price') ?? samplePriceUnit ?? 'box',
    sizeUnit: findHeaderUnit('size'),
    coverageUnit: findHeaderUnit('boxCoverage'),
    tagColumns: listTagColumns(headers, columnMapping),
    weightUnit: findHeaderUnit('weight'),
    decimalSeparators: detectDecimalSeparators(records, columnMapping),
  };
}
