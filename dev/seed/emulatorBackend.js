import { rm } from 'node:fs/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../emulatorAddresses.js';
import { LOOPBACK_HOST } from '../emulators.js';
import { FakeMediaStore } from '../FakeMediaStore.js';
import { enableClosedTransactionRetries } from './emulatorTransactions.js';

/** Returns { firestore, auth, mediaStore }. The Admin SDK takes emulator addresses only from process.env. */
export function connectEmulatorBackend({ basePort, mediaDirectory }) {
  const ports = getEmulatorPorts(basePort);
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'emulators');
  const firestore = getFirestore(app);
  enableClosedTransactionRetries(firestore);
  return { firestore, auth: getAuth(app), mediaStore: new FakeMediaStore(mediaDirectory) };
}

async function clearEmulator(port, resourcePath) {
  const url = `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

/** Deletes every account, document and media file. */
export async function resetEmulatorData({ basePort, mediaDirectory }) {
  const ports = getEmulatorPorts(basePort);
  await Promise.all([
    clearEmulator(ports.auth, 'accounts'),
    clearEmulator(ports.firestore, 'databases/(default)/documents'),
    rm(mediaDirectory, { recursive: true, force: true }),
  ]);
}
