import { saveProducts } from '../../dev/seed/storeProducts.js';
import { packChunks } from '../../functions/search/indexing/chunks.js';
import { publishGeneration } from '../../functions/search/indexing/publishGeneration.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { refitSearchIndex } from '../../functions/search/indexing/refitSearchIndex.js';
import { firestore, mediaStore, findDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { seedIndexedProducts, waitForSearchRefit } from '../helpers/searchIndex.js';
import { buildProductInputs, getTileImage, searchProductIds } from './searchFixtures.js';

const MANIFEST_PATH = 'SearchIndex/manifest';
const CHUNK_ENTRY = { productId: 'p'.repeat(21), vectors: Buffer.alloc(3000) };
const context = { firestore, mediaStore };
let user;

beforeEach(async () => {
  await resetBackend();
  user = await seedUser();
});
afterEach(waitForSearchRefit);

async function findBestMatch(material) {
  return (await searchProductIds(material, user))[0];
}

async function prepareRefit() {
  const pendingRefit = buildPendingRefit();
  await firestore.doc(MANIFEST_PATH).update({ pendingRefit });
  const { generation } = await findDocument(MANIFEST_PATH);
  const { projection } = await findDocument(`SearchProjection/${generation.projectionId}`);
  return { refitId: pendingRefit.id, projection };
}

test('returns no match before a product is indexed', async () => {
  expect(await searchProductIds('oak', user)).toEqual([]);
});

test('builds the index in the background as images arrive', async () => {
  await saveProducts(context, await buildProductInputs('marble', 'oak', 'terrazzo'));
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
    await searchProductIds('oak', user);
  });

  test('finds a product by its replaced image', async () => {
    await saveProducts(context, [
      {
        product: buildProduct({ id: 'oak' }),
        images: [await getTileImage('zellige')],
      },
    ]);

    expect(await findBestMatch('zellige')).toBe('oak');
  });

  test.each([
    ['its images are removed', { product: buildProduct({ id: 'oak' }), images: [] }],
    ['it is deactivated', { product: buildProduct({ id: 'oak', active: false }) }],
  ])('omits a product after %s', async (_, productInput) => {
    await saveProducts(context, [productInput]);

    expect(await searchProductIds('oak', user)).not.toContain('oak');
  });

  test('finds a reactivated product', async () => {
    await saveProducts(context, [{ product: buildProduct({ id: 'oak', active: false }) }]);
    await searchProductIds('oak', user);
    await saveProducts(context, [{ product: buildProduct({ id: 'oak' }) }]);

    expect(await findBestMatch('oak')).toBe('oak');
  });

  test('returns no match after every image is removed', async () => {
    await saveProducts(
      context,
      ['marble', 'oak'].map((id) => ({ product: buildProduct({ id }), images: [] })),
    );
    await waitForSearchRefit();

    expect(await searchProductIds('oak', user)).toEqual([]);
  });

  test('keeps a product that is saved just before a refit switches generation', async () => {
    const { refitId, projection } = await prepareRefit();
    const transactionSpy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (...args) => {
      transactionSpy.mockRestore();
      await saveProducts(context, await buildProductInputs('terrazzo'));
      return firestore.runTransaction(...args);
    });

    await publishGeneration(context, refitId, projection);

    expect(await findBestMatch('terrazzo')).toBe('terrazzo');
  });

  test.each(['SearchProjection', 'SearchChunk'])(
    'a refit deletes the previous %s',
    async (collectionName) => {
      const { refitId, projection } = await prepareRefit();

      await publishGeneration(context, refitId, projection);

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
