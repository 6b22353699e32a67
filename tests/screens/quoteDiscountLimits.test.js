import {
  buildQuoteLine,
  openDraft,
  openQuote,
  pressButton,
  findDocument,
  saveQuote,
  screen,
  submitLine,
} from '../helpers/phone/index.js';

test('a partner can save a 35% line discount', async () => {
  await openDraft({ role: 'partner' });
  await pressButton('Statuario Gold');

  await submitLine({ Discount: '35' });

  await screen.findByLabelText('Total ₹10,400.00');
  await saveQuote();
  expect(await findDocument('QuoteLine/line-1')).toMatchObject({ discountPct: '35' });
});

test('a revision with a line discount above the limit names the product', async () => {
  await openQuote('Rejected', {
    quote: { status: 'rejected', lines: [buildQuoteLine({ discountPct: '40' })] },
  });
  await pressButton('Revise');

  await pressButton('Save');

  expect(
    await screen.findByText('Your discount limit is 30%. Lower the discount on Statuario Gold.'),
  ).toBeOnTheScreen();
});

test('a stored overall discount above the limit shows its error and no total', async () => {
  await openDraft({ quote: { discountPct: '40' } });

  await screen.findByText('Your discount limit is 30%');
  expect(screen.getByLabelText('Total —')).toBeOnTheScreen();
});
