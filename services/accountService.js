import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getCompanySettings } from './companyService.js';
import { getFormatVersion, getRecord } from './records.js';

export function createAccountService({ auth, firestore, callBackend }) {
  async function getSession() {
    const [user, company, formatVersion] = await Promise.all([
      getRecord(firestore, 'User', auth.currentUser.uid),
      getCompanySettings(firestore),
      getFormatVersion(firestore),
    ]);
    return { user, company, formatVersion };
  }

  return {
    /** Calls listener with the uid, or null, now and on each change. Returns the unsubscribe function. */
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (authUser) => listener(authUser?.uid ?? null)),

    async signIn({ email, password }) {
      await callBackend(() => signInWithEmailAndPassword(auth, email, password), { isSignedOut: true });
    },

    sendPasswordReset: (email) =>
      callBackend(() => sendPasswordResetEmail(auth, email), { isSignedOut: true }),

    signOut: () => signOut(auth),

    getSession: () => callBackend(getSession),
  };
}
