import { HttpsError } from 'firebase-functions/https';
import isEqual from 'fast-deep-equal';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { Decimal } from '../../domain/common/decimal.js';
import { buildDerivedOrderFields } from '../../domain/orders/orderFields.js';
import {
  formatOverpaymentMessage,
  validateDeliveryDates,
  validatePaymentDate,
} from '../../domain/orders/orderSchemas.js';
import { calculateAmountPaid, calculateBalance } from '../../domain/orders/payments.js';

function validatePayments(order, payments, { locale, currentDate }) {
  const { amountPayable, currency } = order;
  const unchangedPayments = payments.filter((payment) =>
    order.payments.some((stored) => isEqual(stored, payment)),
  );
  if (new Decimal(calculateAmountPaid(payments)).greaterThan(amountPayable)) {
    return formatOverpaymentMessage(
      calculateBalance({ amountPayable, payments: unchangedPayments }),
      currency,
      locale,
    );
  }
  return payments.map(({ paidOn }) => validatePaymentDate(paidOn, currentDate)).find(Boolean) ?? null;
}

/** A cancelled order's payments can still be corrected, or reduced after a refund. */
function validateCancelledOrderChanges(order, { payments = order.payments, ...otherChanges }) {
  const isPaidMore = new Decimal(calculateAmountPaid(payments)).greaterThan(
    calculateAmountPaid(order.payments),
  );
  return isPaidMore || Object.keys(otherChanges).length > 0 ? 'This order has been cancelled' : null;
}

/** Throws unless changes, whose values are each valid, are consistent with order at instant (a Date). */
export function verifyOrderChanges(order, changes, { company, instant }) {
  const currentDate = getCalendarDate(instant, company.timeZone);
  const errorMessage =
    (order.status === 'cancelled' && validateCancelledOrderChanges(order, changes)) ||
    (changes.payments &&
      validatePayments(order, changes.payments, { locale: company.locale, currentDate })) ||
    validateDeliveryDates({ ...order, ...changes }, currentDate);
  if (!errorMessage) return;
  const message = `The order of Quote ${order.quoteId} rejects the change of ${Object.keys(changes).join(', ')}`;
  throw new HttpsError('failed-precondition', message, { userMessage: `${errorMessage}.` });
}

/** Writes changes in context.transaction and returns the changed order. The caller removes the outdated PDF. */
export function writeOrderChanges({ firestore, transaction }, order, changes) {
  const fields = {
    ...changes,
    ...buildDerivedOrderFields({ ...order, ...changes }),
    version: order.version + 1,
    documentUrl: null,
  };
  transaction.update(firestore.collection('Order').doc(order.id), fields);
  return { ...order, ...fields };
}
