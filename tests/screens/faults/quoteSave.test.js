import { fireEvent } from '@testing-library/react-native';
import {
  addLine,
  buildLead,
  COMMIT_URL_PATTERN,
  fillFields,
  listDocuments,
  OFFLINE_TITLE,
  openDraft,
  openNewQuote,
  pressButton,
  saveQuote,
  screen,
  seedDocuments,
  startFaultProxy,
  UNCONFIRMED_MESSAGE,
  waitForTextRemoval,
} from '../../helpers/phone/index.js';

let proxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

afterEach(() => proxy.closeServers());

const pressSave = () => pressButton('Save');

async function loseResponseAndReconnect() {
  const exchange = await proxy.interceptRequest(COMMIT_URL_PATTERN, pressSave);
  proxy.setReachable(false);
  await exchange.dropResponse();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  proxy.setReachable(true);
  fireEvent.press(retryButton);
  await waitForTextRemoval(OFFLINE_TITLE);
}

describe('an edited draft', () => {
  beforeEach(async () => {
    await openDraft(proxy.appOptions);
    await fillFields({ Site: 'Hill House' });
  });

  test('a refused save keeps the input, and a retry saves it', async () => {
    const exchange = await proxy.interceptRequest(COMMIT_URL_PATTERN, pressSave);

    exchange.refuseRequest();

    await screen.findByText(UNCONFIRMED_MESSAGE);
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Hill House');
    await saveQuote();
    expect(await listDocuments('Quote')).toMatchObject([{ siteName: 'Hill House', version: 2 }]);
  });

  test('a hung save keeps the input', async () => {
    await proxy.hangRequest(COMMIT_URL_PATTERN, pressSave);

    await screen.findByText(UNCONFIRMED_MESSAGE);
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Hill House');
  });

  test('the late arrival of a hung save does not overwrite a newer save', async () => {
    const exchange = await proxy.hangRequest(COMMIT_URL_PATTERN, pressSave);
    await screen.findByText(UNCONFIRMED_MESSAGE);
    await fillFields({ Site: 'River House' });
    await saveQuote();

    await exchange.deliverResponse();

    expect(await listDocuments('Quote')).toMatchObject([{ siteName: 'River House', version: 2 }]);
  });

  test('a lost response is reported as saved when the quote can be reread', async () => {
    await proxy.dropResponse(COMMIT_URL_PATTERN, pressSave);

    await screen.findByText('Quote saved');
    expect(await listDocuments('Quote')).toMatchObject([{ siteName: 'Hill House', version: 2 }]);
  });

  test.each([
    ['another edit', 'River House'],
    ['the restored original', 'Lake House'],
  ])('after a lost response and an outage, a retry saves %s', async (description, siteName) => {
    await loseResponseAndReconnect();
    await fillFields({ Site: siteName });

    await saveQuote();

    expect(await listDocuments('Quote')).toMatchObject([{ siteName, version: 3 }]);
  });

  test('a double tap sends one write', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Quote saved');
    expect(proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
  });
});

describe('a new quote whose response was lost in an outage', () => {
  beforeEach(async () => {
    await seedDocuments('Lead', [buildLead()]);
    await openNewQuote(proxy.appOptions);
    await pressButton('Choose a client');
    await pressButton('Banyan Design Studio');
    await addLine('Statuario Gold', { Area: '20' });
    await loseResponseAndReconnect();
    await screen.findByText(UNCONFIRMED_MESSAGE);
  });

  test('is not resent on reconnection', () => {
    expect(proxy.countRequests(COMMIT_URL_PATTERN)).toBe(1);
  });

  test('is stored and numbered once after a retry', async () => {
    await saveQuote();
    await screen.findByRole('heading', { name: /^Q-/ });

    expect(await listDocuments('Quote')).toMatchObject([
      { number: expect.stringMatching(/-0001$/), total: '16000.00' },
    ]);
    expect(await listDocuments('QuoteLine')).toHaveLength(1);
  });
});
