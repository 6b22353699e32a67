import { callFunction, fetchMedia, seedUser } from '../helpers/backend.js';
import { buildDeckItem, downloadDeck, seedDeck, seedPricedDeck } from '../helpers/deckExport.js';
import { extractSlideTexts } from '../helpers/pptxText.js';
import { seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
  await seedDeck();
});

function requestExport(user, deckId = 'deck-1') {
  return callFunction('exportDeckPptx', { deckId }, user);
}

describe.each([
  ['exportDeckPdf', 'pdf', 'application/pdf'],
  ['exportDeckPptx', 'pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation'],
])('the file of %s', (functionName, extension, contentType) => {
  test('is named after the deck', async () => {
    const result = await callFunction(functionName, { deckId: 'deck-1' }, owner);

    expect(result).toEqual({
      url: `documents/user-1/decks/deck-1.${extension}`,
      fileName: `Lakeview villa selection.${extension}`,
    });
  });

  test(`is served as ${contentType}`, async () => {
    const { url } = await callFunction(functionName, { deckId: 'deck-1' }, owner);

    expect((await fetchMedia(url, owner)).headers.get('Content-Type')).toBe(contentType);
  });
});

test('replaces the previous export', async () => {
  const { url } = await requestExport(owner);
  await seedDeck({ title: 'Second selection' });

  await requestExport(owner);

  const response = await fetchMedia(url, owner);
  expect(extractSlideTexts(await response.arrayBuffer())[0]).toContain('Second selection');
});

test('refuses a missing deck', async () => {
  await expect(requestExport(owner, 'missing')).rejects.toMatchObject({ code: 'not-found' });
});

test("names the owner as the contact in a super admin's export", async () => {
  const admin = await seedUser({ id: 'admin', name: 'Vikram Rao', role: 'super_admin' });

  expect(extractSlideTexts(await downloadDeck('exportDeckPptx', admin)).at(-1)).toContain('Asha Mehta');
});

test("hides a super admin's export of an unassigned price list from the owner", async () => {
  await seedPricedDeck({ id: 'unassigned' });

  const { url } = await requestExport(await seedUser({ id: 'admin', role: 'super_admin' }));

  expect((await fetchMedia(url, owner)).status).toBe(403);
});

test.each([
  ['no items', 'Add a product', []],
  ['a null item', 'can’t be read', [null]],
  ['a path as productId', 'can’t be read', [buildDeckItem({ productId: 'a/b' })]],
  ['an unknown product', 'can’t be read', [buildDeckItem({ productId: 'missing' })]],
  ['a string as position', 'can’t be read', [buildDeckItem({ position: '0' })]],
  ['a note of 5,001 characters', 'can’t be read', [buildDeckItem({ note: 'x'.repeat(5001) })]],
])('refuses a deck with %s', async (_, expectedMessage, items) => {
  await seedDeck({ items });

  await expect(requestExport(owner)).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { userMessage: expect.stringContaining(expectedMessage) },
  });
});

test.each([
  [{ id: 'unassigned' }, 'isn’t assigned to you'],
  [{ validTo: '2020-12-31' }, 'isn’t valid today'],
  [{ validFrom: '2099-01-01' }, 'isn’t valid today'],
])('refuses the price list %j', async (priceListOverrides, expectedMessage) => {
  await seedPricedDeck(priceListOverrides);

  await expect(requestExport(owner)).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { userMessage: expect.stringContaining(expectedMessage) },
  });
});

describe('a deck at version 2', () => {
  beforeEach(() => seedDeck({ version: 2 }));

  function requestVersion(expectedVersion) {
    return callFunction('exportDeckPdf', { deckId: 'deck-1', expectedVersion }, owner);
  }

  test('is exported with expectedVersion 2', async () => {
    expect(await requestVersion(2)).toMatchObject({ url: 'documents/user-1/decks/deck-1.pdf' });
  });

  test('is not exported with expectedVersion 1', async () => {
    await expect(requestVersion(1)).rejects.toMatchObject({ code: 'aborted' });
  });
});

test('rejects a deck with a null item', async () => {
  await seedDeck({ items: [null] });

  await expect(requestExport(owner)).rejects.toThrow('has a malformed item');
});
