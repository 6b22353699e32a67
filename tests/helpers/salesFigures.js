import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { firestore, seedDocuments } from './backend.js';

/** Stores buildOrder records and rebuilds the figures, which include every stored root quote with a sentAt. */
export async function seedSalesFigures(orders) {
  await seedDocuments('Order', orders);
  await rebuildSalesFigures({ firestore });
}
