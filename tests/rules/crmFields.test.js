import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore/lite';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/common/limits.js';
import { buildLead } from '../helpers/builders.js';
import { callers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { saveActivity, saveTask, updateTask } from '../helpers/rulesWrites.js';

const { owner } = callers;
const SAVE_BY_COLLECTION = { Activity: saveActivity, Task: saveTask };

setUpRulesTests();
beforeEach(() => seedRecords({ Lead: [buildLead()] }));

test.each([
  ['Activity', 'notes', MAX_NOTE_LENGTH],
  ['Activity', 'outcome', MAX_NAME_LENGTH],
  ['Task', 'title', MAX_NAME_LENGTH],
  ['Task', 'leadName', MAX_NAME_LENGTH],
])('limits %s.%s to %i characters', async (collectionName, fieldName, maxLength) => {
  const saveRecord = SAVE_BY_COLLECTION[collectionName];

  await assertFails(saveRecord(owner, { [fieldName]: 'क'.repeat(maxLength + 1) }));
  await assertSucceeds(saveRecord(owner, { [fieldName]: 'क'.repeat(maxLength) }));
});

test.each([
  ['Activity', 'type', 'email', 'site_visit'],
  ['Activity', 'at', '2027-01-05', new Date('2027-01-05')],
  ['Activity', 'notes', null, ''],
  ['Activity', 'outcome', undefined, null],
  ['Activity', 'unknownField', 1, undefined],
  ['Task', 'title', '', 'Call'],
  ['Task', 'quoteId', 'a/b', 'quote-1'],
  ['Task', 'quoteId', undefined, null],
  ['Task', 'dueAt', null, new Date('2020-01-05')],
  ['Task', 'done', 'true', true],
  ['Task', 'unknownField', 1, undefined],
])('denies %s.%s of %j', async (collectionName, fieldName, invalidValue, validValue) => {
  const saveRecord = SAVE_BY_COLLECTION[collectionName];

  await assertFails(saveRecord(owner, { [fieldName]: invalidValue }));
  await assertSucceeds(saveRecord(owner, { [fieldName]: validValue }));
});

test.each([
  [true, serverTimestamp()],
  [false, null],
])('requires doneAt to change when done becomes %s', async (done, doneAt) => {
  await saveTask(owner, { done: !done });

  await assertFails(updateTask(owner, { done }));
  await assertSucceeds(updateTask(owner, { done, doneAt }));
});

test('allows a save of leadName on a done task', async () => {
  await saveTask(owner, { done: true });

  await assertSucceeds(updateTask(owner, { leadName: 'Banyan Architects' }));
});
