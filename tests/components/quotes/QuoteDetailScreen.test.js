import { Linking } from 'react-native';
import { QuoteCard } from '../../../components/quotes/QuoteCard.js';
import { QuoteScreen } from '../../../screens/quotes/QuoteScreen.js';
import { ServiceError, USER_MESSAGES } from '../../../services/ServiceError.js';
import { api } from '../../../store/api.js';
import {
  buildPriceList,
  buildProduct,
  buildQuote,
  buildQuoteLine,
  createDeferred,
  pressButton,
  pressMenuAction,
  renderComponent,
  renderScreen,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';

const supersededBy = { id: 'quote-2', number: 'Q-2627-0002', amountPayable: '12000.00', currency: 'INR' };
const OTHER_VERSION_ORDER = { confirmedOrderId: 'order-2', confirmedOrderNumber: 'SO-2627-0002' };
const CANCELED_ORDER = { status: 'ordered', orderId: 'order-1', orderCancelledAt: Date.now() };

const LEAD = { id: 'lead-1', phone: '+919000000001', siteAddress: null };

function renderQuote({ lines = [buildQuoteLine()], ...overrides }) {
  const quote = { ...buildQuote({ status: 'sent', number: 'Q-2627-0001', ...overrides }), lines };
  const services = {
    catalogue: { listProducts: async () => [buildProduct()], listPriceLists: async () => [buildPriceList()] },
    leads: { getLead: async () => LEAD },
    orders: {
      listOrders: async () => ({ items: [], nextCursor: null }),
      convertQuote: jest.fn(async () => ({ orderId: 'order-1' })),
    },
    tasks: { listQuoteTasks: async () => [] },
    quotes: {
      getQuote: jest.fn(async () => quote),
      getClient: async () => LEAD,
      changeStatus: jest.fn(async ({ status }) => ({ ...quote, status, version: quote.version + 1 })),
    },
  };
  return { quote, ...renderScreen(QuoteScreen, { params: { quoteId: quote.id }, services }) };
}

test('shows the product name of the snapshot instead of the catalogue’s', async () => {
  renderQuote({ lines: [{ ...buildQuoteLine(), product: buildProduct({ name: 'Statuario Classic' }) }] });

  expect(await screen.findByText('Statuario Classic')).toBeOnTheScreen();
});

test('a revision links to the version that it supersedes', async () => {
  const { onNavigate } = renderQuote({
    rootQuoteId: 'quote-8',
    supersedes: { id: 'quote-9', number: 'Q-2627-0009' },
  });

  await pressButton('View');

  expect(screen.getByText('Revision of Q-2627-0009.')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('Quote', { quoteId: 'quote-9' });
});

describe('a superseded quote', () => {
  test('links to the newer version', async () => {
    const { onNavigate } = renderQuote({ supersededBy });

    await pressButton('View the newer version');

    expect(screen.getByText('Superseded by Q-2627-0002 (₹12,000.00).')).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('Quote', { quoteId: 'quote-2' });
  });

  test.each([
    ['sent', 'Mark approved', 'Approve this one', 'Marked approved'],
    ['sent', 'Client accepted', 'Order this one', 'Confirm order'],
    ['approved', 'Convert to order', 'Order this one', 'Confirm order'],
  ])(
    'with status %s, %s first names the newer version and its total',
    async (status, buttonName, confirmLabel, expectedText) => {
      const { services } = renderQuote({ status, supersededBy });

      await pressButton(buttonName);
      await screen.findByText(/^This quote \(₹16,000.00\) was superseded by Q-2627-0002 \(₹12,000.00\)/);
      expect(services.quotes.changeStatus).not.toHaveBeenCalled();
      await pressButton(confirmLabel);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test.each(['sent', 'approved'])(
  'with status %s and an order on another version, the only action opens that order',
  async (status) => {
    const { onNavigate } = renderQuote({ status, ...OTHER_VERSION_ORDER });

    await pressButton('View order');

    expect(screen.queryAllByRole('button', { name: /Mark|Convert|accepted/ })).toEqual([]);
    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: 'order-2' });
  },
);

test('the WhatsApp message names the quote, the amount and the validity', async () => {
  Linking.openURL.mockResolvedValueOnce();
  renderQuote({ siteName: 'A & B #2', validUntil: '2099-06-15' });

  await pressMenuAction('Message on WhatsApp');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const url = new URL(Linking.openURL.mock.lastCall[0]);
  expect(url.origin + url.pathname).toBe('https://wa.me/919000000001');
  expect(url.searchParams.get('text')).toContain(
    'Q-2627-0001 for A & B #2 comes to ₹16,000.00. It is valid until 15 Jun 2099.',
  );
});

test('a rejection stores one of the company’s reasons as it is listed', async () => {
  const { services } = renderQuote({});
  await pressButton('Mark rejected');

  await pressButton('Price too high');
  await pressButton('Mark rejected');

  await waitFor(() =>
    expect(services.quotes.changeStatus.mock.lastCall).toMatchObject([{ rejectionReason: 'Price too high' }]),
  );
});

test('the quote of a cancelled order shows the cancellation in its badge and timeline', async () => {
  renderQuote(CANCELED_ORDER);

  expect(await screen.findAllByText('Cancelled')).toHaveLength(2);
});

describe('an unconfirmed result', () => {
  const error = new ServiceError('unconfirmed', 'The request timed out');

  function refetchWithStatus({ quote, services, store }, status) {
    services.quotes.getQuote.mockResolvedValue({ ...quote, status });
    store.dispatch(api.util.invalidateTags(['Quote']));
  }

  test('of Mark approved clears once the quote is approved', async () => {
    const rendered = renderQuote({ status: 'sent' });
    rendered.services.quotes.changeStatus.mockRejectedValue(error);
    await pressButton('Mark approved');
    await screen.findByText(USER_MESSAGES.unconfirmed);

    refetchWithStatus(rendered, 'approved');

    await waitForTextRemoval(USER_MESSAGES.unconfirmed);
    expect(screen.getByRole('button', { name: 'Convert to order' })).toBeEnabled();
  });

  test('of the approval in Client accepted is resumed by a second tap', async () => {
    const { services } = renderQuote({ status: 'sent' });
    services.quotes.changeStatus.mockRejectedValueOnce(error);
    await pressButton('Client accepted');
    await screen.findByText(USER_MESSAGES.unconfirmed);

    await pressButton('Client accepted');

    expect(await screen.findByRole('button', { name: 'Confirm order' })).toBeOnTheScreen();
  });

  test('of Convert is gone after its sheet closes on an ordered quote', async () => {
    const rendered = renderQuote({ status: 'approved' });
    rendered.services.orders.convertQuote.mockRejectedValue(error);
    await pressButton('Convert to order');
    await pressButton('Confirm order');
    await screen.findByText(USER_MESSAGES.unconfirmed);

    refetchWithStatus(rendered, 'ordered');
    await pressButton('Close');

    await waitForTextRemoval(USER_MESSAGES.unconfirmed);
    expect(await screen.findByRole('button', { name: 'View order' })).toBeEnabled();
  });
});

test('a conversion that finishes after Back does not open the order', async () => {
  const { services, store, onNavigate } = renderQuote({ status: 'approved' });
  const conversion = createDeferred();
  services.orders.convertQuote.mockReturnValue(conversion.promise);
  await pressButton('Convert to order');
  await pressButton('Confirm order');
  await pressButton('Close');
  await pressButton('Back');

  conversion.resolve({ orderId: 'order-1' });

  await Promise.all(store.dispatch(api.util.getRunningMutationsThunk()));
  expect(services.orders.convertQuote).toHaveBeenCalledTimes(1);
  expect(onNavigate).not.toHaveBeenCalled();
});

test.each([
  ['Superseded by Q-2627-0002', { supersededBy }],
  ['Another version became SO-2627-0002', OTHER_VERSION_ORDER],
  ['Order cancelled', CANCELED_ORDER],
])('a list card shows "%s" instead of a validity date', async (expectedText, overrides) => {
  const services = { catalogue: { listProducts: async () => [] } };

  renderComponent(<QuoteCard quote={buildQuote({ status: 'sent', ...overrides })} isInStatusTab />, {
    services,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/^Valid until/)).not.toBeOnTheScreen();
});
