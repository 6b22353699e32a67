import { api, refreshSessionData, refreshSharedData } from '../../store/api.js';
import { createStore, startSubscriptions } from '../../store/createStore.js';
import { retryConnection } from '../../store/retryConnection.js';
import {
  auth,
  buildOrder,
  firestore,
  openPhone,
  seedCompany,
  seedCompanySettings,
  seedSalesFigures,
} from '../helpers/services/index.js';

const TOKEN_URL_PATTERN = /\/token/;
const LEAD_KEY = { leadId: 'lead-1', ownerId: 'user-1' };

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany({ role: 'partner' }));
});

afterEach(() => jest.restoreAllMocks());

const refuseRequest = (exchange) => exchange.refuseRequest();
const sendQuotaError = (exchange) => exchange.sendResponse(400, '{"error":{"message":"QUOTA_EXCEEDED"}}');

async function changeRole(role) {
  await firestore.doc('User/user-1').update({ role });
  await auth.setCustomUserClaims('user-1', { role, active: true });
}

const getState = () => phone.store.getState();

describe('the token refresh', () => {
  test('does not delay the call that starts it', async () => {
    phone.proxy.appOptions.serviceOptions.timeouts.probeMs = Infinity;
    phone.proxy.overrideRequests(TOKEN_URL_PATTERN, () => {});

    expect(await phone.runQuery('getLead', LEAD_KEY).unwrap()).toMatchObject({ id: 'lead-1' });
    expect(phone.proxy.countRequests(TOKEN_URL_PATTERN)).toBe(1);
  });

  test.each([
    ['is unreachable', refuseRequest],
    ['exceeds its quota', sendQuotaError],
  ])('fails no call and backs off when it %s', async (description, handleExchange) => {
    phone.proxy.overrideRequests(TOKEN_URL_PATTERN, handleExchange);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    for (let index = 0; index < 5; index += 1) await phone.runQuery('getLead', LEAD_KEY).unwrap();

    expect(phone.proxy.countRequests(TOKEN_URL_PATTERN)).toBe(1);
    expect(getState().connection.isOffline).toBe(false);
  });

  test('keeps the app offline while an expired token cannot be replaced', async () => {
    phone.proxy.overrideRequests(TOKEN_URL_PATTERN, refuseRequest);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 60 * 60 * 1000);
    await Promise.all([phone.runQuery('getSession'), phone.runQuery('getLead', LEAD_KEY)]);

    await phone.store.dispatch(retryConnection());

    expect(getState().connection.isOffline).toBe(true);
    expect(phone.proxy.countRequests(TOKEN_URL_PATTERN)).toBe(2);
  });
});

describe('after a change of role', () => {
  beforeEach(async () => {
    await phone.runQuery('getSession');
    await changeRole('executive');
  });

  test('the denied call is repeated with the new token', async () => {
    expect(await phone.runQuery('getLead', LEAD_KEY).unwrap()).toMatchObject({ id: 'lead-1' });
  });

  test('that denial reloads the session', async () => {
    await phone.runQuery('getLead', LEAD_KEY);

    expect(await phone.getCachedData('getSession')).toMatchObject({ user: { role: 'executive' } });
  });

  test('a token that cannot be refreshed does not sign the user out', async () => {
    phone.proxy.overrideRequests(TOKEN_URL_PATTERN, sendQuotaError);

    const { error } = await phone.runQuery('getLead', LEAD_KEY);

    expect(error.code).toBe('offline');
    expect(getState().auth.userId).toBe('user-1');
  });
});

test('a 401 from Cloud Run does not sign the user out', async () => {
  phone.proxy.overrideRequests(/salesFigures/, (exchange) =>
    exchange.sendResponse(401, '<html>Unauthorized</html>'),
  );

  const { error } = await phone.runQuery('getSalesFigures', '2026-27');

  expect(error.code).toBe('unauthenticated');
  expect(getState().auth.userId).toBe('user-1');
});

test('a function’s 401 signs out a user whose User document is disabled', async () => {
  await firestore.doc('User/user-1').update({ active: false });

  await phone.runQuery('getSalesFigures', '2026-27');

  expect(getState().auth).toMatchObject({ userId: null, wasRevoked: true });
});

test('Retry clears the offline state although NetInfo reports no network', async () => {
  phone.setAirplaneMode(true);
  phone.proxy.setReachable(true);

  await phone.store.dispatch(retryConnection());

  expect(getState().connection.isOffline).toBe(false);
});

test.each([
  [1, 'Prices exclude GST.'],
  [2, 'GST is extra.'],
])('a refresh that finds settings of version %i has taxNote %j', async (version, taxNote) => {
  await phone.runQuery('getSession');
  await seedCompanySettings({ version, taxNote: 'GST is extra.' });

  phone.store.dispatch(refreshSharedData());

  expect(await phone.getCachedData('getSession')).toMatchObject({ company: { taxNote } });
});

test('returning to the app reloads the dashboard', async () => {
  const emptyFigures = await phone.runQuery('getSalesFigures', '2026-27').unwrap();
  await seedSalesFigures([buildOrder({ confirmedAt: new Date('2026-06-15') })]);

  phone.store.dispatch(refreshSessionData());

  expect(JSON.stringify(emptyFigures)).not.toContain('16000.00');
  expect(JSON.stringify(await phone.getCachedData('getSalesFigures', '2026-27'))).toContain('16000.00');
});

test('a later launch loads the price lists without waiting for the session', async () => {
  await phone.runQuery('getSession');
  const store = createStore(phone.services);
  store.dispatch(startSubscriptions());

  await (await phone.proxy.interceptRequest(/batchGet/)).deliverResponse();

  const [result] = await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  expect(result).toMatchObject({ endpointName: 'listPriceLists', data: [{ name: 'Retail' }] });
});
