import { readFileSync } from 'node:fs';
import { parseSheet } from '../../../functions/imports/parseSheet.js';
import { buildCsv, buildRow, buildXlsx, HEADERS } from './sheetFiles.js';

const readFixture = (fileName) => readFileSync(`tests/functions/imports/fixtures/${fileName}`);

async function parseBytes(bytes, options) {
  const { entries, errors, warnings } = await parseSheet({ fileName: 'range.csv', bytes }, options);
  return { products: entries.map(({ product }) => product), errors, warnings };
}

test.each(['clean.csv', 'semicolons.csv', 'tabs.tsv', 'title-rows.csv'])('reads %s', async (fileName) => {
  const { products } = JSON.parse(readFixture('expected.json'));

  expect(await parseBytes(readFixture(fileName))).toEqual({ products, errors: [], warnings: [] });
});

test('keeps the valid rows of a sheet with row errors', async () => {
  const { products } = await parseBytes(readFixture('row-errors.csv'));

  expect(products.map(({ code }) => code)).toEqual(['A-5']);
});

test('names the cause of each row error', async () => {
  const { errors } = await parseBytes(readFixture('row-errors.csv'));

  expect(errors).toEqual([
    {
      row: 3,
      message:
        'Code “A-1” is repeated from row 2 with different values, so neither is imported. Keep one row.',
    },
    { row: 4, message: 'Box coverage “0” is too low. Enter more than 0.' },
    { row: 5, message: 'Size “large” can’t be read. Write it like 600 x 1200 mm.' },
    { row: 6, message: 'Price “-900” is too low. Enter more than 0.' },
  ]);
});

test('warns of a coverage that disagrees with the size', async () => {
  const { warnings } = await parseBytes(readFixture('row-errors.csv'));

  expect(warnings).toEqual([{ row: 7, message: expect.stringContaining('would cover 0.9375 m²') }]);
});

test.each([
  ['Weight', '28.5', '28.5'],
  ['Wt/box (kg)', '28,5 kg', '28.5'],
  ['Kg per box', '31', '31'],
  ['Box weight (lbs)', '60', '27.216'],
  ['Weight', '', undefined],
  ['Weight per piece', '14', undefined],
  ['Kg/m²', '20', undefined],
  ['Pallet weight', '1200', undefined],
])('reads the column %j with %j as a box weight of %j', async (header, cell, expected) => {
  const { products } = await parseBytes(
    buildCsv([
      [...HEADERS, header],
      [...buildRow(), cell],
    ]),
  );

  expect(products.map(({ weightKgPerBox }) => weightKgPerBox)).toEqual([expected]);
});

describe('tags', () => {
  const parseTagCells = (cells) =>
    parseBytes(
      buildCsv([
        [...HEADERS, 'Application', 'Look', 'Body'],
        [...buildRow(), ...cells],
      ]),
    );

  test('are gathered from several columns', async () => {
    expect(await parseTagCells(['FLOOR & wall', 'marble', 'GVT'])).toMatchObject({
      products: [{ tags: ['Floor', 'Wall', 'Marble', 'GVT'] }],
      warnings: [],
    });
  });

  test('are left as stored when their cells are empty', async () => {
    expect((await parseTagCells(['', '-', ''])).products[0]).not.toHaveProperty('tags');
  });

  test('are a row error when one is too long', async () => {
    expect((await parseTagCells(['x'.repeat(41), '', ''])).errors).toEqual([
      { row: 2, message: 'Use 40 characters or fewer in each tag.' },
    ]);
  });
});

test('reads a row of units below the headers', async () => {
  const unitRow = ['', '', '', '', '', '(cm)', 'pcs/box', 'sq ft', 'Rs. per sq ft'];
  const rows = [HEADERS, unitRow, buildRow({ size: '60x120', coverage: 15.5, price: 62 })];

  expect(await parseBytes(buildCsv(rows))).toMatchObject({
    products: [{ sizeMm: { w: 600, h: 1200 }, boxCoverageM2: '1.44', unitPrice: '961.00' }],
    errors: [],
  });
});

test.each([
  [{ price: '845,50' }, { unitPrice: '845.50' }],
  [{ price: '1,23,456.50' }, { unitPrice: '123456.50' }],
  [{ price: 'Rs. 1,480/-' }, { unitPrice: '1480.00' }],
  [{ price: '1 480,00 €' }, { unitPrice: '1480.00' }],
  [{ price: '₹62 per sq ft' }, { unitPrice: '961.00' }],
  [{ price: '1.48E+03' }, { unitPrice: '1480.00' }],
  [{ price: '１４８０' }, { unitPrice: '1480.00' }],
  [{ price: '500/m²' }, { unitPrice: '720.00' }],
  [
    { price: '62/sft', coverage: '16 sq.ft.' },
    { unitPrice: '992.00', boxCoverageM2: '1.4864' },
  ],
  [{ coverage: '15.5' }, { boxCoverageM2: '1.44' }],
  [{ code: '="00417"' }, { code: '00417' }],
  [{ size: '24" x 48"', coverage: '16 sq ft' }, { sizeMm: { w: 610, h: 1219 } }],
  [{ size: '4x2 ft' }, { sizeMm: { w: 600, h: 1200 } }],
  [{ size: '60x120' }, { sizeMm: { w: 600, h: 1200 } }],
  [{ size: '600 x 1,200 x 9 mm' }, { sizeMm: { w: 600, h: 1200 } }],
])('reads the cells %j', async (cells, expected) => {
  const { products } = await parseBytes(buildCsv([HEADERS, buildRow(cells)]));

  expect(products).toMatchObject([expected]);
});

