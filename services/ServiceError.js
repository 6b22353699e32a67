import { UserError } from '../domain/common/UserError.js';

export const USER_MESSAGES = {
  offline: 'No connection — the app needs internet',
  'account-disabled': 'Account not found or disabled',
  'wrong-password': 'Wrong password',
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'permission-denied': 'You don’t have permission to do this.',
  'not-found': 'This record no longer exists.',
  conflict: 'This was changed on another device.',
  cancelled: 'Cancelled.',
  'invalid-request': 'This request was refused.',
  unconfirmed: 'We couldn’t confirm the result. It’s safe to try again.',
};

/** An expected failure of a service call. code is a key of USER_MESSAGES. */
export class ServiceError extends UserError {
  constructor(code, message, userMessage = USER_MESSAGES[code]) {
    super(message, userMessage);
    this.name = 'ServiceError';
    this.code = code;
  }
}

/** A failed HTTP request outside the Firebase SDKs. details has the shape of a callable function's. */
export class TransportError extends Error {
  constructor(message, details) {
    super(message);
    this.name = 'TransportError';
    this.details = details;
  }
}

export function assertNotAborted(signal) {
  if (signal.aborted) throw new ServiceError('cancelled', 'signal was aborted');
}
