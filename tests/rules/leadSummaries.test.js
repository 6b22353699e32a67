import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';
import { buildLead } from '../helpers/builders.js';
import { callers, seedRecords, setUpRulesTests } from '../helpers/rulesEnvironment.js';
import { createLead, updateLead } from '../helpers/rulesWrites.js';

const { owner, otherExecutive } = callers;
const ENTRY = { amountPayable: '16000.00', currency: 'INR', validUntil: '2027-01-24' };
const LOSS = { status: 'lost', lossReason: 'Price too high', lostAt: serverTimestamp() };

setUpRulesTests();
beforeEach(() => seedRecords({ Lead: [buildLead({ openQuotes: { first: ENTRY } })] }));

function updateWithoutVersion({ firestore }, changes) {
  return updateDoc(doc(firestore, 'Lead/lead-1'), changes);
}

describe.each(Object.entries({ createLead, updateLead }))('%s', (_, saveLead) => {
  test.each([
    ['a backdated loss', { lostAt: new Date(0) }],
    ['an undated loss', { lostAt: null }],
    ['a reason of 201 characters', { lossReason: 'a'.repeat(201) }],
    ['loss fields on a lead that is not lost', { status: 'won' }],
    ['an open quote', { openQuotes: { second: ENTRY } }],
    ['a lastContactAt that is text', { lastContactAt: 'today' }],
  ])('denies %s', async (_name, overrides) => {
    await assertFails(saveLead(owner, { ...LOSS, ...overrides }));
    await assertSucceeds(saveLead(owner, LOSS));
  });
});

test('allows an edit of a lost lead that keeps its lostAt', async () => {
  await seedRecords({ Lead: [buildLead({ ...LOSS, lostAt: new Date(0) })] });

  await assertSucceeds(updateLead(owner, { company: 'Banyan' }));
});

test.each([
  ['lastContactAt', { lastContactAt: new Date() }],
  ['the removal of an open quote', { 'openQuotes.first': deleteField() }],
])('allows only the owner to write %s without a version', async (_, changes) => {
  await assertFails(updateWithoutVersion(otherExecutive, changes));
  await assertSucceeds(updateWithoutVersion(owner, changes));
});

test.each([
  { 'openQuotes.second': ENTRY },
  { 'openQuotes.first.amountPayable': '1.00' },
  { lastContactAt: 1 },
  { name: 'Peepal' },
])('denies %j without a version', async (changes) => {
  await assertFails(updateWithoutVersion(owner, { lastContactAt: new Date(), ...changes }));
  await assertSucceeds(updateWithoutVersion(owner, { lastContactAt: new Date() }));
});
