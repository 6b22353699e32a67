import { formatCalendarDate, joinDetails } from '../../domain/common/formatting.js';
import { formatDateTime } from '../../domain/crm/tasks.js';
import { spacing } from '../../theme/index.js';
import { Button, Card, CardHeader, Column, SecondaryText, Text, useOpenSheet } from '../ui/index.js';
import { DeliverySheet } from './DeliverySheet.js';
import { ORDER_DETAIL_LABELS } from './OrderDetailFields.js';

/** Returns a [label, text] for each detail that order has. */
function listDetails(order) {
  const textByName = { ...order, deliveryDate: order.deliveryDate && formatCalendarDate(order.deliveryDate) };
  return [
    ...Object.entries(ORDER_DETAIL_LABELS).map(([name, label]) => [label, textByName[name]]),
    ['Signed by', order.signedBy && joinDetails(order.signedBy, formatDateTime(order.signedAt))],
  ].filter(([, text]) => text);
}

export function DeliveryCard({ order, isEditable }) {
  const openSheet = useOpenSheet();
  const details = listDetails(order);
  if (details.length === 0 && !isEditable) return null;

  return (
    <Card gap="sm" style={{ paddingTop: spacing.xs }}>
      <CardHeader
        title="Order details"
        trailing={
          isEditable && (
            <Button
              label="Edit"
              aria-label="Edit order details"
              variant="text"
              onPress={() => openSheet(DeliverySheet, { order })}
            />
          )
        }
      />
      {details.length === 0 && (
        <SecondaryText>Add the delivery address and date for the office.</SecondaryText>
      )}
      {details.map(([label, text]) => (
        <Column key={label} accessible>
          <SecondaryText>{label}</SecondaryText>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
