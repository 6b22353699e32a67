import { act } from '@testing-library/react-native';

export const OFFLINE_TITLE = 'Offline — reconnect to continue';

const nodeFetch = globalThis.fetch;
const listeners = new Set();
const bodyPromises = [];
let isConnected = true;
let failingUrlPattern = null;

globalThis.fetch = jest.fn(async (...args) => {
  if (!isConnected || failingUrlPattern?.test(args[0])) throw new TypeError('Network request failed');
  const response = await nodeFetch(...args);
  // Node's json() creates arrays outside the test's realm, which fail Firestore's `instanceof Array`.
  response.json = async () => {
    bodyPromises.push(response.text());
    return JSON.parse(await bodyPromises.at(-1));
  };
  return response;
});

/** Also waits for what the responses cause, because code that loads a module after the last test fails the run. */
export async function waitForPendingRequests() {
  let requestCount;
  do {
    requestCount = fetch.mock.calls.length;
    await Promise.allSettled([...fetch.mock.results.map(({ value }) => value), ...bodyPromises.splice(0)]);
    await new Promise((resolve) => setTimeout(resolve));
  } while (fetch.mock.calls.length > requestCount || bodyPromises.length > 0);
}

/** Returns the media path of each upload that the app has started. */
export function listUploadPaths() {
  const uploadCalls = fetch.mock.calls.filter(([, options]) => options?.method === 'PUT');
  return uploadCalls.map(([url]) => url.split('/serveMedia/')[1]);
}

/** Returns the limit of each Firestore query that the app has sent for collectionName. */
export function listQueryLimits(collectionName) {
  return fetch.mock.calls
    .filter(([url]) => url.includes(':runQuery'))
    .map(([, { body }]) => JSON.parse(body).structuredQuery)
    .filter(({ from }) => from[0].collectionId === collectionName)
    .map(({ limit }) => limit);
}

export const netInfoMock = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

/** Makes every request fail or succeed without a NetInfo event, like Wi-Fi that has no route to the backend. */
export function setBackendReachable(isReachable) {
  isConnected = isReachable;
}

export function setAirplaneMode(isEnabled) {
  setBackendReachable(!isEnabled);
  act(() => listeners.forEach((listener) => listener({ isConnected })));
}

/** Makes the requests whose URL matches urlPattern fail. null restores them. */
export function failRequests(urlPattern) {
  failingUrlPattern = urlPattern;
}
