import {
  buildOrder,
  findDocument,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

let phone;
let otherPhone;
let record;

beforeEach(async () => {
  const [user] = await Promise.all([seedCompany(), seedDocuments('Order', [buildOrder()])]);
  [phone, otherPhone] = await Promise.all([openPhone(user), openPhone(user)]);
  record = await phone.runQuery('getOrder', 'order-1').unwrap();
});

function addPayment(targetPhone, id, amount) {
  const payment = { id, amount, paidOn: record.confirmedOn, method: 'cash', reference: '' };
  return targetPhone.runMutation('updateOrder', { id: 'order-1', record, values: { payments: [payment] } });
}

test('a payment updates the order on screen without rereading it', async () => {
  await addPayment(phone, 'payment-1', '6000.00').unwrap();

  expect(await phone.getCachedData('getOrder', 'order-1')).toMatchObject({
    balanceDue: '10000.00',
    confirmedAt: record.confirmedAt,
  });
  expect(phone.proxy.countRequests(/batchGet/)).toBe(1);
});

test('a retry after an outage, with a corrected amount, leaves one payment', async () => {
  const firstSavePromise = addPayment(phone, 'payment-1', '6000.00');
  const exchange = await phone.proxy.interceptRequest(/updateOrder/);
  phone.proxy.setReachable(false);
  await Promise.all([exchange.dropResponse(), firstSavePromise]);
  phone.proxy.setReachable(true);

  await addPayment(phone, 'payment-1', '7000.00').unwrap();

  expect((await findDocument('Order/order-1')).payments).toMatchObject([{ amount: '7000.00' }]);
});

test('payments from two phones are both kept', async () => {
  await addPayment(otherPhone, 'payment-1', '6000.00').unwrap();

  expect(await addPayment(phone, 'payment-2', '1000.00').unwrap()).toMatchObject({ balanceDue: '9000.00' });
});

test('a stale overpayment is rejected with the balance, and reloads the order', async () => {
  await addPayment(otherPhone, 'payment-1', '6000.00').unwrap();

  const { error } = await addPayment(phone, 'payment-2', '16000.00');

  expect(error.userMessage).toContain('₹10,000');
  expect(await phone.getCachedData('getOrder', 'order-1')).toMatchObject({ balanceDue: '10000.00' });
});
