import {
  COMMIT_URL_PATTERN,
  listDocuments,
  mediaStore,
  openPhone,
  seedCompany,
} from '../helpers/services/index.js';

const PDF_BYTES = Buffer.from('%PDF-1.7\n');
const FILE_URL = 'attachments/user-1/attachment-1';

let user;
let phone;

beforeEach(async () => {
  user = await seedCompany();
  phone = await openPhone(user);
});

function uploadPdf() {
  return phone.runMutation('uploadAttachment', {
    id: 'attachment-1',
    parent: { leadId: 'lead-1', parentType: 'lead', parentId: 'lead-1' },
    pickedFile: {
      uri: phone.device.files.writeFile(PDF_BYTES),
      fileName: 'Floor plan.pdf',
      mimeType: 'application/pdf',
    },
    signal: new AbortController().signal,
    onProgress: () => {},
  });
}

test('another phone downloads the bytes that were uploaded', async () => {
  await uploadPdf().unwrap();
  const [attachment] = await listDocuments('Attachment');
  const otherPhone = await openPhone(user);

  const { uri } = await otherPhone.runMutation('downloadFile', attachment).unwrap();

  expect(await otherPhone.device.files.readBase64(uri)).toBe(PDF_BYTES.toString('base64'));
});

test('a refused upload writes no record', async () => {
  const uploadPromise = uploadPdf();
  const exchange = await phone.proxy.interceptRequest(/serveMedia/);

  exchange.refuseRequest();

  expect(await uploadPromise).toMatchObject({ error: { code: 'unconfirmed' } });
  expect(await listDocuments('Attachment')).toEqual([]);
});

test('an upload that arrives after it was cancelled leaves no record or file', async () => {
  const exchange = await phone.proxy.hangRequest(/serveMedia/, uploadPdf);
  await phone.runMutation('removeAttachment', { id: 'attachment-1' }).unwrap();

  await exchange.deliverResponse();

  expect(await listDocuments('Attachment')).toEqual([]);
  expect(await mediaStore.get(FILE_URL)).toBeNull();
});

test('a file that reaches the server has its record although the phone goes offline', async () => {
  await phone.dropResponseInOutage(/serveMedia/, uploadPdf());

  expect(await listDocuments('Attachment')).toMatchObject([{ url: FILE_URL }]);
  expect(await mediaStore.get(FILE_URL)).not.toBeNull();
});

test('an upload whose response is lost succeeds without sending the file again', async () => {
  const uploadPromise = uploadPdf();

  await phone.proxy.dropResponse(/serveMedia/);

  expect(await uploadPromise).toMatchObject({ data: { id: 'attachment-1', url: FILE_URL } });
  expect(phone.proxy.countRequests(/serveMedia/)).toBe(1);
});

test('a removal that never reaches the server leaves a record that opens', async () => {
  const attachment = await uploadPdf().unwrap();
  const removalPromise = phone.runMutation('removeAttachment', attachment);
  const exchange = await phone.proxy.interceptRequest(COMMIT_URL_PATTERN);

  exchange.refuseRequest();
  await removalPromise;

  const { uri } = await phone.runMutation('downloadFile', attachment).unwrap();
  expect(await phone.device.files.readBase64(uri)).toBe(PDF_BYTES.toString('base64'));
});
