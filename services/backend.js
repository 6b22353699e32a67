import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { FORMAT_VERSION } from '../domain/common/dataFormat.js';
import { createDocumentWrites } from './documentWrites.js';
import { getFormatVersion } from './records.js';
import { assertNotAborted, ServiceError, USER_MESSAGES } from './ServiceError.js';
import { createVersionedWrites } from './versionedWrites.js';

export const DEFAULT_TIMEOUTS = { requestMs: 15_000, longRequestMs: 180_000, probeMs: 5000 };

const ERROR_CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'offline',
  'auth/user-not-found': 'account-disabled',
  'auth/invalid-email': 'account-disabled',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'account-disabled',
  'auth/invalid-refresh-token': 'account-disabled',
  'auth/wrong-password': 'wrong-password',
  'auth/invalid-credential': 'wrong-password',
  'auth/too-many-requests': 'too-many-attempts',
  'functions/aborted': 'stale-version',
  'functions/unauthenticated': 'account-disabled',
};

const PERMISSION_DENIED_CODES = ['permission-denied', 'functions/permission-denied'];

const REQUEST_ERROR_NAMES = ['FirebaseError', 'TimeoutError', 'TransportError'];

/** Firestore's invalid-argument means that the app built a malformed request, which no retry corrects. */
function isRequestError(error) {
  return REQUEST_ERROR_NAMES.includes(error.name) && error.code !== 'invalid-argument';
}

export function createBackend({ auth, firestore, functions, timeouts = DEFAULT_TIMEOUTS }) {
  const tokenRefreshesByUser = new Map();
  const activeControllers = new Set();

  auth.onAuthStateChanged((authUser) => {
    if (!authUser) activeControllers.forEach((controller) => controller.abort());
  });

  /** A user's concurrent calls share one refresh. */
  function refreshIdToken() {
    const authUser = auth.currentUser;
    if (!authUser) throw new ServiceError('account-disabled', 'auth.currentUser is null');
    if (!tokenRefreshesByUser.has(authUser)) {
      const tokenRefresh = pTimeout(authUser.getIdToken(true), { milliseconds: timeouts.requestMs });
      tokenRefreshesByUser.set(
        authUser,
        tokenRefresh.finally(() => tokenRefreshesByUser.delete(authUser)),
      );
    }
    return tokenRefreshesByUser.get(authUser);
  }

  /** Reads a document that every active user may read. Returns 'allowed', 'outdated', 'denied' or 'unreachable'. */
  async function probeAccess() {
    try {
      const formatVersion = await pTimeout(getFormatVersion(firestore), { milliseconds: timeouts.probeMs });
      return formatVersion > FORMAT_VERSION ? 'outdated' : 'allowed';
    } catch (error) {
      return error.code === 'permission-denied' ? 'denied' : 'unreachable';
    }
  }

  async function convertToServiceError(error) {
    const knownCode = ERROR_CODES_BY_FIREBASE_CODE[error.code];
    if (knownCode) return new ServiceError(knownCode, error.message);
    if (error.details?.userMessage) {
      return new ServiceError('invalid-request', error.message, error.details.userMessage);
    }

    // The SDKs report a lost connection like a server fault, and a disabled account like any denial.
    const access = await probeAccess();
    if (access === 'unreachable') {
      return new ServiceError('offline', error.message, USER_MESSAGES.unconfirmed);
    }
    if (access === 'outdated') return new ServiceError('app-outdated', error.message);
    if (access === 'denied' && auth.currentUser) return new ServiceError('account-disabled', error.message);
    const code = PERMISSION_DENIED_CODES.includes(error.code) ? 'permission-denied' : 'unconfirmed';
    return new ServiceError(code, error.message);
  }

  /**
   * Refreshes the ID token and runs operation({ idToken, signal }). An SDK, transport or timeout error
   * becomes a ServiceError; any other is rethrown unchanged.
   * signal aborts on a timeout and on sign-out. Firestore Lite and callables accept no signal, so an
   * operation that reads and then writes must call assertNotAborted(signal) before its write.
   */
  async function callBackend(operation, { isLongRunning = false, isSignedOut = false } = {}) {
    const controller = new AbortController();
    const { signal } = controller;
    if (!isSignedOut) activeControllers.add(controller);
    try {
      const idToken = isSignedOut ? null : await refreshIdToken();
      assertNotAborted(signal);
      const milliseconds = isLongRunning ? timeouts.longRequestMs : timeouts.requestMs;
      return await pTimeout(operation({ idToken, signal }), { milliseconds, signal });
    } catch (error) {
      assertNotAborted(signal);
      controller.abort();
      throw isRequestError(error) ? await convertToServiceError(error) : error;
    } finally {
      activeControllers.delete(controller);
    }
  }

  function callFunction(functionName, data, options) {
    const callable = httpsCallable(functions, functionName, { timeout: timeouts.longRequestMs });
    return callBackend(async () => (await callable(data)).data, options);
  }

  const isBackendReachable = async () => (await probeAccess()) !== 'unreachable';

  const client = { auth, firestore, callBackend, callFunction, isBackendReachable };
  const { saveRecord, deleteRecord } = createVersionedWrites(client);
  return { ...client, saveRecord, ...createDocumentWrites({ ...client, saveRecord, deleteRecord }) };
}
