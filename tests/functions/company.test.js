import { getCompanySettings } from '../../functions/company/companySettings.js';
import { saveCompanyLogo } from '../../functions/company/saveCompanyLogo.js';
import { firestore, mediaStore, resetBackend, seedDocuments } from '../helpers/backend.js';
import { createImage, getImageProperties } from '../helpers/images.js';

beforeEach(resetBackend);

test('fills unsaved settings with the defaults', async () => {
  await seedDocuments('CompanySettings', [{ id: 'company', name: 'Stone & Tile' }]);

  expect(await getCompanySettings({ firestore })).toMatchObject({ name: 'Stone & Tile', timeZone: 'UTC' });
});

test('stores a WebP logo as an undistorted PNG', async () => {
  const url = await saveCompanyLogo(
    { mediaStore },
    await createImage({ width: 1200, height: 300, format: 'webp' }),
  );

  expect(await getImageProperties(await mediaStore.get(url))).toEqual({
    format: 'png',
    width: 480,
    height: 120,
  });
});
