import { buildPaymentSchema } from '../../domain/orders/orderSchemas.js';
import { mergePayments } from '../../domain/orders/payments.js';

const ADVANCE = { id: 'advance', amount: '5000.00' };
const CORRECTED_ADVANCE = { id: 'advance', amount: '4000.00' };
const CASH = { id: 'cash', amount: '100.00' };
const CHEQUE = { id: 'cheque', amount: '200.00' };

test.each([
  ['keeps both additions', [ADVANCE, CASH], [ADVANCE, CHEQUE], [ADVANCE, CHEQUE, CASH]],
  ['adds a repeated payment once', [ADVANCE, CASH], [ADVANCE, CASH, CHEQUE], [ADVANCE, CASH, CHEQUE]],
  ["keeps the other device's correction", [ADVANCE, CASH], [CORRECTED_ADVANCE], [CORRECTED_ADVANCE, CASH]],
  ["keeps the other device's removal", [ADVANCE, CASH], [], [CASH]],
  ['applies its own removal', [], [ADVANCE, CHEQUE], [CHEQUE]],
  ['rejects the correction of a removed payment', [CORRECTED_ADVANCE], [], undefined],
  ['rejects the removal of a corrected payment', [], [CORRECTED_ADVANCE], undefined],
])('mergePayments %s', (_, ownValue, storedValue, expected) => {
  expect(mergePayments({ seenValue: [ADVANCE], ownValue, storedValue })).toEqual(expected);
});

describe('the payment form', () => {
  const schema = buildPaymentSchema({
    locale: 'en-IN',
    currency: 'INR',
    currentDate: '2027-01-09',
    maxAmount: '11000.00',
  });
  const input = { amount: '11,000', paidOn: '2027-01-09', method: 'upi', reference: '' };

  test('accepts the whole balance today', () => {
    expect(schema.validateSync(input).amount).toBe('11000.00');
  });

  test.each([
    [{ amount: '11000.01' }, 'This is more than the balance of ₹11,000.00'],
    [{ amount: '0' }, 'Enter more than 0'],
    [{ paidOn: '2027-01-10' }, 'A payment can’t be dated in the future'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => schema.validateSync({ ...input, ...overrides })).toThrow(expectedMessage);
  });
});
