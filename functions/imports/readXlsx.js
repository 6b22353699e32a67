import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { BYTES_PER_MEGABYTE } from '../../domain/common/limits.js';
import { createImportError } from './importErrors.js';
import { readSheetMetadata } from './readSheetMetadata.js';
import { buildVisibleCells } from './sheetCells.js';

const MAX_EXPANDED_SIZE_BYTES = 64 * BYTES_PER_MEGABYTE;
// Deflate expands about 1,000 times at most, so one chunk passes the limit by 16 MB or less.
const CHUNK_SIZE_BYTES = 16 * 1024;
const MAX_CELL_COUNT = 5_000_000;

/** Returns the entries' text by path, or null past MAX_EXPANDED_SIZE_BYTES. Declared sizes can be wrong. */
function expandArchive(bytes) {
  const chunksByPath = new Map();
  let expandedSizeBytes = 0;
  const unzip = new Unzip((entry) => {
    const chunks = [];
    chunksByPath.set(`/${entry.name}`, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      expandedSizeBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const endOffset = offset + CHUNK_SIZE_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (expandedSizeBytes > MAX_EXPANDED_SIZE_BYTES) return null;
  }
  return new Map(Array.from(chunksByPath, ([path, chunks]) => [path, Buffer.concat(chunks).toString()]));
}

/** Returns null for a workbook that is too large to hold in memory. */
async function readVisibleSheets(bytes) {
  const xmlByPath = expandArchive(bytes);
  if (!xmlByPath) return null;
  const sheets = readSheetMetadata(xmlByPath);
  const isWithinLimit = sheets.reduce((sum, { cellCount }) => sum + cellCount, 0) <= MAX_CELL_COUNT;
  if (!isWithinLimit) return null;
  const rowsByName = new Map((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
  const visibleSheets = sheets.filter(({ name, isVisible }) => isVisible && rowsByName.has(name));
  if (visibleSheets.length === 0) throw new Error(`None of ${sheets.length} sheets is a visible worksheet`);
  return visibleSheets.map((sheet) => ({
    ...buildVisibleCells(rowsByName.get(sheet.name), sheet),
    sheetName: sheet.name,
    columnFormats: sheet.columnFormats,
    hiddenRows: sheet.hiddenRows,
  }));
}

/** Returns a { sheetName, rows, merges, columnFormats, hiddenRows } for each visible sheet. */
export async function readXlsx(bytes) {
  const sheets = await readVisibleSheets(bytes).catch((error) => {
    throw createImportError(
      error.message,
      'This workbook can’t be read. Open it in your spreadsheet and save it again as “Excel Workbook (.xlsx)”.',
    );
  });
  if (sheets === null) {
    throw createImportError(
      `The workbook of ${bytes.length} bytes expands past ${MAX_EXPANDED_SIZE_BYTES} bytes or spans over ${MAX_CELL_COUNT} cells`,
      'This workbook is too large once opened. Copy only the rows and columns to import into a new one.',
    );
  }
  return sheets;
}
