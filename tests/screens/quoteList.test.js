import {
  buildQuote,
  fillFields,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
  seedDraft,
  seedUser,
  setPhoneTime,
} from '../helpers/phone/index.js';

async function openList(quotes, appOptions) {
  await Promise.all([seedDocuments('Quote', quotes), renderApp(appOptions)]);
  await pressTab('Quotes');
}

test('counts each quote past its date in exactly one tab', async () => {
  setPhoneTime('2024-06-16T00:01+05:30');
  const statuses = ['draft', 'sent', 'approved', 'ordered', 'rejected'];

  await openList(statuses.map((status) => buildQuote({ id: status, status, validUntil: '2024-06-15' })));

  await screen.findByText('None awaiting a reply');
  expect(screen.root).toHaveTextContent(/Draft 1SentApprovedOrdered 1Rejected 1Expired 2/);
});

test('warns on the last valid day', async () => {
  setPhoneTime('2024-06-15T23:00+05:30');
  await openList([buildQuote({ status: 'sent', validUntil: '2024-06-15' })]);

  await pressTab(/^Sent/);

  expect(await screen.findByText('Expires today')).toBeOnTheScreen();
});

test('finds a quote of any status by its number', async () => {
  await openList([buildQuote({ status: 'rejected', number: 'Q-2627-0142' })]);

  await fillFields({ 'Search quotes': 'q-2627-0142' });

  expect(await screen.findByText('Banyan Design Studio')).toBeOnTheScreen();
});

test('opens another user’s draft read-only for a super admin', async () => {
  await Promise.all([seedUser(), seedDraft()]);
  await openList([], { id: 'admin', name: 'Meera Rathore', role: 'super_admin' });

  await pressButton('Q-2627-0042');

  expect(await screen.findByText('Asha Mehta · read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
