import { OrderDetailScreen } from '../../../screens/orders/OrderDetailScreen.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildLead,
  buildOrder,
  buildProduct,
  fillFields,
  pressButton,
  pressElement,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const saveLead = jest.fn(async ({ record, values }) => ({ ...record, ...values }));

function renderOrder(lead, order = buildOrder()) {
  const services = {
    catalogue: { listProducts: async () => [buildProduct()] },
    leads: {
      getLead: jest.fn(async () => lead),
      saveLead,
      getOpenRecords: async () => ({ tasks: [], quotes: [] }),
    },
    orders: {
      getOrder: async () => order,
      cancelOrder: jest.fn(async () => ({ orderId: 'order-1' })),
    },
  };
  return renderScreen(OrderDetailScreen, { params: { orderId: 'order-1' }, services });
}

async function cancelOrder() {
  await pressButton('Cancel order');
  await fillFields({ Reason: 'Site closed' });
  await pressButton('Cancel order');
}

test('after a cancellation, "Move to Qualified" saves the lead as qualified', async () => {
  const lead = buildLead({ status: 'won' });
  renderOrder(lead);
  await cancelOrder();

  await pressElement('radio', 'Move to Qualified');

  await screen.findByText(/^Lead marked/);
  expect(saveLead).toHaveBeenCalledWith({ id: 'lead-1', record: lead, values: { status: 'qualified' } });
});

test('after a cancellation, "Mark Lost" saves the lead as lost with a reason', async () => {
  const lead = buildLead({ status: 'won' });
  renderOrder(lead);
  await cancelOrder();

  await pressElement('radio', 'Mark Lost');
  await pressElement('radio', 'Price too high');

  await screen.findByText(/^Lead marked/);
  expect(saveLead).toHaveBeenCalledWith({
    id: 'lead-1',
    record: lead,
    values: { status: 'lost', lossReason: 'Price too high' },
  });
});

test('a cancellation that is retried after a conflict uses the reloaded order', async () => {
  const { orders } = renderOrder(buildLead({ status: 'won' })).services;
  const order = await orders.getOrder();
  await screen.findByRole('button', { name: 'Cancel order' });
  orders.getOrder = async () => ({ ...order, version: 2, note: 'Reloaded' });
  orders.cancelOrder.mockRejectedValueOnce(new ServiceError('conflict', 'Order order-1 has version 2'));
  await cancelOrder();
  await screen.findByText('Reloaded', { includeHiddenElements: true });

  await pressButton('Cancel order');

  await screen.findByText('Is this lead still Won?');
  expect(orders.cancelOrder.mock.lastCall).toMatchObject([{ order: { version: 2 }, reason: 'Site closed' }]);
});

test('after a cancellation, "Keep as Won" saves nothing', async () => {
  renderOrder(buildLead({ status: 'won' }));
  await cancelOrder();

  await pressElement('radio', 'Keep as Won');

  await screen.findByRole('button', { name: 'Download confirmation' });
  expect(saveLead).not.toHaveBeenCalled();
});

test('dismissing the cancellation neither cancels the order nor reads the lead', async () => {
  const { services, navigationRef } = renderOrder(buildLead({ status: 'won' }));
  await pressButton('Cancel order');

  await pressButton('Close');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Current'));
  expect(services.orders.cancelOrder).not.toHaveBeenCalled();
  expect(services.leads.getLead).not.toHaveBeenCalled();
});

test('shows an alternative as not ordered', async () => {
  const [line] = buildOrder().lines;
  const product = buildProduct({ name: 'Crema Marfil' });
  const alternatives = [{ ...line, id: 'line-2', alternativeToLineId: line.id, product }];

  renderOrder(buildLead(), buildOrder({ alternatives }));

  expect(await screen.findByText('Crema Marfil')).toBeOnTheScreen();
  expect(screen.getByText('Tiles marked “or” were offered, and not ordered.')).toBeOnTheScreen();
});
