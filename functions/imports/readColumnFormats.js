// read-excel-file returns a number without its format, which can add a currency sign or leading zeros.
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

function findSheetXml(xmlByPath, sheetName) {
  const idsByName = new Map();
  const targetsById = new Map();
  visitElements(xmlByPath.get('/xl/workbook.xml'), {
    sheet: (attributes) => idsByName.set(attributes.name, getRelationshipId(attributes)),
  });
  visitElements(xmlByPath.get('/xl/_rels/workbook.xml.rels'), {
    Relationship: ({ Id, Target }) => targetsById.set(Id, Target),
  });
  return xmlByPath.get(path.posix.resolve('/xl', targetsById.get(idsByName.get(sheetName))));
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

function getColumnIndex(cellAddress) {
  const letters = [...cellAddress.replace(/\d/g, '')];
  return letters.reduce((number, letter) => number * LETTERS.length + LETTERS.indexOf(letter) + 1, 0) - 1;
}

/** Returns a sparse array with, for each column, the Set of the custom formats of its numbers. */
export function readColumnFormats(xmlByPath, sheetName) {
  const styleFormats = listStyleFormats(xmlByPath);
  const columnFormats = [];
  let cell;
  visitElements(findSheetXml(xmlByPath, sheetName), {
    c: (attributes) => (cell = attributes),
    v() {
      const { r: address, s: styleIndex = 0, t: type = 'n' } = cell;
      if (type !== 'n' || !address || !styleFormats[styleIndex]) return;
      (columnFormats[getColumnIndex(address)] ??= new Set()).add(styleFormats[styleIndex]);
    },
  });
  return columnFormats;
}
