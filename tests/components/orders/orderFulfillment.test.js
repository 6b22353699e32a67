import { buildDerivedOrderFields } from '../../../domain/orders/orderFields.js';
import { OrderDetailScreen } from '../../../screens/orders/OrderDetailScreen.js';
import { ServiceError, USER_MESSAGES } from '../../../services/ServiceError.js';
import {
  buildOrder,
  fillFields,
  getCompanyDate,
  pressButton,
  renderScreen,
  screen,
} from '../../helpers/components/index.js';

const ADVANCE = { id: 'payment-1', amount: '6000.00', paidOn: '2026-01-05', method: 'upi', reference: '' };

/** The amount payable is ₹16,000. Returns the updateOrder stub. */
function renderOrder(overrides) {
  const updateOrder = jest.fn(async ({ record, values }) => ({
    ...record,
    ...values,
    ...buildDerivedOrderFields({ ...record, ...values }),
  }));
  const services = {
    catalogue: { listProducts: async () => [] },
    orders: { getOrder: async () => buildOrder({ payments: [ADVANCE], ...overrides }), updateOrder },
    users: { listUsers: async () => [] },
  };
  renderScreen(OrderDetailScreen, { params: { orderId: 'order-1' }, services });
  return updateOrder;
}

test('Full balance settles the order', async () => {
  renderOrder();
  await pressButton('Note a payment');

  await pressButton('Full balance');
  await pressButton('Save payment');

  expect(await screen.findByText('Paid in full')).toBeOnTheScreen();
});

test('an overpayment shows the balance at the field', async () => {
  renderOrder();
  await pressButton('Note a payment');

  await fillFields({ Amount: '10000.01' });
  await pressButton('Save payment');

  expect(await screen.findByText('This is more than the balance of ₹10,000.00')).toBeOnTheScreen();
});

test('Full balance follows another device’s payment after a rejected save', async () => {
  const storedFields = {};
  const updateOrder = renderOrder(storedFields).mockImplementationOnce(async () => {
    storedFields.payments = [ADVANCE, { ...ADVANCE, id: 'payment-2' }];
    throw new ServiceError('invalid-request', 'payments exceed amountPayable', 'This is too much.');
  });
  await pressButton('Note a payment');
  await pressButton('Full balance');
  await pressButton('Save payment');
  await screen.findByText('Balance ₹4,000.00');

  await pressButton('Full balance');
  await pressButton('Save payment');

  await screen.findByText('Balance due');
  expect(updateOrder.mock.lastCall[0].values.payments).toMatchObject([ADVANCE, { amount: '4000.00' }]);
});

test('a retry sends the same payment ID', async () => {
  const updateOrder = renderOrder().mockRejectedValueOnce(
    new ServiceError('unconfirmed', 'updateOrder timed out'),
  );
  await pressButton('Note a payment');
  await fillFields({ Amount: '500' });
  await pressButton('Save payment');
  await screen.findByText(USER_MESSAGES.unconfirmed);

  await pressButton('Save payment');

  await screen.findByText('₹9,500.00');
  expect(updateOrder.mock.calls[1][0].values).toEqual(updateOrder.mock.calls[0][0].values);
});

test('a correction replaces the payment, up to the balance without it', async () => {
  const updateOrder = renderOrder();
  await pressButton('₹6,000.00');

  await fillFields({ Amount: '16000' });
  await pressButton('Save payment');

  await screen.findByText('Paid in full');
  expect(updateOrder.mock.lastCall[0].values).toEqual({ payments: [{ ...ADVANCE, amount: '16000.00' }] });
});

test('Mark delivered records today only after a confirmation', async () => {
  const updateOrder = renderOrder();
  await pressButton('Mark dispatched');
  await pressButton('Mark delivered');
  await screen.findByText('Has it been delivered?');
  expect(updateOrder).toHaveBeenCalledTimes(1);

  await pressButton('Yes, delivered');

  await screen.findByText('Marked delivered');
  expect(updateOrder.mock.lastCall[0].values).toEqual({ deliveredOn: getCompanyDate(0) });
});

test('Mark dispatched records today, and Undo clears it', async () => {
  const updateOrder = renderOrder();

  await pressButton('Mark dispatched');
  await screen.findByRole('button', { name: 'Mark delivered' });
  await pressButton('Undo');

  await screen.findByRole('button', { name: 'Mark dispatched' });
  expect(updateOrder.mock.calls.map(([{ values }]) => values)).toEqual([
    { dispatchedOn: getCompanyDate(0) },
    { dispatchedOn: null },
  ]);
});

test('saves a delivery address', async () => {
  renderOrder();
  await pressButton('Edit order details');

  await fillFields({ 'Delivery address': '4 Lake Road' });
  await pressButton('Save details');

  expect(await screen.findByText('4 Lake Road')).toBeOnTheScreen();
});

test('rejects clearing the dispatch date of a delivered order', async () => {
  renderOrder({ dispatchedOn: getCompanyDate(0), deliveredOn: getCompanyDate(0) });
  await pressButton('Edit order details');

  await pressButton('Clear Dispatched on');
  await pressButton('Save details');

  expect(await screen.findByText('An order is dispatched before it is delivered')).toBeOnTheScreen();
});

test('another user’s order shows the balance and no editing controls', async () => {
  renderOrder({ ownerId: 'user-2' });

  await screen.findByText('Balance due');

  expect(screen.queryAllByRole('button', { name: /^(Note|Mark|Edit|Cancel|₹6,000)/ })).toEqual([]);
});

test('a cancelled order shows its value and no payable amount', async () => {
  renderOrder({ status: 'cancelled', taxLabel: 'GST', taxRatePct: '18' });

  await screen.findByText('Order value');

  expect(screen.queryByText(/payable/i)).not.toBeOnTheScreen();
});
