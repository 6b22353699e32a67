import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { callers, listAllowedCallers, seedDraft, setUpRulesTests } from '../helpers/rulesEnvironment.js';

const { owner } = callers;

function renameClient({ firestore }, overrides) {
  const fields = { clientName: 'Meera Shah', searchTokens: ['meera', 'shah'], ...overrides };
  return updateDoc(doc(firestore, 'Quote', 'quote-1'), fields);
}

setUpRulesTests();
beforeEach(() => seedDraft());

test('only the owner renames the client of a draft', async () => {
  expect(await listAllowedCallers((caller) => renameClient(caller))).toEqual(['owner']);
});

test.each([
  ['clientName', ''],
  ['searchTokens', 'meera'],
  ['total', '1.00'],
  ['leadId', 'lead-2'],
])('denies a rename with %s %j', async (fieldName, invalidValue) => {
  await assertFails(renameClient(owner, { [fieldName]: invalidValue }));
  await assertSucceeds(renameClient(owner));
});

test('denies renaming the client of a sent quote', async () => {
  await seedDraft({ status: 'sent' });

  await assertFails(renameClient(owner));
});
