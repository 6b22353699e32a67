import { buildLead, openPhone, seedCompany, seedDocuments, seedQuote } from '../helpers/services/index.js';

const QUOTE_KEY = { quoteId: 'quote-1', ownerId: 'user-1' };

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
  await seedQuote({ number: 'Q-2627-0001' });
});

async function searchQuoteIds(searchText) {
  const { items } = await phone.services.quotes.listQuotes({ ownerId: 'user-1', searchText });
  return items.map(({ id }) => id);
}

test('finds a draft by a company that its lead gained later, together with the site', async () => {
  const record = await phone.services.quotes.getClient('lead-1');

  await phone
    .runMutation('saveLead', { id: 'lead-1', record, values: { company: 'Northgate Builders' } })
    .unwrap();

  expect(await searchQuoteIds('northg lake')).toEqual(['quote-1']);
});

test('finds a sent quote by the company that its lead had when it was sent', async () => {
  await seedDocuments('Lead', [buildLead({ company: 'Northgate Builders' })]);

  await phone.runMutation('sendQuote', await phone.services.quotes.getQuote(QUOTE_KEY)).unwrap();

  expect(await searchQuoteIds('builders')).toEqual(['quote-1']);
});
