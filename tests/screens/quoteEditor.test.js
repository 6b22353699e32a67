import {
  addLine,
  fillFields,
  listDocuments,
  openDraft,
  openNewQuote,
  pressButton,
  pressTab,
  readDocument,
  renderApp,
  saveQuote,
  screen,
  seedDraft,
} from '../helpers/phone/index.js';

test('a quote for a new client gets a number on save and replaces the empty state', async () => {
  await renderApp();
  await pressTab('Quotes');
  await screen.findByText('No quotations yet');
  await pressButton('New quote');
  await pressButton('Choose a client');
  await pressButton('New client');
  await fillFields({ Name: 'Meera Iyer', Phone: '090000 00001' });
  await pressButton('Add client');
  await addLine('Statuario Gold', { Area: '20' });

  await saveQuote();

  expect(await screen.findByRole('heading', { name: /^Q-\d{4}-0001$/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Q-\d{4}-0001$/ })).toHaveTextContent(
    /Meera Iyer.*₹16,000\.00/,
  );
  expect(await listDocuments('Lead')).toMatchObject([{ name: 'Meera Iyer', phone: '+919000000001' }]);
});

test('Save without a client says so and writes nothing', async () => {
  await openNewQuote();

  await pressButton('Save');

  await screen.findByRole('alert', { name: 'Choose a client' });
  expect(await listDocuments('Quote')).toEqual([]);
});

describe('with unsaved input', () => {
  beforeEach(async () => {
    await openDraft();
    await fillFields({ Site: 'Hill House' });
  });

  test.each([
    ['Not now', 'Hill House'],
    ['Reload', 'River House'],
  ])(
    'a version conflict writes nothing, and "%s" shows the site %s',
    async (buttonName, expectedSiteName) => {
      await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });
      await pressButton('Save');

      await pressButton(buttonName);

      expect(await screen.findByDisplayValue(expectedSiteName)).toBeOnTheScreen();
      expect(await readDocument('Quote/quote-1')).toMatchObject({ siteName: 'River House', version: 2 });
    },
  );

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
