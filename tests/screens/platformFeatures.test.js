// Behaviour whose code differs between iOS and Android. This file runs on both presets.
import { parseISO } from 'date-fns/parseISO';
import { Linking, Platform } from 'react-native';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { extractPdfText } from '../helpers/pdfText.js';
import {
  cancelDirectoryPicker,
  getCompanyDate,
  openDraft,
  openLead,
  openTasks,
  pickDate,
  pickedDirectory,
  pressButton,
  pressMenuAction,
  findDocument,
  saveQuote,
  screen,
  setNotificationPermission,
  waitFor,
  waitForReminders,
} from '../helpers/phone/index.js';

test('saves the validity date chosen in the platform’s picker', async () => {
  const validUntil = getCompanyDate(45);
  await openDraft();

  await pickDate(/^Valid until/, parseISO(validUntil));

  await screen.findByRole('button', { name: `Valid until: ${formatCalendarDate(validUntil)}` });
  await saveQuote();
  expect(await findDocument('Quote/quote-1')).toMatchObject({ validUntil });
});

test('moves a task’s reminder to the date chosen in the platform’s picker', async () => {
  const dueAt = new Date('2099-06-20T10:30:00Z');
  setNotificationPermission('granted');
  await openTasks();
  await waitForReminders([{ identifier: 'task-1' }]);
  await pressButton(/Jun 2099/);

  await pickDate(/^Due date/, dueAt);
  await screen.findByLabelText(/^Due date: 20 Jun/);
  await pressButton('Save task');

  await waitForReminders([{ identifier: 'task-1', trigger: { date: dueAt.getTime() } }]);
  expect(await screen.findByText(/^20 Jun 2099/)).toBeOnTheScreen();
});

test('opens a lead’s site address in the platform’s maps app', async () => {
  const expectedUrlPattern = Platform.select({
    android: /^geo:.*=4%20Lake%20Road$/,
    ios: /^maps:.*=4%20Lake%20Road$/,
  });
  await openLead({ lead: { siteAddress: '4 Lake Road' } });

  await pressButton('Directions');

  expect(Linking.openURL.mock.calls).toEqual([[expect.stringMatching(expectedUrlPattern)]]);
});

describe('Save PDF to files', () => {
  const FILE_NAME = 'Q-2627-0042 Banyan Design Studio.pdf';

  beforeEach(() => openDraft());

  test('writes the PDF to the picked directory', async () => {
    await pressMenuAction('Save PDF to files');

    await screen.findByText('Saved to your files');
    const [file] = pickedDirectory.list();
    expect(file.name).toBe(FILE_NAME);
    expect(extractPdfText(await file.bytes())).toContain('₹16,000.00');
  });

  test('writes and reports nothing when the picker is cancelled', async () => {
    const pickDirectory = cancelDirectoryPicker();

    await pressMenuAction('Save PDF to files');

    await waitFor(() => expect(pickDirectory).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Generate PDF', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(pickedDirectory.list()).toEqual([]);
  });

  test('numbers the copy and keeps an existing file of the same name', async () => {
    const existingFile = pickedDirectory.createFile(FILE_NAME);
    existingFile.write('existing content');

    await pressMenuAction('Save PDF to files');

    await screen.findByText('Saved to your files');
    expect(pickedDirectory.list().map(({ name }) => name)).toEqual([
      'Q-2627-0042 Banyan Design Studio (2).pdf',
      FILE_NAME,
    ]);
    expect(String(await existingFile.bytes())).toBe('existing content');
  });
});
