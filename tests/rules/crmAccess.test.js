import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { buildLead } from '../helpers/builders.js';
import { callers, listAllowedCallers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { deleteDocument, saveActivity, saveTask } from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;

setUpRulesTests();
beforeEach(() =>
  seedRecords({
    Lead: [
      buildLead(),
      buildLead({ id: 'lead-2' }),
      buildLead({ id: 'other-lead', ownerId: otherExecutive.uid }),
    ],
  }),
);

describe.each([
  ['Activity', 'activity-1', saveActivity],
  ['Task', 'task-1', saveTask],
])('%s', (collectionName, id, saveRecord) => {
  const updateRecord = (caller, changes) => saveRecord(caller, { version: 2, ...changes });
  const getRecord = ({ firestore }) => getDoc(doc(firestore, collectionName, id));
  const deleteRecord = (caller) => deleteDocument(caller, `${collectionName}/${id}`);
  const listRecords = ({ firestore }, ...constraints) =>
    getDocs(query(collection(firestore, collectionName), ...constraints));
  const listOwnerRecords = (caller) => listRecords(caller, where('ownerId', '==', owner.uid));

  test('allows create only to the user in ownerId', async () => {
    expect(await listAllowedCallers(saveRecord)).toEqual(['owner']);
  });

  test('allows create under their own lead only to active users', async () => {
    const allowedCallers = await listAllowedCallers(async (caller) => {
      await seedRecords({ Lead: [buildLead({ ownerId: caller.uid })] });
      await saveRecord(caller, { id: `record-of-${caller.uid}`, ownerId: caller.uid });
    });

    expect(allowedCallers).toEqual(['owner', 'otherExecutive', 'partner', 'superAdmin']);
  });

  test.each([
    ['get', ['owner', 'superAdmin'], getRecord],
    ['a query by ownerId', ['owner', 'superAdmin'], listOwnerRecords],
    ['a query across owners', ['superAdmin'], listRecords],
    ['update', ['owner'], updateRecord],
    ['delete', ['owner'], deleteRecord],
  ])('allows %s to %j', async (_, expected, sendRequest) => {
    await saveRecord(owner);

    expect(await listAllowedCallers(sendRequest)).toEqual(expected);
  });

  test.each([
    ['get', getRecord],
    ['delete', deleteRecord],
  ])('allows %s of a missing document', async (_, sendRequest) => {
    await assertSucceeds(sendRequest(owner));
  });

  test.each(['other-lead', 'missing-lead'])('denies create under %s', async (leadId) => {
    await assertFails(saveRecord(owner, { leadId }));
    await assertSucceeds(saveRecord(owner, { leadId: 'lead-2' }));
  });

  test.each([
    ['a change of leadId', owner, { leadId: 'lead-2' }],
    ['a change of ownerId by the owner', owner, { ownerId: otherExecutive.uid }],
    ['a change of ownerId by the new owner', otherExecutive, { ownerId: otherExecutive.uid }],
  ])('denies %s', async (_, caller, changes) => {
    await saveRecord(owner);

    await assertFails(updateRecord(caller, changes));
    await assertSucceeds(updateRecord(owner));
  });
});
