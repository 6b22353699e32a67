// Screen tests reach the emulators only through this module, which PhoneEnvironment loads in plain Node.
import { EMULATOR_PROJECT_ID } from '../../../dev/emulatorAddresses.js';
import { DEMO_PRODUCTS } from '../../../dev/seed/demoProducts.js';
import { listTileImages } from '../../../dev/tiles/tileImageCache.js';
import { buildPriceListDocument } from '../../../functions/priceLists/buildPriceListDocument.js';
import { writeRevisedRecords } from '../../../functions/revisions.js';
import { storeProducts } from '../../../dev/seed/storeProducts.js';
import { firestore, mediaStore, seedDocuments } from '../backend.js';
import { buildAttachment, buildCompanySettings } from '../builders.js';
import { seedIndexedProducts } from '../searchIndex.js';
import { TEST_PORTS } from '../testEnvironment.js';

export * from '../backend.js';
export * from '../images.js';
export { seedSalesFigures } from '../salesFigures.js';
export { waitForSearchRefit } from '../searchIndex.js';
export * from './imageCodec.js';

const AUTH_ORIGIN = `http://127.0.0.1:${TEST_PORTS.auth}`;

/** Stores the builders' attachment and its file. Returns the record. */
export async function seedAttachment(overrides) {
  const attachment = buildAttachment(overrides);
  await mediaStore.put({ bytes: Buffer.from('%PDF-1.7'), contentType: 'application/pdf' }, attachment.url);
  await seedDocuments('Attachment', [attachment]);
  return attachment;
}

export function seedProducts(products) {
  return storeProducts(
    { firestore, mediaStore },
    products.map((product) => ({ product, images: [] })),
  );
}

/** Seeds and indexes the demo products with productIds. Returns the image of each. */
export async function seedDemoTiles(productIds) {
  const products = productIds.map((productId) => DEMO_PRODUCTS.find(({ id }) => id === productId));
  const images = await listTileImages(products.map(({ imageSpecs }) => imageSpecs[0]));
  await seedIndexedProducts(products.map((product, index) => ({ product, images: [images[index]] })));
  return images;
}

export function seedPriceLists(priceLists) {
  const { timeZone } = buildCompanySettings();
  const records = priceLists.map((list) => ({ id: list.id, ...buildPriceListDocument(list, timeZone) }));
  return firestore.runTransaction(async (transaction) =>
    writeRevisedRecords({ firestore, transaction }, 'PriceList', records),
  );
}

export async function listDocuments(collectionName) {
  const { docs } = await firestore.collection(collectionName).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

async function listOobCodes() {
  const response = await fetch(`${AUTH_ORIGIN}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes;
}

/** Returns { email, requestType } for each email that Auth has sent since the emulator started. */
export async function listAuthEmails() {
  return (await listOobCodes()).map(({ email, requestType }) => ({ email, requestType }));
}

/** Submits newPassword with the code last sent to email, as Auth's hosted reset page does. */
export async function confirmPasswordReset(email, newPassword) {
  const { oobCode } = (await listOobCodes()).findLast((entry) => entry.email === email);
  const response = await fetch(
    `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ oobCode, newPassword }),
    },
  );
  if (!response.ok) throw new Error(`resetPassword for ${email} returned status ${response.status}`);
}
