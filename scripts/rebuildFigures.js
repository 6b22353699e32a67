import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { rebuildSalesFigures } from '../functions/figures/rebuildSalesFigures.js';

try {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new Error('Usage: npm run figures:rebuild -- --project <projectId>');

  const firestore = getFirestore(initializeApp({ projectId }));
  const { orderCount, quoteCount } = await rebuildSalesFigures({ firestore });
  console.log(`Rebuilt SalesFigures of ${projectId} from ${orderCount} orders and ${quoteCount} sent quotes`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
