import { object, string } from 'yup';
import { isCalendarDate } from '../common/calendarDates.js';
import {
  buildDecimalSchema,
  buildFieldTest,
  buildRequiredTextSchema,
  buildTextSchema,
  makeOptional,
} from '../common/fields.js';
import { formatCalendarDate, formatCurrency } from '../common/formatting.js';
import { MAX_NOTE_LENGTH } from '../common/limits.js';
import { PAYMENT_METHOD_LABELS } from './payments.js';

const dateSchema = string()
  .defined()
  .test(buildFieldTest('calendar-date', isCalendarDate, 'Choose a date'));
export const optionalDateSchema = makeOptional(dateSchema);

export const cancellationSchema = object({
  reason: buildRequiredTextSchema('Enter a reason', MAX_NOTE_LENGTH),
});

export const orderDetailsSchema = object({
  deliveryAddress: makeOptional(buildTextSchema(MAX_NOTE_LENGTH)),
  deliveryDate: optionalDateSchema,
  clientTaxId: makeOptional(buildTextSchema()),
  purchaseOrderNumber: makeOptional(buildTextSchema()),
});

export function formatOverpaymentMessage(balance, currency, locale) {
  return `This is more than the balance of ${formatCurrency(balance, currency, locale)}`;
}

export function validatePaymentDate(paidOn, currentDate) {
  return paidOn > currentDate ? 'A payment can’t be dated in the future' : null;
}

/** maxAmount is the balance without this payment. A function omits it and currentDate, and checks them in its transaction. */
export function buildPaymentSchema({ locale, currency, currentDate, maxAmount = Infinity }) {
  function validateRange(amount) {
    if (amount.lessThanOrEqualTo(0)) return 'Enter more than 0';
    return amount.greaterThan(maxAmount) ? formatOverpaymentMessage(maxAmount, currency, locale) : null;
  }

  return object({
    amount: buildDecimalSchema({
      locale,
      minDecimalPlaces: 2,
      requiredMessage: 'Enter the amount',
      validateRange,
    }),
    paidOn: dateSchema.test('not-future', (paidOn, { createError }) => {
      const message = currentDate && validatePaymentDate(paidOn, currentDate);
      return message ? createError({ message }) : true;
    }),
    method: string().required().oneOf(Object.keys(PAYMENT_METHOD_LABELS)),
    reference: buildTextSchema(),
  });
}

/** Returns why the dates are out of sequence, in the user's words, or null. */
export function validateDeliveryDates({ confirmedOn, dispatchedOn, deliveredOn }, currentDate) {
  if (dispatchedOn === null) {
    return deliveredOn === null ? null : 'An order is dispatched before it is delivered';
  }
  if (dispatchedOn < confirmedOn) {
    return `The order was confirmed later, on ${formatCalendarDate(confirmedOn)}`;
  }
  if (deliveredOn !== null && deliveredOn < dispatchedOn) return 'Delivery can’t be before dispatch';
  return (deliveredOn ?? dispatchedOn) > currentDate ? 'Choose today or an earlier date' : null;
}
