import { deleteDoc, doc, getDoc, where } from 'firebase/firestore/lite';
import {
  ACTIVE_CALLERS,
  callers,
  listAllowedCallers,
  listAllowedForDocument,
  listAllowedForQuery,
  seedDraft,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';
import {
  createDraft,
  createLead,
  createLine,
  deleteDocument,
  deleteLine,
  deleteQuote,
  updateDraft,
  updateLead,
  updateLine,
} from '../helpers/rulesWrites.js';

setUpRulesTests();

describe.each([
  ['Lead', 'Lead/lead-1', []],
  ['Quote', 'Quote/quote-1', [where('status', '==', 'draft')]],
  ['QuoteLine', 'QuoteLine/line-1', [where('quoteId', '==', 'quote-1')]],
])('%s', (collectionName, documentPath, constraints) => {
  beforeEach(() => seedDraft());

  test('allows get to the owner and a super admin', async () => {
    expect(await listAllowedForDocument(getDoc, documentPath)).toEqual(['owner', 'superAdmin']);
  });

  test('allows get of their own document only to active users', async () => {
    const allowedCallers = await listAllowedCallers(async ({ firestore, uid }) => {
      await seedDraft({ ownerId: uid });
      await getDoc(doc(firestore, documentPath));
    });

    expect(allowedCallers).toEqual(ACTIVE_CALLERS);
  });

  test('allows get of a missing document to active users', async () => {
    expect(await listAllowedForDocument(getDoc, `${collectionName}/missing`)).toEqual(ACTIVE_CALLERS);
  });

  test('allows a query by ownerId to that owner and a super admin', async () => {
    const ownerConstraint = where('ownerId', '==', callers.owner.uid);

    expect(await listAllowedForQuery(collectionName, ownerConstraint, ...constraints)).toEqual([
      'owner',
      'superAdmin',
    ]);
  });

  test('allows a query across owners only to a super admin', async () => {
    expect(await listAllowedForQuery(collectionName, ...constraints)).toEqual(['superAdmin']);
  });
});

test.each(['Lead/lead-1', 'QuoteLine/line-1'])(
  'denies every caller deleting only %s',
  async (documentPath) => {
    await seedDraft();

    expect(await listAllowedForDocument(deleteDoc, documentPath)).toEqual([]);
  },
);

describe.each(Object.entries({ createLead, createDraft, createLine }))('%s', (_, createRecord) => {
  test('is allowed only to the user in ownerId', async () => {
    await seedDraft();

    expect(await listAllowedCallers(createRecord)).toEqual(['owner']);
  });

  test('is allowed only to active users', async () => {
    const allowedCallers = await listAllowedCallers(async (caller) => {
      await seedDraft({ ownerId: caller.uid });
      await createRecord(caller, { id: `record-of-${caller.uid}`, ownerId: caller.uid });
    });

    expect(allowedCallers).toEqual(ACTIVE_CALLERS);
  });
});

describe.each(Object.entries({ updateLead, updateDraft, updateLine, deleteLine }))(
  '%s',
  (_, changeRecord) => {
    test('is allowed only to the owner', async () => {
      await seedDraft();

      expect(await listAllowedCallers(changeRecord)).toEqual(['owner']);
    });

    test('is allowed only to active users', async () => {
      const allowedCallers = await listAllowedCallers(async (caller) => {
        await seedDraft({ ownerId: caller.uid });
        await changeRecord(caller, { ownerId: caller.uid });
      });

      expect(allowedCallers).toEqual(ACTIVE_CALLERS);
    });
  },
);

describe('deleteQuote', () => {
  test('is allowed only to the owner', async () => {
    await seedDraft();

    expect(await listAllowedCallers(deleteQuote)).toEqual(['owner']);
  });

  test('is allowed only to active users', async () => {
    const allowedCallers = await listAllowedCallers(async (caller) => {
      await seedDraft({ id: caller.uid, ownerId: caller.uid });
      await deleteDocument(caller, `Quote/${caller.uid}`);
    });

    expect(allowedCallers).toEqual(ACTIVE_CALLERS);
  });
});

test.each(Object.entries({ updateLead, updateDraft, updateLine }))(
  '%s cannot change ownerId',
  async (_, updateRecord) => {
    await seedDraft();
    const changes = { ownerId: callers.otherExecutive.uid };

    expect(await listAllowedCallers((caller) => updateRecord(caller, changes))).toEqual([]);
  },
);
