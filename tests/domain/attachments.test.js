import { buildAttachmentMetadata, validateAttachment } from '../../domain/media/attachments.js';

test.each([
  [20_971_520, null],
  [20_971_521, 'Plan.pdf is 20.1 MB. The limit is 20 MB.'],
])('validateAttachment for %d bytes returns %j', (sizeBytes, expectedError) => {
  expect(validateAttachment({ fileName: 'Plan.pdf', mimeType: 'application/pdf', sizeBytes })).toBe(
    expectedError,
  );
});

test.each([
  ['IMG_1.HEIC', 'image/heic', 'image', 'IMG_1.jpg'],
  ['Site.jpeg', 'image/jpeg', 'image', 'Site.jpeg'],
  ['Logo.png', 'image/png', 'image', 'Logo.png'],
  ['Site.jpg', 'application/octet-stream', 'image', 'Site.jpg'],
  ['BOQ.XLSX', 'application/octet-stream', 'document', 'BOQ.XLSX'],
  ['Plan v1.2', 'application/pdf', 'document', 'Plan v1.2.pdf'],
  ['../"नक्शा".pdf', 'application/pdf', 'document', '../"नक्शा".pdf'],
])('stores %j of type %s as the %s %j', (fileName, mimeType, expectedKind, expectedName) => {
  expect(buildAttachmentMetadata({ fileName, mimeType })).toMatchObject({
    kind: expectedKind,
    fileName: expectedName,
  });
});
