import { loadCompanySettings } from '../../functions/company/loadCompanySettings.js';
import { saveCompanyLogo } from '../../functions/company/saveCompanyLogo.js';
import { firestore, mediaStore, resetBackend, seedDocuments } from '../helpers/backend.js';
import { createImage, readImageProperties } from '../helpers/images.js';

beforeEach(resetBackend);

test('fills unsaved settings with the defaults', async () => {
  await seedDocuments('CompanySettings', [{ id: 'company', name: 'Stone & Tile' }]);

  expect(await loadCompanySettings({ firestore })).toMatchObject({ name: 'Stone & Tile', timeZone: 'UTC' });
});

test('stores a WebP logo as an undistorted PNG', async () => {
  const url = await saveCompanyLogo(
    { mediaStore },
    await createImage({ width: 1200, height: 300, format: 'webp' }),
  );

  expect(await readImageProperties(await mediaStore.get(url))).toEqual({
    format: 'png',
    width: 480,
    height: 120,
  });
});
