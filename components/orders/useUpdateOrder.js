import { formatCalendarDate, formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { useSession } from '../../hooks/useSession.js';
import { useUpdateOrderMutation } from '../../store/orderApi.js';
import { useConflictResolution } from '../ui/index.js';
import { ORDER_DETAIL_LABELS } from './OrderDetailFields.js';

export const STEP_DATE_LABELS = { dispatchedOn: 'Dispatched on', deliveredOn: 'Delivered on' };

const FIELD_LABELS = { ...ORDER_DETAIL_LABELS, ...STEP_DATE_LABELS, payments: 'Payments' };
const DATE_FIELD_NAMES = ['deliveryDate', ...Object.keys(STEP_DATE_LABELS)];

export function formatPaymentDetails({ paidOn, method, reference }) {
  return joinDetails(formatCalendarDate(paidOn), PAYMENT_METHOD_LABELS[method], reference);
}

/** Returns updateOrder(order, values), which resolves conflicts with the user. */
export function useUpdateOrder() {
  const { locale } = useSession().company;
  const [requestUpdate] = useUpdateOrderMutation();

  function formatPayments(payments, { currency }) {
    return payments
      .map((payment) =>
        joinDetails(formatCurrency(payment.amount, currency, locale), formatPaymentDetails(payment)),
      )
      .join('\n');
  }

  function getField(fieldName) {
    const label = FIELD_LABELS[fieldName];
    if (DATE_FIELD_NAMES.includes(fieldName)) {
      return { label, formatValue: (date) => formatCalendarDate(date) };
    }
    return fieldName === 'payments' ? { label, formatValue: formatPayments } : { label };
  }

  const saveChange = useConflictResolution((change) => requestUpdate(change).unwrap(), getField);
  return (order, values) => saveChange({ id: order.id, record: order, values });
}
