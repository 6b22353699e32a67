import {
  buildLead,
  buildPriceList,
  buildProduct,
  buildQuoteLine,
  fillFields,
  launchApp,
  openDraft,
  openNewQuote,
  openQuote,
  pressButton,
  pressElement,
  pressTab,
  readDocument,
  registerAccount,
  renderApp,
  screen,
  seedDocuments,
  seedDraft,
  seedPriceLists,
  seedProducts,
  submitCredentials,
  submitLine,
} from '../helpers/phone/index.js';

async function openLineSheetFromCatalogue() {
  await pressButton('Add Statuario Gold to quote');
  await pressButton('Banyan Design Studio');
}

test('Generate PDF on an untouched draft that another device changed offers a reload', async () => {
  await openDraft();
  await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });

  await pressButton('Generate PDF');
  await pressButton('Reload');

  expect(await screen.findByDisplayValue('River House')).toBeOnTheScreen();
});

test('a line added from the catalogue survives a changed draft and a changed price', async () => {
  await Promise.all([seedDraft(), renderApp()]);
  await openLineSheetFromCatalogue();
  await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });
  await seedPriceLists([buildPriceList({ prices: { 'product-1': '1100.00' } })]);

  await submitLine({ Area: '20' });
  await screen.findByText('Your prices or limits have changed. Check them and try again.');
  await pressButton('Add to quote · ₹17,600.00');

  await screen.findByText('Added to Q-2627-0042');
  expect(await readDocument('Quote/quote-1')).toMatchObject({ siteName: 'River House', total: '33600.00' });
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

test('the editor’s error clears when its cause is fixed', async () => {
  await Promise.all([seedDocuments('Lead', [buildLead()]), openNewQuote()]);
  await pressButton('Save');
  await screen.findByRole('alert', { name: 'Choose a client' });

  await pressButton('Choose a client');
  await pressButton('Banyan Design Studio');

  await screen.findByRole('button', { name: 'Client: Banyan Design Studio' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a room measured in feet, with a side in inches alone, keeps its size in m²', async () => {
  await Promise.all([seedDraft(), renderApp()]);
  await openLineSheetFromCatalogue();
  await pressTab('Measure room');
  await pressElement('radio', 'Feet and inches');
  await fillFields({ 'Floor 1 length': '10', 'Floor 1 width inches': '120' });

  await pressTab('m²');

  expect(await screen.findByDisplayValue('9.29')).toBeOnTheScreen();
});

test('a quote names a product added since the catalogue loaded', async () => {
  await renderApp();
  await screen.findByText('Statuario Gold');
  await seedProducts([buildProduct({ id: 'product-2', code: 'NM-1', name: 'Nero Marquina' })]);
  await seedDraft({ lines: [buildQuoteLine({ productId: 'product-2' })] });

  await pressTab('Quotes');
  await pressButton('Q-2627-0042');

  expect(await screen.findByText('Nero Marquina')).toBeOnTheScreen();
});

test('the lead form keeps a status that changed while it was open', async () => {
  await Promise.all([seedDocuments('Lead', [buildLead()]), renderApp()]);
  await pressTab('CRM');
  await pressButton('Banyan Design Studio');
  await pressButton('Edit lead');
  await fillFields({ Company: 'Banyan Group' });
  await seedDocuments('Lead', [buildLead({ status: 'won' })]);

  await pressButton('Save lead');

  await screen.findByText('Lead saved');
  expect(await readDocument('Lead/lead-1')).toMatchObject({ company: 'Banyan Group', status: 'won' });
});

test('the price list sheet says when the user has no list', async () => {
  await openDraft({ priceListIds: [] });

  await pressButton(/^Price list: /);

  expect(
    await screen.findByText('You have no current price list. Ask your admin to assign one.'),
  ).toBeOnTheScreen();
});

test('an account with no User document returns to Sign-in with a reason', async () => {
  await registerAccount('stranger@example.com');
  launchApp();

  await submitCredentials({ email: 'stranger@example.com' });

  expect(await screen.findByText(/Ask your admin if you can’t sign in/)).toBeOnTheScreen();
});
