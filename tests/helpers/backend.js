// Access to the test emulators through the Admin SDK, for the Node test projects.
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorAddresses.js';
import { connectEmulatorBackend, resetEmulatorData } from '../../dev/seed/emulatorBackend.js';
import { TEST_PASSWORD } from '../../dev/seed/testLogins.js';
import { writeDocuments } from '../../dev/seed/writeDocuments.js';
import { COMPANY_SETTINGS_PATH } from '../../domain/company/companySettings.js';
import { DEFAULT_FUNCTIONS_REGION } from '../../domain/common/functionsRegion.js';
import { METADATA_HEADER } from '../../domain/media/attachments.js';
import { countSentQuote } from '../../functions/figures/recordSentQuote.js';
import { buildQuoteSnapshot } from '../../functions/quotes/quoteSnapshots.js';
import { findRecords } from '../../functions/records.js';
import { writeFormatVersion } from '../../migrations/formatVersion.js';
import {
  buildCompanySettings,
  buildLead,
  buildProduct,
  buildQuote,
  buildQuoteLine,
  buildUser,
} from './builders.js';
import { TEST_BASE_PORT, TEST_MEDIA_DIRECTORY, TEST_PORTS } from './testEnvironment.js';

const ACCOUNTS_URL = `http://127.0.0.1:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`;
export const FUNCTIONS_URL = `http://127.0.0.1:${TEST_PORTS.functions}/${EMULATOR_PROJECT_ID}/${DEFAULT_FUNCTIONS_REGION}`;

const BACKEND_OPTIONS = { basePort: TEST_BASE_PORT, mediaDirectory: TEST_MEDIA_DIRECTORY };
export const { auth, firestore, mediaStore } = connectEmulatorBackend(BACKEND_OPTIONS);

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

function buildAuthorizationHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken}` } : {};
}

/** Counts each quote that was sent by an update, so that its pending trigger writes nothing after a reset. */
async function flushSentQuotes(quoteSnapshots) {
  const sentSnapshots = quoteSnapshots.filter(
    (snapshot) =>
      snapshot.get('sentAt') &&
      snapshot.get('rootQuoteId') === null &&
      !snapshot.updateTime.isEqual(snapshot.createTime),
  );
  for (const snapshot of sentSnapshots) {
    await countSentQuote({ firestore }, { quoteId: snapshot.id, sentAt: snapshot.get('sentAt') });
  }
}

/** A reset fires each quote's deletion trigger, which could remove the next test's PDF at the same path. */
async function clearPdfUrls(quoteSnapshots) {
  const exportedSnapshots = quoteSnapshots.filter((snapshot) => snapshot.get('pdfUrl'));
  await Promise.all(exportedSnapshots.map(({ ref }) => ref.update({ pdfUrl: null })));
}

/** Deletes every account, document and media file, and clears the media store's fault. */
export async function resetBackend() {
  const { docs } = await firestore.collection('Quote').select('pdfUrl', 'rootQuoteId', 'sentAt').get();
  await Promise.all([flushSentQuotes(docs), clearPdfUrls(docs)]);
  await resetEmulatorData(BACKEND_OPTIONS);
}

export function seedDocuments(collectionName, records) {
  return writeDocuments(firestore, collectionName, records);
}

export async function findDocument(documentPath) {
  const snapshot = await firestore.doc(documentPath).get();
  return snapshot.data();
}

export async function seedCompanySettings(overrides) {
  await firestore.doc(COMPANY_SETTINGS_PATH).set(buildCompanySettings(overrides));
}

/** The builders' defaults replace each record that is not stored yet. */
async function seedQuoteSnapshot(quote, lines) {
  const productIds = lines.map(({ productId }) => productId);
  const [products, company = buildCompanySettings(), lead = buildLead(), owner = buildUser()] =
    await Promise.all([
      findRecords({ firestore }, 'Product', productIds),
      findDocument(COMPANY_SETTINGS_PATH),
      findDocument(`Lead/${quote.leadId}`),
      findDocument(`User/${quote.ownerId}`),
    ]);
  const productLines = lines.map((line, index) => ({
    ...line,
    product: products[index] ?? buildProduct({ id: line.productId }),
  }));
  const snapshot = buildQuoteSnapshot({ quote, lines: productLines, company, lead, owner });
  await seedDocuments('QuoteSnapshot', [{ id: quote.id, ...snapshot }]);
}

/** Stores the quote, its lines and, unless it is a draft, its QuoteSnapshot. */
export async function seedQuote({ lines = [buildQuoteLine()], ...overrides } = {}) {
  const quote = buildQuote({ lines, ...overrides });
  await seedDocuments('QuoteLine', lines);
  if (quote.status !== 'draft') await seedQuoteSnapshot(quote, lines);
  await seedDocuments('Quote', [quote]);
}

/** Creates the Auth account of user. Returns user with password and idToken. */
export async function seedAccount(user) {
  const credentials = { email: user.email, password: TEST_PASSWORD };
  await auth.createUser({ uid: user.id, ...credentials });
  await auth.setCustomUserClaims(user.id, { role: user.role, active: user.active });
  const signInUrl = `${ACCOUNTS_URL}:signInWithPassword?key=test`;
  const { idToken } = await postJson(signInUrl, { ...credentials, returnSecureToken: true });
  return { ...user, ...credentials, idToken };
}

/** Like seedAccount, and also stores the User and the format version. id defaults to 'user-1'. */
export async function seedUser(overrides) {
  const user = buildUser(overrides);
  await Promise.all([seedDocuments('User', [user]), writeFormatVersion({ firestore })]);
  return seedAccount(user);
}

/** Signs up as any client can, so the account has no User and no claims. Resolves to { idToken }. */
export function registerAccount(email) {
  return postJson(`${ACCOUNTS_URL}:signUp?key=test`, {
    email,
    password: TEST_PASSWORD,
    returnSecureToken: true,
  });
}

/** Resolves to the function's result, or rejects with an Error that has code ('not-found', ...) and details. */
export async function callFunction(name, data, user) {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    buildAuthorizationHeaders(user),
  );
  if (result !== undefined) return result;
  if (!error) throw new Error(`The response of ${name} has neither result nor error; see the emulator log`);
  const code = error.status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}

export function fetchMedia(url, user, method = 'GET') {
  return fetch(`${FUNCTIONS_URL}/serveMedia/${url}`, { method, headers: buildAuthorizationHeaders(user) });
}

/** Uploads an attachment of lead-1, unless metadata overrides that. */
export function putMedia(url, user, { bytes, contentType = 'application/octet-stream', metadata }) {
  const fields = {
    leadId: 'lead-1',
    parentType: 'lead',
    parentId: 'lead-1',
    fileName: 'Floor plan.pdf',
    ...metadata,
  };
  const headers = {
    ...buildAuthorizationHeaders(user),
    'Content-Type': contentType,
    [METADATA_HEADER]: encodeURIComponent(JSON.stringify(fields)),
  };
  return fetch(`${FUNCTIONS_URL}/serveMedia/${url}`, { method: 'PUT', headers, body: bytes });
}
