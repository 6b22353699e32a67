import { formatFileSize, formatNumber } from '../../domain/common/formatting.js';
import { MAX_IMPORT_SIZE_BYTES, MAX_PRODUCT_COUNT } from '../../domain/common/limits.js';
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { findHeaderRow } from './columns.js';
import { createImportError } from './importErrors.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';
import { isUnitText } from './units.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const TOTAL_LABEL_PATTERN = /^(grand|sub)?[ -]?totals?\W*$/i;

function isDataRow(cells, headers) {
  const [firstText] = listNonEmptyTexts(cells);
  const isRepeatedHeader = headers.every((header, index) => header === formatCell(cells[index]));
  return firstText !== undefined && !TOTAL_LABEL_PATTERN.test(firstText) && !isRepeatedHeader;
}

/** A row of units directly below the header row is part of the headers. */
function splitRows(rows, headerIndex) {
  const titleRecords = rows.slice(0, headerIndex).map((cells, index) => ({ row: index + 1, cells }));
  const headerTexts = (rows[headerIndex] ?? []).map(formatCell);
  const nextTexts = (rows[headerIndex + 1] ?? []).map(formatCell);
  const hasUnitRow = nextTexts.every(isUnitText);
  const headers = headerTexts.map((text, index) =>
    hasUnitRow ? listNonEmptyTexts([text, nextTexts[index]]).join(' ') : text,
  );
  const records = [];
  for (let index = headerIndex + (hasUnitRow ? 2 : 1); index < rows.length; index += 1) {
    if (isDataRow(rows[index], headerTexts)) records.push({ row: index + 1, cells: rows[index] });
  }
  return { titleRecords, headers, records };
}

function assertRowCount(fileName, rowCount) {
  if (rowCount === 0) {
    throw createImportError(
      'rowCount is 0',
      `“${fileName}” has no products. It needs a row of headings, then one row for each product.`,
    );
  }
  if (rowCount > MAX_PRODUCT_COUNT) {
    throw createImportError(
      `rowCount ${rowCount} exceeds MAX_PRODUCT_COUNT ${MAX_PRODUCT_COUNT}`,
      `This file has ${formatNumber(rowCount, 'en')} rows. The limit is ${formatNumber(MAX_PRODUCT_COUNT, 'en')}.`,
    );
  }
}

/** Returns the headers and the { row, cells } records around them. The content decides the format, not fileName. */
export async function readTable({ fileName, bytes }) {
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) {
    throw createImportError(
      `bytes.length ${bytes.length} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
      `This file is ${formatFileSize(bytes.length)}. The limit is ${formatFileSize(MAX_IMPORT_SIZE_BYTES)}.`,
    );
  }
  const isArchive = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const { rows, warnings, columnFormats } = isArchive ? await readXlsx(bytes) : readCsv(bytes);

  const { headerIndex, fieldCount } = findHeaderRow(rows);
  if (fieldCount === 0) {
    warnings.push(`Row ${headerIndex + 1} was read as headings. If it is a product, add headings above it.`);
  }
  const { titleRecords, headers, records } = splitRows(rows, headerIndex);
  assertRowCount(fileName, records.length);
  return { titleRecords, headers, records, warnings, columnFormats };
}
