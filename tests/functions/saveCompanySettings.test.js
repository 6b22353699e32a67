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
let logoBase64;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
  logoBase64 = (await createImage()).toString('base64');
});

function saveSettings(overrides, newLogoBase64 = null) {
  return callFunction(
    'saveCompanySettings',
    { settings: buildCompanySettings(overrides), logoBase64: newLogoBase64 },
    admin,
  );
}

test('stores the settings', async () => {
  const overrides = { taxLabel: 'GST', taxRatePct: '18', email: '', phoneCountry: null };

  await saveSettings(overrides);

  expect(await findDocument('CompanySettings/company')).toEqual(buildCompanySettings(overrides));
});

test('keeps the logo when logoUrl is unchanged', async () => {
  const { logoUrl } = await saveSettings({}, logoBase64);

  await saveSettings({ logoUrl });

  expect(await findDocument('CompanySettings/company')).toMatchObject({ logoUrl });
  expect(await mediaStore.get(logoUrl)).toMatchObject({ contentType: 'image/png' });
});

test('removes the logo and its file when logoUrl is null', async () => {
  const { logoUrl } = await saveSettings({}, logoBase64);

  expect(await saveSettings({ logoUrl: null })).toEqual({ logoUrl: null });
  expect(await mediaStore.get(logoUrl)).toBeNull();
});

test('saves nothing when the logo upload fails', async () => {
  await mediaStore.setFault({ isFailing: true });

  await expect(saveSettings({}, logoBase64)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await findDocument('CompanySettings/company')).toBeUndefined();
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
  [{ taxNote: undefined }, 'not valid'],
  [{ unknownField: '' }, 'not valid'],
  [{ logoUrl: 'attachments/user-2/file-1' }, 'logo'],
])('refuses %p', async (overrides, expectedText) => {
  await expect(saveSettings(overrides)).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(expectedText) },
  });
});
