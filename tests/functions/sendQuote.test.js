import { storeProducts } from '../../dev/seed/storeProducts.js';
import { saveCompanyLogo } from '../../functions/company/saveCompanyLogo.js';
import {
  callFunction,
  findDocument,
  firestore,
  mediaStore,
  seedCompanySettings,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildProduct, buildQuoteLine, getCompanyDate } from '../helpers/builders.js';
import { createImage } from '../helpers/images.js';
import { countPdfImages, extractPdfText } from '../helpers/pdfText.js';
import { downloadOrderPdf, downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

const FIRST_VERSION = { quoteId: 'quote-1', expectedVersion: 1 };
let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedQuote();
});

function sendFirstVersion() {
  return callFunction('sendQuote', FIRST_VERSION, owner);
}

test('numbers and sends a draft in one call', async () => {
  const { quote } = await sendFirstVersion();

  const expectedFields = { status: 'sent', version: 2, number: expect.stringMatching(/^Q-\d{4}-0001$/) };
  expect(quote).toMatchObject({ ...expectedFields, id: 'quote-1', sentAt: expect.any(Number) });
  expect(await findDocument('Quote/quote-1')).toMatchObject(expectedFields);
});

test('returns the same quote to a repeated request', async () => {
  const firstResult = await sendFirstVersion();

  expect(await sendFirstVersion()).toEqual(firstResult);
});

test('rejects the request for an earlier version than the one that was sent', async () => {
  await seedQuote({ version: 2 });
  await callFunction('sendQuote', { quoteId: 'quote-1', expectedVersion: 2 }, owner);

  await expect(sendFirstVersion()).rejects.toMatchObject({ code: 'aborted' });
});

test("sends a draft under its lead's current name", async () => {
  await firestore.doc('Lead/lead-1').update({ name: 'Peepal Architects' });

  expect((await sendFirstVersion()).quote).toMatchObject({
    clientName: 'Peepal Architects',
    searchTokens: expect.arrayContaining(['peepal']),
  });
});

describe.each(['sendQuote', 'exportQuotePdf'])('%s', (functionName) => {
  async function expectRejection(expectedError) {
    await expect(callFunction(functionName, FIRST_VERSION, owner)).rejects.toMatchObject(expectedError);
    expect(await findDocument('Quote/quote-1')).toMatchObject({
      status: 'draft',
      number: null,
      pdfUrl: null,
    });
  }

  test('rejects a late request for a draft that was saved again', async () => {
    await seedQuote({ version: 2, lines: [buildQuoteLine({ areaM2: '1300' })] });

    await expectRejection({ code: 'aborted' });
  });

  test('rejects a total of 1.00', async () => {
    await seedQuote({ total: '1.00' });

    await expectRejection({ message: expect.stringContaining('has total 1.00') });
  });

  test.each([
    ['coverage 14.4', { lines: [buildQuoteLine({ boxCoverageM2: '14.4' })] }, 'packing'],
    ['coverage 0.0001', { lines: [buildQuoteLine({ boxCoverageM2: '0.0001' })] }, 'packing'],
    [
      'two discounts of 30',
      { lines: [buildQuoteLine({ discountPct: '30' })], discountPct: '30' },
      'discount-limit',
    ],
    ['a past validUntil', { validUntil: getCompanyDate(-1) }, 'validity'],
  ])('rejects a draft with %s', async (_, overrides, issueType) => {
    await seedQuote(overrides);

    await expectRejection({ details: { issueTypes: [issueType] } });
  });

  test.each([
    ['Product/product-1', { boxCoverageM2: '1.08' }, 'The packing of Statuario Gold has changed.'],
    ['Product/product-1', { active: false }, 'Statuario Gold has been withdrawn.'],
    ['CompanySettings/company', { taxLabel: 'GST', taxRatePct: '28' }, 'The company’s tax has changed.'],
  ])('rejects a draft after %s changes to %j', async (documentPath, changes, userMessage) => {
    await firestore.doc(documentPath).update(changes);

    await expectRejection({ code: 'failed-precondition', details: { userMessage } });
  });
});

describe("a draft with a partner's discount", () => {
  beforeEach(async () => {
    await seedQuote({ discountPct: '45' });
  });

  test('is not sent by an owner who is now an executive', async () => {
    await expect(sendFirstVersion()).rejects.toMatchObject({ details: { issueTypes: ['discount-limit'] } });
  });

  test("is checked against the owner's limit in a super admin's export", async () => {
    const admin = await seedUser({ id: 'admin', role: 'super_admin' });

    await expect(downloadQuotePdf(admin)).rejects.toMatchObject({
      details: { issueTypes: ['discount-limit'] },
    });
  });

  test('is exported while its owner is a partner', async () => {
    const admin = await seedUser({ id: 'admin', role: 'super_admin' });
    await firestore.doc('User/user-1').update({ role: 'partner' });

    expect(extractPdfText(await downloadQuotePdf(admin))).toContain('Total ₹8,800.00');
  });
});

describe('after every record that a sent quote prints has changed', () => {
  let sentText;

  beforeEach(async () => {
    await sendFirstVersion();
    sentText = extractPdfText(await downloadQuotePdf(owner));
    await Promise.all([
      seedCompanySettings({
        name: 'Changed',
        quoteTerms: 'Changed',
        bankDetails: 'Changed',
        locale: 'de-DE',
        taxRatePct: '28',
      }),
      firestore.doc('Product/product-1').update({ name: 'Changed', boxCoverageM2: '1.08', active: false }),
      firestore.doc('Lead/lead-1').update({ name: 'Changed', siteAddress: 'Changed' }),
      firestore.doc('User/user-1').update({ name: 'Changed' }),
    ]);
  });

  test('the quote prints the same text', async () => {
    expect(extractPdfText(await downloadQuotePdf(owner))).toBe(sentText);
  });

  test('its order prints what was sent', async () => {
    await firestore.doc('Quote/quote-1').update({ status: 'approved', version: 3 });
    const { orderId } = await callFunction('convertQuote', { quoteId: 'quote-1', expectedVersion: 3 }, owner);

    const text = extractPdfText(await downloadOrderPdf(orderId, owner));

    expect(text).toContain('Statuario Gold 20 m² 16 boxes ₹1,000.00 ₹16,000.00');
    expect(text).not.toContain('Changed');
  });
});

test('a sent quote keeps its logo and thumbnail after both are removed', async () => {
  const admin = await seedUser({ id: 'admin', role: 'super_admin' });
  const image = await createImage({ format: 'webp' });
  await seedCompanySettings({ logoUrl: await saveCompanyLogo({ mediaStore }, image) });
  await storeProducts({ firestore, mediaStore }, [{ product: buildProduct(), images: [image] }]);
  await sendFirstVersion();

  await callFunction('saveCompanySettings', { expectedVersion: 1, changes: { logoUrl: null } }, admin);
  await firestore.doc('Product/product-1').update({ imageUrls: [], thumbnailUrl: null });

  expect(countPdfImages(await downloadQuotePdf(owner))).toBe(2);
});
