import { error as logError } from 'firebase-functions/logger';
import { addEntries, sumTotals } from '../../functions/figures/figureRows.js';
import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { countSentQuote } from '../../functions/figures/recordSentQuote.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import {
  findDocument,
  firestore,
  mediaStore,
  seedCompanySettings,
  seedDocuments,
  seedQuote,
} from '../helpers/backend.js';
import { buildLead, buildOrder } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';
import { seedSalesFigures } from '../helpers/salesFigures.js';

jest.mock('firebase-functions/logger');

const CONTEXT = { firestore, mediaStore, caller: { id: 'user-1' } };
const instant = new Date('2026-06-30T06:00:00Z');

beforeEach(() => seedQuotePrerequisites());

async function listCurrencies() {
  return (await getYearFigures(CONTEXT, { fy: '2026-27', instant })).currencies;
}

async function confirmLeadOrder(leadOverrides) {
  await seedDocuments('Lead', [buildLead(leadOverrides)]);
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
  return confirmOrder(CONTEXT, { quoteId: 'quote-1', expectedVersion: 1, instant });
}

function cancelConfirmedOrder(orderId) {
  return cancelOrder(CONTEXT, { orderId, expectedVersion: 1, reason: 'Postponed' });
}

/** Stores one order, then applies changes to its SalesFigures document. */
async function seedModifiedFigures(changes) {
  await seedSalesFigures([buildOrder({ confirmedAt: instant })]);
  const { docs } = await firestore.collection('SalesFigures').get();
  await docs[0].ref.update(changes);
}

const buildLongName = (index) => String(index).padEnd(200, 'क');

test.each([
  ['West', 'Retail', 'West', 'Retail'],
  ['Moon', 'Invented', 'Other', 'Other'],
  ['', '', '', ''],
])(
  'counts an order in %j and %j under %j and %j',
  async (region, channel, expectedRegion, expectedChannel) => {
    await confirmLeadOrder({ region, channel });

    expect(await listCurrencies()).toMatchObject([
      { regions: [{ label: expectedRegion }], channels: [{ label: expectedChannel }] },
    ]);
  },
);

test('counts a sent quote in an unlisted channel under Other', async () => {
  await seedDocuments('Lead', [buildLead({ channel: 'Invented' })]);
  await seedQuote({ status: 'sent', sentAt: instant });
  const { sentAt } = await findDocument('Quote/quote-1');

  await countSentQuote(CONTEXT, { quoteId: 'quote-1', sentAt });

  expect(await listCurrencies()).toMatchObject([{ channels: [{ label: 'Other' }] }]);
});

test.each([
  ['its channel is listed', async () => {}],
  ['its channel is listed and the figures are rebuilt', rebuildSalesFigures],
])('subtracts an order from the row that holds it after %s', async (_, updateFigures) => {
  await seedSalesFigures([buildOrder({ confirmedAt: instant })]);
  const orderId = await confirmLeadOrder({ channel: 'Export' });
  await seedCompanySettings({ channels: ['Architect', 'Export'] });
  await updateFigures(CONTEXT);

  await cancelConfirmedOrder(orderId);

  expect(await listCurrencies()).toMatchObject([{ channels: [{ label: 'Architect' }] }]);
});

test('rebuilds 900 orders with invented 200-character channels into one row', async () => {
  await seedSalesFigures(
    Array.from({ length: 900 }, (_, index) =>
      buildOrder({ id: `order-${index}`, confirmedAt: instant, lines: [], channel: buildLongName(index) }),
    ),
  );

  const [{ channels }] = await listCurrencies();

  expect(channels.map(({ label, quarters }) => [label, quarters[0].orders])).toEqual([['Other', 900]]);
});

test('counts an order whose SalesFigures document is full', async () => {
  const row = { channel: 'x'.repeat(1_047_900), revenue: '16000.00', orders: 1, quotes: 0 };
  await seedModifiedFigures({ 'groupings.channels': [row] });

  await confirmLeadOrder({ region: 'South', channel: 'Retail' });

  const [{ channels }] = await listCurrencies();
  expect(channels.map(({ label, quarters }) => [label, quarters[0].revenue])).toEqual([
    ['Other', '32000.00'],
  ]);
});

describe('with a malformed SalesFigures document', () => {
  let orderId;

  beforeEach(async () => {
    await seedModifiedFigures({ groupings: null });
    orderId = await confirmLeadOrder();
  });

  test('an order is confirmed and a rebuild counts it', async () => {
    await rebuildSalesFigures(CONTEXT);

    const [{ quarters }] = await listCurrencies();
    expect(quarters[0]).toEqual({ revenue: '32000.00', orders: 2, quotes: 0 });
  });

  test('an error is logged', () => {
    expect(logError).toHaveBeenCalledWith(
      'SalesFigures 2026-06-INR is malformed; run figures:rebuild',
      expect.any(TypeError),
    );
  });

  test('an order is cancelled', async () => {
    await cancelConfirmedOrder(orderId);

    expect(await findDocument(`Order/${orderId}`)).toMatchObject({ status: 'cancelled' });
  });
});

describe('groupings of 2,000 entries with distinct long keys', () => {
  const entries = Array.from({ length: 2000 }, (_, index) => {
    const name = buildLongName(index);
    const totals = { revenue: '1.01', orders: 1, quotes: 0 };
    return {
      ...totals,
      date: '2026-06-30',
      region: name,
      channel: name,
      executiveId: name,
      brands: [{ brand: name, revenue: '1.01' }],
    };
  });
  const groupings = addEntries({}, entries);

  test('fit in a Firestore document', () => {
    expect(Buffer.byteLength(JSON.stringify(groupings))).toBeLessThan(600_000);
  });

  test('each keep the exact totals', () => {
    expect(Object.values(groupings).map(sumTotals)).toEqual(
      Array(6).fill({ revenue: '2020.00', orders: 2000, quotes: 0 }),
    );
  });
});
