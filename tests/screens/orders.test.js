import {
  buildOrder,
  fillFields,
  findDocument,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
  seedDraft,
} from '../helpers/phone/index.js';

test('notes a payment, then cancels the order with a reason', async () => {
  await Promise.all([seedDraft({ status: 'ordered' }), seedDocuments('Order', [buildOrder()]), renderApp()]);
  await pressTab('More');
  await pressButton('Orders');
  await pressButton('Banyan Design Studio');

  await pressButton('Note a payment');
  await fillFields({ Amount: '6000' });
  await pressButton('Save payment');
  await screen.findByText(/^₹6,000.00 paid of /);
  await pressButton('Cancel order');
  await fillFields({ Reason: 'Site closed' });
  await pressButton('Cancel order');

  expect(await screen.findByText(/^Cancelled on .*: Site closed$/)).toBeOnTheScreen();
  expect(await findDocument('Order/order-1')).toMatchObject({ payments: [{ amount: '6000.00' }] });
});
