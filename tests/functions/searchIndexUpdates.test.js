import { packChunks } from '../../functions/search/indexing/chunks.js';
import { publishGeneration } from '../../functions/search/indexing/publishGeneration.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { refitSearchIndex } from '../../functions/search/indexing/refitSearchIndex.js';
import { firestore, mediaStore, findDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { seedIndexedProducts, waitForSearchRefit } from '../helpers/searchIndex.js';
import { addProductImage, removeFirstProductImage, saveProduct } from './productRequests.js';
import { buildProductInputs, getTileImage, searchProductIds } from './searchFixtures.js';

const MANIFEST_PATH = 'SearchIndex/manifest';
const CHUNK_ENTRY = { productId: 'p'.repeat(21), vectors: Buffer.alloc(3000) };
const context = { firestore, mediaStore };
let admin;

beforeEach(async () => {
  await resetBackend();
  admin = await seedUser({ role: 'super_admin' });
});
afterEach(waitForSearchRefit);

async function findBestMatch(material) {
  return (await searchProductIds(material, admin))[0];
}

async function createProductWithImage(material) {
  await saveProduct({ id: material, code: material }, admin);
  await addProductImage(material, await getTileImage(material), admin);
}

function setProductActive(productId, active) {
  return saveProduct({ id: productId, code: productId, active }, admin);
}

/** Returns the ID of a pending refit that has no SearchRefitRequest, so its job does not start. */
async function seedPendingRefit() {
  const pendingRefit = buildPendingRefit();
  await firestore.doc(MANIFEST_PATH).update({ pendingRefit });
  return pendingRefit.id;
}

async function getStoredProjection() {
  const { generation } = await findDocument(MANIFEST_PATH);
  return (await findDocument(`SearchProjection/${generation.projectionId}`)).projection;
}

test('returns no match before a product is indexed', async () => {
  expect(await searchProductIds('oak', admin)).toEqual([]);
});

test('builds the index in the background as images arrive', async () => {
  for (const material of ['marble', 'oak', 'terrazzo']) await createProductWithImage(material);
  await waitForSearchRefit();

  expect(await findBestMatch('terrazzo')).toBe('terrazzo');
});

test('packs 20,000 entries into 62 chunks', () => {
  expect(packChunks(Array(20_000).fill(CHUNK_ENTRY))).toHaveLength(62);
});

test('Firestore accepts a full chunk', async () => {
  const [fullChunk] = packChunks(Array(1000).fill(CHUNK_ENTRY));

  await expect(firestore.doc('SearchChunk/chunk-1').set(fullChunk)).resolves.toBeDefined();
});

describe('with two indexed products and a warm instance', () => {
  beforeEach(async () => {
    await seedIndexedProducts(await buildProductInputs('marble', 'oak'));
    await searchProductIds('oak', admin);
  });

  test.each(['marble', 'oak'])('finds %s by its replaced image', async (productId) => {
    await addProductImage(productId, await getTileImage('zellige'), admin);
    await removeFirstProductImage(productId, admin);

    expect(await findBestMatch('zellige')).toBe(productId);
  });

  test.each([
    ['its images are removed', () => removeFirstProductImage('oak', admin)],
    ['it is deactivated', () => setProductActive('oak', false)],
  ])('omits a product after %s', async (_, updateProduct) => {
    await updateProduct();

    expect(await searchProductIds('oak', admin)).toEqual(['marble']);
  });

  test('finds a reactivated product', async () => {
    await setProductActive('oak', false);
    await searchProductIds('oak', admin);
    await setProductActive('oak', true);

    expect(await findBestMatch('oak')).toBe('oak');
  });

  test('returns no match after every image is removed', async () => {
    await removeFirstProductImage('marble', admin);
    await removeFirstProductImage('oak', admin);
    await waitForSearchRefit();

    expect(await searchProductIds('oak', admin)).toEqual([]);
  });

  test('keeps a product that is saved just before a refit switches generation', async () => {
    // The refit's last step runs in this process, so that the save can precede its transaction.
    const refitId = await seedPendingRefit();
    const transactionSpy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (...args) => {
      transactionSpy.mockRestore();
      await createProductWithImage('terrazzo');
      return firestore.runTransaction(...args);
    });

    await publishGeneration(context, refitId, await getStoredProjection());

    expect(await findBestMatch('terrazzo')).toBe('terrazzo');
  });

  test.each(['SearchProjection', 'SearchChunk'])(
    'a refit deletes the previous %s',
    async (collectionName) => {
      const refitId = await seedPendingRefit();

      await firestore.doc(`SearchRefitRequest/${refitId}`).create({});
      await waitForSearchRefit();

      const { generation } = await findDocument(MANIFEST_PATH);
      const { docs } = await firestore.collection(collectionName).get();
      expect(docs.map((snapshot) => snapshot.get('generationNumber'))).toEqual([generation.number]);
    },
  );

  test('ignores a refit request that is no longer pending', async () => {
    const manifest = await findDocument(MANIFEST_PATH);

    await refitSearchIndex(context, 'completed-refit');

    expect(await findDocument(MANIFEST_PATH)).toEqual(manifest);
  });
});
