import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { DEFAULT_FUNCTIONS_REGION } from '../domain/common/functionsRegion.js';

/** Uses Firestore Lite, because the full SDK queues offline writes and commits them later. */
export function initializeFirebase({
  options,
  functionsRegion = DEFAULT_FUNCTIONS_REGION,
  authPersistence,
  appName,
}) {
  const app = initializeApp(options, appName);

  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
