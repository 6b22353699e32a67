import { OrdersScreen } from '../../screens/orders/OrdersScreen.js';
import {
  buildOrder,
  chooseOption,
  fillFields,
  pressButton,
  pressTab,
  renderScreen,
  screen,
} from '../helpers/components/index.js';

let listOrders;

beforeEach(() => {
  const order = buildOrder({ deliveryDate: '2026-06-20' });
  listOrders = jest.fn(async ({ searchText }) => ({ items: searchText ? [] : [order], nextCursor: null }));
  renderScreen(OrdersScreen, {
    currentDate: '2026-06-15',
    services: { orders: { listOrders }, catalogue: { listProducts: async () => [] } },
  });
});

test('a card shows the planned delivery and the balance', async () => {
  expect(await screen.findByText('Deliver 20 Jun · ₹16,000 due')).toBeOnTheScreen();
});

describe('after a filter, a period and a search with no match', () => {
  beforeEach(async () => {
    await pressTab('Balance due');
    await chooseOption('Period', 'Last month');
    await fillFields({ 'Search orders': 'lotus' });
    await screen.findByText('No orders match');
  });

  test('the query has all three', () => {
    expect(listOrders.mock.lastCall[0]).toMatchObject({
      filterName: 'balanceDue',
      period: { startDate: '2026-05-01', endDate: '2026-05-31' },
      searchText: 'lotus',
    });
  });

  test('Clear removes the period and the search', async () => {
    await pressButton('Clear');

    expect(await screen.findByText('SO-2627-0001')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Period: All time' })).toBeOnTheScreen();
  });
});
