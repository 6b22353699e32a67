import {
  buildTask,
  fillFields,
  openLead,
  pressButton,
  pressTab,
  findDocument,
  screen,
  seedDeck,
  seedDraft,
} from '../helpers/phone/index.js';

async function renameLead() {
  await pressButton('Edit lead');
  await fillFields({ Name: 'Meera Shah' });
  await pressButton('Save lead');
  await screen.findByRole('heading', { name: 'Meera Shah' });
}

test('a loaded list of drafts shows the new name', async () => {
  await seedDraft();
  await openLead();
  await pressTab('Quotes');
  await screen.findByText('Q-2627-0042');

  await renameLead();

  expect(await screen.findByRole('button', { name: 'Meera Shah' })).toHaveTextContent(/Q-2627-0042/);
});

test('a draft is indexed for search under the new name', async () => {
  await seedDraft();
  await openLead();

  await renameLead();

  expect((await findDocument('Quote/quote-1')).searchTokens).toContain('meera');
});

test('a deck takes the new name', async () => {
  await seedDeck();
  await openLead();

  await renameLead();

  expect(await findDocument('Deck/deck-1')).toMatchObject({ clientName: 'Meera Shah' });
});

test('a completed task takes the new name, because it can be reopened', async () => {
  await openLead({ tasks: [buildTask({ done: true, doneAt: new Date(0) })] });

  await renameLead();

  expect(await findDocument('Task/task-1')).toMatchObject({ leadName: 'Meera Shah' });
});

test('a sent quote keeps the name that the client received', async () => {
  await seedDraft({ status: 'sent' });
  await openLead();

  await renameLead();

  expect(await findDocument('Quote/quote-1')).toMatchObject({ clientName: 'Banyan Design Studio' });
});
