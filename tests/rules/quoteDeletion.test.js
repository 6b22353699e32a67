import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc } from 'firebase/firestore/lite';
import { MAX_QUOTE_LINE_COUNT } from '../../domain/common/limits.js';
import { buildQuote, buildQuoteLine } from '../helpers/builders.js';
import {
  callers,
  listAllowedCallers,
  seedDraft,
  seedRecords,
  setUpRulesTests,
} from '../helpers/rulesEnvironment.js';
import { buildIds, deleteQuote } from '../helpers/rulesWrites.js';

const { owner } = callers;

setUpRulesTests();
beforeEach(() => seedDraft());

test('deletes a draft with the maximum number of lines in one batch', async () => {
  const lineIds = buildIds('line', MAX_QUOTE_LINE_COUNT);
  const lines = lineIds.map((id) => buildQuoteLine({ id }));
  await seedRecords({ Quote: [buildQuote({ lines })], QuoteLine: lines });

  await assertSucceeds(deleteQuote(owner, { lineIds }));
});

test('allows a repeated deletion of a draft and its lines', async () => {
  await deleteQuote(owner);

  await assertSucceeds(deleteQuote(owner));
});

test.each(['sent', 'approved', 'rejected', 'ordered'])(
  'denies deleting a quote that is %s',
  async (status) => {
    await seedRecords({ Quote: [buildQuote({ status })] });
    await assertFails(deleteQuote(owner));

    await seedDraft();
    await assertSucceeds(deleteQuote(owner));
  },
);

test("denies deleting a sent quote's line in the batch that deletes a draft", async () => {
  const lines = [buildQuoteLine({ id: 'line-2', quoteId: 'quote-2' })];
  await seedRecords({ Quote: [buildQuote({ id: 'quote-2', status: 'sent', lines })], QuoteLine: lines });

  await assertFails(deleteQuote(owner, { lineIds: ['line-1', 'line-2'] }));
  await assertSucceeds(deleteQuote(owner, { lineIds: ['line-1'] }));
});

test('allows only the owner to delete a line of a deleted draft', async () => {
  await deleteQuote(owner, { lineIds: [] });

  const allowedCallers = await listAllowedCallers(({ firestore }) =>
    deleteDoc(doc(firestore, 'QuoteLine/line-1')),
  );

  expect(allowedCallers).toEqual(['owner']);
});
