import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore/lite';
import {
  MAX_EXTRA_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUOTE_LINE_COUNT,
  MAX_ROOM_COUNT,
  MAX_SEARCH_TOKEN_COUNT,
} from '../../domain/common/limits.js';
import { buildLead, buildQuote } from '../helpers/builders.js';
import { callers, seedDraft, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { buildIds, createDraft, updateDraft } from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;

setUpRulesTests();
beforeEach(() => seedDraft());

describe.each(Object.entries({ createDraft, updateDraft }))('%s', (_, saveDraft) => {
  test.each([
    ['number', 'Q-2627-0001'],
    ['pdfUrl', 'quotes/user-2/quote-2.pdf'],
    ['orderId', 'order-1'],
    ['confirmedOrderId', 'order-1'],
    ['confirmedOrderNumber', 'SO-2627-0001'],
    ['orderCancelledAt', new Date(0)],
    ['supersedes', { id: 'quote-2' }],
    ['supersededBy', { id: 'quote-2' }],
    ['orderedAt', new Date(0)],
    ['status', 'ordered'],
    ['status', 'approved'],
    ['sentAt', new Date(0)],
    ['approvedAt', new Date(0)],
    ['rejectedAt', new Date(0)],
    ['rejectionReason', 'Too costly'],
    ['createdAt', new Date(0)],
    ['updatedAt', new Date(0)],
    ['version', 3],
    ['saveId', ''],
    ['currency', 'USD'],
    ['leadId', 'missing-lead'],
    ['clientName', ''],
    ['siteName', null],
    ['validUntil', '2027-13-01'],
    ['validUntil', '2027-02-31'],
    ['validUntil', '2098-01-01'],
    ['validUntil', '15/06/2027'],
    ['subtotal', 16000],
    ['total', '-1.00'],
    ['total', '16000.5'],
    ['lineIds', ['line-1', 'line-1']],
    ['lineIds', ['line-1/child/1']],
    ['unknownField', true],
  ])('denies %s %j', async (fieldName, invalidValue) => {
    await assertFails(saveDraft(owner, { [fieldName]: invalidValue }));
    await assertSucceeds(saveDraft(owner));
  });

  test.each([
    ['validUntil', '2026-02-29', '2024-02-29'],
    ['validUntil', '2026-04-31', '2026-04-30'],
    ['taxLabel', 18, 'GST'],
    ['taxRatePct', '100.01', '100'],
    ['discountPct', '7.12345678901', '7.1234567891'],
    ['discountPct', '30.0000000001', '29.9999999999'],
    ['amountPayable', '-1.00', '1.00'],
    ['isRoundOffEnabled', 'true', true],
    ['rooms', {}, []],
    ['extras', {}, []],
    ['note', null, ''],
  ])('denies %s %j, and allows %j', async (fieldName, invalidValue, validValue) => {
    await assertFails(saveDraft(owner, { [fieldName]: invalidValue }));
    await assertSucceeds(saveDraft(owner, { [fieldName]: validValue }));
  });

  test.each([
    ['clientName', MAX_NAME_LENGTH],
    ['clientCompany', MAX_NAME_LENGTH],
    ['siteName', MAX_NAME_LENGTH],
    ['note', MAX_NOTE_LENGTH],
  ])('limits the length of %s to %i', async (fieldName, maxLength) => {
    await assertFails(saveDraft(owner, { [fieldName]: 'a'.repeat(maxLength + 1) }));
    await assertSucceeds(saveDraft(owner, { [fieldName]: 'a'.repeat(maxLength) }));
  });

  test.each([
    ['lineIds', MAX_QUOTE_LINE_COUNT],
    ['rooms', MAX_ROOM_COUNT],
    ['extras', MAX_EXTRA_COUNT],
    ['previewProductIds', 4],
    ['searchTokens', MAX_SEARCH_TOKEN_COUNT],
  ])('limits %s to %i items', async (fieldName, maxCount) => {
    await assertFails(saveDraft(owner, { [fieldName]: buildIds('item', maxCount + 1) }));
    await assertSucceeds(saveDraft(owner, { [fieldName]: buildIds('item', maxCount) }));
  });

  test("denies another user's lead", async () => {
    await seedRecords({
      Lead: [buildLead({ id: 'other-lead', ownerId: otherExecutive.uid }), buildLead({ id: 'own-lead' })],
    });

    await assertFails(saveDraft(owner, { leadId: 'other-lead' }));
    await assertSucceeds(saveDraft(owner, { leadId: 'own-lead' }));
  });
});

test.each(['number', 'supersededBy', 'confirmedOrderId'])(
  'denies a new draft with no %s field',
  async (fieldName) => {
    await assertFails(createDraft(owner, { [fieldName]: undefined }));
    await assertSucceeds(createDraft(owner, { [fieldName]: null }));
  },
);

test.each([
  ["another user's quote", { ownerId: otherExecutive.uid }],
  ['a revision', { rootQuoteId: 'quote-1' }],
  ['a draft', { status: 'draft' }],
])('denies a revision whose root is %s', async (_, rootOverrides) => {
  await seedRecords({
    Quote: [buildQuote({ status: 'sent' }), buildQuote({ id: 'quote-2', status: 'sent', ...rootOverrides })],
  });
  const tax = { taxLabel: 'GST', taxRatePct: '18' };

  await assertFails(createDraft(owner, { ...tax, rootQuoteId: 'quote-2' }));
  await assertSucceeds(createDraft(owner, { ...tax, rootQuoteId: 'quote-1' }));
});

describe('a revision', () => {
  beforeEach(() =>
    seedRecords({
      Lead: [buildLead({ id: 'lead-2' })],
      Quote: [buildQuote({ id: 'root-quote', status: 'sent' })],
    }),
  );

  test.each(Object.entries({ createDraft, updateDraft }))(
    "has its root's client in %s",
    async (_, saveDraft) => {
      await seedDraft({ rootQuoteId: 'root-quote' });

      await assertFails(saveDraft(owner, { rootQuoteId: 'root-quote', leadId: 'lead-2' }));
      await assertSucceeds(saveDraft(owner, { rootQuoteId: 'root-quote', leadId: 'lead-1' }));
    },
  );
});

test('allows an edit of a draft whose stored validUntil exceeds the limit', async () => {
  await seedDraft({ validUntil: '2099-06-15' });

  await assertSucceeds(updateDraft(owner, { siteName: 'Hill House' }));
});

test.each([
  ['keeps the version', { version: 1 }],
  ['keeps the saveId', { saveId: 'save-1' }],
  ['changes rootQuoteId', { rootQuoteId: 'quote-1' }],
  ['resets createdAt', { createdAt: serverTimestamp() }],
  ['removes a field', { siteName: deleteField() }],
])('denies an update that %s', async (_, changes) => {
  await assertFails(updateDraft(owner, changes));
  await assertSucceeds(updateDraft(owner));
});

test('denies the second of two saves from the same version', async () => {
  await assertSucceeds(updateDraft(owner, { saveId: 'first-device' }));
  await assertFails(updateDraft(owner, { saveId: 'second-device' }));
});

test('denies clearing the number that the server assigned', async () => {
  await seedDraft({ number: 'Q-2627-0001' });

  await assertFails(updateDraft(owner, { number: null }));
  await assertSucceeds(updateDraft(owner));
});

describe.each(['sent', 'approved', 'rejected', 'ordered'])('a quote that is %s', (status) => {
  test.each([
    ['edited', {}],
    ['reopened', { status: 'draft' }],
  ])('cannot be %s', async (_, changes) => {
    await seedRecords({ Quote: [buildQuote({ id: 'quote-2', status })] });

    await assertFails(updateDraft(owner, { ...changes, id: 'quote-2' }));
    await assertSucceeds(updateDraft(owner, { ...changes, id: 'quote-1' }));
  });
});
