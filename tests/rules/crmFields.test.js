import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore/lite';
import { MAX_FILE_SIZE_BYTES, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/common/limits.js';
import { buildActivity, buildLead } from '../helpers/builders.js';
import { callers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { saveActivity, saveAttachment, saveTask, updateTask } from '../helpers/rulesWrites.js';

const { owner } = callers;
const SAVE_BY_COLLECTION = { Activity: saveActivity, Task: saveTask, Attachment: saveAttachment };

setUpRulesTests();
beforeEach(() => seedRecords({ Lead: [buildLead()] }));

test.each([
  ['Activity', 'notes', MAX_NOTE_LENGTH],
  ['Activity', 'outcome', MAX_NAME_LENGTH],
  ['Task', 'title', MAX_NAME_LENGTH],
  ['Task', 'leadName', MAX_NAME_LENGTH],
  ['Attachment', 'fileName', 255],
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
  ['Task', 'dueAt', null, new Date('2020-01-05')],
  ['Task', 'done', 'true', true],
  ['Task', 'unknownField', 1, undefined],
  ['Attachment', 'parentType', 'quote', 'lead'],
  ['Attachment', 'parentId', 'lead-2', 'lead-1'],
  ['Attachment', 'kind', 'video', 'image'],
  ['Attachment', 'url', 'attachments/user-2/attachment-1', 'attachments/user-1/attachment-1'],
  ['Attachment', 'url', 'attachments/user-1/attachment-2', 'attachments/user-1/attachment-1'],
  ['Attachment', 'fileName', '', '../"नक्शा".pdf'],
  ['Attachment', 'sizeBytes', 0, 1],
  ['Attachment', 'sizeBytes', MAX_FILE_SIZE_BYTES + 1, MAX_FILE_SIZE_BYTES],
  ['Attachment', 'uploadedAt', new Date('2020-01-05'), serverTimestamp()],
  ['Attachment', 'unknownField', 1, undefined],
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

test.each(['other-activity', 'missing-activity'])('denies an attachment on %s', async (parentId) => {
  const otherActivity = buildActivity({ id: 'other-activity', ownerId: 'user-2', leadId: 'other-lead' });
  await seedRecords({ Activity: [buildActivity(), otherActivity] });

  await assertFails(saveAttachment(owner, { parentType: 'activity', parentId }));
  await assertSucceeds(saveAttachment(owner, { parentType: 'activity', parentId: 'activity-1' }));
});
