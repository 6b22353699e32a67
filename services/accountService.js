import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { COMPANY_SETTINGS_PATH, DEFAULT_COMPANY_SETTINGS } from '../domain/company/companySettings.js';
import { getRecord } from './records.js';

export function createAccountService({ auth, firestore, callBackend }) {
  async function getSession() {
    const [user, companySnapshot] = await Promise.all([
      getRecord(firestore, 'User', auth.currentUser.uid),
      getDoc(doc(firestore, COMPANY_SETTINGS_PATH)),
    ]);
    return { user, company: { ...DEFAULT_COMPANY_SETTINGS, ...companySnapshot.data() } };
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
