import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const NAMESPACES = `xmlns="${SCHEMA_URL}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS_URL}"`;

export const HEADERS = ['Code', 'Name', 'Brand', 'Finish', 'Colour', 'Size', 'Pieces', 'Coverage', 'Price'];

/** The defaults equal those of buildProduct and buildPriceList. */
export function buildRow(overrides) {
  return Object.values({
    code: 'AU-1001',
    name: 'Statuario Gold',
    brand: 'Aurelia',
    finish: 'Polished',
    colour: 'White',
    size: '600x1200',
    pieces: 2,
    coverage: 1.44,
    price: 1000,
    ...overrides,
  });
}

export function buildCsv(rows) {
  return Buffer.from(Papa.unparse(rows));
}

function buildCellXml(cell, address) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell.isFormatted) return `<c r="${address}" s="1"><v>${cell.value}</v></c>`;
  return `<c r="${address}"><f>${cell.formula}</f><v>${cell.value}</v></c>`;
}

function buildRowXml(cells, rowIndex) {
  const cellXmls = cells.map((cell, index) =>
    buildCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cellXmls.join('')}</row>`;
}

/**
 * A cell is XML-safe text, a number, { formula, value }, or { value, isFormatted: true } for a number in
 * numberFormat. trailingXml follows the last row. The sheet is repeated sheetCount times.
 */
export function buildXlsx(rows, { trailingXml = '', numberFormat = '0.00', sheetCount = 1 } = {}) {
  const sheetNumbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const sheetsXml = sheetNumbers.map(
    (number) => `<sheet name="Range ${number}" sheetId="${number}" r:id="sheet${number}"/>`,
  );
  const relationshipsXml = sheetNumbers.map(
    (number) =>
      `<Relationship Id="sheet${number}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${number}.xml"/>`,
  );
  const worksheetXml = `<worksheet ${NAMESPACES}>
    <sheetData>${rows.map(buildRowXml).join('')}${trailingXml}</sheetData></worksheet>`;
  const parts = {
    'xl/workbook.xml': `<workbook ${NAMESPACES}><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">
      ${relationshipsXml.join('')}
      <Relationship Id="rId2" Type="${RELATIONSHIPS_URL}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${NAMESPACES}><numFmts><numFmt numFmtId="164" formatCode="${numberFormat}"/></numFmts>
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(sheetNumbers.map((number) => [`xl/worksheets/sheet${number}.xml`, worksheetXml])),
  };
  const entries = Object.entries(parts).map(([partName, xml]) => [partName, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export function buildPreviewInput(bytes, overrides) {
  return {
    fileName: 'range.csv',
    fileBase64: bytes.toString('base64'),
    priceListId: 'price-list-1',
    columnMapping: null,
    priceBasis: null,
    ...overrides,
  };
}
