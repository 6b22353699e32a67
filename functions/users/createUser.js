import { HttpsError } from 'firebase-functions/https';
import { findRecord } from '../records.js';
import { synchronizeAccount } from './updateUser.js';

const INITIAL_FIELDS = { active: true, minAuthTime: 0, version: 1 };

function buildEmailInUseError(userId) {
  return new HttpsError('already-exists', `email belongs to User ${userId}`, {
    userMessage: 'Someone already has an account with this email.',
  });
}

/** Deletes an account that an interrupted createUser left, and throws for any other. */
async function deleteIncompleteAccount(context, { uid, disabled, providerData }) {
  if (await findRecord(context, 'User', uid)) throw buildEmailInUseError(uid);
  if (!disabled || providerData.length > 0) {
    throw new HttpsError('already-exists', `Auth account ${uid} was not created by createUser`, {
      userMessage:
        'This email already has an account that the company did not issue. Delete it under Authentication in the Firebase console, then try again.',
    });
  }
  await context.auth.deleteUser(uid);
}

/** The account stays disabled until its User exists, so nobody can set a password on an incomplete one. */
async function createDisabledAccount(context, { id, email }) {
  const { users: accounts } = await context.auth.getUsers([{ uid: id }, { email }]);
  const accountsById = new Map(accounts.map((account) => [account.uid, account]));
  for (const account of accountsById.values()) await deleteIncompleteAccount(context, account);
  await context.auth.createUser({ uid: id, email, disabled: true });
}

function createUserDocument({ firestore }, { id, ...fields }) {
  const userCollection = firestore.collection('User');
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(userCollection.where('email', '==', fields.email));
    if (docs.length === 0) transaction.create(userCollection.doc(id), { ...fields, ...INITIAL_FIELDS });
    else if (docs[0].id !== id) throw buildEmailInUseError(docs[0].id);
  });
}

/**
 * Creates a User and its account, which has no password, and returns the User. A retry with the same id
 * completes the account and leaves the User as stored, so a late request undoes no later change.
 */
export async function createUser(context, { email: typedEmail, monthlyTarget = null, ...profile }) {
  const email = typedEmail.toLowerCase();
  const storedUser = await findRecord(context, 'User', profile.id);
  if (!storedUser) {
    await createDisabledAccount(context, { id: profile.id, email });
    await createUserDocument(context, { ...profile, email, monthlyTarget });
  } else if (storedUser.email !== email) {
    throw new HttpsError('already-exists', `User ${profile.id} exists with another email`, {
      userMessage: `This user was already created with the email ${storedUser.email}.`,
    });
  }
  await synchronizeAccount(context, profile.id);
  return findRecord(context, 'User', profile.id);
}
