import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { MAX_NOTE_LENGTH } from '../../domain/common/limits.js';
import { buildQuote } from '../helpers/builders.js';
import { callers, listAllowedCallers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { changeQuoteStatus } from '../helpers/rulesWrites.js';

const { owner } = callers;

setUpRulesTests();

function seedQuote(status, overrides = {}) {
  return seedRecords({ Quote: [buildQuote({ status, number: 'Q-2627-0001', ...overrides })] });
}

function formatUtcDate(date) {
  return date.toISOString().slice(0, 10);
}

describe.each([
  ['draft', ['draft', 'sent', 'approved', 'rejected', 'expired', 'ordered']],
  ['sent', ['draft', 'sent', 'expired', 'ordered']],
  ['approved', ['draft', 'sent', 'approved', 'rejected', 'expired', 'ordered']],
  ['rejected', ['draft', 'sent', 'approved', 'rejected', 'expired', 'ordered']],
  ['ordered', ['draft', 'sent', 'approved', 'rejected', 'expired', 'ordered']],
])('from %s', (fromStatus, deniedStatuses) => {
  test.each(deniedStatuses)('denies the transition to %s', async (toStatus) => {
    await seedQuote(fromStatus);

    await assertFails(changeQuoteStatus(owner, toStatus));
  });
});

describe.each([
  ['sent', 'approved', 'approvedAt', { rejectionReason: 'Too costly' }],
  ['sent', 'rejected', 'rejectedAt', { approvedAt: new Date(0) }],
])('from %s to %s', (fromStatus, toStatus, timestampField, otherTransitionFields) => {
  beforeEach(() => seedQuote(fromStatus));

  test('is allowed only to the owner', async () => {
    expect(await listAllowedCallers((caller) => changeQuoteStatus(caller, toStatus))).toEqual(['owner']);
  });

  test.each([
    { [timestampField]: new Date(0) },
    { [timestampField]: undefined },
    { updatedAt: new Date(0) },
    { total: '1.00' },
    { validUntil: '2099-12-31' },
    { number: 'Q-2627-0002' },
    { saveId: 'save-2' },
    { version: undefined },
    { version: 3 },
    otherTransitionFields,
  ])('denies %p', async (overrides) => {
    await assertFails(changeQuoteStatus(owner, toStatus, overrides));
    await assertSucceeds(changeQuoteStatus(owner, toStatus));
  });

  test('is denied once validUntil has passed in UTC-12', async () => {
    const localTime = subHours(new Date(), 12);
    await seedQuote(fromStatus, { validUntil: formatUtcDate(subHours(localTime, 24)) });
    await assertFails(changeQuoteStatus(owner, toStatus));

    // The added minute keeps validUntil current if the day ends during the test.
    await seedQuote(fromStatus, { validUntil: formatUtcDate(addMinutes(localTime, 1)) });
    await assertSucceeds(changeQuoteStatus(owner, toStatus));
  });

  test('must keep supersededBy', async () => {
    await seedQuote(fromStatus, { supersededBy: { id: 'quote-2' } });

    await assertFails(changeQuoteStatus(owner, toStatus, { supersededBy: null }));
    await assertSucceeds(changeQuoteStatus(owner, toStatus));
  });
});

describe('a sent quote whose chain has an order', () => {
  beforeEach(() => seedQuote('sent', { confirmedOrderId: 'order-1' }));

  test('can be rejected but not approved', async () => {
    await assertFails(changeQuoteStatus(owner, 'approved'));
    await assertSucceeds(changeQuoteStatus(owner, 'rejected'));
  });

  test.each(['approved', 'rejected'])('must keep confirmedOrderId to become %s', async (status) => {
    await assertFails(changeQuoteStatus(owner, status, { confirmedOrderId: null }));
  });
});

test.each([
  ['length', 'a'.repeat(MAX_NOTE_LENGTH + 1), 'a'.repeat(MAX_NOTE_LENGTH)],
  ['type', ['Too costly'], null],
])('checks the %s of rejectionReason', async (_, invalidValue, validValue) => {
  await seedQuote('sent');

  await assertFails(changeQuoteStatus(owner, 'rejected', { rejectionReason: invalidValue }));
  await assertSucceeds(changeQuoteStatus(owner, 'rejected', { rejectionReason: validValue }));
});
