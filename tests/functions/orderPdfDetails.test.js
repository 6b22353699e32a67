import { callFunction, seedDocuments, seedQuote } from '../helpers/backend.js';
import { buildOrder, buildProduct, buildQuoteLine } from '../helpers/builders.js';
import { countDarkPixels, extractPdfText, listOverlappingWords } from '../helpers/pdfText.js';
import { downloadOrderPdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const MARBLE = buildProduct({ weightKgPerBox: '29.5' });
const OAK = buildProduct({ id: 'product-2', code: 'TL-7', name: 'Natural Oak', weightKgPerBox: '24' });
const buildLine = (product, roomName) =>
  buildQuoteLine({ id: roomName, productId: product.id, product, roomName });
const ORDER_FIELDS = {
  lines: [buildLine(MARBLE, 'Hall'), buildLine(OAK, 'Bedroom'), buildLine(MARBLE, 'Lobby')],
  deliveryAddress: '7 Lake Road, Pune',
  deliveryDate: '2026-06-20',
  dispatchedOn: '2026-06-18',
  clientTaxId: '27BBBBB1111B1Z6',
  purchaseOrderNumber: 'PO/0042',
  signedBy: 'Meera Shah',
  signedAt: new Date('2026-05-31T19:05Z'),
  payments: [
    { id: 'payment-2', amount: '5000.50', paidOn: '2026-06-10', method: 'cheque', reference: '000123' },
    { id: 'payment-1', amount: '20000.00', paidOn: '2026-06-01', method: 'cash', reference: '' },
  ],
};
const STROKES = [{ points: [10, 200, 300, 20, 590, 200] }];

/** Returns the order's owner. */
async function seedOrder(overrides, strokes = STROKES) {
  const owner = await seedQuotePrerequisites();
  await seedQuote({ status: 'ordered', orderId: 'order-1' });
  await seedDocuments('Order', [buildOrder(overrides)]);
  await seedDocuments(
    'OrderSignature',
    overrides.signedBy ? [{ id: 'order-1', ownerId: owner.id, strokes }] : [],
  );
  return owner;
}

async function exportOrder(overrides, strokes) {
  return downloadOrderPdf('order-1', await seedOrder(overrides, strokes));
}

describe('a signed confirmation', () => {
  let pdfBytes;
  let text;

  beforeAll(async () => {
    pdfBytes = await exportOrder(ORDER_FIELDS);
    text = extractPdfText(pdfBytes);
  });

  test.each([
    '7 Lake Road, Pune',
    'Planned for 20 Jun 2026',
    'Dispatched 18 Jun 2026',
    'Tax ID 27BBBBB1111B1Z6',
    'PO/0042',
    '1 Jun 2026 Cash ₹20,000.00 10 Jun 2026 Cheque 000123 ₹5,000.50',
    'Paid ₹25,000.50 · Balance due ₹22,999.50',
    'Accepted by Meera Shah Signed 1 Jun 2026, 12:35 am (GMT+5:30)',
    'Statuario Gold AU-1001 600 × 1200 mm · Polished 32 944 kg',
    'Natural Oak TL-7 600 × 1200 mm · Polished 16 384 kg',
    'To load: 48 boxes · 1,328 kg',
  ])('prints %s', (expected) => {
    expect(text).toContain(expected);
  });

  test('overlaps no words', () => {
    expect(listOverlappingWords(pdfBytes)).toEqual([]);
  });

  test('draws each stroke, even a dot', async () => {
    const dottedPdfBytes = await exportOrder(ORDER_FIELDS, [...STROKES, { points: [300, 150] }]);

    expect(countDarkPixels(dottedPdfBytes)).toBeGreaterThan(countDarkPixels(pdfBytes));
  });
});

test('a confirmation with no details, payment or signature has none of their headings', async () => {
  expect(extractPdfText(await exportOrder({}))).not.toMatch(/Deliver|Purchase order|Payments|Accepted/);
});

test('the loading list has no total weight when a product has none', async () => {
  const lines = [buildLine(MARBLE, 'Hall'), buildLine({ ...OAK, weightKgPerBox: null }, 'Bedroom')];

  expect(extractPdfText(await exportOrder({ lines }))).toMatch(/16 472 kg .* 16 – To load: 32 boxes Order/);
});

test('a cancelled order lists its payments, with no balance, signature or loading list', async () => {
  const owner = await seedOrder(ORDER_FIELDS);
  await callFunction('cancelOrder', { orderId: 'order-1', expectedVersion: 1, reason: 'Postponed' }, owner);

  const text = extractPdfText(await downloadOrderPdf('order-1', owner));

  expect(text).toContain('Paid ₹25,000.50');
  expect(text).not.toMatch(/Balance|Accepted|Loading/);
});
