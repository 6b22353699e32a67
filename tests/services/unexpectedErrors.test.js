import { takeReportedErrors } from '../helpers/reportedErrors.js';
import { buildAttachment, buildDeck, openPhone, seedCompany } from '../helpers/services/index.js';

const DEFECT_MESSAGE = 'Something went wrong. If it keeps happening, tell your administrator.';

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

test.each([
  ['a TypeError in a service', { items: [{ position: 0n }] }, 'TypeError'],
  ['a value that Firestore cannot store', { title: undefined }, 'FirebaseError'],
])('%s is reported, and suggests no retry', async (description, deckFields, expectedName) => {
  const { error } = await phone.runMutation('saveDeck', {
    id: 'deck-1',
    record: buildDeck(),
    values: deckFields,
  });

  expect(error.userMessage).toBe(DEFECT_MESSAGE);
  expect(takeReportedErrors()).toMatchObject([{ name: expectedName }]);
});

test('the TypeError of a failed fetch counts as offline, and is not reported', async () => {
  const downloadPromise = phone.runMutation('downloadFile', buildAttachment());
  const exchange = await phone.proxy.interceptRequest(/serveMedia/);
  phone.proxy.setReachable(false);

  exchange.refuseRequest();

  expect(await downloadPromise).toMatchObject({ error: { code: 'offline' } });
  expect(takeReportedErrors()).toEqual([]);
});

test('a gateway’s HTML error page counts as unconfirmed, and is not reported', async () => {
  const { files } = phone.device;
  files.uploadFile = async () => ({ status: 502, body: '<html>Bad Gateway</html>' });
  const uri = files.writeFile(Buffer.from('%PDF-1.7\n'));

  const { error } = await phone.runMutation('uploadAttachment', {
    id: 'attachment-1',
    pickedFile: { uri, fileName: 'Floor plan.pdf', mimeType: 'application/pdf' },
    signal: new AbortController().signal,
  });

  expect(error.code).toBe('unconfirmed');
  expect(takeReportedErrors()).toEqual([]);
});
