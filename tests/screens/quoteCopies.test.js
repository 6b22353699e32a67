import {
  buildLead,
  buildPriceList,
  buildQuoteLine,
  fillFields,
  listDocuments,
  openQuote,
  pressButton,
  pressMenuAction,
  findDocument,
  saveQuote,
  screen,
  seedDocuments,
} from '../helpers/phone/index.js';

describe('editing a sent quote and saving twice', () => {
  let originalQuote;

  beforeEach(async () => {
    const lines = ['line-1', 'line-2', 'line-3'].map((id) => buildQuoteLine({ id }));
    await openQuote('Sent', { quote: { status: 'sent', lines } });
    originalQuote = await findDocument('Quote/quote-1');
    await pressMenuAction('Edit');
    await saveQuote();
    await fillFields({ Site: 'Second floor' });
    await screen.findByText('Draft · unsaved changes');
    await pressButton('Save');
    await screen.findByText('Draft');
  });

  test('creates one draft', async () => {
    const drafts = (await listDocuments('Quote')).filter(({ status }) => status === 'draft');

    expect(drafts).toMatchObject([{ rootQuoteId: 'quote-1', version: 2 }]);
    expect(await listDocuments('QuoteLine')).toHaveLength(6);
  });

  test('leaves the original unchanged', async () => {
    expect(await findDocument('Quote/quote-1')).toEqual(originalQuote);
  });
});

test('a revision shows the price that changed', async () => {
  const priceLists = [buildPriceList({ prices: { 'product-1': '1100.00' } })];
  await openQuote('Rejected', { quote: { status: 'rejected' }, priceLists });

  await pressButton('Revise');

  expect(await screen.findByText('Was ₹1,000 / box')).toBeOnTheScreen();
});

test('duplicates a quote for another client, unlinked', async () => {
  await seedDocuments('Lead', [buildLead({ id: 'lead-2', name: 'Northgate Builders' })]);
  await openQuote('Sent', { quote: { status: 'sent' } });

  await pressMenuAction('Duplicate for another client');
  await pressButton('Northgate Builders');
  await saveQuote();

  expect(await listDocuments('Quote')).toContainEqual(
    expect.objectContaining({ leadId: 'lead-2', rootQuoteId: null, total: '16000.00' }),
  );
});
