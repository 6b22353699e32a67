import { DashboardScreen } from '../../../screens/dashboard/DashboardScreen.js';
import {
  buildProduct,
  pressButton,
  pressElement,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

function buildTotals(length, revenueByIndex) {
  return Array.from({ length }, (_, index) => ({
    revenue: revenueByIndex[index] ?? '0.00',
    orders: index in revenueByIndex ? 1 : 0,
    quotes: 0,
  }));
}

// ₹5,00,000 in April and ₹16,645 in January.
const SALES = {
  months: buildTotals(12, { 0: '500000.00', 9: '16645.00' }),
  quarters: buildTotals(4, { 0: '500000.00', 3: '16645.00' }),
};
const NO_SALES = { months: buildTotals(12, {}), quarters: buildTotals(4, {}) };
const FIGURES = {
  currency: 'INR',
  ...SALES,
  previousQuarters: buildTotals(4, { 0: '400000.00', 3: '900000.00' }),
  comparableQuarters: buildTotals(4, { 0: '400000.00', 3: '33290.00' }),
  comparableMonths: buildTotals(12, { 0: '400000.00', 9: '33290.00' }),
  regions: [{ key: 'West', label: 'West', ...SALES }],
  brands: [],
  channels: [
    {
      key: 'Retail',
      label: 'Retail',
      ...SALES,
      brands: [
        { label: 'Aurelia', months: buildTotals(12, { 0: '500000.00' }) },
        { label: 'Kaveri', months: buildTotals(12, { 9: '16645.00' }) },
      ],
    },
  ],
  executives: [
    { key: 'user-1', label: 'Asha', monthlyTarget: '20000.00', ...SALES },
    { key: 'user-2', label: 'Ravi', monthlyTarget: '50000.00', ...NO_SALES },
  ],
  topTiles: {
    year: [{ productId: 'product-1', revenue: '516645.00', boxes: 520, orders: 2 }],
    months: Array(12).fill([]),
    productsById: { 'product-1': buildProduct() },
  },
};
const PIPELINE = {
  openQuotes: {
    count: 3,
    value: '90000.00',
    sent: { count: 2, value: '60000.00' },
    approved: { count: 1, value: '30000.00' },
  },
  losses: [{ reason: 'Price', leadCount: 2, quoteCount: 1, value: '45000.00' }],
};

let services;

beforeEach(async () => {
  services = {
    dashboard: {
      getSalesFigures: async () => ({ comparisonDate: '2026-01-09', currencies: [FIGURES] }),
      getPipelineFigures: jest.fn(async () => PIPELINE),
    },
  };
  renderScreen(DashboardScreen, { currentDate: '2027-01-09', services });
  await screen.findByText('Against 1 Apr 2025 – 9 Jan 2026');
});

test('compares the running quarter with the same days of last year', () => {
  expect(screen.getByLabelText('Q4: ₹16,645, last year ₹33,290')).toBeOnTheScreen();
});

test('shows an increase in the success colour', () => {
  expect(screen.getAllByText('19%')[0]).toHaveStyle({ color: '#17692F' });
});

test.each(['Region', 'Top tiles'])('the %s drill-down shows the exact amount', async (title) => {
  await pressButton(title);

  expect(await screen.findByText('₹5,16,645.00')).toBeOnTheScreen();
});

test('the Channel drill-down shows the exact amount of each brand', async () => {
  await pressButton('Channel');

  expect(await screen.findByText('₹5,00,000.00')).toBeOnTheScreen();
});

test('shows the open quotes and the loss reasons', async () => {
  expect(await screen.findByText('of tiles in 3 quotes')).toBeOnTheScreen();
  expect(screen.getByText('2 leads · 1 quote')).toBeOnTheScreen();
});

describe('filtered to January', () => {
  beforeEach(async () => {
    await pressButton('Choose a month');
    await pressElement('radio', 'January 2027');
    await screen.findByLabelText('Revenue ₹16,645, down 50% on last year');
  });

  test('shows a decrease in the error colour', () => {
    expect(screen.getAllByText('50%')[0]).toHaveStyle({ color: '#B3261E' });
  });

  test('shows progress towards each target, also with no sales', () => {
    expect(screen.getByText('83% of the ₹20,000 target for the month')).toBeOnTheScreen();
    expect(screen.getByText('0% of target')).toBeOnTheScreen();
  });

  test('requests the losses of that month', async () => {
    const period = { startDate: '2027-01-01', endDate: '2027-01-31' };

    await waitFor(() =>
      expect(services.dashboard.getPipelineFigures).toHaveBeenLastCalledWith({ currency: 'INR', period }),
    );
  });
});
