import { selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

const NO_TOTALS = { revenue: '0.00', orders: 0, quotes: 0 };
const NO_QUARTERS = Array(4).fill(NO_TOTALS);

const convertToMonths = (quarters) => quarters.flatMap((totals) => [totals, NO_TOTALS, NO_TOTALS]);

/** Returns one currency's figures, shared equally among rowCount rows of each panel. */
function buildFigures(rowCount, rowQuarters) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    key: `row-${index}`,
    label: `Venkatanarasimha Subramaniam ${index + 1}`,
    quarters: rowQuarters,
    months: convertToMonths(rowQuarters),
  }));
  const quarters = rowQuarters.map(({ revenue, orders, quotes }) => ({
    revenue: (revenue * rowCount).toFixed(2),
    orders: orders * rowCount,
    quotes: quotes * rowCount,
  }));
  const channels = rows.map((row) => ({ ...row, brands: rows.slice(0, 8) }));
  const previousYear = { previousQuarters: NO_QUARTERS, comparableQuarters: NO_QUARTERS };
  return {
    currency: 'INR',
    quarters,
    months: convertToMonths(quarters),
    comparableMonths: convertToMonths(NO_QUARTERS),
    topTiles: { year: [] },
    ...previousYear,
    regions: rows,
    brands: rows,
    channels,
    executives: rows,
  };
}

/** currencies, if not null, replaces the server's figures. */
function buildDashboardScenario(name, currencies, ...buttonNames) {
  async function openDashboard(page) {
    if (currencies) {
      await page.route(/salesFigures/, (route) =>
        route.fulfill({ json: { result: { currencies, comparisonDate: '9999-12-31' } } }),
      );
    }
    await Promise.all([page.waitForResponse(/salesFigures/), selectTab(page, 'Dashboard')]);
  }
  return { ...buildScenario(name, openDashboard, ...buttonNames), login: 'partner' };
}

function extendScenario(scenario, continueScenario) {
  return {
    ...scenario,
    arrange: (context) => scenario.arrange(context).then(() => continueScenario(context.page)),
  };
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const SINGLE_ORDER_FIGURES = buildFigures(
  1,
  NO_QUARTERS.with(0, { revenue: '46398.00', orders: 1, quotes: 1 }),
);
const LARGE_FIGURES = buildFigures(200, Array(4).fill({ revenue: '987654321.00', orders: 240, quotes: 600 }));

export const scenarios = [
  buildDashboardScenario('dashboard--loaded', null),
  buildDashboardScenario('dashboard--quarter', null, /^Q2:/),
  buildDashboardScenario('dashboard--year-picker', null, /^FY/),
  buildDashboardScenario('dashboard--region', null, /^Region/),
  buildDashboardScenario('dashboard--channel', null, /^Channel/),
  buildDashboardScenario('dashboard--sales-persons', null, /^Sales Persons/),
  buildDashboardScenario('dashboard--panels', null, /^Sales Persons/, 'Close'),
  buildDashboardScenario('dashboard--top-tiles', null, /^Top tiles/),
  extendScenario(buildDashboardScenario('dashboard--month', null, 'Choose a month'), (page) =>
    page.getByRole('radio').first().click(),
  ),
  extendScenario(buildDashboardScenario('dashboard--open-quotes', null), (page) =>
    scrollToText(page, 'of tiles in'),
  ),
  extendScenario(buildDashboardScenario('dashboard--losses', null), (page) =>
    scrollToText(page, /^\d+ leads?/),
  ),
  buildDashboardScenario('dashboard--no-sales', []),
  buildDashboardScenario('dashboard--single-order', [SINGLE_ORDER_FIGURES]),
  buildDashboardScenario('dashboard--large-amounts', [
    LARGE_FIGURES,
    { ...SINGLE_ORDER_FIGURES, currency: 'USD' },
  ]),
  buildDashboardScenario('dashboard--200-salespeople', [LARGE_FIGURES], /^Sales Persons/),
];
