import { extractPdfText } from '../helpers/pdfText.js';
import {
  addLine,
  buildPriceList,
  buildQuoteLine,
  fillFields,
  findSharedFile,
  openDraft,
  pressButton,
  pressElement,
  readDocument,
  saveQuote,
  screen,
  submitLine,
} from '../helpers/phone/index.js';

test('two lines of 3 boxes × 840.05 at 10% off total 4,536.28 in the editor, PDF and list', async () => {
  await openDraft({
    quote: { lines: [] },
    priceLists: [buildPriceList({ prices: { 'product-1': '840.05' } })],
  });

  await addLine('Statuario Gold', { Area: '3.5', Discount: '10' });
  await addLine('Statuario Gold', { Area: '3.5', Discount: '10' });

  await screen.findByLabelText('Total ₹4,536.28');
  expect(screen.getAllByText('₹2,268.14')).toHaveLength(2);
  await pressButton('Generate PDF');
  expect(extractPdfText((await findSharedFile()).bytes)).toContain('Total ₹4,536.28');
  await pressButton('Keep as draft');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: '₹4,536.28' })).toHaveTextContent(/Q-2627-0042/);
});

test('10% off a subtotal of 1,000.05 shows a discount of 100.00 and a total of 900.05', async () => {
  await openDraft({ quote: { lines: [buildQuoteLine({ areaM2: '1', unitPrice: '1000.05' })] } });

  await fillFields({ 'Overall discount': '10' });

  expect(await screen.findByLabelText('Total ₹900.05')).toBeOnTheScreen();
  expect(screen.getByText('− ₹100.00')).toBeOnTheScreen();
});

test('a partner can save a 35% line discount', async () => {
  await openDraft({ role: 'partner' });
  await pressButton('Statuario Gold');

  await submitLine({ Discount: '35' });

  await screen.findByLabelText('Total ₹10,400.00');
  await saveQuote();
  expect(await readDocument('QuoteLine/line-1')).toMatchObject({ discountPct: '35' });
});

describe('line sheet', () => {
  beforeEach(async () => {
    await openDraft();
    await pressButton('Statuario Gold');
  });

  test.each([
    ['21.6', '0', '21.6 m² + 0%', '15 boxes'],
    ['48', '5', '48 m² + 5%', '35 boxes'],
    ['12,5', '0', '12.5 m² + 0%', '9 boxes'],
    ['1,200', '0', '1,200 m² + 0%', '834 boxes'],
  ])('area "%s" with waste "%s" shows %s and %s', async (area, wastePct, expectedArea, expectedBoxes) => {
    await submitLine({ Area: area, Waste: wastePct });

    expect(await screen.findByText(expectedArea)).toBeOnTheScreen();
    expect(screen.getByText(expectedBoxes)).toBeOnTheScreen();
  });

  test('155 sq ft is still 155 sq ft and 10 boxes after saving and reopening', async () => {
    await pressElement('tab', 'sq ft');
    await submitLine({ Area: '155', Waste: '0' });
    await screen.findByText('10 boxes');
    await saveQuote();

    await pressButton('Back');
    await pressButton('Q-2627-0042');

    expect(await screen.findByText('155 sq ft + 0%')).toBeOnTheScreen();
    expect(screen.getByText('10 boxes')).toBeOnTheScreen();
    await pressButton('Statuario Gold');
    expect(await screen.findByLabelText('Area')).toHaveDisplayValue('155');
    expect(screen.getByRole('tab', { name: 'sq ft' })).toBeSelected();
    expect(screen.getByLabelText('10 boxes')).toBeOnTheScreen();
  });
});

describe('price list sheet', () => {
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
    expect(await readDocument('Quote/quote-1')).toMatchObject({ currency: 'USD', total: '14.00' });
  });

  test('an expired list shows its end date and cannot be chosen', async () => {
    const option = await screen.findByRole('radio', { name: 'Monsoon offer' });

    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/Ended 30 Sep 2020/);
  });
});

test('adds a tax row that leaves the total unchanged when the company sets a rate', async () => {
  await openDraft({ quote: { taxLabel: 'GST', taxRatePct: '18' } });

  expect(screen.root).toHaveTextContent(/Total₹16,000\.00GST 18%₹2,880\.00Total with tax₹18,880\.00/);
});
