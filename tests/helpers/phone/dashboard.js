import { getCalendarDate } from '../../../domain/calendarDates.js';
import {
  buildFinancialYear,
  formatFinancialYear,
  getFinancialPeriod,
} from '../../../domain/financialYear.js';
import { buildOrder } from '../builders.js';
import { renderApp } from './app.js';
import { seedSalesFigures } from './backend.js';
import { pressTab } from './interactions.js';

const CURRENT_START_YEAR = Number(
  getFinancialPeriod(getCalendarDate(Date.now(), 'Asia/Kolkata')).fy.slice(0, 4),
);

export const PREVIOUS_YEAR_LABEL = formatFinancialYear(buildFinancialYear(CURRENT_START_YEAR - 1));

function buildApril1Order({ total, yearOffset = 0, ...overrides }, index) {
  const confirmedAt = new Date(`${CURRENT_START_YEAR + yearOffset}-04-01T00:00+05:30`);
  return buildOrder({
    id: `order-${index}`,
    confirmedAt,
    total,
    brandTotals: { Aurelia: total },
    ...overrides,
  });
}

/** Opens a partner's dashboard. Each order is confirmed in Q1 of the financial year yearOffset from this one. */
export async function openDashboard(orders) {
  await renderApp({ role: 'partner' });
  await seedSalesFigures(orders.map(buildApril1Order));
  await pressTab('Dashboard');
}
