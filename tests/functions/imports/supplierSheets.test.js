import { parseSheet } from '../../../functions/imports/parseSheet.js';
import { parseTables } from '../../../functions/imports/parseTables.js';
import { buildProduct } from '../../helpers/builders.js';
import { buildCsv } from './sheetFiles.js';

const CELLS = { Code: 'T-1', Name: 'Dune', Brand: 'Arvano', Size: '600x600', 'Pcs/Box': '4' };

/** cells maps a heading to the one product's cell, or to undefined to omit the column. */
async function parseCells(cells, { title = '', note = '', ...options } = {}) {
  const entries = Object.entries({ ...CELLS, ...cells }).filter(([, cell]) => cell !== undefined);
  const rows = [[title], entries.map(([header]) => header), entries.map(([, cell]) => cell), [note]];
  const sheet = await parseSheet({ fileName: 'range.csv', bytes: buildCsv(rows) }, options);
  return { ...sheet, product: sheet.entries[0]?.product, errorText: sheet.errors[0]?.message };
}

function parseRows(rowsByTable, options) {
  const tables = rowsByTable.map(([headers, ...rows], index) => ({
    sheetName: `Sheet ${index + 1}`,
    titleRecords: [],
    columnFormats: [],
    headers,
    records: rows.map((cells, rowIndex) => ({ row: rowIndex + 2, cells })),
  }));
  return parseTables(tables, { findStoredProduct: () => buildProduct(), ...options });
}

const listPrices = ({ entries }) => entries.map(({ product }) => product.unitPrice);

test.each([
  [{ 'Rate (Rs/pc)': '250' }, {}, '1000.00'],
  [{ 'Price each': '250' }, {}, '1000.00'],
  [{ price_per_tile: '250' }, {}, '1000.00'],
  [{ 'Tile price': '880' }, {}, '880.00'],
  [{ Rate: '₹250 per piece' }, {}, '1000.00'],
  [{ '₹ / sq m': '500' }, {}, '720.00'],
  [{ 'Rate per box (15.5 sq ft)': '880' }, {}, '880.00'],
  [{ Rate: '500', UOM: 'SQM' }, {}, '720.00'],
  [{ Rate: '250', 'Rate per': 'Nos' }, {}, '1000.00'],
  [{ Rate: '62/sq ft (960/box)' }, {}, '960.00'],
  [{ Rate: '500' }, { title: 'All prices in Rs./Sq.Mtr. including delivery' }, '720.00'],
  [{ Rate: '250' }, { note: 'Note: rates are per piece' }, '1000.00'],
  [{ Rate: '880' }, { note: 'Freight Rs 2 per sq ft extra' }, '880.00'],
  [{ Rate: '880' }, { title: 'Price list, 15.5 sq ft per box' }, '880.00'],
  [{ 'Rate/Box': '880' }, { title: 'Rates per sq ft on request' }, '880.00'],
  [{ Rate: '250' }, { title: 'Rates per sq ft', priceBasis: 'piece' }, '1000.00'],
])('prices %j with %j at %s a box', async (cells, options, expected) => {
  expect((await parseCells(cells, options)).product).toMatchObject({ unitPrice: expected });
});

test.each([
  [{ MRP: '1200', 'Dealer price': '880' }, {}, '“MRP” or “Dealer price”'],
  [{ 'Rate/Box': '880', 'Rate/Pc': '250' }, {}, '“Rate/Box” or “Rate/Pc”'],
  [{ 'Old rate': '800', Revised: '880' }, {}, '“Old rate” or “Revised”'],
  [{ Rate: '870 / 880' }, {}, 'more than one price'],
  [{ Rate: '62/sq ft (1200/box)' }, {}, 'more than one price'],
  [{ 'Rate per 100 sq ft': '6200' }, {}, 'isn’t clearly per box'],
  [{ Rate: '90', Unit: 'Rft' }, {}, 'isn’t clearly per box'],
  [{ Rate: '62' }, { title: 'Rates: floor tiles per sq ft and wall tiles per box' }, 'isn’t clearly per box'],
  [{ Coverage: '1.44 m2 / 20 sq ft' }, {}, 'different areas'],
  [{ Size: '600x600 / 800x800' }, {}, 'different sizes'],
  [{ Brand: undefined }, {}, 'New products need a Brand'],
])('imports nothing from %j with %j, and says "%s"', async (cells, options, expectedText) => {
  const { entries, errorText } = await parseCells(cells, options);

  expect(entries).toEqual([]);
  expect(errorText).toContain(expectedText);
});

