import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { buildDeck, buildTask } from '../helpers/builders.js';
import {
  callers,
  listAllowedCallers,
  seedDraft,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';

const { owner } = callers;
const QUOTE_COPY = { clientName: 'Meera Shah', searchTokens: ['meera', 'shah'] };

function renameLead({ firestore }, documentPath, copiedFields) {
  return writeBatch(firestore)
    .update(doc(firestore, 'Lead/lead-1'), { name: 'Meera Shah', version: 2, updatedAt: serverTimestamp() })
    .update(doc(firestore, documentPath), copiedFields)
    .commit();
}

setUpRulesTests();
beforeEach(() =>
  Promise.all([seedDraft(), seedRecords({ Deck: [buildDeck()], Task: [buildTask({ done: true })] })]),
);

describe.each([
  ['Quote/quote-1', 'clientName', QUOTE_COPY],
  ['Deck/deck-1', 'clientName', { clientName: 'Meera Shah' }],
  ['Task/task-1', 'leadName', { leadName: 'Meera Shah' }],
])("copying a lead's name to %s without a new version", (documentPath, nameField, copiedFields) => {
  test('is allowed only to the owner', async () => {
    expect(await listAllowedCallers((caller) => renameLead(caller, documentPath, copiedFields))).toEqual([
      'owner',
    ]);
  });

  test("is denied outside the lead's batch", async () => {
    await renameLead(owner, documentPath, copiedFields);

    await assertFails(updateDoc(doc(owner.firestore, documentPath), copiedFields));
  });

  test.each([
    [nameField, ''],
    [nameField, 'Another name'],
    ['searchTokens', 'meera'],
    ['clientCompany', 'Another company'],
    ['total', '1.00'],
    ['title', 'Another title'],
    ['leadId', 'lead-2'],
  ])('is denied with %s %j', async (fieldName, invalidValue) => {
    await assertFails(renameLead(owner, documentPath, { ...copiedFields, [fieldName]: invalidValue }));
    await assertSucceeds(renameLead(owner, documentPath, copiedFields));
  });
});

test('denies renaming the client of a sent quote', async () => {
  await seedDraft({ status: 'sent' });

  await assertFails(renameLead(owner, 'Quote/quote-1', QUOTE_COPY));
});
