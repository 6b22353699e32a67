// The settings also stand for every record that services/versionedWrites.js saves.
import { createImage } from '../helpers/images.js';
import { findDocument, openPhone, seedCompany } from '../helpers/services/index.js';

const SAVE_URL_PATTERN = /saveCompanySettings/;

let phone;
let otherPhone;
let record;

beforeEach(async () => {
  const admin = await seedCompany({ role: 'super_admin' });
  [phone, otherPhone] = await Promise.all([openPhone(admin), openPhone(admin)]);
  record = (await phone.runQuery('getSession').unwrap()).company;
});

/** Submits every field as it was when the test began, as a form does. */
function saveSettings(targetPhone, edits) {
  const { version, ...values } = { ...record, ...edits };
  return targetPhone.runMutation('saveCompanySettings', { record, values });
}

const findSettings = () => findDocument('CompanySettings/company');

/** The save commits, but the phone goes offline before the response and cannot reread. */
async function saveBeforeOutage(edits) {
  const savePromise = saveSettings(phone, edits);
  const exchange = await phone.proxy.interceptRequest(SAVE_URL_PATTERN);
  phone.proxy.setReachable(false);
  await exchange.dropResponse();
  expect(await savePromise).toMatchObject({ error: { code: 'offline' } });
  phone.proxy.setReachable(true);
}

/** Returns the exchange of a save that has failed on the phone, and has yet to reach the server. */
async function abandonSave(edits) {
  const savePromise = saveSettings(phone, edits);
  const exchange = await phone.proxy.interceptRequest(SAVE_URL_PATTERN);
  exchange.refuseRequest();
  expect(await savePromise).toMatchObject({ error: { code: 'unconfirmed' } });
  return exchange;
}

test('a stale save of another field keeps the new bank details', async () => {
  await saveSettings(otherPhone, { bankDetails: 'New Bank' }).unwrap();

  await saveSettings(phone, { taxNote: 'GST is extra.' }).unwrap();

  expect(await findSettings()).toMatchObject({ bankDetails: 'New Bank', taxNote: 'GST is extra.' });
});

test('a stale save of the same field is a conflict, and writes nothing', async () => {
  await saveSettings(otherPhone, { bankDetails: 'New Bank' }).unwrap();

  const { error } = await saveSettings(phone, { bankDetails: 'Other Bank', taxNote: 'GST is extra.' });

  expect(error.conflict).toMatchObject({
    fieldNames: ['bankDetails'],
    storedRecord: { bankDetails: 'New Bank' },
  });
  expect(await findSettings()).toMatchObject({ bankDetails: 'New Bank', taxNote: 'Prices exclude GST.' });
});

test('unchanged values make no request', async () => {
  await saveSettings(phone, {}).unwrap();

  expect(phone.proxy.countRequests(SAVE_URL_PATTERN)).toBe(0);
});

test('a save whose response is lost succeeds without a second write', async () => {
  const savePromise = saveSettings(phone, { bankDetails: 'New Bank' });

  await phone.proxy.dropResponse(SAVE_URL_PATTERN);

  expect(await savePromise).toMatchObject({ data: { bankDetails: 'New Bank' } });
  expect(phone.proxy.countRequests(SAVE_URL_PATTERN)).toBe(1);
});

test('the retry of an unconfirmed save with a new logo is no conflict', async () => {
  const pickedFile = { uri: phone.device.files.writeFile(await createImage()), mimeType: 'image/jpeg' };
  const uploadLogo = () => phone.runMutation('uploadCompanyLogo', pickedFile).unwrap();
  await saveBeforeOutage(await uploadLogo());

  await saveSettings(phone, await uploadLogo()).unwrap();

  expect(await findSettings()).toMatchObject({
    logoUrl: expect.stringMatching(/^company\/logo-/),
    version: 2,
  });
});

test.each([
  ['corrected', 'GST is included.'],
  ['reverted', 'Prices exclude GST.'],
])('an unconfirmed save that committed can be %s without a conflict', async (description, taxNote) => {
  await saveBeforeOutage({ taxNote: 'GST is extra.' });

  await saveSettings(phone, { taxNote }).unwrap();

  expect(await findSettings()).toMatchObject({ taxNote });
});

test.each([
  ['corrected', 'GST is included.'],
  ['reverted', 'Prices exclude GST.'],
])('a late request does not replace the %s value', async (description, taxNote) => {
  const lateExchange = await abandonSave({ taxNote: 'GST is extra.' });
  await saveSettings(phone, { taxNote }).unwrap();

  await lateExchange.repeatRequest();

  expect(await findSettings()).toMatchObject({ taxNote });
});
