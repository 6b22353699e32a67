import { countDocumentReads } from '../../benchmarks/helpers/countDocumentReads.js';
import { SearchIndexCache } from '../../functions/search/SearchIndexCache.js';
import { callFunction, firestore, resetBackend, seedUser } from '../helpers/backend.js';
import { createImage } from '../helpers/images.js';
import { seedIndexedProducts } from '../helpers/searchIndex.js';
import { buildProductInputs, getTileImage } from './searchFixtures.js';

let user;

beforeAll(async () => {
  await resetBackend();
  user = await seedUser();
  await seedIndexedProducts(await buildProductInputs('marble', 'oak', 'terrazzo'));
});

test('matchTile ranks the photographed product first', async () => {
  const imageBase64 = (await getTileImage('oak')).toString('base64');

  const { matches } = await callFunction('matchTile', { imageBase64 }, user);

  expect(matches[0]).toEqual({ productId: 'oak', score: expect.any(Number) });
});

test('matchTile returns no match for a black frame', async () => {
  const imageBase64 = (await createImage({ color: 'black' })).toString('base64');

  expect(await callFunction('matchTile', { imageBase64 }, user)).toEqual({ matches: [], photoIssue: 'dark' });
});

test.each([
  ['text', async () => Buffer.from('text'), 'isn’t a photo'],
  ['an SVG', async () => Buffer.from('<svg width="9" height="9"/>'), 'isn’t a photo'],
  ['a truncated JPEG', async () => (await getTileImage('oak')).subarray(0, 3000), 'can’t be used'],
  ['a payload over 2 MB', async () => Buffer.alloc(2 * 1024 * 1024 + 1), 'The limit is 2 MB'],
])('matchTile rejects %s', async (_, createBytes, expectedMessage) => {
  const imageBase64 = (await createBytes()).toString('base64');

  await expect(callFunction('matchTile', { imageBase64 }, user)).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { userMessage: expect.stringContaining(expectedMessage) },
  });
});

test.each([
  ['oak', ['marble', 'terrazzo']],
  ['unindexed-product', []],
])('findSimilarProducts for %s returns %j', async (productId, expectedProductIds) => {
  const { productIds } = await callFunction('findSimilarProducts', { productId }, user);

  expect(productIds.sort()).toEqual(expectedProductIds);
});

test('a cold instance loads the index in five reads', async () => {
  const cache = new SearchIndexCache();

  expect(await countDocumentReads(() => cache.findActiveIndex({ firestore }))).toBe(5);
});

test('a warm instance revalidates the index in one read', async () => {
  const cache = new SearchIndexCache();
  await cache.findActiveIndex({ firestore });

  expect(await countDocumentReads(() => cache.findActiveIndex({ firestore }))).toBe(1);
});
