import { strFromU8, unzipSync } from 'fflate';
import { storeProducts } from '../../dev/seed/storeProducts.js';
import { listExportRecords } from '../../functions/exports/exportQueries.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import {
  callFunction,
  fetchMedia,
  firestore,
  mediaStore,
  resetBackend,
  seedCompanySettings,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildOrder, buildPriceList, buildProduct } from '../helpers/builders.js';
import { readWorkbook } from '../helpers/workbooks.js';
import { buildPreviewInput } from './imports/sheetFiles.js';

const FIRST_QUARTER = { startDate: '2026-04-01', endDate: '2026-06-30' };
const PAYMENT = {
  id: 'payment-1',
  amount: '5000.50',
  paidOn: '2026-05-02',
  method: 'cheque',
  reference: '000417',
};
const EXTRA = { id: 'extra-1', name: 'Tile adhesive', quantity: '2.5', unit: 'bags', rate: '420.00' };

let admin;

beforeEach(async () => {
  await resetBackend();
  [admin] = await Promise.all([seedUser({ id: 'admin-1', role: 'super_admin' }), seedCompanySettings()]);
});

function seedOrders(...overridesList) {
  const confirmedAt = new Date('2026-05-01T06:00Z');
  const orders = overridesList.map((overrides, index) =>
    buildOrder({ id: `order-${index}`, number: `SO-${index}`, confirmedAt, ...overrides }),
  );
  return seedDocuments('Order', orders);
}

const requestOrders = (user, overrides) =>
  callFunction('exportOrders', { ownerId: null, period: FIRST_QUARTER, ...overrides }, user);
const exportOrders = async (user = admin) => readWorkbook((await requestOrders(user)).url);

describe('orders', () => {
  test('have numbers and dates in a sheet each for orders, lines and payments', async () => {
    await seedOrders({ discountPct: '10', taxRatePct: '18', extras: [EXTRA], payments: [PAYMENT] });

    expect(await exportOrders()).toMatchObject({
      Orders: [
        {
          Date: new Date('2026-05-01'),
          Discount: 1600,
          Total: 14400,
          Tax: 2781,
          'Amount payable': 18231,
          Balance: 13230.5,
        },
      ],
      Lines: [
        { Code: 'AU-1001', Quantity: 16, Amount: 16000 },
        { Item: 'Tile adhesive', Quantity: 2.5, Amount: 1050 },
      ],
      Payments: [{ Date: new Date('2026-05-02'), Amount: 5000.5, Method: 'Cheque' }],
    });
  });

  test('keep leading zeros and a leading equals sign as text', async () => {
    await seedOrders({ clientName: '=SUM(A1) & <Co>', payments: [PAYMENT] });

    expect((await exportOrders()).Payments).toMatchObject([
      { Client: '=SUM(A1) & <Co>', Reference: '000417' },
    ]);
  });

  test("sum to the dashboard's revenue for the same period", async () => {
    await seedOrders(
      { confirmedAt: new Date('2026-03-31T18:30Z'), discountPct: '12.5' },
      { confirmedAt: new Date('2026-06-30T18:29Z'), ownerId: 'user-2', extras: [EXTRA], taxRatePct: '18' },
      { confirmedAt: new Date('2026-06-30T18:30Z') },
      { status: 'cancelled' },
    );
    await rebuildSalesFigures({ firestore });

    const [{ Orders }, { currencies }] = await Promise.all([
      exportOrders(),
      callFunction('salesFigures', { fy: '2026-27' }, admin),
    ]);

    expect(Orders.map(({ Total }) => Total)).toEqual([14000, null, 16000]);
    expect(currencies[0].quarters[0].revenue).toBe('30000.00');
  });

  test("of a partner are only that partner's own", async () => {
    await seedOrders({ ownerId: 'user-1' }, { ownerId: 'user-2' });

    expect((await exportOrders(await seedUser({ role: 'partner' }))).Orders).toMatchObject([
      { Order: 'SO-0' },
    ]);
  });

  test('of another user are denied to an executive', async () => {
    await expect(requestOrders(await seedUser(), { ownerId: 'user-2' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('are stored where an executive cannot download them', async () => {
    const { url } = await requestOrders(admin);

    expect((await fetchMedia(url, await seedUser())).status).toBe(403);
    expect((await fetchMedia(url, admin)).status).toBe(200);
  });

  test.each([{ endDate: '2026-06-31' }, { startDate: '2026-07-01' }])(
    'are refused for a period with %j',
    async (dates) => {
      await expect(requestOrders(admin, { period: { ...FIRST_QUARTER, ...dates } })).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );
});

test('an export may have 50,000 rows and no more', async () => {
  await seedOrders({});
  const listOrders = (rowCount) =>
    listExportRecords(firestore.collection('Order'), { countRows: () => rowCount });

  await expect(listOrders(50_000)).resolves.toHaveLength(1);
  await expect(listOrders(50_001)).rejects.toMatchObject({
    details: { userMessage: 'An export can have up to 50,000 rows. Choose a shorter period.' },
  });
});

test('a sheet has a frozen heading row, and columns as wide as their text', async () => {
  await seedOrders({ number: 'x'.repeat(20) });

  const { url } = await requestOrders(admin);

  const files = unzipSync((await mediaStore.get(url)).bytes);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toMatch(
    /<pane ySplit="1"[^>]* state="frozen".*<col [^>]*width="25"/,
  );
});

test('an exported product sheet imports again with no change', async () => {
  const products = [
    { code: '00417', weightKgPerBox: '29.125', tags: ['Floor', 'GVT'] },
    { code: '=A1', name: '=1+1', finish: '', colour: '', active: false },
    { code: 'KH  21', name: 'Kota  Blue', sizeMm: { w: 1200, h: 600 } },
    {
      code: '1234567890123456789',
      name: 'संगमरमर',
      sizeMm: { w: 75, h: 150 },
      piecesPerBox: 100,
      boxCoverageM2: '1.125',
    },
    { code: 'T-1', tags: Array.from({ length: 20 }, (_, index) => `A rather long tag ${index}`) },
  ].map((overrides, index) => ({ product: buildProduct({ id: `product-${index}`, ...overrides }) }));
  await storeProducts({ firestore }, products);
  await seedDocuments('PriceList', [
    buildPriceList({ prices: { 'product-0': '1480.05', 'product-1': '0.10' } }),
  ]);
  const { url } = await callFunction('exportProducts', { priceListId: 'price-list-1' }, admin);

  const preview = await callFunction(
    'previewImport',
    buildPreviewInput((await mediaStore.get(url)).bytes),
    admin,
  );

  expect(preview).toMatchObject({ changes: [], errors: [], unchangedCount: 5 });
  expect(Object.values(preview.columnMapping)).not.toContain(null);
});
