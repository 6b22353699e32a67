import readExcelFile from 'read-excel-file/node';
import { mediaStore } from './backend.js';

/** Returns the rows of the stored workbook at url by sheet name, each as an object keyed by header. */
export async function readWorkbook(url) {
  const sheets = await readExcelFile((await mediaStore.get(url)).bytes);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]]))),
    ]),
  );
}
