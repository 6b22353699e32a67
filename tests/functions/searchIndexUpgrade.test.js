import { Matrix } from 'ml-matrix';
import { renderQueryViews } from '../../functions/search/descriptor/imageDescriptors.js';
import { describeVersion2View } from '../../functions/search/descriptor/describeVersion2View.js';
import { buildPendingRefit } from '../../functions/search/indexing/refitRequests.js';
import { indexProduct } from '../../functions/search/indexing/updateSearchIndex.js';
import {
  encodeProjection,
  encodeVectors,
  projectDescriptor,
} from '../../functions/search/matching/projection.js';
import { firestore, mediaStore, findDocument, resetBackend, seedUser } from '../helpers/backend.js';
import { seedIndexedProducts, waitForSearchRefit } from '../helpers/searchIndex.js';
import { buildProductInputs, searchProductIds } from './searchFixtures.js';

const MANIFEST_PATH = 'SearchIndex/manifest';
const VERSION_2_PROJECTION = { mean: Array(404).fill(0), axes: Matrix.eye(96, 404, 4).to2DArray() };
let products;
let user;

async function buildVersion2Entry({ product, images }) {
  const descriptors = (await renderQueryViews(images[0])).map(describeVersion2View);
  const vectors = descriptors.map((descriptor) => projectDescriptor(VERSION_2_PROJECTION, descriptor));
  return { productId: product.id, vectors: encodeVectors(vectors) };
}

/** The features are empty, so that only the version 2 vectors can rank the products. */
async function replaceWithVersion2Index(productInputs) {
  const { projectionId, chunkIds } = (await findDocument(MANIFEST_PATH)).generation;
  const entries = await Promise.all(productInputs.map(buildVersion2Entry));
  await firestore.doc(`SearchChunk/${chunkIds[0]}`).update({ entries });
  await firestore
    .doc(`SearchProjection/${projectionId}`)
    .update({ projection: encodeProjection(VERSION_2_PROJECTION) });
  await firestore.doc(MANIFEST_PATH).update({ 'generation.descriptorVersion': 2 });
  for (const { productId } of entries) {
    await firestore
      .doc(`SearchDescriptor/${productId}`)
      .update({ descriptorVersion: 2, descriptors: Buffer.alloc(404 * 4), features: Buffer.alloc(0) });
  }
}

beforeEach(async () => {
  await resetBackend();
  user = await seedUser();
  const productInputs = await buildProductInputs('marble', 'oak');
  products = await seedIndexedProducts(productInputs);
  await replaceWithVersion2Index(productInputs);
});
afterEach(() => waitForSearchRefit());

test.each([
  ['oak', ['oak', 'marble']],
  ['marble', ['marble', 'oak']],
])('finds %s in a version 2 index', async (material, expectedProductIds) => {
  expect(await searchProductIds(material, user)).toEqual(expectedProductIds);
});

test('answers a search while only some products are upgraded', async () => {
  await firestore.doc(MANIFEST_PATH).update({ pendingRefit: buildPendingRefit() });
  await indexProduct({ firestore, mediaStore }, products[0]);

  expect(await searchProductIds('oak', user)).toEqual(['oak', 'marble']);
});

test('a search starts the upgrade to the current version', async () => {
  await searchProductIds('oak', user);
  await waitForSearchRefit();

  expect((await findDocument(MANIFEST_PATH)).generation.descriptorVersion).toBe(3);
});

test('a warm instance searches the upgraded index', async () => {
  await searchProductIds('oak', user);
  await waitForSearchRefit();

  expect(await searchProductIds('oak', user)).toEqual(['oak', 'marble']);
});

test('rejects a search in an index of an unsupported version', async () => {
  await firestore.doc(MANIFEST_PATH).update({ 'generation.descriptorVersion': 1 });

  await expect(searchProductIds('oak', user)).rejects.toMatchObject({ code: 'failed-precondition' });
});
