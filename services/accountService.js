import {
  onAuthStateChanged,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getCompanySettings, refreshCompanySettings } from './companyService.js';
import { getFormatVersion, getRecord } from './records.js';

export function createAccountService({ auth, firestore, callBackend }) {
  async function readSession(cachedSession) {
    const [user, company, formatVersion] = await Promise.all([
      getRecord(firestore, 'User', auth.currentUser.uid),
      cachedSession
        ? refreshCompanySettings(firestore, cachedSession.company)
        : getCompanySettings(firestore),
      getFormatVersion(firestore),
    ]);
    return { user, company, formatVersion };
  }

  function getSession(cachedSession) {
    return callBackend(() => readSession(cachedSession));
  }

  /** Calls listener when a refreshed ID token has another role. Returns the unsubscribe function. */
  function subscribeToRoleChanges(listener) {
    let previousRole = null;
    return onIdTokenChanged(auth, async (authUser) => {
      // An expired token cannot be renewed offline.
      const tokenResult = await authUser?.getIdTokenResult().catch(() => null);
      const role = tokenResult?.claims.role ?? null;
      if (role && previousRole && role !== previousRole) listener();
      previousRole = role;
    });
  }

  return {
    getSession,
    subscribeToRoleChanges,

    /** Calls listener with the uid, or null, now and on each change. Returns the unsubscribe function. */
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (authUser) => listener(authUser?.uid ?? null)),

    async signIn({ email, password }) {
      await callBackend(() => signInWithEmailAndPassword(auth, email, password), { isSignedOut: true });
    },

    sendPasswordReset: (email) =>
      callBackend(() => sendPasswordResetEmail(auth, email), { isSignedOut: true }),

    signOut: () => signOut(auth),
  };
}
