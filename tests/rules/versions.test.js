import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { callers, seedDraft, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import {
  createDraft,
  createLead,
  saveActivity,
  saveDeck,
  saveTask,
  updateDraft,
  updateLead,
} from '../helpers/rulesWrites.js';

const { owner } = callers;

setUpRulesTests();
beforeEach(() => seedDraft());

describe.each([
  ['Lead', createLead, updateLead],
  ['Quote', createDraft, (caller, changes) => updateDraft(caller, { saveId: randomUUID(), ...changes })],
  ['Activity', saveActivity, saveActivity],
  ['Task', saveTask, saveTask],
  ['Deck', saveDeck, saveDeck],
])('%s', (_, createRecord, updateRecord) => {
  test.each([2, '1', undefined])('denies a create with version %p', async (version) => {
    await assertFails(createRecord(owner, { version }));
    await assertSucceeds(createRecord(owner, { version: 1 }));
  });

  test('denies a repeated create', async () => {
    await assertSucceeds(createRecord(owner));
    await assertFails(createRecord(owner));
  });

  test.each([1, 2, 4])('denies an update from version 2 to %i', async (version) => {
    await createRecord(owner);
    await updateRecord(owner, { version: 2 });

    await assertFails(updateRecord(owner, { version }));
    await assertSucceeds(updateRecord(owner, { version: 3 }));
  });
});
