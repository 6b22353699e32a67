// A columnMapping maps each key of IMPORT_FIELDS to a column index, or to null.
import { getFieldLabel, IMPORT_FIELDS } from '../../domain/catalogue/importFields.js';
import { listFieldColumns } from './columns.js';
import { extractUnit } from './units.js';

const STORED_UNITS_BY_FIELD = { size: 'mm', boxCoverage: 'm2', weight: 'kg' };

/** Columns that give one value in different units are no choice: the one in the stored unit is read. */
function listCandidateColumns(headers, field) {
  const indexes = listFieldColumns(headers, field);
  if (!STORED_UNITS_BY_FIELD[field] || indexes.length < 2) return indexes;
  const units = indexes.map(
    (index) => extractUnit(field, headers[index]).unit ?? STORED_UNITS_BY_FIELD[field],
  );
  if (new Set(units).size < units.length) return indexes;
  return [indexes[units.indexOf(STORED_UNITS_BY_FIELD[field])] ?? indexes[0]];
}

/** Where several columns could be the price, none is mapped, and priceColumnChoices lists them. */
export function detectMapping(headers) {
  const mapping = { columnMapping: {}, priceColumnChoices: [], warnings: [] };
  for (const field of Object.keys(IMPORT_FIELDS)) {
    const indexes = listCandidateColumns(headers, field);
    mapping.columnMapping[field] = indexes[0] ?? null;
    if (indexes.length < 2 || field === 'tags') continue;
    if (field === 'price') {
      mapping.columnMapping.price = null;
      mapping.priceColumnChoices = indexes;
    } else {
      mapping.warnings.push(
        `${getFieldLabel(field)} is read from “${headers[indexes[0]]}”, not the later “${headers[indexes[1]]}”. Change the column if that is wrong.`,
      );
    }
  }
  return mapping;
}

/** Returns the admin's corrections to the mapping of sourceHeaders, for the columns that headers has too. */
export function transferCorrections(columnMapping, sourceHeaders, headers) {
  const detectedMapping = detectMapping(sourceHeaders).columnMapping;

  function findSameColumn(index) {
    if (index === null || headers[index] === sourceHeaders[index]) return index;
    return headers.findIndex((header) => header.toLowerCase() === sourceHeaders[index]?.toLowerCase());
  }

  const entries = Object.entries(columnMapping)
    .filter(([field, index]) => index !== detectedMapping[field])
    .map(([field, index]) => [field, findSameColumn(index)]);
  return Object.fromEntries(entries.filter(([, index]) => index !== -1));
}

export function validateMapping({ columnMapping, activeColumn }, headers) {
  if (columnMapping.code === null) return 'No column is chosen for Code. Choose the one with product codes.';
  const indexes = Object.values(columnMapping).filter((index) => index !== null);
  if (indexes.length === 1 && activeColumn === null) {
    return 'Only Code has a column. Choose the columns with prices or product details.';
  }
  if (indexes.some((index) => index >= headers.length)) {
    return 'A chosen column isn’t in this file. Choose again.';
  }
  const repeatedIndex = indexes.find((index) => indexes.indexOf(index) !== indexes.lastIndexOf(index));
  if (repeatedIndex === undefined) return null;
  return `The column “${headers[repeatedIndex]}” is chosen twice. Choose it for one detail only.`;
}
