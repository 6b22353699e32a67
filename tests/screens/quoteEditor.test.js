import {
  addLine,
  buildLead,
  buildProduct,
  buildQuoteLine,
  fillFields,
  listDocuments,
  openDraft,
  openNewQuote,
  pressButton,
  pressTab,
  renderApp,
  saveQuote,
  screen,
  seedDocuments,
  seedDraft,
  seedProducts,
} from '../helpers/phone/index.js';

describe('the first quote, for a new client', () => {
  beforeEach(async () => {
    await renderApp();
    await pressTab('Quotes');
    await screen.findByText('No quotations yet');
    await pressButton('New quote');
    await pressButton('Choose a client');
    await pressButton('New client');
    await fillFields({ Name: 'Meera Iyer', Phone: '090000 00001' });
    await pressButton('Add client');
    await screen.findByRole('button', { name: 'Client: Meera Iyer' });
  });

  test('stores the client as a lead', async () => {
    expect(await listDocuments('Lead')).toMatchObject([{ name: 'Meera Iyer', phone: '+919000000001' }]);
  });

  test('gets a number on save', async () => {
    await addLine('Statuario Gold', { Area: '20' });

    await saveQuote();

    expect(await screen.findByRole('heading', { name: /^Q-\d{4}-0001$/ })).toBeOnTheScreen();
  });

  test('replaces the list’s empty state', async () => {
    await addLine('Statuario Gold', { Area: '20' });
    await saveQuote();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Q-\d{4}-0001$/ })).toHaveTextContent(
      /Meera Iyer.*₹16,000\.00/,
    );
  });
});

test('Save without a client shows a validation error and writes nothing', async () => {
  await openNewQuote();

  await pressButton('Save');

  await screen.findByRole('alert', { name: 'Choose a client' });
  expect(await listDocuments('Quote')).toEqual([]);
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

test('a quote names a product added since the catalogue loaded', async () => {
  await renderApp();
  await screen.findByText('Statuario Gold');
  await seedProducts([buildProduct({ id: 'product-2', code: 'NM-1', name: 'Nero Marquina' })]);
  await seedDraft({ lines: [buildQuoteLine({ productId: 'product-2' })] });

  await pressTab('Quotes');
  await pressButton('Q-2627-0042');

  expect(await screen.findByText('Nero Marquina')).toBeOnTheScreen();
});

describe('with unsaved input', () => {
  beforeEach(async () => {
    await openDraft();
    await fillFields({ Site: 'Hill House' });
  });

  test('Back, then Keep editing, keeps the input', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Hill House')).toBeOnTheScreen();
  });

  test('Back, then Discard, returns to the unchanged list', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Q-2627-0042' })).toHaveTextContent(/Lake House/);
  });
});
