import { callFunction, findDocument, firestore, mediaStore, seedQuote } from '../helpers/backend.js';
import { getCompanyDate } from '../helpers/builders.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

const TODAY = getCompanyDate(0);
const ADVANCE = { id: 'advance', amount: '5000.00', paidOn: TODAY, method: 'upi', reference: '00417' };
const DETAILS = {
  deliveryAddress: '12 Lake Road',
  deliveryDate: getCompanyDate(7),
  clientTaxId: '27ABCDE1234F1Z5',
  purchaseOrderNumber: null,
};
const SIGNATURE = { name: 'Farah Merchant', strokes: [{ points: [0, 0, 600, 240] }, { points: [5, 5] }] };
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedQuote({ status: 'approved', number: 'Q-2627-0001' });
});

function convertQuote(input) {
  return callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 1, ...input }, owner);
}

describe('convertQuote', () => {
  test('stores the details, the advance and the signature', async () => {
    const { order } = await convertQuote({ details: DETAILS, advance: ADVANCE, signature: SIGNATURE });

    expect(order).toMatchObject({
      ...DETAILS,
      payments: [ADVANCE],
      balanceDue: '11000.00',
      hasBalanceDue: true,
      isToDeliver: true,
      searchTokens: expect.arrayContaining(['0001', 'banyan', 'lake']),
      signedBy: 'Farah Merchant',
      signedAt: order.confirmedAt,
    });
    expect(await findDocument(`OrderSignature/${order.id}`)).toEqual({
      ownerId: 'user-1',
      strokes: SIGNATURE.strokes,
    });
  });

  test('adds no second advance on a retry', async () => {
    await convertQuote({ advance: ADVANCE });

    expect((await convertQuote({ advance: ADVANCE })).order.payments).toEqual([ADVANCE]);
  });

  test.each([
    [
      'an advance above the amount payable',
      { advance: { ...ADVANCE, amount: '16000.01' } },
      'failed-precondition',
    ],
    ['another field among the details', { details: { ...DETAILS, total: '1.00' } }, 'invalid-argument'],
    [
      'a date that does not exist',
      { details: { ...DETAILS, deliveryDate: '2027-02-31' } },
      'invalid-argument',
    ],
    [
      'a point outside the pad',
      { signature: { ...SIGNATURE, strokes: [{ points: [0, 241] }] } },
      'invalid-argument',
    ],
    [
      '4,001 points',
      { signature: { ...SIGNATURE, strokes: [{ points: Array(8002).fill(1) }] } },
      'invalid-argument',
    ],
  ])('creates no order with %s', async (_, input, code) => {
    await expect(convertQuote(input)).rejects.toMatchObject({ code });
    expect(await findDocument('Quote/quote-1')).toMatchObject({ status: 'approved', orderId: null });
  });
});

describe('updateOrder', () => {
  let confirmedOrder;

  beforeEach(async () => {
    confirmedOrder = (await convertQuote({ advance: ADVANCE })).order;
  });

  function updateOrder(changes, expectedVersion = 1) {
    return callFunction('updateOrder', { orderId: confirmedOrder.id, expectedVersion, changes }, owner);
  }

  function buildPaymentChanges(overrides) {
    return { payments: [ADVANCE, { ...ADVANCE, id: 'final', amount: '11000.00', ...overrides }] };
  }

  async function listFigures() {
    return (await firestore.collection('SalesFigures').get()).docs.map((document) => document.data());
  }

  test('settles and delivers the order without changing the figures', async () => {
    const figures = await listFigures();

    const { order } = await updateOrder({
      ...buildPaymentChanges(),
      dispatchedOn: TODAY,
      deliveredOn: TODAY,
    });

    expect(order).toMatchObject({ version: 2, balanceDue: '0.00', hasBalanceDue: false, isToDeliver: false });
    expect(await listFigures()).toEqual(figures);
  });

  test('removes the outdated PDF', async () => {
    const { order } = await updateOrder({ purchaseOrderNumber: 'PO-7' });

    expect(order.documentUrl).toBeNull();
    expect(await mediaStore.get(confirmedOrder.documentUrl)).toBeNull();
  });

  test('rejects a late request after a correction', async () => {
    await updateOrder({ payments: [] });

    await expect(updateOrder(buildPaymentChanges())).rejects.toMatchObject({ code: 'aborted' });
  });

  test.each([
    ['This is more than the balance of ₹11,000.00.', buildPaymentChanges({ amount: '11000.01' })],
    ['A payment can’t be dated in the future.', buildPaymentChanges({ paidOn: getCompanyDate(2) })],
    ['not valid', buildPaymentChanges({ id: 'advance' })],
    ['not valid', buildPaymentChanges({ amount: '-1.00' })],
    ['not valid', { total: '1.00' }],
    [
      'up to 30 payments',
      {
        payments: Array.from({ length: 31 }, (_, index) => ({
          ...ADVANCE,
          id: `payment-${index}`,
          amount: '1.00',
        })),
      },
    ],
    ['dispatched before it is delivered', { deliveredOn: TODAY }],
    ['confirmed later', { dispatchedOn: getCompanyDate(-1) }],
    ['before dispatch', { dispatchedOn: TODAY, deliveredOn: getCompanyDate(-1) }],
    ['today or an earlier date', { dispatchedOn: getCompanyDate(2) }],
  ])('rejects an invalid change (%#): %s', async (expectedMessage, changes) => {
    await expect(updateOrder(changes)).rejects.toMatchObject({
      details: { userMessage: expect.stringContaining(expectedMessage) },
    });
  });

  describe('after a cancellation', () => {
    beforeEach(() =>
      callFunction(
        'cancelOrder',
        { orderId: confirmedOrder.id, expectedVersion: 1, reason: 'Wrong shade' },
        owner,
      ),
    );

    test('removes a refunded payment, and nothing is due or to deliver', async () => {
      expect((await updateOrder({ payments: [] }, 2)).order).toMatchObject({
        payments: [],
        hasBalanceDue: false,
        isToDeliver: false,
      });
    });

    test.each([buildPaymentChanges(), { dispatchedOn: TODAY }])(
      'rejects a payment or a dispatch (%#)',
      async (changes) => {
        await expect(updateOrder(changes, 2)).rejects.toMatchObject({
          details: { userMessage: 'This order has been cancelled.' },
        });
      },
    );
  });
});
