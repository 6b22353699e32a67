import { useNavigation } from '@react-navigation/native';
import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { ClientSummary } from '../quotes/ClientSummary.js';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  MenuRow,
  Notice,
  Timeline,
  useOpenSheet,
  useShowToast,
  useToastAction,
} from '../ui/index.js';
import { OrderStatusBadge } from './OrderStatusBadge.js';
import { useUpdateOrder } from './useUpdateOrder.js';

const DELIVERY_STEPS = [
  { fieldName: 'dispatchedOn', label: 'Dispatched', icon: 'truck' },
  { fieldName: 'deliveredOn', label: 'Delivered', icon: 'check-circle' },
];
// The button replaces Mark dispatched in place, so a second tap on that one can land on it.
const DELIVERY_PROMPT = {
  title: 'Has it been delivered?',
  message: 'The order will show today as its delivery.',
  confirmLabel: 'Yes, delivered',
};

function listSteps(order, cancelledOn) {
  const steps = [
    { label: 'Ordered', date: order.confirmedOn },
    ...DELIVERY_STEPS.map(({ fieldName, label }) => ({ label, date: order[fieldName] })),
  ];
  if (!cancelledOn) return steps;
  return [
    ...steps.filter(({ date }) => date),
    { label: 'Cancelled', date: cancelledOn, icon: 'x', tone: 'error' },
  ];
}

export function OrderStatusCard({ order, isEditable }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const updateOrder = useUpdateOrder();
  const { company, currentDate } = useSession();
  const cancelledOn = order.cancelledAt && getCalendarDate(order.cancelledAt, company.timeZone);
  const nextStep = isEditable && DELIVERY_STEPS.find(({ fieldName }) => order[fieldName] === null);
  const reversal = useToastAction((savedOrder, fieldName) => updateOrder(savedOrder, { [fieldName]: null }));
  const completion = useToastAction(async () => {
    const { fieldName, label } = nextStep;
    if (fieldName === 'deliveredOn' && !(await openSheet(ConfirmSheet, DELIVERY_PROMPT))) return;
    const savedOrder = await updateOrder(order, { [fieldName]: currentDate });
    showToast({
      message: `Marked ${label.toLowerCase()}`,
      action: { label: 'Undo', onPress: () => reversal.run(savedOrder, fieldName) },
    });
  });

  return (
    <Card>
      <ClientSummary record={order} badge={<OrderStatusBadge order={order} />} />
      <Divider />
      <Timeline steps={listSteps(order, cancelledOn)} />
      {cancelledOn && (
        <Notice
          tone="neutral"
          message={`Cancelled on ${formatCalendarDate(cancelledOn)}: ${order.cancellationReason}`}
        />
      )}
      {nextStep && (
        <Button
          label={`Mark ${nextStep.label.toLowerCase()}`}
          icon={nextStep.icon}
          variant="outline"
          isLoading={completion.isPending}
          onPress={completion.run}
        />
      )}
      <Divider />
      <MenuRow
        icon="file-text"
        title={order.quoteNumber}
        subtitle="Linked quote"
        padding="none"
        onPress={() => navigation.navigate('Quote', { quoteId: order.quoteId })}
      />
    </Card>
  );
}
