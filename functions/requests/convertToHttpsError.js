import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { ValidationError } from 'yup';
import { MediaStoreError } from '../media/mediaStoreContract.js';

// A validation message can quote the whole invalid value.
const MAX_MESSAGE_LENGTH = 500;

/** Returns the error to send to the caller. A server fault is logged, and its message is not sent. */
export function convertToHttpsError(error) {
  if (error instanceof HttpsError) return error;
  if (error instanceof ValidationError) {
    const message = `${error.path || 'data'} is invalid (${error.type}): ${error.message}`;
    return new HttpsError('invalid-argument', message.slice(0, MAX_MESSAGE_LENGTH), {
      userMessage:
        error.params?.userMessage ?? 'Some details are missing or not valid. Check them and try again.',
    });
  }
  logError(error);
  if (error instanceof MediaStoreError) {
    return new HttpsError('unavailable', 'The MediaStore request failed', {
      userMessage: 'File storage isn’t responding. Try again in a moment.',
    });
  }
  return new HttpsError('internal', 'Unexpected server error');
}
