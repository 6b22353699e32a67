import { HttpsError } from 'firebase-functions/https';
import { findRecord } from '../records.js';

/**
 * Returns the User of a verified ID token. A token stays valid for an hour after its user is disabled or
 * demoted, so the User document is authoritative.
 */
export async function authenticateCaller(context, decodedToken) {
  const user = decodedToken && (await findRecord(context, 'User', decodedToken.uid));
  if (!user?.active || user.role !== decodedToken.role || decodedToken.auth_time < user.minAuthTime) {
    const { uid, role, auth_time: authTime } = decodedToken ?? {};
    const message = `No active User matches uid ${uid}, role ${role} and auth_time ${authTime}`;
    throw new HttpsError('unauthenticated', message, {
      userMessage: 'Your session has ended. Sign in again.',
    });
  }
  return user;
}
