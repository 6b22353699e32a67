import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { buildDeck, buildLead } from '../helpers/builders.js';
import { callers, listAllowedCallers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { deleteDocument, saveDeck } from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;
const getDeck = ({ firestore }) => getDoc(doc(firestore, 'Deck/deck-1'));
const deleteDeck = (caller) => deleteDocument(caller, 'Deck/deck-1');
const listDecks = ({ firestore }, ...constraints) =>
  getDocs(query(collection(firestore, 'Deck'), ...constraints));
const listOwnerDecks = (caller) => listDecks(caller, where('ownerId', '==', owner.uid));
const buildItems = (itemCount) => Array(itemCount).fill(buildDeck().items[0]);

setUpRulesTests();
beforeEach(() =>
  seedRecords({ Lead: [buildLead(), buildLead({ id: 'other-lead', ownerId: otherExecutive.uid })] }),
);

test('allows create only to the user in ownerId', async () => {
  expect(await listAllowedCallers((caller) => saveDeck(caller, { leadId: null }))).toEqual(['owner']);
});

test('allows a deck of their own only to active users', async () => {
  const saveOwnDeck = (caller) => saveDeck(caller, { id: caller.uid, ownerId: caller.uid, leadId: null });

  expect(await listAllowedCallers(saveOwnDeck)).toEqual(['owner', 'otherExecutive', 'partner', 'superAdmin']);
});

test.each([
  ['get', ['owner', 'superAdmin'], getDeck],
  ['a query by ownerId', ['owner', 'superAdmin'], listOwnerDecks],
  ['a query across owners', ['superAdmin'], listDecks],
  ['update', ['owner'], (caller) => saveDeck(caller, { leadId: null, version: 2 })],
  [
    "update with the caller's ownerId",
    ['owner'],
    (caller) => saveDeck(caller, { ownerId: caller.uid, leadId: null, version: 2 }),
  ],
  ['delete', ['owner'], deleteDeck],
])('allows %s to %j', async (_, expected, sendRequest) => {
  await saveDeck(owner);

  expect(await listAllowedCallers(sendRequest)).toEqual(expected);
});

test.each([
  ['get', getDeck],
  ['delete', deleteDeck],
])('allows %s of a missing deck', async (_, sendRequest) => {
  await assertSucceeds(sendRequest(owner));
});

describe.each([
  ['another ownerId', { ownerId: 'user-2' }, {}],
  ["another user's lead", { leadId: 'other-lead' }, { leadId: null }],
  ['a missing lead', { leadId: 'missing-lead' }, { leadId: 'lead-1' }],
  ['an empty title', { title: '' }, { title: 'x' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }, { title: 'x'.repeat(200) }],
  ['a numeric clientName', { clientName: 1 }, { clientName: null }],
  ['101 items', { items: buildItems(101) }, { items: buildItems(100) }],
  ['items that are not a list', { items: 'product-1' }, { items: [] }],
  ['a path as priceListId', { priceListId: 'a/b' }, { priceListId: 'price-list-1' }],
  ["the client's time as updatedAt", { updatedAt: new Date(0) }, {}],
  ['an unknown field', { pdfUrl: null }, {}],
  ['a missing field', { priceListId: undefined }, {}],
])('%s', (_, invalidFields, validFields) => {
  test('is denied in a create', async () => {
    await assertFails(saveDeck(owner, invalidFields));
    await assertSucceeds(saveDeck(owner, validFields));
  });

  test('is denied in an update', async () => {
    await saveDeck(owner, validFields);

    await assertFails(saveDeck(owner, { ...invalidFields, version: 2 }));
    await assertSucceeds(saveDeck(owner, { ...validFields, version: 2 }));
  });
});
