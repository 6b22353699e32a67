import { COMMIT_URL_PATTERN, listDocuments, openPhone, seedCompany } from '../helpers/services/index.js';

const PDF_BYTES = Buffer.from('%PDF-1.7\n');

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

test('a record that arrives after its upload was cancelled is denied', async () => {
  const uploadPromise = uploadPdf();
  const exchange = await phone.proxy.hangRequest(COMMIT_URL_PATTERN);
  await uploadPromise;
  await phone.runMutation('removeAttachment', { id: 'attachment-1' }).unwrap();

  await exchange.deliverResponse();

  expect(await listDocuments('Attachment')).toEqual([]);
});
