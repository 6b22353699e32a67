import { addCalendarDays } from '../../domain/common/calendarDates.js';
import { Decimal } from '../../domain/common/decimal.js';
import { buildDerivedOrderFields } from '../../domain/orders/orderFields.js';
import { getRelativeDate } from './relativeDates.js';

const DISPATCH_DAY_COUNT = 9;
const DELIVERY_DAY_COUNT = 12;

/** Returns order with the payments and delivery steps that it would have by today. */
export function applyOrderProgress(order, lead) {
  const findPastDate = (dayCount) => {
    const date = addCalendarDays(order.confirmedOn, dayCount);
    return date <= getRelativeDate(0) ? date : null;
  };
  const deliveredOn = findPastDate(DELIVERY_DAY_COUNT);
  const advanceAmount = new Decimal(order.amountPayable).dividedBy(2).toNearest(100);
  const advance = {
    id: 'advance',
    amount: advanceAmount.toFixed(2),
    paidOn: order.confirmedOn,
    method: 'cheque',
  };
  const balanceAmount = new Decimal(order.amountPayable).minus(advanceAmount).toFixed(2);
  const balance = { id: 'balance', amount: balanceAmount, paidOn: deliveredOn, method: 'bank_transfer' };

  const updatedOrder = {
    ...order,
    deliveryAddress: lead.siteAddress,
    deliveryDate: addCalendarDays(order.confirmedOn, DELIVERY_DAY_COUNT),
    dispatchedOn: findPastDate(DISPATCH_DAY_COUNT),
    deliveredOn,
    payments: (deliveredOn ? [advance, balance] : [advance]).map((payment) => ({
      ...payment,
      reference: '',
    })),
  };
  return { ...updatedOrder, ...buildDerivedOrderFields(updatedOrder) };
}
