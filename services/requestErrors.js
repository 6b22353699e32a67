import { ServiceError, USER_MESSAGES } from './ServiceError.js';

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
};

const REQUEST_ERROR_NAMES = ['FirebaseError', 'TimeoutError', 'TransportError'];

const isPermissionDenied = ({ code }) => ['permission-denied', 'functions/permission-denied'].includes(code);
const isUnauthenticated = ({ code, status }) => code === 'functions/unauthenticated' || status === 401;
const isUnavailable = ({ code, status }) => code === 'functions/unavailable' || status === 503;

/** Firestore's invalid-argument means that the app built a malformed request, which no retry corrects. */
export function isRequestError(error) {
  return REQUEST_ERROR_NAMES.includes(error.name) && error.code !== 'invalid-argument';
}

/** A denied request has had no effect, and may succeed with a newer ID token. */
export function isDenial(error) {
  return isPermissionDenied(error) || isUnauthenticated(error);
}

/**
 * The SDKs report a lost connection like a server fault and a disabled account like any denial, and Cloud Run
 * sends 401s of its own. checkAccess() tells them apart: it returns 'allowed', 'outdated', 'denied' or 'unreachable'.
 */
export async function convertToServiceError(error, checkAccess) {
  const knownCode = ERROR_CODES_BY_FIREBASE_CODE[error.code];
  if (knownCode) return new ServiceError(knownCode, error.message);
  if (error.details?.userMessage && !isUnauthenticated(error)) {
    return new ServiceError(
      isUnavailable(error) ? 'unavailable' : 'invalid-request',
      error.message,
      error.details.userMessage,
    );
  }

  const access = await checkAccess();
  if (access === 'unreachable') return new ServiceError('offline', error.message, USER_MESSAGES.unconfirmed);
  if (access === 'outdated') return new ServiceError('app-outdated', error.message);
  if (access === 'denied') return new ServiceError('account-disabled', error.message);
  if (isUnauthenticated(error)) return new ServiceError('unauthenticated', error.message);
  return new ServiceError(isPermissionDenied(error) ? 'permission-denied' : 'unconfirmed', error.message);
}
