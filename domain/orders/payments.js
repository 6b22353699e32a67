// A payment is { id, amount, paidOn, method, reference }. It is only a note: Tilecase moves no money.
import isEqual from 'fast-deep-equal';
import { Decimal, sumDecimals } from '../common/decimal.js';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  upi: 'UPI',
  bank_transfer: 'Bank transfer',
  cheque: 'Cheque',
  card: 'Card',
  other: 'Other',
};

export function calculateAmountPaid(payments) {
  return sumDecimals(payments.map(({ amount }) => amount)).toFixed(2);
}

export function calculateBalance({ amountPayable, payments }) {
  return new Decimal(amountPayable).minus(calculateAmountPaid(payments)).toFixed(2);
}

/** A three-way merge by payment ID. Returns undefined if both sides changed one payment differently. */
export function mergePayments({ seenValue, ownValue, storedValue }) {
  const mergedPayments = [];
  for (const paymentId of new Set([...storedValue, ...ownValue].map(({ id }) => id))) {
    const [seenPayment, ownPayment, storedPayment] = [seenValue, ownValue, storedValue].map((payments) =>
      payments.find(({ id }) => id === paymentId),
    );
    const hasOwnChange = !isEqual(ownPayment, seenPayment);
    const hasOtherChange = !isEqual(storedPayment, seenPayment) && !isEqual(storedPayment, ownPayment);
    if (hasOwnChange && hasOtherChange) return undefined;
    mergedPayments.push(hasOwnChange ? ownPayment : storedPayment);
  }
  return mergedPayments.filter(Boolean);
}
