import { UserError } from '../domain/common/UserError.js';

export const USER_MESSAGES = {
  offline: 'No connection — the app needs internet',
  'account-disabled': 'Account not found or disabled',
  'wrong-password': 'Wrong password',
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'permission-denied': 'You don’t have permission to do this.',
  unauthenticated: 'The server didn’t accept this request. If it keeps happening, tell your administrator.',
  'not-found': 'This record no longer exists.',
  conflict: 'This was changed on another device.',
  'stale-version': 'This was changed on another device. Check it and try again.',
  'app-outdated': 'Update Tilecase to continue',
  unreadable: 'This record is damaged and can’t be opened. Tell your administrator.',
  cancelled: 'Cancelled.',
  'invalid-request': 'This request was refused.',
  unavailable: 'The server isn’t responding. Try again in a moment.',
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

/**
 * Another device has changed storedRecord in a way that cannot be combined with changes. fieldNames lists the
 * fields at issue, and is empty when the action needed the whole record to be unchanged.
 */
export class ConflictError extends ServiceError {
  constructor({ storedRecord, fieldNames, changes }) {
    super(
      'conflict',
      `Record ${storedRecord.id} has version ${storedRecord.version}, conflicting in [${fieldNames}]`,
    );
    this.conflict = { storedRecord, fieldNames, changes };
  }
}

/** A failed HTTP request outside the Firebase SDKs. details has the shape of a callable function's. */
export class TransportError extends Error {
  constructor(message, { status, details } = {}) {
    super(message);
    this.name = 'TransportError';
    this.status = status;
    this.details = details;
  }
}

export function assertNotAborted(signal) {
  if (signal.aborted) throw new ServiceError('cancelled', 'signal was aborted');
}
