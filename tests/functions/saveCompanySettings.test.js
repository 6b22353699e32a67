import {
  callFunction,
  mediaStore,
  findDocument,
  resetBackend,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildCompanySettings, buildPriceList } from '../helpers/builders.js';
import { createImage } from '../helpers/images.js';

let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
});

function saveSettings(changes, request) {
  return callFunction('saveCompanySettings', { expectedVersion: 0, changes, ...request }, admin);
}

async function uploadLogo() {
  const imageBase64 = (await createImage()).toString('base64');
  return callFunction('uploadCompanyLogo', { imageBase64 }, admin);
}

test('stores the settings', async () => {
  const overrides = { taxLabel: 'GST', taxRatePct: '18', email: '', phoneCountry: null };
  const { version, ...changes } = buildCompanySettings(overrides);

  await saveSettings(changes);

  expect(await findDocument('CompanySettings/company')).toEqual({ ...changes, version: 1 });
});

test('refuses a stale expectedVersion', async () => {
  await saveSettings({ bankDetails: 'New Bank' });

  await expect(saveSettings({ bankDetails: 'Old Bank' })).rejects.toMatchObject({ code: 'aborted' });
  expect(await findDocument('CompanySettings/company')).toMatchObject({ bankDetails: 'New Bank' });
});

test('keeps the logo when another field changes', async () => {
  const { logoUrl } = await saveSettings(await uploadLogo());

  await saveSettings({ taxId: 'GST-1' }, { expectedVersion: 1 });

  expect(await findDocument('CompanySettings/company')).toMatchObject({ logoUrl });
  expect(await mediaStore.get(logoUrl)).toMatchObject({ contentType: 'image/png' });
});

test('removes the logo when logoUrl is null, and keeps its file for sent quotes', async () => {
  const { logoUrl } = await saveSettings(await uploadLogo());

  expect(await saveSettings({ logoUrl: null }, { expectedVersion: 1 })).toMatchObject({ logoUrl: null });
  expect(await mediaStore.get(logoUrl)).toMatchObject({ contentType: 'image/png' });
});

test('returns the same logoUrl for a repeated upload', async () => {
  const { logoUrl } = await uploadLogo();

  expect(await uploadLogo()).toEqual({ logoUrl });
});

test('reports a media store failure during the logo upload as unavailable', async () => {
  await mediaStore.setFault({ isFailing: true });

  await expect(uploadLogo()).rejects.toMatchObject({ code: 'unavailable' });
});

test("moves each price list's validity to a new time zone", async () => {
  await seedDocuments('PriceList', [buildPriceList({ validFrom: '2026-04-01', validTo: '2026-04-30' })]);

  await saveSettings({ timeZone: 'Asia/Dubai' });

  const { startsAt, endsAt } = await findDocument('PriceList/price-list-1');
  expect(startsAt.toDate()).toEqual(new Date('2026-03-31T20:00Z'));
  expect(endsAt.toDate()).toEqual(new Date('2026-04-30T20:00Z'));
});

test.each([
  [{ locale: 'en_IN' }, 'number format'],
  [{ timeZone: 'Asia/Morbi' }, 'time zone'],
  [{ phoneCountry: 'ZZ' }, 'country'],
  [{ taxRatePct: '101' }, 'not valid'],
  [{ taxNote: null }, 'not valid'],
  [{ unknownField: '' }, 'not valid'],
  [{ logoUrl: 'attachments/user-2/file-1' }, 'not valid'],
  [{ logoUrl: '' }, 'not valid'],
  [{ version: 7 }, 'not valid'],
])('refuses %p', async (overrides, expectedText) => {
  await expect(saveSettings(overrides)).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(expectedText) },
  });
});
