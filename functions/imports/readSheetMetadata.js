// What read-excel-file does not report: a sheet's size before it is read, what is merged or hidden, where its
// formulas are, and its number formats, which can add a currency sign or leading zeros.
import path from 'node:path';
import { SaxesParser } from 'saxes';

// Padding ("_€"), fill ("* "), quoting, and the brackets and locale ID around the sign in "[$€-407]".
const FORMAT_SYNTAX_PATTERN = /[_*].|["\\]|\[\$|-[\w-]+\]/g;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getLocalName(qualifiedName) {
  return qualifiedName.split(':').at(-1);
}

/** Calls handlersByName[localName](attributes) for each element and visitText(text), in document order. xml may be undefined. */
function visitElements(xml, handlersByName, visitText) {
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => handlersByName[getLocalName(name)]?.(attributes));
  parser.on('text', visitText);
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
      sheets.push({
        name: attributes.name,
        isVisible: (attributes.state ?? 'visible') === 'visible',
        sheetPath,
      });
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

/** Returns the inclusive indexes, from 0, of a range such as C2:C4. */
function parseRange(reference) {
  const [first, last = first] = reference.split(':').map(parseCellAddress);
  return { top: first.row - 1, bottom: last.row - 1, left: first.column - 1, right: last.column - 1 };
}

function isHidden({ hidden, width }) {
  return hidden === '1' || hidden === 'true' || Number(width) === 0;
}

function scanSheet(xml, styleFormats) {
  const columnFormats = [];
  const structure = { merges: [], formulaCells: [], hiddenColumnRanges: [], hiddenRows: [] };
  const extent = { lastRow: 0, lastValueRow: 0, lastValueColumn: 0 };
  let cell;

  function startRow(attributes) {
    extent.lastRow = Math.max(extent.lastRow, attributes.r ?? 0);
    if (isHidden(attributes)) structure.hiddenRows.push(Number(attributes.r));
  }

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
    if (cell.type === 'e') structure.formulaCells.push(cell);
    if (cell.type === 'n' && cell.format) (columnFormats[cell.column - 1] ??= new Set()).add(cell.format);
  }

  // read-excel-file returns an error such as #N/A as an empty cell.
  function recordErrorText(text) {
    if (cell?.type === 'e' && text.startsWith('#')) cell.errorText = text;
  }

  const handlersByName = {
    col: (attributes) =>
      isHidden(attributes) &&
      structure.hiddenColumnRanges.push({ min: Number(attributes.min), max: Number(attributes.max) }),
    row: startRow,
    c: startCell,
    // A formula of type str can have empty text as its result.
    f: () => cell.type === 'n' && structure.formulaCells.push(cell),
    mergeCell: ({ ref }) => structure.merges.push(parseRange(ref)),
    v: recordValue,
    is: recordValue,
  };
  visitElements(xml, handlersByName, recordErrorText);
  const mergedRowCount = structure.merges.reduce((sum, { top, bottom }) => sum + Math.abs(bottom - top), 0);
  const columnCount = extent.lastValueColumn + structure.hiddenColumnRanges.length;
  return {
    ...structure,
    columnFormats,
    cellCount: extent.lastValueRow * columnCount + extent.lastRow + mergedRowCount,
  };
}

/**
 * Returns each sheet's name, isVisible, merges, formulaCells, hiddenColumnRanges, hiddenRows, columnFormats (for each
 * column, the Set of its numbers' formats) and cellCount (the cells that reading and filling it would touch).
 */
export function readSheetMetadata(xmlByPath) {
  const styleFormats = listStyleFormats(xmlByPath);
  return listSheets(xmlByPath).map(({ sheetPath, ...sheet }) => ({
    ...sheet,
    ...scanSheet(xmlByPath.get(sheetPath), styleFormats),
  }));
}
