import { buildOrder, openPhone, seedCompany, seedDocuments } from '../helpers/services/index.js';

const PAYMENT = { id: 'payment-1', amount: '16000.00', paidOn: '2026-06-02', method: 'cash', reference: '' };
const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

// Midnight in the company's time zone is 18:30 UTC.
const ORDERS = [
  ['may', '2026-05-31T18:29Z', { clientName: 'Lotus Hotel' }],
  ['paid', '2026-05-31T18:30Z', { payments: [PAYMENT], siteName: 'Lotus Towers' }],
  ['delivered', '2026-06-30T18:29Z', { dispatchedOn: '2026-07-01', deliveredOn: '2026-07-02' }],
  ['july', '2026-06-30T18:30Z', { number: 'SO-2627-0042' }],
  ['cancelled', '2026-06-15T10:00Z', { status: 'cancelled' }],
].map(([id, confirmedAt, overrides]) => buildOrder({ id, confirmedAt: new Date(confirmedAt), ...overrides }));

test.each([
  [{ filterName: 'toDeliver' }, ['july', 'paid', 'may']],
  [{ filterName: 'balanceDue' }, ['july', 'delivered', 'may']],
  [{ period: JUNE }, ['delivered', 'paid']],
  [{ searchText: '42' }, ['july']],
  [{ searchText: 'lotus' }, ['paid', 'may']],
  [{ searchText: 'lotus', period: JUNE, filterName: 'toDeliver' }, ['paid']],
])('lists the orders that match %j, the latest first', async (criteria, expectedIds) => {
  const [user] = await Promise.all([seedCompany(), seedDocuments('Order', ORDERS)]);
  const { services } = await openPhone(user);

  const { items } = await services.orders.listOrders({
    ownerId: 'user-1',
    filterName: 'confirmed',
    ...criteria,
  });

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});
