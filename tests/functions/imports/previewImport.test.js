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
    buildRow({ code: 'au-1001', finish: 'Matt', price: 1420 }),
  ]);

  expect(changes).toMatchObject([{ row: 2, isNew: false, summary: 'Price ₹1,000.00 → ₹1,420.00 · Finish' }]);
});

test('summarizes a new product', async () => {
  const { changes } = await previewRows([HEADERS, buildRow(), buildRow({ code: 'N-1' })]);

  expect(changes).toMatchObject([
    { row: 3, isNew: true, summary: 'Aurelia · 600 × 1200 mm · Price ₹1,000.00' },
  ]);
});

describe('the exported "In the catalogue" column', () => {
  const headers = [...HEADERS, 'In the catalogue'];

  test.each(['No', ' no ', 'FALSE'])('withdraws a product for "%s"', async (cell) => {
    const { changes } = await previewRows([headers, [...buildRow(), cell]]);

    expect(changes).toMatchObject([{ summary: 'Withdrawn', product: { active: false } }]);
  });

  test.each(['Yes', ''])('leaves an active product unchanged for "%s"', async (cell) => {
    expect(await previewRows([headers, [...buildRow(), cell]])).toMatchObject({ unchangedCount: 1 });
  });

  test('reactivates a withdrawn product for "Yes"', async () => {
    await callFunction(
      'saveProduct',
      { id: 'product-1', expectedVersion: 1, changes: { active: false } },
      admin,
    );

    const { changes } = await previewRows([headers, [...buildRow(), 'Yes']]);

    expect(changes).toMatchObject([{ summary: 'Back in the catalogue', product: { active: true } }]);
  });

  test('needs no other column than the code', async () => {
    const preview = await previewRows([
      ['Code', 'In the catalogue'],
      ['AU-1001', 'No'],
    ]);

    expect(preview).toMatchObject({ changes: [{ summary: 'Withdrawn' }], warnings: [] });
  });

  test('reports any other value', async () => {
    const { errors } = await previewRows([headers, [...buildRow(), 'Soon']]);

    expect(errors).toMatchObject([
      { row: 2, message: 'In the catalogue “Soon” isn’t Yes or No. Correct it.' },
    ]);
  });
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

describe.each(['AU 1001', 'au1001', 'AU-01001'])('the code %j', (code) => {
  const rows = [HEADERS, buildRow({ code, price: 1100 })];
  const answerMatch = (isAccepted) => previewRows(rows, { answers: [{ code, kind: 'match', isAccepted }] });

  test('is held as a probable match', async () => {
    expect(await previewRows(rows)).toMatchObject({ changes: [], questions: [{ code, kind: 'match' }] });
  });

  test('changes the stored product once confirmed', async () => {
    expect((await answerMatch(true)).changes).toMatchObject([{ isNew: false, product: { code: 'AU-1001' } }]);
  });

  test('is a new product once declined', async () => {
    expect((await answerMatch(false)).changes).toMatchObject([{ isNew: true, product: { code } }]);
  });
});

test.each([
  [1500, 0],
  [1500.01, 1],
  [500, 0],
  [499.99, 1],
])('a price of %d over 1,000 raises %i questions', async (price, expectedCount) => {
  const { changes, questions } = await previewRows([HEADERS, buildRow({ price })]);

  expect([questions.length, changes.length]).toEqual([expectedCount, 1 - expectedCount]);
});

test.each([
  [true, '62.00'],
  [false, undefined],
])('answering %s to a large price change imports the price %s', async (isAccepted, expected) => {
  const answers = [{ code: 'AU-1001', kind: 'price', isAccepted }];

  const { changes } = await previewRows([HEADERS, buildRow({ name: 'Oro', price: 62 })], { answers });

  expect(changes.map(({ product }) => [product.name, product.unitPrice])).toEqual([['Oro', expected]]);
});

test("gives a new product the catalogue's spelling", async () => {
  const { changes } = await previewRows([
    HEADERS,
    buildRow({ code: 'N-1', brand: 'AURELIA', colour: 'white' }),
  ]);

  expect(changes[0].product).toMatchObject({ brand: 'Aurelia', colour: 'White' });
});

test.each([
  ['the same values', {}, 1, 0],
  ['another price', { price: 950 }, 0, 1],
  ['an unreadable price', { price: '9x0' }, 0, 2],
])('a code repeated with %s', async (_, overrides, changeCount, errorCount) => {
  const { changes, errors } = await previewRows([
    HEADERS,
    buildRow({ code: 'N-1' }),
    buildRow({ code: 'n-1', ...overrides }),
  ]);

  expect([changes.length, errors.length]).toEqual([changeCount, errorCount]);
});

test('warns of two new codes that differ only in a separator', async () => {
  const { warnings } = await previewRows([HEADERS, buildRow({ code: 'N-1' }), buildRow({ code: 'N 1' })]);

  expect(warnings).toEqual([
    { row: 3, message: 'Code “N 1” looks like “N-1” in this file. Both would be added.' },
  ]);
});
