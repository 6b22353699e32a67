import { rebuildSalesFigures } from '../../functions/figures/rebuildSalesFigures.js';
import { writeFormatVersion } from '../../migrations/formatVersion.js';
import { addLastContacts } from '../../migrations/lastContacts.js';
import { addPipelineFields } from '../../migrations/pipeline.js';
import { seedActivities } from './seedActivities.js';
import { seedAttachments } from './seedAttachments.js';
import { seedCompany } from './seedCompany.js';
import { seedDecks } from './seedDecks.js';
import { seedLeads } from './seedLeads.js';
import { seedOrders } from './seedOrders.js';
import { seedPriceLists } from './seedPriceLists.js';
import { listDemoProductInputs, seedProducts } from './seedProducts.js';
import { seedQuotes } from './seedQuotes.js';
import { seedRevision } from './seedRevision.js';
import { seedSalesHistory } from './seedSalesHistory.js';
import { seedSearchIndex } from './seedSearchIndex.js';
import { seedTasks } from './seedTasks.js';
import { seedUsers } from './seedUsers.js';

/** Seeds everything but the search index. demoProducts defaults to DEMO_PRODUCTS. */
export async function seedDemoRecords({ onProgress, demoProducts, ...context }) {
  onProgress('Saving the company, logins, price lists and leads');
  const [priceLists, leads] = await Promise.all([
    seedPriceLists(context),
    seedLeads(context),
    seedCompany(context),
    seedUsers(context),
    writeFormatVersion(context),
  ]);
  const products = await seedProducts(context, onProgress, demoProducts);
  onProgress('Saving quotes and orders');
  const seededRecords = { leads, products, priceLists };
  await seedQuotes(context, seededRecords);
  await seedOrders(context, seededRecords);
  await seedRevision(context, seededRecords);
  onProgress('Saving three years of sales');
  await seedSalesHistory(context, seededRecords);
  await rebuildSalesFigures(context);
  onProgress('Saving activities, tasks, attachments and decks');
  await Promise.all([
    seedActivities(context, leads),
    seedTasks(context, leads),
    seedAttachments(context, leads),
    seedDecks(context, seededRecords),
  ]);
  await addLastContacts(context);
  await addPipelineFields(context);
}

export async function seedDemoSearchIndex({ onProgress, ...context }) {
  onProgress('Indexing the tile images for visual search');
  await seedSearchIndex(context, await listDemoProductInputs(onProgress));
  onProgress('Visual search is ready');
}

/** Fills an empty backend with the demo company's data. onProgress receives one message per step. */
export async function seedDemoData({ onProgress = () => {}, ...context }) {
  await seedDemoRecords({ ...context, onProgress });
  await seedDemoSearchIndex({ ...context, onProgress });
}
