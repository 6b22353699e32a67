import { ServiceError, USER_MESSAGES } from '../../../services/ServiceError.js';
import {
  createDeferred,
  fillFields,
  pressButton,
  pressMenuAction,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';
import { buildQuoteRecord, renderQuote } from '../../helpers/components/quoteScreen.js';

const FIRST_FILE = { url: 'quotes/quote-1', fileName: 'version-1.pdf' };
const SENT_QUOTE = buildQuoteRecord({
  status: 'sent',
  number: 'Q-2627-0001',
  sentAt: Date.now(),
  version: 2,
});

const buildFailingStub = (code) =>
  jest.fn().mockRejectedValue(new ServiceError(code, `Stub failed with ${code}`));

async function waitForCall(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled());
  return mockFunction.mock.lastCall;
}

async function markSent() {
  await pressMenuAction('Mark sent');
  await screen.findByText('Mark as sent?');
  await pressButton('Mark sent');
}

describe('during an export', () => {
  let services;
  let pendingExport;

  beforeEach(async () => {
    ({ services } = await renderQuote());
    pendingExport = createDeferred();
    services.quotes.exportPdf.mockReturnValueOnce(pendingExport.promise);
    await pressButton('Generate PDF');
    await waitForCall(services.quotes.exportPdf);
  });

  test('an edit is in both the shared file and the sent version', async () => {
    await fillFields({ 'Overall discount': '10' });
    await screen.findByLabelText('Total ₹14,400.00');

    pendingExport.resolve(FIRST_FILE);
    await pressButton('Mark sent');

    await screen.findByText('Sent. Add a follow-up?');
    expect(services.device.files.shareFile.mock.calls).toEqual([[{ fileName: 'version-2.pdf' }]]);
    expect(services.quotes.sendQuote.mock.calls).toMatchObject([[{ version: 2, discountPct: '10' }]]);
  });

  test('Back suppresses the share sheet and the prompt', async () => {
    const downloadFile = jest.spyOn(services.mediaStore, 'get');
    await pressButton('Back');
    await waitForTextRemoval('Subtotal');

    pendingExport.resolve(FIRST_FILE);

    await waitForCall(downloadFile);
    expect(services.device.files.shareFile).not.toHaveBeenCalled();
    expect(screen.queryByText('Mark as sent?')).not.toBeOnTheScreen();
  });
});

test.each([
  ['Mark sent', markSent],
  ['Client accepted', () => pressMenuAction('Client accepted')],
])('the editor is read-only during %s', async (label, startSend) => {
  const sendQuote = jest.fn(() => createDeferred().promise);
  await renderQuote({}, { quotes: { sendQuote } });

  await startSend();

  await waitForCall(sendQuote);
  await waitFor(() => expect(screen.getByLabelText('Site')).toBeDisabled());
});

test('the input of a draft that another device sent can continue as a revision', async () => {
  const { onNavigate } = await renderQuote(
    {},
    { quotes: { saveDraft: buildFailingStub('conflict'), findQuote: async () => SENT_QUOTE } },
  );
  await fillFields({ Site: 'Hill House' });
  await screen.findByText('Draft · unsaved changes');
  await pressButton('Save');

  await pressButton('Keep as revision');

  expect(await waitForCall(onNavigate)).toMatchObject([
    'NewQuote',
    { initialFields: { rootQuoteId: 'quote-1', siteName: 'Hill House' } },
  ]);
});

test('the sent quote replaces the editor when an unconfirmed send has committed', async () => {
  const quotes = { sendQuote: buildFailingStub('unconfirmed'), getQuoteSummary: async () => SENT_QUOTE };
  const { onNavigate } = await renderQuote({}, { quotes });

  await markSent();

  expect(await waitForCall(onNavigate)).toEqual(['Quote', { quoteId: 'quote-1' }]);
});

test('Save after an unconfirmed send writes a new version, although nothing was edited', async () => {
  const { services } = await renderQuote({}, { quotes: { sendQuote: buildFailingStub('unconfirmed') } });
  await markSent();
  await screen.findByText(/We couldn’t confirm the result/);

  await pressButton('Save');

  await screen.findByText('Quote saved');
  expect(services.quotes.saveDraft).toHaveBeenCalledTimes(1);
});

test('Keep my changes combines the input with another device’s version', async () => {
  const storedQuote = buildQuoteRecord({ discountPct: '10', version: 2 });
  const { services } = await renderQuote({}, { quotes: { findQuote: async () => storedQuote } });
  services.quotes.saveDraft.mockImplementationOnce(buildFailingStub('conflict'));
  await fillFields({ Site: 'Hill House' });
  await screen.findByText('Draft · unsaved changes');
  await pressButton('Save');
  await screen.findByText('Overall discount: 10%');

  await pressButton('Keep my changes');
  await screen.findByLabelText('Total ₹14,400.00');
  await pressButton('Save');

  await screen.findByText('Quote saved');
  expect(services.quotes.saveDraft.mock.lastCall).toMatchObject([
    { draft: { siteName: 'Hill House', discountPct: '10' }, savedQuote: { version: 2 } },
  ]);
});

test('a conflict offers no reload while a line sheet is open', async () => {
  const pendingRead = createDeferred();
  const quotes = { saveDraft: buildFailingStub('conflict'), findQuote: () => pendingRead.promise };
  await renderQuote({}, { quotes });
  await fillFields({ Site: 'Hill House' });
  await screen.findByText('Draft · unsaved changes');
  await pressButton('Save');
  await pressButton('20 m² + 10%');
  await screen.findByText('Net rate', { includeHiddenElements: true });

  pendingRead.resolve(buildQuoteRecord({ version: 2 }));

  await screen.findByText(USER_MESSAGES.conflict, { includeHiddenElements: true });
  expect(screen.queryByText('Reload')).not.toBeOnTheScreen();
});

test('the input of a draft that another device deleted can continue as a new draft', async () => {
  const { onNavigate } = await renderQuote(
    {},
    { quotes: { saveDraft: buildFailingStub('not-found'), findQuote: async () => null } },
  );
  await fillFields({ Site: 'Hill House' });
  await screen.findByText('Draft · unsaved changes');
  await pressButton('Save');

  await pressButton('Keep as new draft');

  expect(await waitForCall(onNavigate)).toMatchObject([
    'NewQuote',
    { initialFields: { siteName: 'Hill House', lines: [{ areaM2: '20' }] } },
  ]);
});
