import { fillFields, pressButton, pressElement, screen } from '../../helpers/components/index.js';
import { renderQuote } from '../../helpers/components/quoteScreen.js';

async function submitArea(area) {
  await fillFields({ Area: area });
  await pressButton(/^Add to quote · /);
}

describe('adding two products', () => {
  beforeEach(async () => {
    await renderQuote({ lines: [] });
    await screen.findByText('Retail');
    await pressButton('Add product');
    await pressElement('checkbox', 'Statuario Gold');
    await pressElement('checkbox', 'Travertino');
    await pressButton('Add 2 products');
  });

  test('Skip omits the first product and continues with the second', async () => {
    await pressButton('Skip');
    await screen.findByText('Product 2 of 2');
    await submitArea('20');

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total ₹8,000.00')).toBeOnTheScreen();
  });

  test('dismissing the second sheet keeps the first line', async () => {
    await submitArea('20');
    await screen.findByText('Product 2 of 2');

    await pressButton('Close');

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total ₹16,000.00')).toBeOnTheScreen();
  });
});

test('removes a line after a confirmation', async () => {
  await renderQuote();
  await pressButton('20 m² + 10%');

  await pressButton('Remove line');
  await pressButton('Remove');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});
