import { shareAsync } from 'expo-sharing';
import {
  auth,
  buildPriceList,
  chooseOption,
  listCachedFileNames,
  openDraft,
  pressButton,
  pressTab,
  saveQuote,
  screen,
  seedUser,
  signOut,
  startFaultProxy,
  submitCredentials,
} from '../../helpers/phone/index.js';

let proxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

afterEach(() => proxy.closeServers());

const PRICE_LISTS = [buildPriceList(), buildPriceList({ id: 'price-list-2', name: 'Trade' })];

const TOAST_DURATION_MS = 3000;

/** Runs operation. It must start a timer of timeoutMs, and no such timer ever fires. */
async function suspendTimersDuring(operation, timeoutMs) {
  const setSystemTimeout = globalThis.setTimeout;
  const ignoreTimer = jest.fn();
  globalThis.setTimeout = (callback, delayMs, ...args) =>
    delayMs === timeoutMs ? ignoreTimer() : setSystemTimeout(callback, delayMs, ...args);
  await operation().finally(() => (globalThis.setTimeout = setSystemTimeout));
  expect(ignoreTimer).toHaveBeenCalled();
}

async function switchUser() {
  await seedUser({ id: 'user-2', priceListIds: ['price-list-1', 'price-list-2'] });
  await signOut();
  await submitCredentials({ email: 'user-2@example.com' });
  await screen.findByText('Statuario Gold');
}

async function findEmptyQuoteList() {
  await pressTab('Quotes');
  return screen.findByText('No quotations yet');
}

beforeEach(() => openDraft({ priceLists: PRICE_LISTS, ...proxy.appOptions }));

test('the next user does not see the previous user’s quotes', async () => {
  await pressButton('Back');

  await switchUser();

  expect(await findEmptyQuoteList()).toBeOnTheScreen();
});

test('the next user does not see the previous user’s toast', async () => {
  await suspendTimersDuring(async () => {
    await saveQuote();
    await pressButton('Back');
  }, TOAST_DURATION_MS);
  expect(screen.getByText('Quote saved')).toBeOnTheScreen();

  await switchUser();

  expect(screen.queryByText('Quote saved')).not.toBeOnTheScreen();
});

test('the next user does not inherit the previous user’s price list choice', async () => {
  await pressButton('Back');
  await pressTab('Catalogue');
  await pressButton('Statuario Gold');
  await chooseOption('Price list', 'Trade');
  await screen.findByRole('button', { name: 'Price list: Trade' });
  await pressButton('Back');

  await switchUser();

  await pressButton('Statuario Gold');
  expect(await screen.findByRole('button', { name: 'Price list: Retail' })).toBeOnTheScreen();
});

test('a download in flight at sign-out is neither shared nor cached', async () => {
  const exchange = await proxy.interceptRequest(/serveMedia/, () => pressButton('Generate PDF'));
  await pressButton('Back');
  await switchUser();
  expect(exchange.isClosed()).toBe(true);

  await exchange.deliverResponse();

  await findEmptyQuoteList();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(listCachedFileNames()).toEqual([]);
});

test.each([
  ['token refresh', /\/token/],
  ['function call', /exportQuotePdf/],
])(
  'the late denial of the previous user’s %s does not sign the next user out',
  async (description, urlPattern) => {
    const exchange = await proxy.interceptRequest(urlPattern, () => pressButton('Generate PDF'));
    await pressButton('Back');
    await switchUser();
    await auth.updateUser('user-1', { disabled: true });

    await exchange.deliverResponse();

    expect(await findEmptyQuoteList()).toBeOnTheScreen();
  },
);
