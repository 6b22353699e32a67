import { callFunction, findDocument, seedQuote } from '../helpers/backend.js';
import { buildQuoteLine } from '../helpers/builders.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { downloadExport, seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

function seedRevision(sequenceNumber) {
  const id = `quote-${sequenceNumber}`;
  const lines = [buildQuoteLine({ id: `line-${sequenceNumber}`, quoteId: id, areaM2: '30' })];
  return seedQuote({ id, number: `Q-2627-000${sequenceNumber}`, rootQuoteId: 'quote-1', lines });
}

function sendDraft(quoteId) {
  return callFunction('sendQuote', { quoteId, expectedVersion: 1 }, owner);
}

function convertFirstQuote(expectedVersion) {
  return callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion }, owner);
}

async function getPdfText(quoteId) {
  return extractPdfText(await downloadExport('exportQuotePdf', { quoteId }, owner));
}

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedQuote({ status: 'approved', number: 'Q-2627-0001', sentAt: new Date('2026-06-01T06:00Z') });
  await seedRevision(2);
});

test('a draft revision prints the number that it replaces', async () => {
  expect(await getPdfText('quote-2')).toContain('Replaces Q-2627-0001');
});

test('a revision that is sent after the order links to it', async () => {
  const { orderId } = await convertFirstQuote(1);

  expect((await sendDraft('quote-2')).quote).toMatchObject({ orderId: null, confirmedOrderId: orderId });
});

describe('after a revision is sent', () => {
  beforeEach(() => sendDraft('quote-2'));

  test('the earlier version keeps its status and links to the revision', async () => {
    expect(await findDocument('Quote/quote-1')).toMatchObject({
      status: 'approved',
      supersededBy: { id: 'quote-2', number: 'Q-2627-0002', amountPayable: '23000.00', currency: 'INR' },
    });
  });

  test('the revision prints the number that it replaces', async () => {
    expect(await getPdfText('quote-2')).toContain('Replaces Q-2627-0001');
  });

  test('a third version replaces the second and supersedes both', async () => {
    await seedRevision(3);

    const { quote } = await sendDraft('quote-3');

    expect(quote).toMatchObject({ supersedes: { id: 'quote-2', number: 'Q-2627-0002' }, supersededBy: null });
    expect(await findDocument('Quote/quote-1')).toMatchObject({ supersededBy: { id: 'quote-3' } });
    expect(await findDocument('Quote/quote-2')).toMatchObject({ supersededBy: { id: 'quote-3' } });
  });

  test('a device that has not seen the revision cannot convert the earlier version', async () => {
    await expect(convertFirstQuote(1)).rejects.toMatchObject({ code: 'aborted' });
  });

  test('converting the earlier version links the revision to the order', async () => {
    const { orderId } = await convertFirstQuote(2);

    expect(await findDocument('Quote/quote-2')).toMatchObject({
      status: 'sent',
      confirmedOrderId: orderId,
      confirmedOrderNumber: expect.stringMatching(/^SO-\d{4}-0001$/),
    });
  });

  test('a cancellation is recorded on the ordered quote and unlinks the revision', async () => {
    const { orderId } = await convertFirstQuote(2);

    await callFunction('cancelOrder', { orderId, expectedVersion: 1, reason: 'Wrong shade' }, owner);

    const { cancelledAt } = await findDocument(`Order/${orderId}`);
    expect(await findDocument('Quote/quote-1')).toMatchObject({ orderId, orderCancelledAt: cancelledAt });
    expect(await findDocument('Quote/quote-2')).toMatchObject({
      confirmedOrderId: null,
      orderCancelledAt: null,
    });
  });
});
