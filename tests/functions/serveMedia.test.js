import { fetchMedia, mediaStore, resetBackend, seedUser } from '../helpers/backend.js';

const PDF_URL = 'documents/owner/quotes/quote-1-v1.pdf';
const IMAGE_URL = 'products/product-1/0123456789abcdef-thumbnail.jpg';
const LOGO_URL = 'company/logo-0123456789abcdef.png';
const UNLISTED_URL = 'products/product-1/notes.txt';
const users = { invalidToken: { idToken: 'invalid' } };

beforeAll(async () => {
  await resetBackend();
  users.owner = await seedUser({ id: 'owner' });
  users.partner = await seedUser({ id: 'partner', role: 'partner' });
  users.admin = await seedUser({ id: 'admin', role: 'super_admin' });
  const file = { bytes: Buffer.from('content'), contentType: 'text/html' };
  await Promise.all([PDF_URL, IMAGE_URL, LOGO_URL, UNLISTED_URL].map((url) => mediaStore.put(file, url)));
});
afterEach(() => mediaStore.setFault({}));

test.each([
  [401, 'invalidToken', IMAGE_URL],
  [404, 'owner', 'documents/owner/quotes/missing-v1.pdf'],
  [403, 'partner', 'documents/owner/quotes/missing-v1.pdf'],
  [404, 'admin', UNLISTED_URL],
  [404, 'partner', 'documents/partner/..%2Fowner/quotes/quote-1-v1.pdf'],
])('answers %i to the %s user for %s', async (expected, userName, url) => {
  expect((await fetchMedia(url, users[userName])).status).toBe(expected);
});

test.each([PDF_URL, IMAGE_URL])('sends the bytes of %s', async (url) => {
  expect(await (await fetchMedia(url, users.owner)).text()).toBe('content');
});

test.each([
  [PDF_URL, 'application/pdf'],
  [IMAGE_URL, 'image/jpeg'],
  [LOGO_URL, 'image/png'],
])('sends %s as %s whatever type the store reports', async (url, contentType) => {
  const { headers } = await fetchMedia(url, users.owner);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': contentType,
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  [PDF_URL, 'private, no-store'],
  [IMAGE_URL, 'private, max-age=31536000, immutable'],
])('sends %s with Cache-Control %s', async (url, expected) => {
  expect((await fetchMedia(url, users.owner)).headers.get('Cache-Control')).toBe(expected);
});

test.each(['PUT', 'POST', 'DELETE'])('refuses %s', async (method) => {
  expect((await fetchMedia(PDF_URL, users.owner, method)).status).toBe(405);
});

test('answers a CORS preflight without a token', async () => {
  const response = await fetchMedia(IMAGE_URL, null, 'OPTIONS');

  expect(response.headers.get('Access-Control-Allow-Methods')).toContain('GET');
});

test('answers 503 when the store fails', async () => {
  await mediaStore.setFault({ isFailing: true });

  expect((await fetchMedia(IMAGE_URL, users.owner)).status).toBe(503);
});
