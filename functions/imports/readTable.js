import { formatCount, formatFileSize, formatNumber } from '../../domain/common/formatting.js';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/common/limits.js';
import { formatCell, listNonEmptyTexts } from './cellText.js';
import { buildHeaders, findHeaderRow, HEADER_SEARCH_ROW_COUNT, selectBestSheet } from './headerRows.js';
import { createImportError } from './importErrors.js';
import { readCsv } from './readCsv.js';
import { readXlsx } from './readXlsx.js';

const MAX_IMPORT_ROW_COUNT = 20_000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const TOTAL_LABEL_PATTERN = /^(grand|sub)?[ -]?totals?\W*$/i;

function isDataRow(cells, headerRows) {
  const firstText = formatCell(cells.find(formatCell));
  const isRepeatedHeader = headerRows.some((texts) =>
    texts.every((text, index) => text === formatCell(cells[index])),
  );
  return firstText !== '' && !TOTAL_LABEL_PATTERN.test(firstText) && !isRepeatedHeader;
}

function buildTable(sheet) {
  const { sheetName, rows, columnFormats, headerIndex } = sheet;
  const { headers, top, bottom } = buildHeaders(sheet, headerIndex);
  const headerRows = rows
    .slice(top, bottom + 1)
    .map((cells) => cells.map(formatCell))
    .filter((texts) => texts.some(Boolean));
  const titleRecords = rows.slice(0, top).map((cells, index) => ({ row: index + 1, cells }));
  const records = [];
  for (let index = bottom + 1; index < rows.length; index += 1) {
    if (isDataRow(rows[index], headerRows)) records.push({ row: index + 1, cells: rows[index] });
  }
  return { sheetName, titleRecords, headers, records, columnFormats };
}

function listSheetWarnings({ sheetName, rows, hiddenRows, headerIndex, fieldCount }) {
  // A filter hides rows too, and those belong to the list.
  const hiddenRowCount = hiddenRows.filter((row) => listNonEmptyTexts(rows[row - 1] ?? []).length > 0).length;
  return [
    fieldCount === 0 && `Row ${headerIndex + 1} was read as headings. If it isn’t, add headings above it.`,
    hiddenRowCount > 0 &&
      `The sheet “${sheetName}” was read with its ${formatCount(hiddenRowCount, 'hidden row')}. Delete any that you don’t want.`,
  ].filter(Boolean);
}

function assertRowCount(rowCount, { fileName, noun }) {
  if (rowCount === 0) {
    throw createImportError(
      'rowCount is 0',
      `“${fileName}” has no ${noun}s. It needs a row of headings, then one row for each ${noun}.`,
    );
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createImportError(
      `rowCount ${rowCount} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
      `This file has ${formatNumber(rowCount, 'en')} rows. The limit is ${formatNumber(MAX_IMPORT_ROW_COUNT, 'en')}.`,
    );
  }
}

/** The content decides the format, not the file's name. */
async function readSheets(bytes, countFields) {
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) {
    throw createImportError(
      `bytes.length ${bytes.length} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
      `This file is ${formatFileSize(bytes.length)}. The limit is ${formatFileSize(MAX_IMPORT_SIZE_BYTES)}.`,
    );
  }
  const isArchive = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  const sheets = isArchive ? await readXlsx(bytes) : [readCsv(bytes, countFields)];
  return sheets.map((sheet) => ({ ...sheet, ...findHeaderRow(sheet.rows, countFields) }));
}

/** One field is too few to tell headings from a title, unless the sheet has only one column. */
function recognizeSingleColumn(sheet, countFields) {
  const firstRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerIndex = firstRows.findIndex((cells) => countFields(cells) === 1);
  return sheet.cellCount === 1 && headerIndex !== -1 ? { ...sheet, headerIndex, fieldCount: 1 } : sheet;
}

/**
 * Returns { tables, warnings }, with a table for each visible sheet whose headings countFields(cells) recognises, or
 * else for the likeliest sheet. A record is { row, cells }. noun names a row in messages.
 */
export async function readTables({ fileName, bytes }, { countFields, noun }) {
  const sheets = await readSheets(bytes, countFields);
  const recognizedSheets = sheets.filter(({ fieldCount }) => fieldCount > 0);
  const selectedSheets =
    recognizedSheets.length > 0
      ? recognizedSheets
      : [recognizeSingleColumn(selectBestSheet(sheets, countFields), countFields)];
  const tables = selectedSheets.map(buildTable).filter(({ records }) => records.length > 0);
  const rowCount = tables.reduce((sum, { records }) => sum + records.length, 0);
  assertRowCount(rowCount, { fileName, noun });

  const selectedNames = selectedSheets.map(({ sheetName }) => sheetName);
  const skippedSheets = sheets.filter(
    (sheet) => !selectedNames.includes(sheet.sheetName) && sheet.rows.length > 0,
  );
  const warnings = [
    ...selectedSheets.flatMap(listSheetWarnings),
    ...skippedSheets.map(
      ({ sheetName }) => `The sheet “${sheetName}” was skipped, because it has no ${noun} headings.`,
    ),
  ];
  return { tables, warnings };
}
