import { act } from '@testing-library/react-native';
import { ServiceError } from '../../../services/ServiceError.js';
import { saveKeptPriceKey } from '../../../store/preferencesSlice.js';
import {
  buildPriceList,
  buildProduct,
  buildQuoteLine,
  fillFields,
  pressButton,
  pressMenuAction,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';
import { renderQuote } from '../../helpers/components/quoteScreen.js';

const COMBINED_DISCOUNT_MESSAGE = '30% and 30% overall make 51%. Your discount limit is 30%';
const REPACKED_PRODUCT = buildProduct({ boxCoverageM2: '1.08' });

test('Update quote applies the current packing and tax', async () => {
  await renderQuote(
    { lines: [buildQuoteLine({ areaM2: '500' })], taxLabel: 'GST', taxRatePct: '18' },
    {
      company: { taxLabel: 'GST', taxRatePct: '28' },
      catalogue: { listProducts: async () => [REPACKED_PRODUCT] },
    },
  );
  await screen.findByText(/It needs 510 boxes, not 382\./);
  await screen.findByText('Quotes now carry 28% GST. This one has 18% GST.');

  await pressButton('Update quote');

  expect(await screen.findByLabelText('Amount payable ₹6,52,800.00')).toBeOnTheScreen();
  expect(screen.queryByText('Update before sharing')).not.toBeOnTheScreen();
});

test('a rejected export reloads a stale catalogue and offers the update', async () => {
  const listProducts = jest
    .fn()
    .mockResolvedValueOnce([buildProduct()])
    .mockResolvedValue([REPACKED_PRODUCT]);
  const exportPdf = jest
    .fn()
    .mockRejectedValue(new ServiceError('invalid-request', 'packing', 'The packing has changed.'));
  await renderQuote({}, { catalogue: { listProducts }, quotes: { exportPdf } });

  await pressButton('Generate PDF');

  expect(await screen.findByText(/It needs 21 boxes, not 16\./)).toBeOnTheScreen();
});

test('warns that a draft prints without a company name', async () => {
  await renderQuote({}, { company: { name: '' } });

  expect(await screen.findByText(/will print without your company’s name/)).toBeOnTheScreen();
});

test('updating removes a withdrawn product', async () => {
  await renderQuote({}, { catalogue: { listProducts: async () => [buildProduct({ active: false })] } });
  await screen.findByText('Statuario Gold has been withdrawn. Updating removes it.');

  await pressButton('Update quote');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

describe('a draft whose list has a new price', () => {
  let services;

  beforeEach(async () => {
    const priceList = buildPriceList({ prices: { 'product-1': '1100.00' } });
    ({ services } = await renderQuote({}, { catalogue: { listPriceLists: async () => [priceList] } }));
    await screen.findByText('Statuario Gold is now ₹1,100 a box, quoted at ₹1,000.');
  });

  test('takes it on Update prices', async () => {
    await pressButton('Update prices');

    expect(await screen.findByLabelText('Total ₹17,600.00')).toBeOnTheScreen();
  });

  test('keeps its total on Keep quoted prices, and stores the choice', async () => {
    await pressButton('Keep quoted prices');

    await waitForTextRemoval('Prices have changed');
    expect(screen.getByLabelText('Total ₹16,000.00')).toBeOnTheScreen();
    expect(services.preferences.saveUserPreferences.mock.lastCall[1].keptPriceKeys).toEqual([
      'quote-1/price-list-1/1',
    ]);
  });
});

describe('a draft whose prices were kept at version 2 of its list', () => {
  async function reopenDraft(listVersion) {
    const priceList = buildPriceList({ prices: { 'product-1': '1100.00' }, version: listVersion });
    const { store } = await renderQuote({}, { catalogue: { listPriceLists: async () => [priceList] } });
    await screen.findByText('Prices have changed');
    await act(() => store.dispatch(saveKeptPriceKey('quote-1/price-list-1/2')));
  }

  test('shows no price change at that version', async () => {
    await reopenDraft(2);

    expect(screen.queryByText('Prices have changed')).not.toBeOnTheScreen();
  });

  test('shows the price change again at version 3', async () => {
    await reopenDraft(3);

    expect(screen.getByText('Prices have changed')).toBeOnTheScreen();
  });
});

test('Mark sent on an ended list continues only after Keep quoted prices', async () => {
  await renderQuote(
    {},
    { catalogue: { listPriceLists: async () => [buildPriceList({ validTo: '2020-09-30' })] } },
  );
  await screen.findByText('Retail ended on 30 Sep 2020.');
  await pressMenuAction('Mark sent');
  await screen.findByText('Update the prices first?');

  await pressButton('Keep quoted prices');

  expect(await screen.findByText('Mark as sent?')).toBeOnTheScreen();
});

test('the overall discount field rejects a combined discount above the limit', async () => {
  await renderQuote({ lines: [buildQuoteLine({ discountPct: '30' })] });

  await fillFields({ 'Overall discount': '30' });

  expect(await screen.findByText(COMBINED_DISCOUNT_MESSAGE)).toBeOnTheScreen();
});

test('the line discount field rejects a combined discount above the limit', async () => {
  await renderQuote({ discountPct: '30' });
  await pressButton('20 m² + 10%');

  await fillFields({ Discount: '30' });

  expect(await screen.findByText(COMBINED_DISCOUNT_MESSAGE)).toBeOnTheScreen();
});

test('removing the line discount clears the error of the overall discount', async () => {
  await renderQuote({ discountPct: '30', lines: [buildQuoteLine({ discountPct: '30' })] });
  await screen.findByText(COMBINED_DISCOUNT_MESSAGE);
  await pressButton('20 m² + 10%');

  await fillFields({ Discount: '0' });
  await pressButton(/^Update line · /);

  await screen.findByLabelText('Total ₹11,200.00');
  await waitFor(() => expect(screen.queryByText(COMBINED_DISCOUNT_MESSAGE)).not.toBeOnTheScreen());
});

test('a new revision takes the current name of its client', async () => {
  const { onNavigate } = await renderQuote(
    { status: 'rejected', sentAt: Date.now(), rejectedAt: Date.now() },
    { quotes: { getClient: async () => ({ id: 'lead-1', name: 'Banyan Architects', company: null }) } },
  );
  await screen.findByText('Statuario Gold');

  await pressButton('Revise');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.lastCall).toMatchObject([
    'NewQuote',
    { initialFields: { leadId: 'lead-1', clientName: 'Banyan Architects' } },
  ]);
});

test('a revision offers no change of client', async () => {
  await renderQuote({ rootQuoteId: 'quote-0' });

  expect(screen.getByText('A revision keeps its client')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Client: / })).not.toBeOnTheScreen();
});
