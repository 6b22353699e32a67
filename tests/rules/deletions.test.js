import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore/lite';
import { buildAttachment } from '../helpers/builders.js';
import {
  callers,
  listAllowedCallers,
  seedDraft,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';
import {
  createDeletionBatch,
  createDraft,
  deleteDocument,
  saveActivity,
  saveDeck,
  saveTask,
  updateDraft,
} from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;
const QUOTE_PATH = 'Quote/quote-1';
const DELETION_PATH = 'Deletion/Quote_quote-1';

setUpRulesTests();
beforeEach(() => seedDraft());

describe.each([
  ['Activity', saveActivity],
  ['Deck', saveDeck],
  ['Quote', createDraft],
  ['Task', saveTask],
])('%s', (collectionName, createRecord) => {
  // The underscore is also the separator in a Deletion's ID.
  const id = 'record_1';
  const documentPath = `${collectionName}/${id}`;

  beforeEach(() => createRecord(owner, { id }));

  test('denies a delete without a Deletion', async () => {
    await assertFails(deleteDoc(doc(owner.firestore, documentPath)));
    await assertSucceeds(deleteDocument(owner, documentPath));
  });

  test('denies a Deletion without a delete', async () => {
    expect(await listAllowedCallers((caller) => createDeletionBatch(caller, documentPath).commit())).toEqual(
      [],
    );
  });

  test('denies a delete of another version', async () => {
    await assertFails(deleteDocument(owner, documentPath, { version: 2 }));
    await assertSucceeds(deleteDocument(owner, documentPath, { version: 1 }));
  });

  test('allows a repeated delete', async () => {
    await deleteDocument(owner, documentPath);

    await assertSucceeds(deleteDocument(owner, documentPath));
  });

  test.each([id, 'unsaved-record'])(
    'denies a create of %s that arrives after its delete',
    async (deletedId) => {
      await deleteDocument(owner, `${collectionName}/${deletedId}`);

      await assertFails(createRecord(owner, { id: deletedId }));
      await assertSucceeds(createRecord(owner, { id: 'record_2' }));
    },
  );
});

describe('Attachment', () => {
  const deleteAttachment = (caller) => deleteDocument(caller, 'Attachment/attachment-1');

  beforeEach(() => seedRecords({ Attachment: [buildAttachment()] }));

  test('allows delete only to the owner', async () => {
    expect(await listAllowedCallers(deleteAttachment)).toEqual(['owner']);
  });

  test('allows a repeated delete', async () => {
    await deleteAttachment(owner);

    await assertSucceeds(deleteAttachment(owner));
  });

  test('denies a Deletion without a delete, which would remove only the file', async () => {
    await assertFails(createDeletionBatch(owner, 'Attachment/attachment-1').commit());
  });
});

test('denies a late delete of a draft that was saved since', async () => {
  await updateDraft(owner);

  await assertFails(deleteDocument(owner, QUOTE_PATH, { version: 1 }));
  await assertSucceeds(deleteDocument(owner, QUOTE_PATH, { version: 2 }));
});

test.each([
  { ownerId: otherExecutive.uid },
  { version: '1' },
  { deletedAt: new Date(0) },
  { unknownField: 1 },
])('denies a Deletion with %j', async (overrides) => {
  await assertFails(deleteDocument(owner, 'Task/missing', overrides));
  await assertSucceeds(deleteDocument(owner, 'Task/missing'));
});

test('denies a Deletion for a collection whose records are never deleted', async () => {
  await assertFails(createDeletionBatch(owner, 'Lead/missing').commit());
  await assertSucceeds(createDeletionBatch(owner, 'Task/missing').commit());
});

test.each([
  ['get', [], ({ firestore }) => getDoc(doc(firestore, DELETION_PATH))],
  ['list', [], ({ firestore }) => getDocs(collection(firestore, 'Deletion'))],
  ['update', ['owner'], (caller) => createDeletionBatch(caller, QUOTE_PATH).commit()],
  ['delete', [], ({ firestore }) => deleteDoc(doc(firestore, DELETION_PATH))],
])('allows %s of a stored Deletion to %j', async (_, expected, sendRequest) => {
  await deleteDocument(owner, QUOTE_PATH);

  expect(await listAllowedCallers(sendRequest)).toEqual(expected);
});
