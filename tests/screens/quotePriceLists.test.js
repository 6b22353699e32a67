import {
  buildPriceList,
  buildQuoteLine,
  openDraft,
  pressButton,
  pressElement,
  findDocument,
  saveQuote,
  screen,
} from '../helpers/phone/index.js';

describe('with several price lists', () => {
  beforeEach(async () => {
    await openDraft({
      quote: { lines: [buildQuoteLine({ areaM2: '1' })] },
      priceLists: [
        buildPriceList(),
        buildPriceList({ id: 'export', name: 'Export', currency: 'USD', prices: { 'product-1': '14.00' } }),
        buildPriceList({ id: 'expired', name: 'Monsoon offer', validTo: '2020-09-30' }),
      ],
    });
    await pressButton('Price list: Retail');
  });

  test('a line at INR 1,000 becomes USD 14.00 after confirming a USD list', async () => {
    await pressElement('radio', 'Export');
    await pressButton('Reprice');

    await screen.findByLabelText('Total $14.00');
    await saveQuote();
    expect(await findDocument('Quote/quote-1')).toMatchObject({ currency: 'USD', total: '14.00' });
  });

  test('an expired list shows its end date and cannot be chosen', async () => {
    const option = await screen.findByRole('radio', { name: 'Monsoon offer' });

    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/Ended 30 Sep 2020/);
  });
});

test('the price list sheet shows its empty state when the user has no list', async () => {
  await openDraft({ priceListIds: [] });

  await pressButton(/^Price list: /);

  expect(await screen.findByText(/^You have no current price list/)).toBeOnTheScreen();
});
