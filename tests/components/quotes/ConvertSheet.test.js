import { ConvertSheet } from '../../../components/quotes/ConvertSheet.js';
import { ConflictError, ServiceError } from '../../../services/ServiceError.js';
import {
  buildLead,
  buildOrder,
  buildQuote,
  buildTask,
  createDeferred,
  fillFields,
  getCompanyDate,
  pressButton,
  pressElement,
  renderSheet,
  screen,
  waitFor,
} from '../../helpers/components/index.js';
import { buildQuoteRecord } from '../../helpers/components/quoteScreen.js';

const lead = buildLead({ siteAddress: '4 Lake Road' });

function renderConvertSheet({ leadPromise = lead } = {}) {
  const services = {
    leads: { getLead: async () => leadPromise },
    orders: {
      listOrders: async () => ({
        items: [buildOrder({ leadId: 'lead-2', clientTaxId: 'OTHER' }), buildOrder({ clientTaxId: '27AAB' })],
        nextCursor: null,
      }),
      convertQuote: jest.fn(async () => ({ orderId: 'order-2' })),
    },
    tasks: {
      listQuoteTasks: async () => [buildTask()],
      saveTask: jest.fn(async () => buildTask({ done: true })),
    },
  };
  const { onClose } = renderSheet(ConvertSheet, { quote: buildQuote({ status: 'approved' }) }, { services });

  async function confirmOrder() {
    await pressButton('Confirm order');
    await waitFor(() => expect(onClose).toHaveBeenCalledWith({ orderId: 'order-2' }));
    return services.orders.convertQuote.mock.lastCall[0];
  }

  return {
    confirmOrder,
    onClose,
    convertQuote: services.orders.convertQuote,
    saveTask: services.tasks.saveTask,
  };
}

test('confirms with the site address and the client’s last tax ID, and no advance', async () => {
  const { confirmOrder } = renderConvertSheet();
  await screen.findByDisplayValue('4 Lake Road');
  await screen.findByDisplayValue('27AAB');

  expect(await confirmOrder()).toMatchObject({
    details: {
      deliveryAddress: '4 Lake Road',
      deliveryDate: null,
      clientTaxId: '27AAB',
      purchaseOrderNumber: null,
    },
    advance: null,
    signature: null,
  });
});

test('keeps an advance that was typed before the lead loaded', async () => {
  const leadRequest = createDeferred();
  const { confirmOrder } = renderConvertSheet({ leadPromise: leadRequest.promise });
  await fillFields({ Advance: '5,000' });

  leadRequest.resolve(lead);
  await screen.findByDisplayValue('4 Lake Road');

  expect((await confirmOrder()).advance).toMatchObject({
    amount: '5000.00',
    paidOn: getCompanyDate(0),
    method: 'cash',
  });
});

test('rejects an advance above the amount payable', async () => {
  renderConvertSheet();
  await screen.findByDisplayValue('27AAB');

  await fillFields({ Advance: '20000' });
  await pressButton('Confirm order');

  expect(await screen.findByText('This is more than the balance of ₹16,000.00')).toBeOnTheScreen();
});

test('confirms the order even when closing the follow-up fails', async () => {
  const { confirmOrder, saveTask } = renderConvertSheet();
  saveTask.mockRejectedValue(new ServiceError('unconfirmed', 'Task/task-1 timed out'));
  await screen.findByRole('checkbox', { checked: true });

  await confirmOrder();

  expect(saveTask.mock.lastCall[0]).toMatchObject({ id: 'task-1', values: { done: true } });
  expect(await screen.findByText(/is still open\.$/)).toBeOnTheScreen();
});

test('leaves an unchecked follow-up open', async () => {
  const { confirmOrder, saveTask } = renderConvertSheet();
  await pressElement('checkbox', 'Close the follow-up');

  await confirmOrder();

  expect(saveTask).not.toHaveBeenCalled();
});

test('names a revision that was sent meanwhile, then converts the stored version with the input', async () => {
  const supersededBy = { id: 'quote-2', number: 'Q-2627-0002', amountPayable: '15000.00', currency: 'INR' };
  const storedRecord = buildQuoteRecord({ status: 'approved', supersededBy, version: 4 });
  const { convertQuote, onClose } = renderConvertSheet();
  convertQuote.mockRejectedValueOnce(new ConflictError({ storedRecord, fieldNames: [], changes: {} }));
  await fillFields({ Advance: '1000' });
  await pressButton('Confirm order');
  await screen.findByText(/superseded by Q-2627-0002 \(₹15,000.00\)/);

  await pressButton('Order this one');

  await waitFor(() => expect(onClose).toHaveBeenCalledWith({ orderId: 'order-2' }));
  expect(convertQuote.mock.lastCall).toMatchObject([
    { quote: { version: 4 }, advance: { amount: '1000.00' } },
  ]);
});
