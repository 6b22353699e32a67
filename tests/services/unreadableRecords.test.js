import {
  buildDeck,
  buildQuote,
  buildTask,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

test('a page holds a placeholder for a deck with a null item, beside the other decks', async () => {
  await seedDocuments('Deck', [
    buildDeck({ id: 'deck-1', items: [null], updatedAt: new Date('2026-06-02') }),
    buildDeck({ id: 'deck-2', updatedAt: new Date('2026-06-01') }),
  ]);

  const { items } = await phone.services.decks.listDecks({ ownerId: 'user-1' });

  expect(items).toMatchObject([{ id: 'deck-1', isUnreadable: true }, { title: 'Lakeview villa selection' }]);
});

test('opening a quote whose total is not a number fails with a message', async () => {
  await seedDocuments('Quote', [buildQuote({ total: 'free' })]);

  const { error } = await phone.runQuery('getQuote', { quoteId: 'quote-1', ownerId: 'user-1' });

  expect(error.userMessage).toBe('This record is damaged and can’t be opened. Tell your administrator.');
});

test('a lead opens although one of its tasks is unreadable', async () => {
  await seedDocuments('Task', [buildTask({ dueAt: 'tomorrow' })]);

  const lead = await phone.runQuery('getLead', { leadId: 'lead-1', ownerId: 'user-1' }).unwrap();

  expect(lead).toMatchObject({ name: 'Banyan Design Studio', nextTask: null });
});
