import { OptionalDateField } from '../forms/CalendarDateField.js';
import { Row, TextField } from '../ui/index.js';

export const ORDER_DETAIL_LABELS = {
  deliveryAddress: 'Delivery address',
  deliveryDate: 'Delivery date',
  clientTaxId: 'Client’s tax ID',
  purchaseOrderNumber: 'PO number',
};

/** The fields of orderDetailsSchema. minimumDate bounds the delivery date. */
export function OrderDetailFields({ form, minimumDate }) {
  const buildFieldProps = (name) => ({ form, name, label: ORDER_DETAIL_LABELS[name] });
  const codeProps = { autoCapitalize: 'characters', autoCorrect: false, fill: true };

  return (
    <>
      <TextField {...buildFieldProps('deliveryAddress')} multiline enterKeyHint="enter" />
      <OptionalDateField {...buildFieldProps('deliveryDate')} minimumDate={minimumDate} />
      <Row align="flex-start">
        <TextField {...buildFieldProps('clientTaxId')} {...codeProps} nextFieldName="purchaseOrderNumber" />
        <TextField {...buildFieldProps('purchaseOrderNumber')} {...codeProps} />
      </Row>
    </>
  );
}
