import { saveProducts } from '../../functions/products/saveProduct.js';
import { packChunks } from '../../functions/search/indexing/chunks.js';
import { publishGeneration } from '../../functions/search/indexing/publishGeneration.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { refitSearchIndex } from '../../functions/search/indexing/refitSearchIndex.js';
import { firestore, mediaStore, readDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { buildProduct } from '../helpers/builders.js';
import { seedIndexedProducts, waitForSearchRefit } from '../helpers/searchIndex.js';
import { buildProductInputs, loadImage, searchProductIds } from './searchFixtures.js';

const MANIFEST_PATH = 'SearchIndex/manifest';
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

test('returns no match before a product is indexed', async () => {
  expect(await searchProductIds('oak', user)).toEqual([]);
});

test('builds the index in the background as images arrive, and keeps one generation', async () => {
  await saveProducts(context, await buildProductInputs('marble', 'oak', 'terrazzo'));
  await waitForSearchRefit();

  expect(await findBestMatch('terrazzo')).toBe('terrazzo');
  expect((await firestore.collection('SearchProjection').get()).size).toBe(1);
  expect((await firestore.collection('SearchChunk').get()).size).toBe(1);
});

test('packs 20,000 entries into chunks that Firestore accepts', async () => {
  const chunks = packChunks(Array(20_000).fill({ productId: 'p'.repeat(21), vectors: Buffer.alloc(3000) }));

  expect(chunks).toHaveLength(62);
  await expect(firestore.doc('SearchChunk/chunk-1').set(chunks[0])).resolves.toBeDefined();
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
        images: [await loadImage('zellige')],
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
    const pendingRefit = buildPendingRefit();
    await firestore.doc(MANIFEST_PATH).update({ pendingRefit });
    const { generation } = await readDocument(MANIFEST_PATH);
    const projectionPath = `SearchProjection/${generation.projectionId}`;
    const { projection } = await readDocument(projectionPath);
    const transactionSpy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (...args) => {
      transactionSpy.mockRestore();
      await saveProducts(context, await buildProductInputs('terrazzo'));
      return firestore.runTransaction(...args);
    });

    await publishGeneration(context, pendingRefit.id, projection);

    expect(await readDocument(projectionPath)).toBeUndefined();
    expect(await findBestMatch('terrazzo')).toBe('terrazzo');
  });

  test('ignores a refit request that is no longer pending', async () => {
    const manifest = await readDocument(MANIFEST_PATH);

    await refitSearchIndex(context, 'completed-refit');

    expect(await readDocument(MANIFEST_PATH)).toEqual(manifest);
  });

  test('rebuilds an index of another descriptor version in the background', async () => {
    await firestore.doc(MANIFEST_PATH).update({ 'generation.descriptorVersion': 0 });
    await firestore
      .doc('SearchDescriptor/oak')
      .update({ descriptorVersion: 0, descriptors: Buffer.alloc(1) });

    await expect(searchProductIds('oak', user)).rejects.toMatchObject({ code: 'failed-precondition' });
    await waitForSearchRefit();

    expect(await findBestMatch('oak')).toBe('oak');
  });
});
