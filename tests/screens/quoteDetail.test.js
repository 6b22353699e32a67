import { openLead, openQuote, pressButton, pressTab, screen, seedDraft } from '../helpers/phone/index.js';

test('a sent quote shows the pieces and the supplied area of each line', async () => {
  await openQuote('Sent', { quote: { status: 'sent' } });

  expect(await screen.findByText('32 pieces · 23.04 m² supplied')).toBeOnTheScreen();
});

test('the client of a sent quote opens its lead', async () => {
  await openQuote('Sent', { quote: { status: 'sent' } });

  await pressButton('Banyan Design Studio');

  expect(await screen.findByRole('button', { name: 'Edit lead' })).toBeOnTheScreen();
});

test('the client returns to the lead that the quote was opened from', async () => {
  await seedDraft({ status: 'sent' });
  await openLead();
  await pressTab('Quotes');
  await pressButton('Q-2627-0042');
  await screen.findByText('Subtotal');

  await pressButton('Banyan Design Studio');
  await screen.findByRole('button', { name: 'Edit lead' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'CRM' })).toBeOnTheScreen();
});
