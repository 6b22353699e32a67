// What read-excel-file does not report: a sheet's size before it is read, and its number formats, which can add a
// currency sign or leading zeros.
import path from 'node:path';
import { SaxesParser } from 'saxes';

// Padding ("_€"), fill ("* "), quoting, and the brackets and locale ID around the sign in "[$€-407]".
const FORMAT_SYNTAX_PATTERN = /[_*].|["\\]|\[\$|-[\w-]+\]/g;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getLocalName(qualifiedName) {
  return qualifiedName.split(':').at(-1);
}

/** Calls handlersByName[localName](attributes) for each element, in document order. xml may be undefined. */
function visitElements(xml, handlersByName) {
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => handlersByName[getLocalName(name)]?.(attributes));
  parser.write(xml ?? '');
}

function getRelationshipId(attributes) {
  return Object.entries(attributes).find(([name]) => getLocalName(name) === 'id')[1];
}

function listSheets(xmlByPath) {
  const targetsById = new Map();
  visitElements(xmlByPath.get('/xl/_rels/workbook.xml.rels'), {
    Relationship: ({ Id, Target }) => targetsById.set(Id, Target),
  });
  const sheets = [];
  visitElements(xmlByPath.get('/xl/workbook.xml'), {
    sheet(attributes) {
      const sheetPath = path.posix.resolve('/xl', targetsById.get(getRelationshipId(attributes)));
      if (sheets.some((sheet) => sheet.sheetPath === sheetPath)) {
        throw new Error(`Two sheets refer to ${sheetPath}`);
      }
      sheets.push({ name: attributes.name, sheetPath });
    },
  });
  return sheets;
}

/** Returns the format of each cell style, or undefined for a built-in one, which names no currency. */
function listStyleFormats(xmlByPath) {
  const formatsById = new Map();
  let styleFormats = [];
  visitElements(xmlByPath.get('/xl/styles.xml'), {
    numFmt: ({ numFmtId, formatCode }) =>
      formatsById.set(numFmtId, formatCode.replace(FORMAT_SYNTAX_PATTERN, '')),
    // The xf elements before cellXfs are named styles, which cells do not refer to.
    cellXfs: () => (styleFormats = []),
    xf: ({ numFmtId }) => styleFormats.push(formatsById.get(numFmtId)),
  });
  return styleFormats;
}

/** Both results start at 1. */
function parseCellAddress(address) {
  const match = /^([A-Z]+)(\d+)$/.exec(address);
  if (!match) throw new Error(`The cell address ${address} is not in A1 notation`);
  const column = [...match[1]].reduce(
    (number, letter) => number * LETTERS.length + LETTERS.indexOf(letter) + 1,
    0,
  );
  return { column, row: Number(match[2]) };
}

function scanSheet(xml, styleFormats) {
  const columnFormats = [];
  const extent = { lastRow: 0, lastValueRow: 0, lastValueColumn: 0 };
  let cell;

  function startCell(attributes) {
    cell = {
      ...parseCellAddress(attributes.r),
      type: attributes.t ?? 'n',
      format: styleFormats[attributes.s ?? 0],
    };
    extent.lastRow = Math.max(extent.lastRow, cell.row);
  }

  function recordValue() {
    extent.lastValueRow = extent.lastRow;
    extent.lastValueColumn = Math.max(extent.lastValueColumn, cell.column);
    if (cell.type === 'n' && cell.format) (columnFormats[cell.column - 1] ??= new Set()).add(cell.format);
  }

  visitElements(xml, {
    row: ({ r: row = 0 }) => (extent.lastRow = Math.max(extent.lastRow, row)),
    c: startCell,
    v: recordValue,
    is: recordValue,
  });
  return { columnFormats, cellCount: extent.lastValueRow * extent.lastValueColumn + extent.lastRow };
}

/**
 * Returns { name, cellCount, columnFormats } for each sheet. cellCount is what read-excel-file allocates: every cell up
 * to the last value, and an array for every row. columnFormats has, for each column, the Set of its numbers' formats.
 */
export function readSheetMetadata(xmlByPath) {
  const styleFormats = listStyleFormats(xmlByPath);
  return listSheets(xmlByPath).map(({ name, sheetPath }) => ({
    name,
    ...scanSheet(xmlByPath.get(sheetPath), styleFormats),
  }));
}
