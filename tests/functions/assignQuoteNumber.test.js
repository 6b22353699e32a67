import { allocateDocumentNumber } from '../../functions/numbers/allocateDocumentNumber.js';
import { assignQuoteNumber } from '../../functions/quotes/assignQuoteNumber.js';
import {
  callFunction,
  firestore,
  findDocument,
  resetBackend,
  seedDocuments,
  seedQuote,
  seedUser,
} from '../helpers/backend.js';
import { buildQuote } from '../helpers/builders.js';

let owner;

beforeEach(async () => {
  await resetBackend();
  owner = await seedUser();
  await seedQuote();
});

function requestNumber(user, data = { quoteId: 'quote-1' }) {
  return callFunction('assignQuoteNumber', data, user);
}

/** The Functions emulator serves one request at a time, so concurrent calls go straight to the handler. */
async function assignConcurrently(quoteIds) {
  const context = { firestore, caller: owner };
  const results = await Promise.all(quoteIds.map((quoteId) => assignQuoteNumber(context, { quoteId })));
  return new Set(results.map(({ number }) => number));
}

test('stores the first number', async () => {
  const { number } = await requestNumber(owner);

  expect(number).toMatch(/^Q-\d{4}-0001$/);
  expect(await findDocument('Quote/quote-1')).toMatchObject({ number });
});

test('makes the number searchable', async () => {
  await requestNumber(owner);

  expect((await findDocument('Quote/quote-1')).searchTokens).toEqual(
    expect.arrayContaining(['0001', 'banyan', 'lake']),
  );
});

test('keeps the version', async () => {
  await requestNumber(owner);

  expect(await findDocument('Quote/quote-1')).toMatchObject({ version: 1 });
});

test('returns the same number on a retry', async () => {
  await requestNumber(owner);

  expect((await requestNumber(owner)).number).toMatch(/-0001$/);
});

test('gives 20 quotes numbered at once 20 different numbers', async () => {
  const quotes = Array.from({ length: 20 }, (_, index) => buildQuote({ id: `quote-${index}` }));
  await seedDocuments('Quote', quotes);

  expect((await assignConcurrently(quotes.map(({ id }) => id))).size).toBe(20);
});

test('gives a quote numbered twice at once one number', async () => {
  expect((await assignConcurrently(['quote-1', 'quote-1'])).size).toBe(1);
});

test.each([
  ['Q', '2027-03-31T18:29:00Z', 'Q-2627-0042'],
  ['Q', '2027-03-31T19:00:00Z', 'Q-2728-0001'],
  ['SO', '2027-03-31T18:29:00Z', 'SO-2627-0001'],
])('numbers prefix %s at %s in Asia/Kolkata as %s', async (prefix, isoTime, expected) => {
  await seedDocuments('Counter', [{ id: 'Q-2026-27', lastSequenceNumber: 41 }]);
  const options = { prefix, instant: Date.parse(isoTime), timeZone: 'Asia/Kolkata' };

  const number = await firestore.runTransaction((transaction) =>
    allocateDocumentNumber({ firestore, transaction }, options),
  );

  expect(number).toBe(expected);
});

test.each([
  [null, 'invalid-argument'],
  [{}, 'invalid-argument'],
  [{ quoteId: 1 }, 'invalid-argument'],
  [{ quoteId: 'quote-1/a/b' }, 'invalid-argument'],
  [{ quoteId: 'missing' }, 'not-found'],
])('rejects the input %j as %s', async (data, code) => {
  await expect(requestNumber(owner, data)).rejects.toMatchObject({
    code,
    details: { userMessage: expect.any(String) },
  });
});

test("restores the number's search tokens when a numbered quote lacks them", async () => {
  await seedQuote({ number: 'Q-2627-0042', searchTokens: ['banyan'] });

  expect(await requestNumber(owner)).toEqual({ number: 'Q-2627-0042' });
  expect((await findDocument('Quote/quote-1')).searchTokens).toEqual(
    expect.arrayContaining(['0042', 'banyan']),
  );
});
