// Access to the test emulators through the Admin SDK, for the Node test projects.
import { rm } from 'node:fs/promises';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorAddresses.js';
import { FakeMediaStore } from '../../dev/FakeMediaStore.js';
import { COMPANY_SETTINGS_PATH } from '../../domain/companySettings.js';
import { buildCompanySettings, buildQuote, buildQuoteLine, buildUser } from './builders.js';
import { TEST_MEDIA_DIRECTORY, TEST_PORTS } from './testEnvironment.js';

const AUTH_ORIGIN = `http://127.0.0.1:${TEST_PORTS.auth}`;
const FIRESTORE_ORIGIN = `http://127.0.0.1:${TEST_PORTS.firestore}`;
export const FUNCTIONS_URL = `http://127.0.0.1:${TEST_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
export const TEST_PASSWORD = 'test-password';

const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'tests');
export const auth = getAuth(app);
export const firestore = getFirestore(app);
export const mediaStore = new FakeMediaStore(TEST_MEDIA_DIRECTORY);

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function clearEmulator(origin, resourcePath) {
  const url = `${origin}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

function buildAuthorizationHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken}` } : {};
}

/** Deletes every account, document and media file, and clears the media store's fault. */
export async function resetBackend() {
  await Promise.all([
    clearEmulator(AUTH_ORIGIN, 'accounts'),
    clearEmulator(FIRESTORE_ORIGIN, 'databases/(default)/documents'),
    rm(TEST_MEDIA_DIRECTORY, { recursive: true, force: true }),
  ]);
}

export async function seedDocuments(collectionName, records) {
  const batch = firestore.batch();
  for (const { id, ...fields } of records) batch.set(firestore.collection(collectionName).doc(id), fields);
  await batch.commit();
}

export async function readDocument(documentPath) {
  const snapshot = await firestore.doc(documentPath).get();
  return snapshot.data();
}

export async function seedCompanySettings(overrides) {
  await firestore.doc(COMPANY_SETTINGS_PATH).set(buildCompanySettings(overrides));
}

export async function seedQuote({ lines = [buildQuoteLine()], ...overrides } = {}) {
  await seedDocuments('QuoteLine', lines);
  await seedDocuments('Quote', [buildQuote({ lines, ...overrides })]);
}

/** Creates the account and its User document. id defaults to 'user-1'. Returns the user with password and idToken. */
export async function seedUser(overrides) {
  const user = buildUser(overrides);
  const credentials = { email: user.email, password: TEST_PASSWORD };
  await auth.createUser({ uid: user.id, ...credentials });
  await auth.setCustomUserClaims(user.id, { role: user.role, active: user.active });
  await seedDocuments('User', [user]);
  const signInUrl = `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const { idToken } = await postJson(signInUrl, { ...credentials, returnSecureToken: true });
  return { ...user, ...credentials, idToken };
}

/** Resolves to the function's result, or rejects with an Error that has code ('not-found', ...) and details. */
export async function callFunction(name, data, user) {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    buildAuthorizationHeaders(user),
  );
  if (!error) return result;
  const code = error.status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}

export function fetchMedia(url, user, method = 'GET') {
  return fetch(`${FUNCTIONS_URL}/serveMedia/${url}`, { method, headers: buildAuthorizationHeaders(user) });
}
