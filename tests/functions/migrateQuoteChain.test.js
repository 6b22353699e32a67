import { omitFields } from '../../domain/common/changes.js';
import { INITIAL_LINK_FIELDS } from '../../domain/quotes/quoteChains.js';
import { migrateQuoteChain } from '../../migrations/quoteChains.js';
import { findDocument, firestore, seedDocuments } from '../helpers/backend.js';
import { buildLead, buildOrder, buildQuote, buildQuoteLine } from '../helpers/builders.js';
import { extractPdfText } from '../helpers/pdfText.js';
import { downloadQuotePdf, seedQuotePrerequisites } from '../helpers/quoteExport.js';

let owner;

beforeEach(async () => {
  owner = await seedQuotePrerequisites();
});

/** Stores a format 1 chain with one sent version for each of overridesList, and migrates it. */
async function migrateChain(overridesList) {
  for (const [index, overrides] of overridesList.entries()) {
    const id = `quote-${index + 1}`;
    const lines = [buildQuoteLine({ id: `${id}-line`, quoteId: id })];
    const quote = buildQuote({
      id,
      lines,
      status: 'sent',
      number: `Q-2627-000${index + 1}`,
      sentAt: new Date(Date.UTC(2026, 5, index + 1)),
      rootQuoteId: index === 0 ? null : 'quote-1',
    });
    await seedDocuments('QuoteLine', lines);
    await seedDocuments('Quote', [{ ...omitFields(quote, Object.keys(INITIAL_LINK_FIELDS)), ...overrides }]);
  }
  await migrateQuoteChain({ firestore }, 'quote-1');
}

test('links the sent versions and leaves a draft unlinked', async () => {
  await migrateChain([{}, {}, { status: 'draft', sentAt: null }]);

  expect(await findDocument('Quote/quote-1')).toMatchObject({ supersededBy: { id: 'quote-2' }, version: 1 });
  expect(await findDocument('Quote/quote-2')).toMatchObject({
    supersedes: { id: 'quote-1' },
    supersededBy: null,
  });
  expect(await findDocument('Quote/quote-3')).toMatchObject({
    ...INITIAL_LINK_FIELDS,
    rootQuoteId: 'quote-1',
  });
});

test('records a cancelled order on its quote and the confirmed one on every version', async () => {
  const cancelledAt = new Date('2026-06-01T12:00Z');
  await seedDocuments('Order', [
    buildOrder({ status: 'cancelled', cancelledAt }),
    buildOrder({ id: 'order-2', number: 'SO-2627-0002', quoteId: 'quote-2' }),
  ]);

  await migrateChain([
    { status: 'ordered', orderId: 'order-1', confirmedOrderId: 'order-2' },
    { status: 'ordered', orderId: 'order-2' },
    {},
  ]);

  expect((await findDocument('Quote/quote-1')).orderCancelledAt.toDate()).toEqual(cancelledAt);
  expect(await findDocument('Quote/quote-3')).toMatchObject({
    confirmedOrderId: 'order-2',
    confirmedOrderNumber: 'SO-2627-0002',
  });
});

test('makes a revision for another client the root of its own chain', async () => {
  await seedDocuments('Lead', [buildLead({ id: 'lead-2' })]);

  await migrateChain([{}, { leadId: 'lead-2' }, { leadId: 'lead-2' }]);

  expect(await findDocument('Quote/quote-1')).toMatchObject({ supersededBy: null });
  expect(await findDocument('Quote/quote-2')).toMatchObject({ rootQuoteId: null });
  expect(await findDocument('Quote/quote-3')).toMatchObject({ rootQuoteId: 'quote-2' });
});

test('keeps the first snapshot when it runs again', async () => {
  await migrateChain([{}]);
  await firestore.doc('Product/product-1').update({ name: 'Changed' });

  await migrateQuoteChain({ firestore }, 'quote-1');

  expect(extractPdfText(await downloadQuotePdf(owner))).toContain('Statuario Gold');
});

test('leaves a quote with a missing line unprintable', async () => {
  await migrateChain([{ lineIds: ['quote-1-line', 'a/b'] }]);

  await expect(downloadQuotePdf(owner)).rejects.toThrow('has 1 lines, expected 2');
});
