import { storeProducts } from '../../../dev/seed/storeProducts.js';
import { buildPriceListDocument } from '../../../functions/priceLists/buildPriceListDocument.js';
import { firestore, resetBackend, seedUser } from '../../helpers/backend.js';
import { buildPriceList, buildProduct } from '../../helpers/builders.js';

export const NEW_PRODUCT = {
  expectedVersion: 0,
  code: 'N-1',
  name: 'Slate',
  brand: 'Aurelia',
  sizeMm: { w: 600, h: 600 },
  piecesPerBox: 4,
  boxCoverageM2: '1.44',
  unitPrice: '900.00',
};

/** Identifies the product of seedImportTarget in an import row. */
export const STORED_PRODUCT = { expectedVersion: 1, code: 'AU-1001' };

/** Resets the backend to one product, AU-1001, priced in price-list-1. Returns a super admin. */
export async function seedImportTarget() {
  await resetBackend();
  await storeProducts({ firestore }, [{ product: buildProduct() }]);
  await firestore.doc('PriceList/price-list-1').set(buildPriceListDocument(buildPriceList(), 'UTC'));
  return seedUser({ id: 'admin-1', role: 'super_admin' });
}

/** Adds entries that count towards the product limit, without their Product documents. */
export function seedCatalogueEntries(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => ({ id: `p${index}`, code: `P${index}` }));
  return firestore.doc('CatalogueShard/extra').set({ productsJson: JSON.stringify(entries) });
}

export async function listProductCodes() {
  const { docs } = await firestore.collection('Product').orderBy('code').get();
  return docs.map((snapshot) => snapshot.get('code'));
}
