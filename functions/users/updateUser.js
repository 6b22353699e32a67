import { HttpsError } from 'firebase-functions/https';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { findRecord, getRecord } from '../records.js';

const MAX_ACCOUNT_LOOKUP_COUNT = 100;

function isActiveSuperAdmin(userOrClaims) {
  return userOrClaims?.active === true && isSuperAdmin(userOrClaims);
}

/** The query runs in the transaction, so two concurrent calls cannot remove the last two super admins. */
async function requireOtherSuperAdmin({ firestore, transaction, auth }, userId) {
  const query = firestore.collection('User').where('role', '==', 'super_admin').where('active', '==', true);
  const { docs } = await transaction.get(query.limit(MAX_ACCOUNT_LOOKUP_COUNT));
  const { users: accounts } = await auth.getUsers(docs.map(({ id }) => ({ uid: id })));
  // A super admin whose account update failed has no access, and so does not count.
  const usableAccounts = accounts.filter(
    ({ disabled, customClaims }) => !disabled && isActiveSuperAdmin(customClaims),
  );
  if (usableAccounts.some(({ uid }) => uid !== userId)) return;
  throw new HttpsError('failed-precondition', `User ${userId} is the last active super_admin`, {
    userMessage: 'This is the only active super admin. Make someone else a super admin first.',
  });
}

/** Copies the User to its account. The transaction locks the User, so an older copy cannot be written last. */
function synchronizeAccount({ firestore, auth }, userId) {
  return firestore.runTransaction(async (transaction) => {
    const { name, role, active } = await findRecord({ firestore, transaction }, 'User', userId);
    await auth.setCustomUserClaims(userId, { role, active });
    await auth.updateUser(userId, { displayName: name, disabled: !active });
  });
}

/**
 * Applies changes to the User, then to its Auth account. Access needs an active User and a matching role
 * claim, so a failure between the two grants nothing, and a retry completes the change.
 */
export async function updateUser(context, { id, ...changes }) {
  await context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const user = await getRecord(transactionContext, 'User', id, 'This user wasn’t found.');
    if (isActiveSuperAdmin(user) && !isActiveSuperAdmin({ ...user, ...changes })) {
      await requireOtherSuperAdmin(transactionContext, id);
    }
    transaction.update(context.firestore.collection('User').doc(id), changes);
  });
  await synchronizeAccount(context, id);
  return { id };
}
