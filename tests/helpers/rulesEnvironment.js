import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import { buildLead, buildPriceList, buildQuote, buildQuoteLine, buildUser } from './builders.js';
import { RULES_PROJECT_ID, TEST_PORTS } from './testEnvironment.js';

const EMULATOR_HOST = '127.0.0.1';
export const AUTH_TIME_SECONDS = 1000;

function connectClient(appName, mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId: RULES_PROJECT_ID }, appName));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_PORTS.firestore, { mockUserToken });
  return firestore;
}

/** userOverrides changes the User document but not the claims, as happens after a token is issued. */
function buildCaller(uid, role, userOverrides = {}) {
  return {
    uid,
    user: buildUser({ id: uid, role, ...userOverrides }),
    firestore: connectClient(uid, { sub: uid, role, active: true, auth_time: AUTH_TIME_SECONDS }),
  };
}

/** `owner` is the executive who owns the builders' default records. */
export const callers = {
  owner: buildCaller('user-1', 'executive'),
  otherExecutive: buildCaller('user-2', 'executive'),
  partner: buildCaller('user-3', 'partner'),
  superAdmin: buildCaller('user-4', 'super_admin'),
  disabledUser: buildCaller('user-5', 'super_admin', { active: false }),
  demotedUser: buildCaller('user-6', 'super_admin', { role: 'executive' }),
  revokedSession: buildCaller('user-9', 'super_admin', { minAuthTime: AUTH_TIME_SECONDS + 1 }),
  accountWithoutUser: { ...buildCaller('user-7', 'super_admin'), user: null },
  signedOut: { uid: 'user-8', user: buildUser({ id: 'user-8' }), firestore: connectClient('signed-out') },
};

export const ACTIVE_CALLERS = ['owner', 'otherExecutive', 'partner', 'superAdmin'];

// The emulator applies no rules to the token 'owner'.
const serverFirestore = connectClient('server', 'owner');

/** Writes records, grouped by collection name, as the server does. */
export function seedRecords(recordsByCollection) {
  const batch = writeBatch(serverFirestore);
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    records.forEach(({ id, ...fields }) => batch.set(doc(serverFirestore, collectionName, id), fields));
  }
  return batch.commit();
}

export function seedPriceList(overrides = {}) {
  const priceList = buildPriceList({ startsAt: new Date('2020-01-01'), endsAt: null, ...overrides });
  return seedRecords({ PriceList: [priceList] });
}

/** Seeds lead-1 and its draft quote-1 with line-1. */
export function seedDraft({ ownerId = callers.owner.uid, ...quoteOverrides } = {}) {
  return seedRecords({
    Lead: [buildLead({ ownerId })],
    Quote: [buildQuote({ ownerId, ...quoteOverrides })],
    QuoteLine: [buildQuoteLine({ ownerId })],
  });
}

/** Each test starts with the callers' User documents and price-list-1. */
export function setUpRulesTests() {
  let testEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for each denied request.
    setLogLevel('error');
    testEnvironment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { host: EMULATOR_HOST, port: TEST_PORTS.firestore },
    });
  });

  beforeEach(async () => {
    await testEnvironment.clearFirestore();
    const users = Object.values(callers).flatMap(({ user }) => user ?? []);
    await Promise.all([seedRecords({ User: users }), seedPriceList()]);
  });

  afterAll(() => Promise.all([testEnvironment.cleanup(), ...getApps().map(deleteApp)]));
}

/** Runs sendRequest(caller) for each caller in turn, and returns the names of those the rules allowed. */
export async function listAllowedCallers(sendRequest) {
  const allowedCallerNames = [];
  // The owner runs last, because its successful write would invalidate the same write by the others.
  for (const [callerName, caller] of Object.entries(callers).reverse()) {
    try {
      await sendRequest(caller);
      allowedCallerNames.unshift(callerName);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedCallerNames;
}

export function listAllowedForDocument(operation, documentPath, ...parameters) {
  return listAllowedCallers(({ firestore }) => operation(doc(firestore, documentPath), ...parameters));
}

export function listAllowedForQuery(collectionName, ...constraints) {
  return listAllowedCallers(({ firestore }) =>
    getDocs(query(collection(firestore, collectionName), ...constraints)),
  );
}
