import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { upsertById } from '../../domain/common/arrays.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { formatCurrency } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { buildPaymentSchema } from '../../domain/orders/orderSchemas.js';
import { calculateBalance, PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetOrderQuery } from '../../store/orderApi.js';
import { CalendarDateField } from '../forms/CalendarDateField.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Button, DeleteButton, FormSheet, listOptions, OptionField, Row, TextField } from '../ui/index.js';
import { useUpdateOrder } from './useUpdateOrder.js';

/** Notes a payment on order or, with payment, corrects or deletes that one. */
export function PaymentSheet({ order, payment, onClose }) {
  const {
    company: { locale },
    currentDate,
  } = useSession();
  const updateOrder = useUpdateOrder();
  const [{ id, ...initialValues }] = useState(
    () =>
      payment ?? {
        id: generateId(),
        amount: '',
        paidOn: currentDate,
        method: order.payments.at(-1)?.method ?? 'cash',
        reference: '',
      },
  );
  const listOtherPayments = ({ payments }) => payments.filter((other) => other.id !== id);
  // A rejected save reloads the order, which may then have another device's payments.
  const { data: latestOrder = order } = useGetOrderQuery(order.id);
  const balance = calculateBalance({ ...order, payments: listOtherPayments(latestOrder) });
  const form = useForm({
    defaultValues: { ...initialValues, amount: formatDecimalInput(initialValues.amount, locale) },
    resolver: createFormResolver(
      buildPaymentSchema({ locale, currency: order.currency, currentDate, maxAmount: balance }),
    ),
  });
  const fillBalance = () =>
    form.setValue('amount', formatDecimalInput(balance, locale), { shouldDirty: true });

  async function savePayments(payments) {
    await updateOrder(order, { payments });
    onClose();
  }

  return (
    <FormSheet
      title={payment ? 'Correct payment' : 'Note a payment'}
      subtitle={`${payment ? 'Balance without it' : 'Balance'} ${formatCurrency(balance, order.currency, locale)}`}
      headerAction={
        payment && <DeleteButton noun="payment" onDelete={() => savePayments(listOtherPayments(order))} />
      }
      form={form}
      submitLabel="Save payment"
      onSubmit={(values) => savePayments(upsertById(order.payments, { id, ...values }))}
    >
      <TextField
        form={form}
        name="amount"
        label="Amount"
        type="decimal"
        autoFocus={!payment}
        trailing={<Button label="Full balance" variant="text" onPress={fillBalance} />}
      />
      <Row align="flex-start">
        <CalendarDateField form={form} name="paidOn" label="Date" icon="calendar" fill />
        <OptionField
          form={form}
          name="method"
          label="Method"
          options={listOptions(PAYMENT_METHOD_LABELS)}
          fill
        />
      </Row>
      <TextField form={form} name="reference" label="Reference" placeholder="Optional" autoCorrect={false} />
    </FormSheet>
  );
}
