import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { FORMAT_VERSION } from '../domain/common/dataFormat.js';
import { createDocumentWrites } from './documentWrites.js';
import { getFormatVersion } from './records.js';
import { convertToServiceError, isDenial, isRequestError } from './requestErrors.js';
import { assertNotAborted, ServiceError } from './ServiceError.js';
import { createTokenRefresher } from './tokenRefresher.js';
import { createVersionedWrites } from './versionedWrites.js';

export const DEFAULT_TIMEOUTS = {
  requestMs: 15_000,
  longRequestMs: 180_000,
  searchMs: 14_000,
  renderMs: 30_000,
  inactivityMs: 60_000,
  probeMs: 5000,
};

export function createBackend({ auth, firestore, functions, timeouts = DEFAULT_TIMEOUTS }) {
  const tokenRefreshersByUser = new WeakMap();
  const activeControllers = new Set();

  auth.onAuthStateChanged((authUser) => {
    if (!authUser) activeControllers.forEach((controller) => controller.abort());
  });

  function getTokenRefresher() {
    const authUser = auth.currentUser;
    if (!authUser) throw new ServiceError('account-disabled', 'auth.currentUser is null');
    if (!tokenRefreshersByUser.has(authUser)) {
      tokenRefreshersByUser.set(authUser, createTokenRefresher({ auth, authUser, timeouts }));
    }
    return tokenRefreshersByUser.get(authUser);
  }

  /** Reads a document that every active user may read. With no user, a denial shows only that the backend answers. */
  async function probeAccess() {
    try {
      const formatVersion = await pTimeout(getFormatVersion(firestore), { milliseconds: timeouts.probeMs });
      return formatVersion > FORMAT_VERSION ? 'outdated' : 'allowed';
    } catch (error) {
      if (error.code !== 'permission-denied') return 'unreachable';
      return auth.currentUser ? 'denied' : 'allowed';
    }
  }

  /** Rules also deny a token with a former role, so only the denial of a new token shows a disabled account. */
  async function checkAccess() {
    const access = await probeAccess();
    if (access !== 'denied') return access;
    if (await getTokenRefresher().refreshIdToken()) return probeAccess();
    return auth.currentUser ? 'unreachable' : 'denied';
  }

  /** Rules and functions read the User themselves, so only a denied operation waits for the token refresh. */
  async function runAuthenticated(operation, signal) {
    const tokenRefresher = getTokenRefresher();
    const idToken = await tokenRefresher.getIdToken();
    assertNotAborted(signal);
    const tokenRefresh = tokenRefresher.refreshIdToken();
    try {
      return await operation({ idToken, signal });
    } catch (error) {
      if (!isDenial(error) || !(await tokenRefresh)) throw error;
      const newIdToken = await tokenRefresher.getIdToken();
      assertNotAborted(signal);
      return operation({ idToken: newIdToken, signal });
    }
  }

  /**
   * Runs operation({ idToken, signal }) beside an ID token refresh, and once more if it is denied. An SDK,
   * transport or timeout error becomes a ServiceError; any other is rethrown unchanged.
   * signal aborts on a timeout and on sign-out. Firestore Lite and callables accept no signal, so an
   * operation that reads and then writes must call assertNotAborted(signal) before its write.
   */
  async function callBackend(operation, { isLongRunning = false, isSignedOut = false, timeoutMs } = {}) {
    const milliseconds = timeoutMs ?? (isLongRunning ? timeouts.longRequestMs : timeouts.requestMs);
    const controller = new AbortController();
    const { signal } = controller;
    if (!isSignedOut) activeControllers.add(controller);
    try {
      const resultPromise = isSignedOut ? operation({ signal }) : runAuthenticated(operation, signal);
      return await pTimeout(resultPromise, { milliseconds, signal });
    } catch (error) {
      assertNotAborted(signal);
      controller.abort();
      throw isRequestError(error) ? await convertToServiceError(error, checkAccess) : error;
    } finally {
      activeControllers.delete(controller);
    }
  }

  function callFunction(functionName, data, options) {
    const callable = httpsCallable(functions, functionName, { timeout: timeouts.longRequestMs });
    return callBackend(async () => (await callable(data)).data, options);
  }

  const isBackendReachable = async () => (await checkAccess()) !== 'unreachable';

  const client = { auth, firestore, timeouts, callBackend, callFunction, isBackendReachable };
  const { saveRecord, deleteRecord } = createVersionedWrites(client);
  return { ...client, saveRecord, ...createDocumentWrites({ ...client, saveRecord, deleteRecord }) };
}
