import { readFileSync } from 'node:fs';
import { assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc, where } from 'firebase/firestore/lite';
import {
  buildAttachment,
  buildCompanySettings,
  buildOrder,
  buildPriceList,
  buildProduct,
  buildUser,
} from '../helpers/builders.js';
import {
  ACTIVE_CALLERS,
  AUTH_TIME_SECONDS,
  callers,
  listAllowedCallers,
  listAllowedForDocument,
  listAllowedForQuery,
  seedPriceList,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';

setUpRulesTests();

const SERVER_COLLECTION_ROWS = [
  ['User', buildUser(), ['owner', 'superAdmin'], ['superAdmin']],
  ['Metadata', { id: 'format', version: 2 }, ACTIVE_CALLERS, []],
  ['Metadata', { id: 'PriceList', 'price-list-1': 2 }, ACTIVE_CALLERS, []],
  ['CompanySettings', buildCompanySettings({ id: 'company' }), ACTIVE_CALLERS, ACTIVE_CALLERS],
  ['Product', buildProduct(), ACTIVE_CALLERS, ACTIVE_CALLERS],
  ['CatalogueShard', { id: '0', productsJson: '[]' }, ACTIVE_CALLERS, ACTIVE_CALLERS],
  ['PriceList', buildPriceList(), ACTIVE_CALLERS, ['superAdmin']],
  ['QuoteSnapshot', { id: 'quote-1', ownerId: callers.owner.uid }, ['owner', 'superAdmin'], []],
  ['Attachment', buildAttachment(), ['owner', 'superAdmin'], ['superAdmin']],
  ['Order', buildOrder(), ['owner', 'superAdmin'], ['superAdmin']],
  ['OrderSignature', { id: 'order-1', ownerId: callers.owner.uid, strokes: [] }, [], []],
  ['Counter', { id: 'Q-2026-27', lastSequenceNumber: 1 }, [], []],
  ['SalesFigures', { id: '2026-06-INR', fy: '2026-27' }, [], []],
  ['ProductFigures', { id: '2026-06-INR-0', fy: '2026-27' }, [], []],
  ['SentQuote', { id: 'quote-1', ownerId: callers.owner.uid }, [], []],
  ['SearchDescriptor', { id: 'product-1', descriptorRevision: 1 }, [], []],
  ['SearchIndex', { id: 'manifest', descriptorRevision: 1 }, [], []],
  ['SearchChunk', { id: 'chunk-1', generationNumber: 1 }, [], []],
  ['SearchProjection', { id: 'projection-1', generationNumber: 1 }, [], []],
  ['SearchRefitRequest', { id: 'refit-1' }, [], []],
  ['UnknownCollection', { id: 'document-1', ownerId: callers.owner.uid }, [], []],
];
// Tested in leadAndQuoteAccess.test.js, crmAccess.test.js, decks.test.js and deletions.test.js.
const OWNED_COLLECTION_NAMES = ['Lead', 'Quote', 'QuoteLine', 'Activity', 'Task', 'Deck', 'Deletion'];

test('has a row for every collection in firestore.rules', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(?!databases)([^/\s]+)/g);
  const testedNames = [...SERVER_COLLECTION_ROWS.map(([name]) => name), ...OWNED_COLLECTION_NAMES];

  expect(testedNames).toEqual(expect.arrayContaining(Array.from(matches, ([, name]) => name)));
});

describe.each(SERVER_COLLECTION_ROWS)(
  '%s',
  (collectionName, record, expectedGetCallers, expectedListCallers) => {
    const { id, ...fields } = record;
    const documentPath = `${collectionName}/${id}`;

    beforeEach(() => seedRecords({ [collectionName]: [record] }));

    test(`allows get to [${expectedGetCallers}]`, async () => {
      expect(await listAllowedForDocument(getDoc, documentPath)).toEqual(expectedGetCallers);
    });

    test(`allows list to [${expectedListCallers}]`, async () => {
      expect(await listAllowedForQuery(collectionName)).toEqual(expectedListCallers);
    });

    test('denies create to every caller', async () => {
      expect(await listAllowedForDocument(setDoc, `${collectionName}/new-document`, fields)).toEqual([]);
    });

    test('denies update to every caller', async () => {
      expect(await listAllowedForDocument(updateDoc, documentPath, fields)).toEqual([]);
    });

    test('denies delete to every caller', async () => {
      expect(await listAllowedForDocument(deleteDoc, documentPath)).toEqual([]);
    });
  },
);

test('allows only active users to read their own User document', async () => {
  const allowedCallers = await listAllowedCallers(({ firestore, uid }) =>
    getDoc(doc(firestore, 'User', uid)),
  );

  expect(allowedCallers).toEqual(ACTIVE_CALLERS);
});

test.each([
  { role: 'super_admin' },
  { active: true },
  { priceListIds: ['dealer'] },
  { minAuthTime: 0 },
  { version: 2 },
])('denies every caller writing %j to their own User document', async (changes) => {
  const allowedCallers = await listAllowedCallers(({ firestore, uid }) =>
    setDoc(doc(firestore, 'User', uid), changes, { merge: true }),
  );

  expect(allowedCallers).toEqual([]);
});

test('allows a session that started at minAuthTime', async () => {
  await seedRecords({ User: [buildUser({ minAuthTime: AUTH_TIME_SECONDS })] });

  await assertSucceeds(getDoc(doc(callers.owner.firestore, 'User/user-1')));
});

test('allows a User that is not migrated yet to read Metadata/format', async () => {
  await seedRecords({ User: [{ id: 'user-1', role: 'executive', active: true }] });

  await assertSucceeds(getDoc(doc(callers.owner.firestore, 'Metadata/format')));
});

test.each(['Attachment', 'QuoteSnapshot'])(
  'allows get of a missing %s to active users',
  async (collectionName) => {
    expect(await listAllowedForDocument(getDoc, `${collectionName}/missing`)).toEqual(ACTIVE_CALLERS);
  },
);

test('allows only a super admin to read an unassigned price list', async () => {
  await seedPriceList({ id: 'dealer' });

  expect(await listAllowedForDocument(getDoc, 'PriceList/dealer')).toEqual(['superAdmin']);
});

test.each(['Attachment', 'Order'])(
  'allows an %s query by ownerId to that owner and a super admin',
  async (collectionName) => {
    const ownerConstraint = where('ownerId', '==', callers.owner.uid);

    expect(await listAllowedForQuery(collectionName, ownerConstraint)).toEqual(['owner', 'superAdmin']);
  },
);
