import { OrderDetailScreen } from '../../../screens/orders/OrderDetailScreen.js';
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
    leads: { getLead: jest.fn(async () => lead), saveLead },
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

test.each([
  ['Mark Lost', 'lost'],
  ['Move to Qualified', 'qualified'],
])('after a cancellation, %s saves the lead as %s', async (optionName, status) => {
  const lead = buildLead({ status: 'won' });
  renderOrder(lead);
  await cancelOrder();

  await pressElement('radio', optionName);

  await screen.findByText(/^Lead marked/);
  expect(saveLead).toHaveBeenCalledWith({ id: 'lead-1', record: lead, values: { status } });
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
