import { extractPdfText } from '../helpers/pdfText.js';
import {
  addLine,
  buildPriceList,
  buildQuoteLine,
  fillFields,
  findSharedFile,
  openDraft,
  pressButton,
  saveQuote,
  screen,
} from '../helpers/phone/index.js';

describe('two lines of 3 boxes × 840.05 at 10% off', () => {
  beforeEach(async () => {
    await openDraft({
      quote: { lines: [] },
      priceLists: [buildPriceList({ prices: { 'product-1': '840.05' } })],
    });
    await addLine('Statuario Gold', { Area: '3.5', Discount: '10' });
    await addLine('Statuario Gold', { Area: '3.6', Discount: '10' });
    await screen.findByText(/^3\.6 m² \+/);
  });

  test('total 4,536.28 in the editor', async () => {
    expect(await screen.findByLabelText('Total ₹4,536.28')).toBeOnTheScreen();
    expect(screen.getAllByText('₹2,268.14')).toHaveLength(2);
  });

  test('total 4,536.28 in the PDF', async () => {
    await pressButton('Generate PDF');

    expect(extractPdfText((await findSharedFile()).bytes)).toContain('Total ₹4,536.28');
  });

  test('total 4,536.28 in the list', async () => {
    await saveQuote();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '₹4,536.28' })).toHaveTextContent(/Q-2627-0042/);
  });
});

test('10% off a subtotal of 1,000.05 shows a discount of 100.00 and a total of 900.05', async () => {
  await openDraft({ quote: { lines: [buildQuoteLine({ areaM2: '1', unitPrice: '1000.05' })] } });

  await fillFields({ 'Overall discount': '10' });

  expect(await screen.findByLabelText('Total ₹900.05')).toBeOnTheScreen();
  expect(screen.getByText('− ₹100.00')).toBeOnTheScreen();
});

test('adds a tax row that leaves the total unchanged when the company sets a rate', async () => {
  await openDraft({ quote: { taxLabel: 'GST', taxRatePct: '18' } });

  expect(screen.root).toHaveTextContent(/Total₹16,000\.00GST 18%₹2,880\.00Amount payable₹18,880\.00/);
});
