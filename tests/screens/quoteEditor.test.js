import { extractPdfText } from '../helpers/pdfText.js';
import {
  addLine,
  cancelDirectoryPicker,
  fillFields,
  listDocuments,
  openDraft,
  openNewQuote,
  pickDate,
  pickedDirectory,
  pressButton,
  pressTab,
  readDocument,
  renderApp,
  saveQuote,
  screen,
  seedDraft,
  waitFor,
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

test('saves the validity date chosen in the platform’s picker', async () => {
  await openDraft();

  await pickDate('Valid until: 15 Jun 2099', new Date(2099, 6, 1));

  await screen.findByRole('button', { name: 'Valid until: 1 Jul 2099' });
  await saveQuote();
  expect(await readDocument('Quote/quote-1')).toMatchObject({ validUntil: '2099-07-01' });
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

describe('Save PDF to files', () => {
  const FILE_NAME = 'Q-2627-0042 Banyan Design Studio.pdf';

  async function pressSavePdf() {
    await pressButton('More actions');
    await pressButton('Save PDF to files');
  }

  beforeEach(() => openDraft());

  test('writes the PDF to the picked directory', async () => {
    await pressSavePdf();

    await screen.findByText('Saved to your files');
    const [file] = pickedDirectory.list();
    expect(file.name).toBe(FILE_NAME);
    expect(extractPdfText(await file.bytes())).toContain('₹16,000.00');
  });

  test('writes and reports nothing when the picker is cancelled', async () => {
    const pickDirectory = cancelDirectoryPicker();

    await pressSavePdf();

    await waitFor(() => expect(pickDirectory).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Generate PDF', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(pickedDirectory.list()).toEqual([]);
  });

  test('numbers the copy and keeps an existing file of the same name', async () => {
    const existingFile = pickedDirectory.createFile(FILE_NAME);
    existingFile.write('existing content');

    await pressSavePdf();

    await screen.findByText('Saved to your files');
    expect(pickedDirectory.list().map(({ name }) => name)).toEqual([
      'Q-2627-0042 Banyan Design Studio (2).pdf',
      FILE_NAME,
    ]);
    expect(String(await existingFile.bytes())).toBe('existing content');
  });
});
