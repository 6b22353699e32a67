import { HttpsError } from 'firebase-functions/https';
import { findRecord } from '../records.js';
import { deleteIncompleteAccount, requireAvailableEmail } from './accountEmails.js';
import { synchronizeAccount } from './updateUser.js';

const INITIAL_FIELDS = { active: true, minAuthTime: 0, version: 1 };

/** The account stays disabled until its User exists, so nobody can set a password on an incomplete one. */
async function createDisabledAccount(context, { id, email }) {
  const { users: accounts } = await context.auth.getUsers([{ uid: id }, { email }]);
  const accountsById = new Map(accounts.map((account) => [account.uid, account]));
  for (const account of accountsById.values()) await deleteIncompleteAccount(context, account);
  await context.auth.createUser({ uid: id, email, disabled: true });
}

function createUserDocument(context, { id, ...fields }) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    await requireAvailableEmail(transactionContext, id, fields.email);
    if (await findRecord(transactionContext, 'User', id)) return;
    transaction.create(firestore.collection('User').doc(id), { ...fields, ...INITIAL_FIELDS });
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
