import { buildPriceList, chooseOption, renderApp, restartApp, screen } from '../helpers/phone/index.js';

test('the catalogue keeps the chosen price list after a restart', async () => {
  const tradeList = buildPriceList({ id: 'trade', name: 'Trade', prices: { 'product-1': '850.00' } });
  await renderApp({ priceLists: [buildPriceList(), tradeList] });
  await chooseOption('Prices', 'Trade');
  await screen.findByText('₹850 / box');

  await restartApp();

  expect(await screen.findByText('₹850 / box')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Prices: Trade' })).toBeOnTheScreen();
});
