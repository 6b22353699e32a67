import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { countProductFields } from '../../../functions/imports/columns.js';
import { readTables } from '../../../functions/imports/readTable.js';
import { countLeadFields } from '../../../functions/leads/leadColumns.js';
import { buildXlsx } from './sheetFiles.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const ROWS = [
  ['Code', 'Brand', 'Rate'],
  ['T-1', 'Arvano', 880],
];

function editPart(bytes, partPath, pattern, replacement) {
  const parts = unzipSync(bytes);
  return Buffer.from(
    zipSync({ ...parts, [partPath]: strToU8(strFromU8(parts[partPath]).replace(pattern, replacement)) }),
  );
}

function buildMergedXlsx(rows, ranges) {
  const mergesXml = ranges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return editPart(buildXlsx(rows), SHEET_PATH, '</sheetData>', `$&<mergeCells>${mergesXml}</mergeCells>`);
}

function readWorkbook(bytes) {
  return readTables({ fileName: 'range.xlsx', bytes }, { countFields: countProductFields, noun: 'product' });
}

async function readRows(bytes) {
  const [{ headers, records }] = (await readWorkbook(bytes)).tables;
  return [headers, ...records.map(({ cells }) => cells)];
}

test('applies a merged cell to all its rows', async () => {
  const bytes = buildMergedXlsx([...ROWS, ['T-2'], ['T-3']], ['B2:B4', 'C2:C3']);

  expect(await readRows(bytes)).toEqual([...ROWS, ['T-2', 'Arvano', 880], ['T-3', 'Arvano', null]]);
});

test('reads a row that is merged over two rows once', async () => {
  const bytes = buildMergedXlsx([...ROWS, [], ['T-2', 'Stonara', 900]], ['A2:A3', 'B2:B3', 'C2:C3']);

  expect(await readRows(bytes)).toEqual([...ROWS, ['T-2', 'Stonara', 900]]);
});

test('keeps a band that is merged across the columns as one cell', async () => {
  const bytes = buildMergedXlsx([...ROWS, ['Glossy series']], ['A3:C3']);

  expect(await readRows(bytes)).toEqual([...ROWS, ['Glossy series', null, null]]);
});

test('joins headings that are merged over two rows', async () => {
  const rows = [
    ['Code', 'Rate'],
    ['', 'Per box', 'Per sq ft'],
    ['T-1', 961, 62],
  ];

  expect(await readRows(buildMergedXlsx(rows, ['A1:A2', 'B1:C1']))).toEqual([
    ['Code', 'Rate Per box', 'Rate Per sq ft'],
    ['T-1', 961, 62],
  ]);
});

test('rejects merges that span millions of rows', async () => {
  await expect(readWorkbook(buildMergedXlsx(ROWS, Array(6).fill('A2:A1000000')))).rejects.toThrow(
    'spans over',
  );
});

test.each(['hidden="1"', 'hidden="true"', 'width="0"'])('omits a column with %s', async (attribute) => {
  const bytes = editPart(
    buildXlsx(ROWS),
    SHEET_PATH,
    '<sheetData>',
    `<cols><col min="2" max="2" ${attribute}/></cols>$&`,
  );

  expect(await readRows(bytes)).toEqual([
    ['Code', '', 'Rate'],
    ['T-1', null, 880],
  ]);
});

test.each([
  ['visible', ['Range 1', 'Range 2']],
  ['hidden', ['Range 2']],
  ['veryHidden', ['Range 2']],
])('with a first sheet that is %s, reads %j', async (state, expectedNames) => {
  const bytes = editPart(
    buildXlsx(ROWS, { sheetCount: 2 }),
    'xl/workbook.xml',
    '<sheet ',
    `$&state="${state}" `,
  );

  expect((await readWorkbook(bytes)).tables.map(({ sheetName }) => sheetName)).toEqual(expectedNames);
});

test('names a visible sheet that it skips', async () => {
  const bytes = editPart(buildXlsx(ROWS, { sheetCount: 2 }), SHEET_PATH, /Code|Brand|Rate/g, 'Terms');

  expect(await readWorkbook(bytes)).toMatchObject({
    tables: [{ sheetName: 'Range 2' }],
    warnings: ['The sheet “Range 1” was skipped, because it has no product headings.'],
  });
});

test('reads a hidden row and says so', async () => {
  const bytes = editPart(buildXlsx(ROWS), SHEET_PATH, '<row r="2"', '$& hidden="1"');

  expect(await readWorkbook(bytes)).toMatchObject({
    tables: [{ records: [{ row: 2 }] }],
    warnings: [expect.stringContaining('1 hidden row')],
  });
});

test.each([
  ['t="e"><f>1/0</f><v>#DIV/0!</v>', '#DIV/0!'],
  ['t="e"><v>#N/A</v>', '#N/A'],
  ['><f>A1*2</f><v/>', '#UNCALCULATED!'],
  ['t="str"><f>""</f><v></v>', null],
])('reads the cell %s as %s', async (cellXml, expectedCell) => {
  const bytes = editPart(buildXlsx(ROWS), SHEET_PATH, '><v>880</v>', ` ${cellXml}`);

  expect((await readRows(bytes))[1]).toEqual(['T-1', 'Arvano', expectedCell]);
});

test('finds the heading of a single column of names below a title', async () => {
  const file = { fileName: 'leads.csv', bytes: Buffer.from('Exhibition visitors\nName\nFarah Merchant') };

  expect(await readTables(file, { countFields: countLeadFields, noun: 'lead' })).toMatchObject({
    tables: [{ headers: ['Name'], records: [{ row: 3, cells: ['Farah Merchant'] }] }],
    warnings: [],
  });
});
