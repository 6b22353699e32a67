import {
  callFunction,
  mediaStore,
  findDocument,
  seedDocuments,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildLead, buildOrder, buildQuoteLine } from '../helpers/builders.js';
import { extractPdfPages, extractPdfText } from '../helpers/pdfText.js';
import { downloadOrderPdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const THREE_BOXES = { areaM2: '4.32', wastePct: '0', unitPrice: '840.05', discountPct: '10' };

let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

async function convertApprovedQuote(overrides) {
  await seedQuote({ status: 'approved', number: 'Q-2627-0001', ...overrides });
  const { orderId } = await callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 1 }, owner);
  return orderId;
}

async function seedOrder(overrides) {
  await seedQuote({ status: 'ordered', orderId: 'order-1' });
  await seedDocuments('Order', [buildOrder(overrides)]);
}

describe('the confirmation that a conversion stores', () => {
  const lines = ['Bath', 'bath '].map((roomName, index) =>
    buildQuoteLine({ ...THREE_BOXES, id: `line-${index}`, roomName }),
  );
  let order;
  let text;

  beforeEach(async () => {
    await seedDocuments('Lead', [buildLead({ phone: '+919000000011' })]);
    const orderId = await convertApprovedQuote({ lines, taxLabel: 'GST', taxRatePct: '18' });
    order = await findDocument(`Order/${orderId}`);
    text = extractPdfText((await mediaStore.get(order.documentUrl)).bytes);
  });

  test('belongs to an order whose total excludes tax', () => {
    expect(order.total).toBe('4536.28');
  });

  test('prints each line total', () => {
    expect(text.match(/₹2,268\.14/g)).toHaveLength(2);
  });

  test.each([
    ['the quote number', /Quotation Q-\d{4}-0001/],
    ['a formatted phone number', '+91 90000 00011'],
    ['the room subtotal', 'Bath Room subtotal ₹4,536.28'],
    ['the tax', /Total ₹4,536\.28.* GST 18% ₹816\.53 Amount payable ₹5,352\.81/],
  ])('prints %s', (_, expected) => {
    expect(text).toMatch(expected);
  });
});

describe('a conversion while the media store fails', () => {
  let orderId;

  beforeEach(async () => {
    await mediaStore.setFault({ isFailing: true });
    orderId = await convertApprovedQuote();
    await mediaStore.setFault({});
  });

  test('keeps the order', async () => {
    expect(await findDocument(`Order/${orderId}`)).toMatchObject({ status: 'confirmed', documentUrl: null });
  });

  test('has its document generated on download', async () => {
    expect(extractPdfText(await downloadOrderPdf(orderId, owner))).toContain('Order confirmation');
  });
});

test('replaces the confirmation with a document that states the cancellation', async () => {
  const orderId = await convertApprovedQuote();

  await callFunction('cancelOrder', { orderId, expectedVersion: 1, reason: 'Wrong shade' }, owner);

  const text = extractPdfText(await downloadOrderPdf(orderId, owner));
  expect(text).toMatch(/This order was cancelled on .* Wrong shade/);
  expect(text).not.toContain('Order confirmation');
});

test('keeps each room heading on the page of its first line', async () => {
  const lines = Array.from({ length: 30 }, (_, index) => buildQuoteLine({ roomName: `Suite ${index}` }));
  await seedOrder({ lines });

  const pages = extractPdfPages(await downloadOrderPdf('order-1', owner));

  const headedRows = pages.flatMap((page) => [...page.matchAll(/Suite \d+ \d+ Statuario Gold/g)]);
  expect(headedRows).toHaveLength(30);
});

test('prints a measured area with two decimals', async () => {
  const surfaces = [
    { kind: 'floor', length: '3.25', lengthInches: '0', width: '2.15', widthInches: '0', count: '1' },
  ];
  const line = buildQuoteLine({ areaM2: '6.9875', measurement: { unit: 'm2', area: '6.9875', surfaces } });
  await seedOrder({ lines: [line] });

  expect(extractPdfText(await downloadOrderPdf('order-1', owner))).toContain('Statuario Gold 6.99 m²');
});

test('prints every line of a delivery address that is longer than a page', async () => {
  await seedOrder({ deliveryAddress: 'Gate\n'.repeat(100) });

  expect(extractPdfText(await downloadOrderPdf('order-1', owner)).match(/Gate/g)).toHaveLength(100);
});

describe('an existing order', () => {
  beforeEach(() => seedOrder());

  test('is exported for a super admin', async () => {
    const admin = await seedUser({ id: 'user-2', role: 'super_admin' });

    expect(await callFunction('exportOrderPdf', { orderId: 'order-1' }, admin)).toEqual({
      url: 'documents/user-1/orders/order-1-confirmed-v1.pdf',
      fileName: 'SO-2627-0001 Banyan Design Studio.pdf',
    });
  });

  test('is not cancelled at another version', async () => {
    const cancellation = { orderId: 'order-1', expectedVersion: 2, reason: 'Wrong shade' };

    await expect(callFunction('cancelOrder', cancellation, owner)).rejects.toMatchObject({ code: 'aborted' });
  });

  test.each([
    ['blank', ' '],
    ['5001 characters', 'a'.repeat(5001)],
  ])('is not cancelled when reason is %s', async (_name, reason) => {
    await expect(
      callFunction('cancelOrder', { orderId: 'order-1', expectedVersion: 1, reason }, owner),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
