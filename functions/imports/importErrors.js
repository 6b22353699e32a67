import { HttpsError } from 'firebase-functions/https';

/** Excludes one row from the import. The message is shown to the admin. */
export class RowError extends Error {}

/** Returns an error that refuses the whole file or batch. */
export function createImportError(message, userMessage) {
  return new HttpsError('invalid-argument', message, { userMessage });
}
