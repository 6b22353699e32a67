import Papa from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT, selectProductTable } from './columns.js';
import { createImportError } from './importErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const UNREADABLE_MESSAGE =
  'This file isn’t UTF-8 text or an Excel workbook. Open it in your spreadsheet, remove any password, and save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”.';

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createImportError(error.message, UNREADABLE_MESSAGE);
  }
}

/** Papa's own detection counts fields per row, which title rows and decimal commas mislead. */
function detectDelimiter(text) {
  const candidateTables = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
  }));
  return selectProductTable(candidateTables).delimiter;
}

export function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createImportError('The text contains U+0000', UNREADABLE_MESSAGE);

  const { data: rows, errors } = Papa.parse(text, { delimiter: detectDelimiter(text) });
  if (errors.length > 0) {
    throw createImportError(
      errors[0].message,
      `Row ${errors[0].row + 1} has a misplaced quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
    );
  }
  return { rows, warnings: [], columnFormats: [] };
}
