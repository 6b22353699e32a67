import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HttpsError } from 'firebase-functions/https';
import { isSuperAdmin } from '../../domain/company/roles.js';
import { findRecord, getRecord } from '../records.js';
import { requireVersion } from '../requests/versions.js';
import { requireAvailableEmail } from './accountEmails.js';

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

/** Whoever received mail at the former address may have set the password. An admin keeps their own. */
function buildEmailFields(email, isOwnAccount) {
  return {
    email,
    emailVerified: false,
    ...(!isOwnAccount && { password: randomBytes(32).toString('base64') }),
  };
}

/** The transaction locks the User, so an older copy cannot be written last. */
function copyUserToAccount({ firestore, auth, caller }, userId) {
  return firestore.runTransaction(async (transaction) => {
    const { name, email, role, active } = await findRecord({ firestore, transaction }, 'User', userId);
    const isEmailChanged = (await auth.getUser(userId)).email !== email;
    const emailFields = isEmailChanged && buildEmailFields(email, caller?.id === userId);
    await auth.setCustomUserClaims(userId, { role, active });
    await auth.updateUser(userId, { displayName: name, disabled: !active, ...emailFields });
    if (!active || isEmailChanged) await auth.revokeRefreshTokens(userId);
  });
}

/** Copies the User to its account. The failure is explicit, since the stored User would suggest success. */
export async function synchronizeAccount(context, userId) {
  try {
    await copyUserToAccount(context, userId);
  } catch (error) {
    throw new HttpsError('unavailable', `Updating Auth account ${userId} failed: ${error.message}`, {
      userMessage: 'Their sign-in account wasn’t updated. Try again.',
    });
  }
}

/** A token's auth_time is in whole seconds, so every session that exists now is older than the next second. */
function buildRevocationFields() {
  return { minAuthTime: Math.floor(Date.now() / 1000) + 1 };
}

function writeChanges(context, { id, expectedVersion, changes }) {
  return context.firestore.runTransaction(async (transaction) => {
    const transactionContext = { ...context, transaction };
    const user = await getRecord(transactionContext, 'User', id, 'This user wasn’t found.');
    requireVersion('User', user, expectedVersion);
    if (isActiveSuperAdmin(user) && !isActiveSuperAdmin({ ...user, ...changes })) {
      await requireOtherSuperAdmin(transactionContext, id);
    }
    const isEmailChanged = 'email' in changes && changes.email !== user.email;
    if (isEmailChanged) await requireAvailableEmail(transactionContext, id, changes.email);
    const data = {
      ...changes,
      ...((changes.active === false || isEmailChanged) && buildRevocationFields()),
      version: user.version + 1,
    };
    transaction.update(context.firestore.collection('User').doc(id), data);
    return { ...user, ...data };
  });
}

/**
 * Applies changes to the User, then to its Auth account, and returns the User. Access needs an active User
 * and a matching role claim, so a failure between the two grants nothing, and a retry completes the change.
 */
export async function updateUser(context, request) {
  const user = await writeChanges(context, request).catch(async (error) => {
    // That retry carries the version from before the change.
    if (error.code === 'aborted') await synchronizeAccount(context, request.id);
    throw error;
  });
  // An account enabled within a second of being disabled could otherwise start a session that counts as revoked.
  if (user.active) await sleep(Math.max(0, user.minAuthTime * 1000 - Date.now()));
  await synchronizeAccount(context, user.id);
  return user;
}

export function setUserActive(context, { id, expectedVersion, active }) {
  return updateUser(context, { id, expectedVersion, changes: { active } });
}