test.each([
  [{ price: '1,480', coverage: '1' }, 'Price “1,480” could mean 1480 or 1.48.'],
  [{ price: '880 net' }, 'Price “880 net” isn’t a number.'],
  [{ size: '100x100' }, 'Size “100x100” has no unit.'],
  [{ pieces: '2.5' }, 'Enter a whole number.'],
  [{ code: '8.9E+12' }, 'was shortened by the spreadsheet.'],
  [{ name: '#N/A' }, 'Name “#N/A” is a formula error.'],
  [{ brand: '' }, 'filling in: Brand.'],
  [{ price: '1', extraCell: '480' }, '“480” is past the last heading.'],
])('reports the cells %j as a row error', async (cells, expectedText) => {
  const { products, errors } = await parseBytes(buildCsv([HEADERS, buildRow(cells)]));

  expect(products).toEqual([]);
  expect(errors).toEqual([{ row: 2, message: expect.stringContaining(expectedText) }]);
});

test('reads an ambiguous number as the rest of its column is spelled', async () => {
  const rows = [HEADERS, buildRow({ price: '1.480' }), buildRow({ code: 'B', price: '845,50' })];

  const { products } = await parseBytes(buildCsv(rows));

  expect(products.map(({ unitPrice }) => unitPrice)).toEqual(['1480.00', '845.50']);
});

test.each([
  ['CSV', buildCsv],
  ['XLSX', buildXlsx],
])('skips totals and notes in %s, and numbers rows as the spreadsheet does', async (_, buildFile) => {
  const rows = [[], ['Price list'], HEADERS, buildRow(), [], HEADERS, ['Total', 1000], ['GST extra']];

  expect(await parseBytes(buildFile(rows))).toMatchObject({
    products: [{ code: 'AU-1001' }],
    errors: [],
    warnings: [{ row: 8, message: 'Skipped, because the row holds only “GST extra”.' }],
  });
});

test('reads the cached value of a formula', async () => {
  const row = buildRow({ price: { formula: 'H2*10', value: 845.5 } });

  const { products } = await parseBytes(buildXlsx([HEADERS, row]));

  expect(products).toMatchObject([{ unitPrice: '845.50' }]);
});

test('removes floating-point noise', async () => {
  const row = buildRow({ coverage: 1.4400000000000002, price: 845.5049999999999 });

  const { products } = await parseBytes(buildXlsx([HEADERS, row]));

  expect(products).toMatchObject([{ boxCoverageM2: '1.44', unitPrice: '845.51' }]);
});

test('reports a numeric code whose leading zeros are only a number format', async () => {
  const { errors } = await parseBytes(
    buildXlsx([HEADERS, buildRow({ code: { value: 417, isFormatted: true } })], { numberFormat: '00000' }),
  );

  expect(errors).toEqual([{ row: 2, message: expect.stringContaining('“417” may have leading zeros') }]);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'has no products'],
  ['Latin-1 text', () => Buffer.from('Code,Name\nA,Café', 'latin1'), 'save it as “CSV UTF-8”'],
  ['UTF-16 text', () => Buffer.from('Code,Name\nA,Oak', 'utf16le'), 'save it as “CSV UTF-8”'],
  [
    'an unclosed quote',
    () => Buffer.from('Code,Name\nA,"Oak\nB,Ash'),
    'Row 2 has a misplaced quotation mark',
  ],
  ['an 11 MB file', () => Buffer.alloc(11 * 1024 * 1024), 'This file is 11 MB. The limit is 10 MB.'],
  ['a file one byte over 10 MB', () => Buffer.alloc(10_485_761), 'The limit is 10 MB.'],
  ['20,001 rows', () => Buffer.from(`Code,Price\n${'A,1\n'.repeat(20_001)}`), 'The limit is 20,000.'],
  ['a truncated workbook', () => buildXlsx([HEADERS]).subarray(0, 300), 'can’t be read'],
  [
    'a workbook that expands to 70 MB',
    () => buildXlsx([HEADERS], { trailingXml: ' '.repeat(7e7) }),
    'too large',
  ],
  [
    'a workbook with an out-of-range cell',
    () => buildXlsx([HEADERS], { trailingXml: '<row r="90000"><c r="XFD90000"><v>1</v></c></row>' }),
    'too large',
  ],
  [
    'cell ZZ99999 on five sheets',
    () => buildXlsx([HEADERS], { sheetCount: 5, trailingXml: '<row><c r="ZZ99999"><v>1</v></c></row>' }),
    'too large',
  ],
  [
    'five sheets that pass the cell limit only together',
    () => buildXlsx([HEADERS], { sheetCount: 5, trailingXml: "<row><c r='ZZ2000'><v>1</v></c></row>" }),
    'too large',
  ],
  [
    'an empty row 2,000,000,000',
    () => buildXlsx([HEADERS], { trailingXml: '<row r="2000000000"/>' }),
    'too large',
  ],
  ['ten million empty lines', () => Buffer.from(`Code,Price${'\n'.repeat(1e7)}A,1`), 'too many rows'],
  [
    'ten million empty columns',
    () => Buffer.from(`Code,Price${','.repeat(1e7)}`),
    'too many rows or columns',
  ],
])('refuses %s', async (_, buildFile, expectedText) => {
  await expect(parseBytes(buildFile())).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(expectedText) },
  });
});

test('reads 20,000 rows from a file of exactly 10 MB', async () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => [
    ...buildRow({ code: `A-${index}` }),
    'x'.repeat(400),
  ]);
  const bytes = Buffer.alloc(10_485_760, ' ');
  buildCsv([[...HEADERS, 'Remarks'], ...rows]).copy(bytes);

  expect((await parseBytes(bytes)).products).toHaveLength(20_000);
});
