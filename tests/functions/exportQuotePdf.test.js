import { replaceQuotePdf } from '../../functions/quotes/replaceQuotePdf.js';
import {
  callFunction,
  firestore,
  mediaStore,
  findDocument,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildQuote, buildQuoteLine } from '../helpers/builders.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const FIRST_URL = 'documents/user-1/quotes/quote-1-v1.pdf';
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedQuote();
});

function requestExport(user) {
  return callFunction('exportQuotePdf', { quoteId: 'quote-1' }, user);
}

test('names the file after the new quote number and the client', async () => {
  const result = await requestExport(owner);

  expect(result).toEqual({
    url: FIRST_URL,
    fileName: expect.stringMatching(/^Q-\d{4}-0001 Banyan Design Studio\.pdf$/),
  });
});

test('sets pdfUrl without changing the version', async () => {
  await requestExport(owner);

  expect(await findDocument('Quote/quote-1')).toMatchObject({ pdfUrl: FIRST_URL, version: 1 });
});

test("names the owner as the salesperson in a super admin's export", async () => {
  const admin = await seedUser({ id: 'admin', name: 'Vikram Rao', role: 'super_admin' });

  expect(extractPdfText(await downloadQuotePdf(admin))).toContain('Asha Mehta');
});

describe('after a change from 20 m² to 30 m²', () => {
  beforeEach(async () => {
    await requestExport(owner);
    const { number, pdfUrl } = await findDocument('Quote/quote-1');
    await seedQuote({ number, pdfUrl, version: 2, lines: [buildQuoteLine({ areaM2: '30' })] });
  });

  test('prints 23 boxes', async () => {
    expect(extractPdfText(await downloadQuotePdf(owner))).toContain('30 m² 23 boxes');
  });

  test('removes the first file', async () => {
    await requestExport(owner);

    expect(await mediaStore.get(FIRST_URL)).toBeNull();
  });
});

test('prints current contact details when an unchanged quote is exported again', async () => {
  await requestExport(owner);
  await firestore.doc('Lead/lead-1').update({ email: 'new@example.com' });

  expect(extractPdfText(await downloadQuotePdf(owner))).toContain('new@example.com');
});

test('discards a PDF whose quote was saved again during the export', async () => {
  await mediaStore.put({ bytes: Buffer.from('stale'), contentType: 'application/pdf' }, FIRST_URL);
  await seedQuote({ version: 2 });

  const replacement = replaceQuotePdf({ firestore, mediaStore }, buildQuote({ version: 1 }), FIRST_URL);

  await expect(replacement).rejects.toMatchObject({ code: 'aborted' });
  expect(await mediaStore.get(FIRST_URL)).toBeNull();
});

test.each([
  ['has boxes 15, expected 16', { lines: [buildQuoteLine({ boxes: 15 })] }],
  ['has lineTotal 1.00, expected 16000.00', { lines: [buildQuoteLine({ lineTotal: '1.00' })] }],
  ['has priceListId dealer', { lines: [buildQuoteLine({ priceListId: 'dealer' })] }],
  ['has areaM2 20, expected 200', { lines: [buildQuoteLine({ measurement: { unit: 'm2', area: '200' } })] }],
  ['is not a decimal', { lines: [buildQuoteLine({ measurement: { unit: 'm2', area: 'ten' } })] }],
  ['has lineIds of another quote', { lines: [buildQuoteLine({ quoteId: 'quote-2' })] }],
  ['Product missing does not exist', { lines: [buildQuoteLine({ productId: 'missing' })] }],
  ['has subtotal 1.00', { subtotal: '1.00' }],
  ['has total 1.00', { total: '1.00' }],
  ['QuoteLine missing does not exist', { lineIds: ['missing'] }],
  ['QuoteLine ID is not a valid document ID', { lineIds: ['a/b'] }],
  ['Product ID is not a valid document ID', { lines: [buildQuoteLine({ productId: '__reserved__' })] }],
  ['has duplicate lineIds', { lineIds: ['line-1', 'line-1'] }],
  ['has no lineIds', { lines: [] }],
])('rejects an inconsistent quote: %s', async (expectedMessage, overrides) => {
  await seedQuote(overrides);

  await expect(requestExport(owner)).rejects.toMatchObject({
    code: 'failed-precondition',
    message: expect.stringContaining(expectedMessage),
    details: { userMessage: expect.any(String) },
  });
});

test('reports a store failure and leaves pdfUrl unset', async () => {
  await mediaStore.setFault({ isFailing: true });

  await expect(requestExport(owner)).rejects.toMatchObject({
    code: 'unavailable',
    details: { userMessage: 'File storage isn’t responding. Try again in a moment.' },
  });
  expect(await findDocument('Quote/quote-1')).toMatchObject({ pdfUrl: null });
});
