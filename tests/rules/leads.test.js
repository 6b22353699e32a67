import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore/lite';
import { MAX_NAME_LENGTH, MAX_SEARCH_TOKEN_COUNT } from '../../domain/common/limits.js';
import { callers, seedDraft, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { buildIds, createLead, updateLead } from '../helpers/rulesWrites.js';

const { owner } = callers;

setUpRulesTests();

test.each(['name', 'company', 'phone', 'email', 'siteAddress', 'source', 'channel', 'region'])(
  'limits the length of %s in characters, not bytes',
  async (fieldName) => {
    await assertFails(createLead(owner, { [fieldName]: 'क'.repeat(MAX_NAME_LENGTH + 1) }));
    await assertSucceeds(createLead(owner, { [fieldName]: 'क'.repeat(MAX_NAME_LENGTH) }));
  },
);

test('limits the number of search tokens', async () => {
  await assertFails(createLead(owner, { searchTokens: buildIds('token', MAX_SEARCH_TOKEN_COUNT + 1) }));
  await assertSucceeds(createLead(owner, { searchTokens: buildIds('token', MAX_SEARCH_TOKEN_COUNT) }));
});

test.each([
  ['name', '', 'A'],
  ['name', ['A'], 'A'],
  ['company', undefined, null],
  ['phone', 9000000001, '9000000001'],
  ['source', null, ''],
  ['status', 'archived', 'qualified'],
  ['searchTokens', 'ban', []],
  ['searchTokens', [1], ['1']],
  ['createdAt', new Date(0), serverTimestamp()],
  ['updatedAt', new Date(0), serverTimestamp()],
  ['unknownField', true, undefined],
])('denies a new lead whose %s is %p', async (fieldName, invalidValue, validValue) => {
  await assertFails(createLead(owner, { [fieldName]: invalidValue }));
  await assertSucceeds(createLead(owner, { [fieldName]: validValue }));
});

test.each([
  ['empties the name', { name: '' }],
  ['removes a field', { phone: deleteField() }],
  ['adds a field', { unknownField: true }],
  ['changes createdAt', { createdAt: serverTimestamp() }],
  ['backdates updatedAt', { updatedAt: new Date(0) }],
])('denies an update that %s', async (_, changes) => {
  await seedDraft();

  await assertFails(updateLead(owner, { status: 'qualified', ...changes }));
  await assertSucceeds(updateLead(owner, { status: 'qualified' }));
});
