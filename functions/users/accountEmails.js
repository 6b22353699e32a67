import { HttpsError } from 'firebase-functions/https';
import { findRecord } from '../records.js';

function buildEmailInUseError(userId) {
  return new HttpsError('already-exists', `email belongs to User ${userId}`, {
    userMessage: 'Someone already has an account with this email.',
  });
}

/** Deletes an account that an interrupted createUser left, and throws for any other. */
export async function deleteIncompleteAccount(context, { uid, disabled, providerData }) {
  if (await findRecord(context, 'User', uid)) throw buildEmailInUseError(uid);
  if (!disabled || providerData.length > 0) {
    throw new HttpsError('already-exists', `Auth account ${uid} was not created by createUser`, {
      userMessage:
        'This email already has an account that the company did not issue. Delete it under Authentication in the Firebase console, then try again.',
    });
  }
  await context.auth.deleteUser(uid);
}

/** Throws if a User or an Auth account other than userId's has email. Reads in context.transaction. */
export async function requireAvailableEmail(context, userId, email) {
  const { firestore, transaction, auth } = context;
  const { docs } = await transaction.get(firestore.collection('User').where('email', '==', email));
  const otherUser = docs.find(({ id }) => id !== userId);
  if (otherUser) throw buildEmailInUseError(otherUser.id);
  const [account] = (await auth.getUsers([{ email }])).users;
  if (account && account.uid !== userId) await deleteIncompleteAccount(context, account);
}
