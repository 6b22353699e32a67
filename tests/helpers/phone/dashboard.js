import { buildOrder } from '../builders.js';
import { renderApp } from './app.js';
import { seedSalesFigures } from './backend.js';
import { setPhoneTime } from './clock.js';
import { pressTab } from './interactions.js';

export const PREVIOUS_YEAR_LABEL = 'FY 2023–24';

function buildApril1Order({ total, yearOffset = 0, ...overrides }, index) {
  const confirmedAt = new Date(`${2024 + yearOffset}-04-01T00:00+05:30`);
  return buildOrder({
    id: `order-${index}`,
    confirmedAt,
    total,
    brandTotals: { Aurelia: total },
    ...overrides,
  });
}

/** Opens a partner's dashboard in FY 2024–25. Each order is confirmed in Q1 of the year yearOffset from it. */
export async function openDashboard(orders) {
  setPhoneTime('2024-06-15T12:00+05:30');
  await renderApp({ role: 'partner' });
  await seedSalesFigures(orders.map(buildApril1Order));
  await pressTab('Dashboard');
}
