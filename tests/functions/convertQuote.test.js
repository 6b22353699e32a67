import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { confirmOrder } from '../../functions/orders/convertQuote.js';
import { firestore, mediaStore, findDocument, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildLead, buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const OWNER_CONTEXT = { firestore, mediaStore, caller: { id: 'user-1' } };
// 23:59 on validUntil in Asia/Kolkata
const LAST_VALID_MINUTE = new Date('2026-06-15T18:29:00Z');

beforeEach(() => seedQuotePrerequisites());

function seedApprovedQuote(overrides) {
  return seedQuote({
    status: 'approved',
    number: 'Q-2627-0007',
    sentAt: new Date(),
    validUntil: '2026-06-15',
    ...overrides,
  });
}

function seedApprovedRevision() {
  const lines = [buildQuoteLine({ id: 'line-2', quoteId: 'quote-2' })];
  return seedApprovedQuote({ id: 'quote-2', rootQuoteId: 'quote-1', lines });
}

function runConversion(overrides) {
  return confirmOrder(OWNER_CONTEXT, {
    quoteId: 'quote-1',
    expectedVersion: 1,
    instant: LAST_VALID_MINUTE,
    ...overrides,
  });
}

async function countOrders() {
  return (await firestore.collection('Order').get()).size;
}

test('confirms an order in the last valid minute', async () => {
  await seedApprovedQuote();

  const orderId = await runConversion();

  expect(await findDocument(`Order/${orderId}`)).toMatchObject({
    number: 'SO-2627-0001',
    status: 'confirmed',
    quoteNumber: 'Q-2627-0007',
    region: 'West',
    channel: 'Architect',
    total: '16000.00',
    lines: [{ id: 'line-1', boxes: 16, product: { name: 'Statuario Gold' } }],
  });
});

test('marks the quote ordered', async () => {
  await seedApprovedQuote();

  const orderId = await runConversion();

  expect(await findDocument('Quote/quote-1')).toMatchObject({
    status: 'ordered',
    orderId,
    confirmedOrderId: orderId,
  });
});

test('marks the lead won', async () => {
  await seedApprovedQuote();

  await runConversion();

  expect(await findDocument('Lead/lead-1')).toMatchObject({ status: 'won', version: 2 });
});

test('clears the loss of a lost lead', async () => {
  await seedDocuments('Lead', [buildLead({ status: 'lost', lossReason: 'No response', lostAt: new Date() })]);
  await seedApprovedQuote();

  await runConversion();

  expect(await findDocument('Lead/lead-1')).toMatchObject({ status: 'won', lossReason: null, lostAt: null });
});

test('rejects a quote at midnight after validUntil in the company time zone', async () => {
  await seedApprovedQuote();

  await expect(runConversion({ instant: new Date('2026-06-15T18:30:00Z') })).rejects.toThrow(
    'status expired',
  );
});

test('gives 20 simultaneous conversions and a retry one order', async () => {
  await seedApprovedQuote();

  const orderIds = await Promise.all(Array.from({ length: 20 }, () => runConversion()));
  const retryOrderId = await runConversion();

  expect([...new Set(orderIds)]).toEqual([retryOrderId]);
  expect(await countOrders()).toBe(1);
});

test.each([
  ['status draft', { status: 'draft' }],
  ['status sent', { status: 'sent' }],
  ['status rejected', { status: 'rejected' }],
  ['boxes 30', { lines: [buildQuoteLine({ boxes: 30 })] }],
  ['lineTotal 1.00', { lines: [buildQuoteLine({ lineTotal: '1.00' })] }],
  ['total 1.00', { total: '1.00' }],
  ['priceListId dealer', { lines: [buildQuoteLine({ priceListId: 'dealer' })] }],
])('rejects a quote with %s', async (expectedMessage, overrides) => {
  await seedApprovedQuote(overrides);

  await expect(runConversion()).rejects.toThrow(expectedMessage);
  expect(await countOrders()).toBe(0);
});

test('stores brand totals that sum to the total for any brand text', async () => {
  await seedDocuments('Product', [
    buildProduct({ id: 'first', brand: '__proto__' }),
    buildProduct({ id: 'second', brand: 'A.B' }),
  ]);
  const lines = ['first', 'second'].map((id) =>
    buildQuoteLine({ id, productId: id, areaM2: '1', unitPrice: '1000.05' }),
  );
  await seedApprovedQuote({ lines, discountPct: '10' });

  const order = await findDocument(`Order/${await runConversion()}`);

  expect(order.total).toBe('1800.09');
  expect(order.brandTotals).toEqual({ '~__proto__': '900.05', 'A.B': '900.04' });
});

test.each([
  ['quote-1', 'quote-2'],
  ['quote-2', 'quote-1'],
])('after %s is ordered, rejects %s of the same revision chain', async (firstId, secondId) => {
  await Promise.all([seedApprovedQuote(), seedApprovedRevision()]);
  await runConversion({ quoteId: firstId });

  await expect(runConversion({ quoteId: secondId })).rejects.toThrow('has confirmedOrderId');
});

describe('after a cancellation', () => {
  let orderId;

  beforeEach(async () => {
    await Promise.all([seedApprovedQuote(), seedApprovedRevision()]);
    orderId = await runConversion();
    await cancelOrder(OWNER_CONTEXT, { orderId, expectedVersion: 1, reason: 'Wrong shade' });
  });

  test('converts a revision', async () => {
    const confirmedOrderId = await runConversion({ quoteId: 'quote-2', expectedVersion: 3 });

    expect(await findDocument('Quote/quote-1')).toMatchObject({
      status: 'ordered',
      orderId,
      confirmedOrderId,
    });
  });

  test('ignores a repeated cancellation', async () => {
    const confirmedOrderId = await runConversion({ quoteId: 'quote-2', expectedVersion: 3 });

    await cancelOrder(OWNER_CONTEXT, { orderId, expectedVersion: 1, reason: 'Retry' });

    expect(await findDocument('Quote/quote-1')).toMatchObject({ confirmedOrderId });
    expect(await findDocument(`Order/${orderId}`)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'Wrong shade',
    });
  });
});
