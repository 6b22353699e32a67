import { requireBoundedData } from '../../functions/requests/requireBoundedData.js';
import { callFunction, resetBackend, seedUser } from '../helpers/backend.js';

let user;

beforeAll(async () => {
  await resetBackend();
  user = await seedUser();
});

function nestValue(value, depth) {
  return JSON.parse('['.repeat(depth) + JSON.stringify(value) + ']'.repeat(depth));
}

test('accepts a depth of 8 and rejects 9', () => {
  expect(() => requireBoundedData(nestValue(0, 8))).not.toThrow();
  expect(() => requireBoundedData(nestValue(0, 9))).toThrow('MAX_DEPTH');
});

test('accepts 200,000 values and rejects one more', () => {
  expect(() => requireBoundedData({ items: Array(199_999).fill(0) })).not.toThrow();
  expect(() => requireBoundedData({ items: Array(200_000).fill(0) })).toThrow('valueCount 200001');
});

test.each([
  ['82 KB of nested arrays', { quoteId: nestValue(Array(40_000).fill(0), 1000) }],
  ['a long value of the wrong type', { quoteId: ['a'.repeat(100_000)] }],
  ['a long unknown key', { quoteId: 'quote-1', ['a'.repeat(100_000)]: 1 }],
])('rejects %s with a short message', async (_, data) => {
  await expect(callFunction('assignQuoteNumber', data, user)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/^.{1,500}$/s),
  });
});
