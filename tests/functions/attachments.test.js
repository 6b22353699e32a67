import { zipSync } from 'fflate';
import sharp from 'sharp';
import { MAX_FILE_SIZE_BYTES } from '../../domain/common/limits.js';
import { removeAttachmentFiles } from '../../functions/attachments/attachmentFiles.js';
import { createAttachment } from '../../functions/attachments/createAttachment.js';
import {
  fetchMedia,
  findDocument,
  firestore,
  mediaStore,
  putMedia,
  resetBackend,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildActivity, buildAttachment, buildLead } from '../helpers/builders.js';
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

function createLargeImage(format, options, width = 4001) {
  return sharp({ create: { width, height: Math.ceil(16_000_001 / width), channels: 3, background: 'white' } })
    .toFormat(format, options)
    .toBuffer();
}

async function uploadImage() {
  return putMedia(FILE_URL, owner, { bytes: await createImage({ width: 1500, height: 2000 }) });
}

function listStoredFiles() {
  return Promise.all([mediaStore.get(FILE_URL), mediaStore.get(THUMBNAIL_URL)]);
}

beforeEach(async () => {
  await resetBackend();
  owner = await seedUser({ id: 'owner' });
  await seedDocuments('Lead', [buildLead({ ownerId: 'owner' }), buildLead({ id: 'other-lead' })]);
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

test.each([
  ['a line break', '\r\n', 200],
  ['a byte order mark and a comment', '\ufeff% scanned\n', 200],
  ['a kilobyte of spaces', ' '.repeat(1024), 400],
])('responds to a PDF after %s', async (description, prefix, expectedStatus) => {
  const bytes = Buffer.concat([Buffer.from(prefix), createPdf()]);

  expect((await putMedia(FILE_URL, owner, { bytes })).status).toBe(expectedStatus);
});

test('stores a file of exactly 20 MB unchanged', async () => {
  const bytes = createPdf(MAX_FILE_SIZE_BYTES);

  const response = await putMedia(FILE_URL, owner, { bytes });

  expect(await response.json()).toMatchObject({ url: FILE_URL, sizeBytes: 20_971_520 });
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
  ['an interlaced PNG over 16 MP', () => createLargeImage('png', { progressive: true }), '16 megapixels'],
  ['a progressive JPEG over 16 MP', () => createLargeImage('jpeg', { progressive: true }), '16 megapixels'],
  ['a very wide PNG over 16 MP', () => createLargeImage('png', {}, 100_000), '16 megapixels'],
])('refuses %s and stores nothing', async (_, createBytes, expectedMessage) => {
  const response = await putMedia(FILE_URL, owner, { bytes: await createBytes() });

  expect(response.status).toBe(400);
  expect((await response.json()).error.details.userMessage).toContain(expectedMessage);
  expect(await listStoredFiles()).toEqual([null, null]);
});

test('refuses a PUT to a thumbnail path', async () => {
  expect((await putMedia(THUMBNAIL_URL, owner, { bytes: createPdf() })).status).toBe(405);
});

test.each([
  { parentType: 'lead', parentId: 'lead-1', fileName: '../"नक्शा" 100%\r\n.pdf' },
  { parentType: 'activity', parentId: 'activity-1', fileName: 'क'.repeat(255) },
])('creates the record of an upload to its $parentType', async (metadata) => {
  await seedDocuments('Activity', [buildActivity({ ownerId: 'owner' })]);

  await putMedia(FILE_URL, owner, { bytes: createPdf(), metadata });

  expect(await findDocument('Attachment/attachment-1')).toEqual({
    ...metadata,
    leadId: 'lead-1',
    ownerId: 'owner',
    kind: 'document',
    url: FILE_URL,
    sizeBytes: 100,
    uploadedAt: expect.anything(),
  });
});

test.each([
  ["another user's lead", { leadId: 'other-lead', parentId: 'other-lead' }, 403],
  ['a missing lead', { leadId: 'missing-lead', parentId: 'missing-lead' }, 404],
  ['a parentId that is not the lead', { parentId: 'other-lead' }, 400],
  ["another lead's activity", { parentType: 'activity', parentId: 'activity-1' }, 400],
  ['a missing activity', { parentType: 'activity', parentId: 'missing-activity' }, 404],
  ['an unknown parentType', { parentType: 'quote' }, 400],
  ['an empty fileName', { fileName: '' }, 400],
  ['a fileName of 256 characters', { fileName: 'क'.repeat(256) }, 400],
  ['a url', { url: 'attachments/user-2/attachment-1' }, 400],
])('refuses an upload with %s and stores nothing', async (_, metadata, expectedStatus) => {
  await seedDocuments('Activity', [buildActivity({ leadId: 'other-lead' })]);

  const response = await putMedia(FILE_URL, owner, { bytes: createPdf(), metadata });

  expect(response.status).toBe(expectedStatus);
  expect(await listStoredFiles()).toEqual([null, null]);
  expect(await findDocument('Attachment/attachment-1')).toBeUndefined();
});

test("refuses the ID of another user's attachment", async () => {
  await seedDocuments('Attachment', [buildAttachment({ leadId: 'other-lead' })]);

  expect((await uploadImage()).status).toBe(403);
});

test('a repeated upload returns the first record and keeps its file', async () => {
  const firstResponse = await putMedia(FILE_URL, owner, { bytes: createPdf(100) });

  const secondResponse = await putMedia(FILE_URL, owner, { bytes: createPdf(200) });

  expect(await secondResponse.json()).toEqual(await firstResponse.json());
  expect((await mediaStore.get(FILE_URL)).bytes).toHaveLength(100);
});

test('an upload whose activity is deleted meanwhile leaves no file', async () => {
  await seedDocuments('Activity', [buildActivity({ ownerId: 'owner' })]);
  const putSpy = jest.spyOn(mediaStore, 'put').mockImplementation(async (...args) => {
    putSpy.mockRestore();
    await firestore.doc('Activity/activity-1').delete();
    return mediaStore.put(...args);
  });
  const metadata = { leadId: 'lead-1', parentType: 'activity', parentId: 'activity-1', fileName: 'Hall.jpg' };
  const file = { bytes: await createImage(), contentType: 'image/jpeg' };

  const uploadPromise = createAttachment(
    { firestore, mediaStore, caller: owner },
    { id: 'attachment-1', metadata, file },
  );

  await expect(uploadPromise).rejects.toMatchObject({ code: 'not-found' });
  expect(await listStoredFiles()).toEqual([null, null]);
});

test('refuses a DELETE, which would leave a record without its file', async () => {
  expect((await fetchMedia(FILE_URL, owner, 'DELETE')).status).toBe(405);
});

describe('removeAttachmentFiles', () => {
  beforeEach(uploadImage);

  test('removes an image and its thumbnail, also when repeated', async () => {
    await seedDocuments('Deletion', [{ id: 'Attachment_attachment-1', ownerId: 'owner' }]);

    await removeAttachmentFiles({ firestore, mediaStore }, 'Attachment_attachment-1');
    await removeAttachmentFiles({ firestore, mediaStore }, 'Attachment_attachment-1');

    expect(await listStoredFiles()).toEqual([null, null]);
  });

  test.each([
    ['Attachment_attachment-1', 'user-2'],
    ['Attachment_attachment-1-thumbnail.jpg', 'owner'],
    ['Task_attachment-1', 'owner'],
  ])('keeps both files after Deletion %s by %s', async (id, ownerId) => {
    await seedDocuments('Deletion', [{ id, ownerId }]);

    await removeAttachmentFiles({ firestore, mediaStore }, id);

    expect(await listStoredFiles()).not.toContain(null);
  });
});

test('answers 503 to an upload when the store fails', async () => {
  await mediaStore.setFault({ isFailing: true });

  expect((await uploadImage()).status).toBe(503);
});
