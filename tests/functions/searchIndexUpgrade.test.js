import { storeProducts } from '../../dev/seed/storeProducts.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { firestore, mediaStore, findDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { seedIndexedProducts, waitForSearchRefit } from '../helpers/searchIndex.js';
import { addProductImage } from './productRequests.js';
import { buildProductInputs, getTileImage, searchProductIds } from './searchFixtures.js';

const MANIFEST_PATH = 'SearchIndex/manifest';
const OUTDATED_VERSION = 0;
const UPGRADE_ERROR = {
  code: 'failed-precondition',
  details: { userMessage: 'Photo search is being updated. Try again later.' },
};
let admin;

/** Indexes each product with the other's image, so only recalculated descriptors give the correct ranking. */
async function seedSwappedIndex() {
  const [marble, oak] = await buildProductInputs('marble', 'oak');
  await seedIndexedProducts([
    { product: marble.product, images: oak.images },
    { product: oak.product, images: marble.images },
  ]);
  await storeProducts({ firestore, mediaStore }, [marble, oak]);
}

function markIndexOutdated() {
  return firestore
    .batch()
    .update(firestore.doc(MANIFEST_PATH), { 'generation.descriptorVersion': OUTDATED_VERSION })
    .update(firestore.doc('SearchDescriptor/marble'), { descriptorVersion: OUTDATED_VERSION })
    .update(firestore.doc('SearchDescriptor/oak'), { descriptorVersion: OUTDATED_VERSION })
    .commit();
}

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
  await seedSwappedIndex();
});
afterEach(waitForSearchRefit);

test('a search in an outdated index is rejected and starts the upgrade', async () => {
  await markIndexOutdated();

  await expect(searchProductIds('oak', admin)).rejects.toMatchObject(UPGRADE_ERROR);
  await waitForSearchRefit();

  expect((await findDocument(MANIFEST_PATH)).generation.descriptorVersion).toBe(3);
});

test('an image save starts the upgrade', async () => {
  await markIndexOutdated();

  await addProductImage('oak', await getTileImage('zellige'), admin);
  await waitForSearchRefit();

  expect((await findDocument(MANIFEST_PATH)).generation.descriptorVersion).toBe(3);
});

test('rejects a search while only some products are upgraded', async () => {
  await markIndexOutdated();
  await firestore.doc(MANIFEST_PATH).update({ pendingRefit: buildPendingRefit() });
  await addProductImage('oak', await getTileImage('zellige'), admin);

  await expect(searchProductIds('oak', admin)).rejects.toMatchObject(UPGRADE_ERROR);
});

test('a warm instance ranks by the recalculated descriptors after the upgrade', async () => {
  expect(await searchProductIds('oak', admin)).toEqual(['marble', 'oak']);
  await markIndexOutdated();

  await expect(searchProductIds('oak', admin)).rejects.toMatchObject(UPGRADE_ERROR);
  await waitForSearchRefit();

  expect(await searchProductIds('oak', admin)).toEqual(['oak', 'marble']);
});
