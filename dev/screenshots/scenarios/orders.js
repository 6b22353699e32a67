import { pressButton, selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection } from '../firestoreRoutes.js';

async function openOrders(page, statusLabel = 'Confirmed') {
  await selectTab(page, 'More');
  await pressButton(page, 'Orders');
  await selectTab(page, statusLabel);
}

export const scenarios = [
  buildScenario('orders--loaded', openOrders),
  buildScenario('orders--empty', async (page) => {
    await emptyCollection(page, 'Order');
    await openOrders(page);
  }),
  buildScenario('order-detail--confirmed', openOrders, /^SO-/),
  buildScenario('order-detail--cancel', openOrders, /^SO-/, 'Cancel order'),
  buildScenario('order-detail--cancelled', (page) => openOrders(page, 'Cancelled'), /^SO-/),
];
