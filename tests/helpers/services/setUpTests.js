import { setLogLevel } from 'firebase/firestore/lite';
import { resetBackend } from '../backend.js';
import { closePhones } from './phones.js';

const { fetch: nodeFetch, setTimeout: setNodeTimeout } = globalThis;
const timers = [];

globalThis.fetch = async (...args) => {
  const response = await nodeFetch(...args);
  // Node's json() creates arrays outside the test's realm, which fail Firestore's `instanceof Array`.
  response.json = async () => JSON.parse(await response.text());
  return response;
};

globalThis.setTimeout = (...args) => {
  const timer = setNodeTimeout(...args);
  timers.push(timer);
  return timer;
};

// The SDK logs each denied or failed request, which the app handles.
setLogLevel('silent');

beforeEach(() => resetBackend());

afterEach(closePhones);

// RTK Query's cache expiry timers, and Auth's timeout for a failed request, would delay Jest's exit.
afterAll(() => timers.forEach((timer) => timer.unref()));