test.each(['On request', 'P.O.A.', '-', '#DIV/0!'])(
  'imports a product priced %j without a price, and warns',
  async (text) => {
    const { product, warnings } = await parseCells({ Rate: text });

    expect(product).not.toHaveProperty('unitPrice');
    expect(warnings).toMatchObject([{ message: expect.stringContaining('has no price') }]);
  },
);

test.each([
  [{ Size: '2x2 ft', Coverage: '15.5 sq ft' }, { w: 600, h: 600 }, '1.44'],
  [{ Size: '24x24', Coverage: '1.44' }, { w: 600, h: 600 }, '1.44'],
  [{ Size: '2x2 ft', Coverage: '16 sq ft' }, { w: 610, h: 610 }, '1.4864'],
  [{ Size: '2x2 ft (600 x 600 mm)' }, { w: 600, h: 600 }, '1.44'],
  [{ Size: '600x600 / 24x24' }, { w: 600, h: 600 }, '1.44'],
  [{ Coverage: '16 sq ft (1.44 m²)' }, { w: 600, h: 600 }, '1.44'],
  [{ 'Coverage (sq m / sq ft)': '1.44/15.5' }, { w: 600, h: 600 }, '1.44'],
  [{ 'Sq ft/Box': '16', 'Sq m/Box': '1.44' }, { w: 600, h: 600 }, '1.44'],
  [{ Coverage: 'N/A' }, { w: 600, h: 600 }, '1.44'],
  [{}, { w: 600, h: 600 }, '1.44'],
])('reads the packing %j as %j, covering %s m²', async (cells, sizeMm, boxCoverageM2) => {
  expect(await parseCells(cells)).toMatchObject({ product: { sizeMm, boxCoverageM2 }, warnings: [] });
});

test('takes the size from a title when there is no size column', async () => {
  const { product } = await parseCells({ Size: undefined }, { title: 'GVT 60 x 60 cm' });

  expect(product.sizeMm).toEqual({ w: 600, h: 600 });
});

test('gives the chosen brand to a new product that has none', async () => {
  expect(await parseCells({ Brand: undefined }, { defaultBrand: 'Kaveri' })).toMatchObject({
    product: { brand: 'Kaveri' },
    layout: { needsBrand: true },
  });
});

test('does not give the chosen brand to a stored product', () => {
  const { entries } = parseRows(
    [
      [
        ['Code', 'Rate'],
        ['A', 900],
      ],
    ],
    { defaultBrand: 'Kaveri' },
  );

  expect(entries[0].product).toEqual({ code: 'A', unitPrice: '900.00' });
});

test("recalculates a stored product's coverage when its pieces change", () => {
  const { entries } = parseRows([
    [
      ['Code', 'Pieces', 'Rate/m2'],
      ['A', 3, 500],
    ],
  ]);

  expect(entries[0].product).toMatchObject({ boxCoverageM2: '2.16', unitPrice: '1080.00' });
});

test('applies each section title to the rows below it', () => {
  const rows = [['Code', 'Rate'], ['Rates per box'], ['A', 900], ['Rates per piece'], ['B', 400]];

  expect(listPrices(parseRows([rows]))).toEqual(['900.00', '800.00']);
});

test('reads a ditto mark as the cell above', () => {
  expect(
    listPrices(
      parseRows([
        [
          ['Code', 'Rate'],
          ['A', 900],
          ['B', '"'],
          ['C', '-do-'],
        ],
      ]),
    ),
  ).toEqual(['900.00', '900.00', '900.00']);
});

describe('sheets of which some have two price columns', () => {
  const TABLES = [
    [
      ['Code', 'Rate'],
      ['A', 100],
    ],
    [
      ['Code', 'Old rate', 'New rate'],
      ['B', 1, 200],
    ],
    [
      ['New Rate', 'Code', 'Old Rate'],
      [300, 'C', 1],
    ],
  ];

  test('import nothing until one is chosen', () => {
    expect(parseRows(TABLES)).toMatchObject({ entries: [], layout: { priceColumnChoices: [1, 2] } });
  });

  test('follow the choice by its heading', () => {
    const columnMapping = { ...parseRows(TABLES).layout.columnMapping, price: 2 };

    expect(listPrices(parseRows(TABLES, { columnMapping }))).toEqual(['100.00', '200.00', '300.00']);
  });
});
