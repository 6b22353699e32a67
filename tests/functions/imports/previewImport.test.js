import { callFunction } from '../../helpers/backend.js';
import { listProductCodes, seedCatalogueEntries, seedImportTarget } from './importedProducts.js';
import { buildCsv, buildPreviewInput, buildRow, HEADERS } from './sheetFiles.js';

let admin;

beforeEach(async () => {
  admin = await seedImportTarget();
});

function previewRows(rows, overrides) {
  return callFunction('previewImport', buildPreviewInput(buildCsv(rows), overrides), admin);
}

test('lists what a row changes in a stored product', async () => {
  const { changes } = await previewRows([
    HEADERS,
    buildRow({ code: 'au-1001', finish: 'Matt', price: 1520 }),
  ]);

  expect(changes).toMatchObject([{ row: 2, isNew: false, summary: 'Price ₹1,000.00 → ₹1,520.00 · Finish' }]);
});

test('summarizes a new product', async () => {
  const { changes } = await previewRows([HEADERS, buildRow(), buildRow({ code: 'N-1' })]);

  expect(changes).toMatchObject([
    { row: 3, isNew: true, summary: 'Aurelia · 600 × 1200 mm · Price ₹1,000.00' },
  ]);
});

test('writes nothing in a preview', async () => {
  await previewRows([HEADERS, buildRow({ code: 'N-1' })]);

  expect(await listProductCodes()).toEqual(['AU-1001']);
});

test("previews no change for prices that are not in the list's currency", async () => {
  const message =
    'Row 2 gives prices in $, but the price list is in INR. Choose another list, or give the prices in INR and say so in their heading.';

  const preview = await previewRows([HEADERS, buildRow({ price: '$14' })]);

  expect(preview).toMatchObject({ changes: [], errors: [{ row: null, message }] });
});

test('does not compare prices without a price list', async () => {
  const preview = await previewRows([HEADERS, buildRow({ price: 1520 })], { priceListId: null });

  expect(preview).toMatchObject({ changes: [], unchangedCount: 1 });
});

describe('a sheet with unrecognized headers', () => {
  const headers = ['Artikel', 'Preis'];

  async function previewWithOverrides(row) {
    const { columnMapping } = await previewRows([headers, row]);
    return previewRows([headers, row], {
      columnMapping: { ...columnMapping, code: 0, price: 1 },
      priceBasis: 'sqft',
    });
  }

  test('reports the missing code column', async () => {
    const { errors } = await previewRows([headers, ['AU-1001', 62]]);

    expect(errors).toEqual([{ row: null, message: expect.stringContaining('No column is chosen for Code') }]);
  });

  test('prices a stored product with the chosen columns and basis', async () => {
    const { changes } = await previewWithOverrides(['AU-1001', 62]);

    expect(changes.map(({ product }) => product)).toEqual([
      { code: 'AU-1001', unitPrice: '961.00', expectedVersion: 1 },
    ]);
  });

  test('reports an unknown code', async () => {
    const { errors } = await previewWithOverrides(['N-1', 70]);

    expect(errors).toEqual([{ row: 2, message: expect.stringContaining('“N-1” isn’t in the catalogue') }]);
  });
});

test('previews no change for a sheet that would add product 20,001', async () => {
  await seedCatalogueEntries(19_999);
  const message = expect.stringContaining('20,001 products. The limit is 20,000.');

  const preview = await previewRows([HEADERS, buildRow({ code: 'N-1' })]);

  expect(preview).toMatchObject({ changes: [], errors: [{ row: null, message }] });
});
