import {
  buildOrder,
  fillFields,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
  seedDraft,
} from '../helpers/phone/index.js';

test('cancels an order with a reason', async () => {
  await Promise.all([seedDraft({ status: 'ordered' }), seedDocuments('Order', [buildOrder()]), renderApp()]);
  await pressTab('More');
  await pressButton('Orders');
  await pressButton('Banyan Design Studio');

  await pressButton('Cancel order');
  await fillFields({ Reason: 'Site closed' });
  await pressButton('Cancel order');

  expect(await screen.findByText(/^Cancelled on .*: Site closed$/)).toBeOnTheScreen();
});
