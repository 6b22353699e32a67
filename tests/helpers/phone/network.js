import { act } from '@testing-library/react-native';

const nodeFetch = globalThis.fetch;
const listeners = new Set();
let isConnected = true;

globalThis.fetch = async (...args) => {
  if (!isConnected) throw new TypeError('Network request failed');
  const response = await nodeFetch(...args);
  // Node's json() creates arrays outside the test's realm, which fail Firestore's `instanceof Array`.
  response.json = async () => JSON.parse(await response.text());
  return response;
};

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
