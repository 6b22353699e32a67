import { formatFileSize, formatNumber } from '../../domain/formatting.js';
import { MAX_IMPORT_SIZE_BYTES, MAX_PRODUCT_COUNT } from '../../domain/limits.js';
import { getCellText, getNonEmptyTexts } from './cellText.js';
import { findHeaderRow } from './columns.js';
import { createImportError } from './importErrors.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const TOTAL_LABEL_PATTERN = /^(grand|sub)?[ -]?totals?\W*$/i;

function isDataRow(cells, headers) {
  const [firstText] = getNonEmptyTexts(cells);
  const isRepeatedHeader = headers.every((header, index) => header === getCellText(cells[index]));
  return firstText !== undefined && !TOTAL_LABEL_PATTERN.test(firstText) && !isRepeatedHeader;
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

/** Returns the headers and the { row, cells } records below them. The content decides the format, not fileName. */
export async function readTable({ fileName, bytes }) {
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) {
    throw createImportError(
      `bytes.length ${bytes.length} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
      `This file is ${formatFileSize(bytes.length)}. The limit is ${formatFileSize(MAX_IMPORT_SIZE_BYTES)}.`,
    );
  }
  const isArchive = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const { rows, warnings, hasPaddedNumbers } = isArchive ? await readXlsx(bytes) : readCsv(bytes);

  const { headerIndex, fieldCount } = findHeaderRow(rows);
  if (fieldCount === 0) {
    warnings.push(`Row ${headerIndex + 1} was read as headings. If it is a product, add headings above it.`);
  }
  const headers = (rows[headerIndex] ?? []).map(getCellText);
  const records = [];
  for (let index = headerIndex + 1; index < rows.length; index += 1) {
    if (isDataRow(rows[index], headers)) records.push({ row: index + 1, cells: rows[index] });
  }
  assertRowCount(fileName, records.length);
  return { headers, records, warnings, hasPaddedNumbers };
}
