import { getYearFigures } from '../../functions/figures/getSalesFigures.js';
import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { recordSentQuote } from '../../functions/figures/recordSentQuote.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import { firestore, mediaStore, seedCompanySettings, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const CONTEXT = { firestore, mediaStore, caller: { id: 'user-1' } };
const instant = new Date('2026-06-30T06:00:00Z');

beforeEach(() => seedQuotePrerequisites());

async function listCurrencies() {
  return (await getYearFigures(CONTEXT, { fy: '2026-27', instant })).currencies;
}

/** Returns the change that the trigger receives. */
async function sendQuote(overrides) {
  await seedQuote(overrides);
  const reference = firestore.doc('Quote/quote-1');
  const before = await reference.get();
  await reference.update({ status: 'sent', sentAt: instant });
  return { before, after: await reference.get() };
}

function waitForSentQuote() {
  return new Promise((resolve, reject) => {
    const unsubscribe = firestore.doc('SentQuote/quote-1').onSnapshot(({ exists }) => {
      if (!exists) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}

test('counts a sent quote once when its event is redelivered', async () => {
  const change = await sendQuote();
  await waitForSentQuote();

  await recordSentQuote(CONTEXT, change);

  const [figures] = await listCurrencies();
  expect(figures.quarters[0]).toEqual({ revenue: '0.00', orders: 0, quotes: 1 });
});

test('does not write the quote that it counts', async () => {
  const change = await sendQuote();
  await waitForSentQuote();

  await recordSentQuote(CONTEXT, change);

  expect((await change.after.ref.get()).updateTime).toEqual(change.after.updateTime);
});

test('counts a quote whose lineIds contains invalid IDs', async () => {
  await sendQuote({ lineIds: ['line-1', 'missing-line', 'a/b', 7] });
  await waitForSentQuote();

  expect(await listCurrencies()).toMatchObject([{ brands: [{ label: 'Aurelia' }] }]);
});

test("does not count a quote under its alternative's brand", async () => {
  await seedDocuments('Product', [buildProduct({ id: 'product-2', brand: 'Basalt' })]);
  const alternative = buildQuoteLine({ id: 'line-2', productId: 'product-2', alternativeToLineId: 'line-1' });

  await sendQuote({ lines: [buildQuoteLine(), alternative] });
  await waitForSentQuote();

  expect(await listCurrencies()).toMatchObject([{ brands: [{ label: 'Aurelia' }] }]);
});

test('does not count a sent revision', async () => {
  await recordSentQuote(CONTEXT, await sendQuote({ rootQuoteId: 'quote-0' }));

  expect(await listCurrencies()).toEqual([]);
});

test('does not count a sent revision in a rebuild', async () => {
  await sendQuote({ rootQuoteId: 'quote-0' });

  expect(await rebuildSalesFigures(CONTEXT)).toEqual({ orderCount: 0, quoteCount: 0 });
});

test('ignores an event from before a database reset', async () => {
  const change = await sendQuote();
  await seedQuotePrerequisites();
  await seedQuote({ status: 'sent', sentAt: new Date('2026-05-01T06:00:00Z') });

  await recordSentQuote(CONTEXT, change);

  expect(await listCurrencies()).toEqual([]);
});

test('keeps the region of a sent quote after a lead edit and a rebuild', async () => {
  await sendQuote();
  await waitForSentQuote();

  await firestore.doc('Lead/lead-1').update({ region: 'South' });
  await rebuildSalesFigures(CONTEXT);

  expect(await listCurrencies()).toMatchObject([{ regions: [{ label: 'West' }] }]);
});

test('counts revenue once for two simultaneous conversions and a retry', async () => {
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
  const runConversion = () => confirmOrder(CONTEXT, { quoteId: 'quote-1', expectedVersion: 1, instant });

  await Promise.all([runConversion(), runConversion()]);
  await runConversion();

  const [figures] = await listCurrencies();
  expect(figures.quarters[0]).toEqual({ revenue: '16000.00', orders: 1, quotes: 0 });
});

test('subtracts a cancelled order once from its original date after a time zone change', async () => {
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
  const orderId = await confirmOrder(CONTEXT, { quoteId: 'quote-1', expectedVersion: 1, instant });
  await seedCompanySettings({ timeZone: 'America/Los_Angeles' });

  await cancelOrder(CONTEXT, { orderId, expectedVersion: 1, reason: 'Postponed' });
  await cancelOrder(CONTEXT, { orderId, expectedVersion: 1, reason: 'Postponed' });

  expect(await listCurrencies()).toEqual([]);
});
