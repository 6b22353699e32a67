import { zipSync } from 'fflate';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { fetchMedia, mediaStore, putMedia, resetBackend, seedUser } from '../helpers/backend.js';
import { createImage, getImageProperties } from '../helpers/images.js';

const FILE_URL = 'attachments/owner/attachment-1';
const THUMBNAIL_URL = 'attachments/owner/attachment-1-thumbnail.jpg';
const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

let owner;

function createPdf(sizeBytes = 100) {
  return Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes));
}

function createOfficeFile(contentType) {
  const manifest = `<Types><Override ContentType="${contentType}.main+xml"/></Types>`;
  return zipSync({ '[Content_Types].xml': Uint8Array.from(Buffer.from(manifest)) });
}

async function uploadImage() {
  return putMedia(FILE_URL, owner, { bytes: await createImage({ width: 1500, height: 2000 }) });
}

function listStoredFiles() {
  return Promise.all([mediaStore.get(FILE_URL), mediaStore.get(THUMBNAIL_URL)]);
}

beforeAll(async () => {
  await resetBackend();
  owner = await seedUser({ id: 'owner' });
});
afterEach(async () => {
  await mediaStore.setFault({});
  await Promise.all([mediaStore.remove(FILE_URL), mediaStore.remove(THUMBNAIL_URL)]);
});

test.each([
  ['application/pdf', createPdf],
  [DOCX_TYPE, () => createOfficeFile(DOCX_TYPE)],
  [XLSX_TYPE, () => createOfficeFile(XLSX_TYPE)],
  ['image/jpeg', createImage],
  ['image/png', () => createImage({ format: 'png' })],
])('serves an upload as %s whatever its declared type', async (expected, createBytes) => {
  await putMedia(FILE_URL, owner, { bytes: await createBytes(), contentType: 'image/gif' });

  expect((await fetchMedia(FILE_URL, owner)).headers.get('Content-Type')).toBe(expected);
});

test.each([
  ['application/pdf', createPdf()],
  ['application/octet-stream', Buffer.from('<html></html>')],
])('serves %s when the store reports text/html', async (expected, bytes) => {
  await mediaStore.put({ bytes, contentType: 'text/html' }, FILE_URL);

  expect((await fetchMedia(FILE_URL, owner)).headers.get('Content-Type')).toBe(expected);
});

test('stores a file of exactly 20 MB unchanged', async () => {
  const bytes = createPdf(MAX_FILE_SIZE_BYTES);

  const response = await putMedia(FILE_URL, owner, { bytes });

  expect(await response.json()).toEqual({ url: FILE_URL });
  expect((await mediaStore.get(FILE_URL)).bytes.equals(bytes)).toBe(true);
});

test('stores an image with a thumbnail', async () => {
  await uploadImage();

  expect(await Promise.all((await listStoredFiles()).map(getImageProperties))).toEqual([
    { format: 'jpeg', width: 1500, height: 2000 },
    { format: 'jpeg', width: 400, height: 400 },
  ]);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 'This file is empty.'],
  ['a file over 20 MB', () => createPdf(MAX_FILE_SIZE_BYTES + 1), 'The limit is 20 MB.'],
  ['HTML', () => Buffer.from('<html></html>'), 'This file can’t be attached.'],
  ['a ZIP archive', () => zipSync({ 'notes.txt': new Uint8Array(9) }), 'This file can’t be attached.'],
  ['a truncated JPEG', async () => (await createImage()).subarray(0, 100), 'This image can’t be used.'],
  ['an image over 50 MP', () => createImage({ width: 7100, height: 7100 }), '50 megapixels'],
])('refuses %s and stores nothing', async (_, createBytes, expectedMessage) => {
  const response = await putMedia(FILE_URL, owner, { bytes: await createBytes() });

  expect(response.status).toBe(400);
  expect((await response.json()).error.details.userMessage).toContain(expectedMessage);
  expect(await listStoredFiles()).toEqual([null, null]);
});

test('refuses a PUT to a thumbnail path', async () => {
  expect((await putMedia(THUMBNAIL_URL, owner, { bytes: createPdf() })).status).toBe(405);
});

test('deletes an image and its thumbnail', async () => {
  await uploadImage();

  await fetchMedia(FILE_URL, owner, 'DELETE');

  expect(await listStoredFiles()).toEqual([null, null]);
});

test('answers 204 to a DELETE of a missing file', async () => {
  expect((await fetchMedia(FILE_URL, owner, 'DELETE')).status).toBe(204);
});

test('answers 503 to an upload when the store fails', async () => {
  await mediaStore.setFault({ isFailing: true });

  expect((await uploadImage()).status).toBe(503);
});
