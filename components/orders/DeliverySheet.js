import { useForm } from 'react-hook-form';
import {
  optionalDateSchema,
  orderDetailsSchema,
  validateDeliveryDates,
} from '../../domain/orders/orderSchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { OptionalDateField } from '../forms/CalendarDateField.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { FormSheet } from '../ui/index.js';
import { OrderDetailFields } from './OrderDetailFields.js';
import { STEP_DATE_LABELS, useUpdateOrder } from './useUpdateOrder.js';

function buildDeliverySchema(confirmedOn, currentDate) {
  const buildDateSchema = (ignoredDates) =>
    optionalDateSchema.test('sequence', (date, { parent, createError }) => {
      const message = validateDeliveryDates({ ...parent, confirmedOn, ...ignoredDates }, currentDate);
      return message ? createError({ message }) : true;
    });
  return orderDetailsSchema.shape({
    dispatchedOn: buildDateSchema({ deliveredOn: null }),
    deliveredOn: buildDateSchema({}),
  });
}

/** Edits the details of order, and corrects or clears the dates of the steps that it has reached. */
export function DeliverySheet({ order, onClose }) {
  const updateOrder = useUpdateOrder();
  const schema = buildDeliverySchema(order.confirmedOn, useSession().currentDate);
  const form = useForm({
    defaultValues: Object.fromEntries(Object.keys(schema.fields).map((name) => [name, order[name] ?? ''])),
    resolver: createFormResolver(schema),
  });

  async function saveDetails(values) {
    await updateOrder(order, values);
    onClose();
  }

  return (
    <FormSheet title="Order details" form={form} submitLabel="Save details" onSubmit={saveDetails}>
      <OrderDetailFields form={form} minimumDate={order.confirmedOn} />
      {Object.entries(STEP_DATE_LABELS)
        .filter(([name]) => order[name] !== null)
        .map(([name, label]) => (
          <OptionalDateField
            key={name}
            form={form}
            name={name}
            label={label}
            minimumDate={order.confirmedOn}
          />
        ))}
    </FormSheet>
  );
}
