import { rebuildSalesFigures } from '../functions/figures/rebuildSalesFigures.js';
import { runProjectCommand } from './runProjectCommand.js';

async function rebuildFigures(context, { project }) {
  const { orderCount, quoteCount } = await rebuildSalesFigures(context);
  console.log(`Rebuilt SalesFigures of ${project} from ${orderCount} orders and ${quoteCount} sent quotes`);
}

await runProjectCommand({ scriptName: 'figures:rebuild' }, rebuildFigures);
