import { fillFields, fireEvent, pressButton, pressElement, screen } from '../../helpers/components/index.js';
import { renderQuote } from '../../helpers/components/quoteScreen.js';

async function submitArea(area) {
  await fillFields({ Area: area });
  await pressButton(/^Add to quote · /);
}

describe('adding two products', () => {
  beforeEach(async () => {
    await renderQuote({ lines: [] });
    await screen.findByText('Retail');
    await pressButton('Add a tile');
    await pressButton('Select several');
    await pressElement('checkbox', 'Statuario Gold');
    await pressElement('checkbox', 'Travertino');
    await pressButton('Add 2 products');
  });

  test('Skip omits the first product and continues with the second', async () => {
    await pressButton('Skip');
    await screen.findByText('Product 2 of 2');
    await submitArea('20');

    expect(await screen.findByLabelText('Total ₹8,000.00')).toBeOnTheScreen();
  });

  test('a dismissed sheet reopens on Keep going', async () => {
    await screen.findByText('Product 1 of 2');
    await pressButton('Close');
    await screen.findByText('Leave out 2 products?');

    await pressButton('Keep going');

    expect(await screen.findByText('Product 1 of 2')).toBeOnTheScreen();
  });

  test('the second tap of a double tap on Skip does not skip the next product', async () => {
    const firstTapTime = Date.now();
    await pressButton('Skip');
    await screen.findByText('Product 2 of 2');

    const clock = jest.spyOn(Date, 'now').mockReturnValue(firstTapTime + 200);
    fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
    clock.mockRestore();
    await submitArea('20');

    expect(await screen.findByLabelText('Total ₹8,000.00')).toBeOnTheScreen();
  });

  test('leaving out the second product keeps the first line', async () => {
    await submitArea('20');
    await screen.findByText('Product 2 of 2');

    await pressButton('Close');
    await pressButton('Leave out');

    expect(await screen.findByLabelText('Total ₹16,000.00')).toBeOnTheScreen();
  });
});
