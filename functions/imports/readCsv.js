import Papa from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT, selectBestSheet } from './headerRows.js';
import { createImportError } from './importErrors.js';

const DELIMITERS = [',', ';', '\t', '|'];
// The size of an Excel worksheet. Empty rows and columns take memory too.
const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const UNREADABLE_MESSAGE =
  'This file isn’t UTF-8 text or an Excel workbook. Open it in your spreadsheet, remove any password, and save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”.';

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createImportError(error.message, UNREADABLE_MESSAGE);
  }
}

function parseRows(text, delimiter, rowCount) {
  const result = Papa.parse(text, { delimiter, preview: rowCount });
  if (result.data.length <= MAX_ROW_COUNT && result.data.every((cells) => cells.length <= MAX_COLUMN_COUNT)) {
    return result;
  }
  throw createImportError(
    `The text has over ${MAX_ROW_COUNT} rows or ${MAX_COLUMN_COUNT} columns`,
    'This file has too many rows or columns. Copy only the rows to import into a new one.',
  );
}

/** Papa's own detection counts fields per row, which title rows and decimal commas mislead. */
function detectDelimiter(text, countFields) {
  const candidateTables = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).data,
  }));
  return selectBestSheet(candidateTables, countFields).delimiter;
}

/** Returns one sheet, in the form of readXlsx's. */
export function readCsv(bytes, countFields) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createImportError('The text contains U+0000', UNREADABLE_MESSAGE);

  const { data: rows, errors } = parseRows(
    text.trimEnd(),
    detectDelimiter(text, countFields),
    MAX_ROW_COUNT + 1,
  );
  if (errors.length > 0) {
    throw createImportError(
      errors[0].message,
      `Row ${errors[0].row + 1} has a misplaced quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
    );
  }
  return { sheetName: null, rows, merges: [], columnFormats: [], hiddenRows: [] };
}
