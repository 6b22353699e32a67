import {
  fillFields,
  OFFLINE_TITLE,
  openDraft,
  pressButton,
  pressTab,
  findDocument,
  renderApp,
  saveQuote,
  screen,
  setAirplaneMode,
  setBackendReachable,
  waitForTextRemoval,
} from '../../helpers/phone/index.js';

describe('after a save fails offline', () => {
  async function reconnectNetwork() {
    setAirplaneMode(true);
    setAirplaneMode(false);
    await waitForTextRemoval(OFFLINE_TITLE);
  }

  beforeEach(async () => {
    await openDraft();
    await fillFields({ Site: 'Hill House' });
    setBackendReachable(false);
    await pressButton('Save');
    await screen.findByText(OFFLINE_TITLE);
  });

  test('the banner blocks the form', () => {
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('reconnection clears the banner and leaves the input unsaved', async () => {
    await reconnectNetwork();

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Hill House');
    expect(await findDocument('Quote/quote-1')).toMatchObject({ siteName: 'Lake House', version: 1 });
  });

  test('a save after reconnection writes the input once', async () => {
    await reconnectNetwork();

    await saveQuote();

    expect(await findDocument('Quote/quote-1')).toMatchObject({ siteName: 'Hill House', version: 2 });
  });
});

test('Retry loads the list that failed', async () => {
  await renderApp();
  await screen.findByText('₹1,000 / box');
  setBackendReachable(false);
  await pressTab('Quotes');
  await screen.findByText(OFFLINE_TITLE);

  setBackendReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('No quotations yet')).toBeOnTheScreen();
});

describe('while NetInfo wrongly reports no network', () => {
  beforeEach(async () => {
    await renderApp();
    await screen.findByText('₹1,000 / box');
    setAirplaneMode(true);
    await screen.findByText(OFFLINE_TITLE);
    setBackendReachable(true);
  });

  test('the banner clears by itself', async () => {
    await waitForTextRemoval(OFFLINE_TITLE);

    expect(screen.getByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();
  });
});
