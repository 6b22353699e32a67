import { AgreePriceSheet } from '../../../components/quotes/AgreePriceSheet.js';
import { calculateQuoteTotals } from '../../../domain/quotes/pricing.js';
import {
  buildQuote,
  buildQuoteLine,
  fillFields,
  pressButton,
  renderSheet,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';

/** 220 boxes at ₹1,000, ₹3,500 of freight and 18% tax make ₹2,63,730. */
function renderPriceSheet({ lineDiscountPct = '0', ...overrides } = {}) {
  const lines = [buildQuoteLine({ areaM2: '288', discountPct: lineDiscountPct })];
  const extras = [{ id: 'extra-1', name: 'Freight', quantity: '1', unit: '', rate: '3500.00' }];
  const quote = {
    ...buildQuote({
      lines,
      extras,
      taxLabel: 'GST',
      taxRatePct: '18',
      isRoundOffEnabled: true,
      ...overrides,
    }),
    lines,
  };
  const { onClose } = renderSheet(AgreePriceSheet, { quote });

  return async function submitPrice() {
    await pressButton('Use this price');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return { ...quote, ...onClose.mock.lastCall[0] };
  };
}

test('"2.5 lakh" makes the amount payable exactly 250000.00', async () => {
  const submitPrice = renderPriceSheet();

  await fillFields({ 'Client pays': '2.5 lakh' });

  expect(screen.getByLabelText('Overall discount')).toHaveDisplayValue('5.29');
  expect(calculateQuoteTotals(await submitPrice()).amountPayable).toBe('250000.00');
});

test('offers "2.5 lakh" for 2.5, because the keypad has no letters', async () => {
  renderPriceSheet();
  await fillFields({ 'Client pays': '2.5' });

  await pressButton('2.5 lakh');

  expect(screen.getByLabelText('Client pays')).toHaveDisplayValue('250000');
});

test('a round suggestion sets the amount and shows the saving', async () => {
  const submitPrice = renderPriceSheet();

  await pressButton('₹2,60,000');

  expect(screen.getByText(/^The client saves ₹3,161\.\d\d$/)).toBeOnTheScreen();
  expect(calculateQuoteTotals(await submitPrice()).amountPayable).toBe('260000.00');
});

test('a typed discount updates the amount', async () => {
  const submitPrice = renderPriceSheet();

  await fillFields({ 'Overall discount': '10' });

  expect(screen.getByLabelText('Client pays')).toHaveDisplayValue('237770');
  expect((await submitPrice()).discountPct).toBe('10');
});

test('keeps all ten decimals of an unedited discount', async () => {
  const submitPrice = renderPriceSheet({ discountPct: '5.2889045455' });

  expect((await submitPrice()).discountPct).toBe('5.2889045455');
});

test.each([
  ['Client pays', '1 lakh', 'Your lowest amount is ₹1,85,850'],
  ['Client pays', '3 lakh', 'The most, with no overall discount, is ₹2,11,810'],
  ['Client pays', 'a lot', 'Enter an amount'],
  ['Overall discount', '20', '20% and 20% overall make 36%. Your discount limit is 30%'],
])('%s of %j shows its error and keeps the input', async (label, text, expectedMessage) => {
  renderPriceSheet({ lineDiscountPct: '20' });

  await fillFields({ [label]: text });
  await pressButton('Use this price');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('typing in the other field clears the error', async () => {
  renderPriceSheet();
  await fillFields({ 'Client pays': '1' });
  await screen.findByText(/^Your lowest amount/);

  await fillFields({ 'Overall discount': '5' });

  await waitForTextRemoval(/^Your lowest amount/);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
