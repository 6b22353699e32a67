import { firestore } from '../../helpers/backend.js';

export const NEW_PRODUCT = {
  code: 'N-1',
  name: 'Slate',
  brand: 'Aurelia',
  sizeMm: { w: 600, h: 600 },
  piecesPerBox: 4,
  boxCoverageM2: '1.44',
  unitPrice: '900.00',
};

export async function listProductCodes() {
  const { docs } = await firestore.collection('Product').orderBy('code').get();
  return docs.map((snapshot) => snapshot.get('code'));
}
