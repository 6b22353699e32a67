import { Decimal } from '../../domain/common/decimal.js';
import { formatCurrency } from '../../domain/common/formatting.js';
import { MAX_PAYMENT_COUNT } from '../../domain/common/limits.js';
import { calculateAmountPaid } from '../../domain/orders/payments.js';
import { useSession } from '../../hooks/useSession.js';
import {
  Button,
  Card,
  Chevron,
  Column,
  ListRow,
  ProgressBar,
  Row,
  SecondaryText,
  Text,
  useOpenSheet,
} from '../ui/index.js';
import { PaymentSheet } from './PaymentSheet.js';
import { formatPaymentDetails } from './useUpdateOrder.js';

function getHeadline({ status, balanceDue }, amountPaid) {
  if (status === 'cancelled') return { label: 'Paid before cancelling', amount: amountPaid };
  return new Decimal(balanceDue).greaterThan(0)
    ? { label: 'Balance due', amount: balanceDue }
    : { label: 'Paid in full', amount: amountPaid, color: 'success' };
}

export function PaymentsCard({ order, isOwner }) {
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;
  const { payments, amountPayable } = order;
  // order.hasBalanceDue serves the list's filter, and is false for a migrated order with no recorded payments.
  const hasBalanceDue = order.status === 'confirmed' && new Decimal(order.balanceDue).greaterThan(0);
  if (order.status === 'cancelled' && payments.length === 0) return null;

  const formatAmount = (amount) => formatCurrency(amount, order.currency, locale);
  const amountPaid = calculateAmountPaid(payments);
  const headline = getHeadline(order, amountPaid);
  const isAtLimit = payments.length >= MAX_PAYMENT_COUNT;

  return (
    <Card gap="sm">
      <Row accessible justify="space-between" wrap>
        <Text variant="bodyStrong" color={headline.color}>
          {headline.label}
        </Text>
        <Text variant="amount">{formatAmount(headline.amount)}</Text>
      </Row>
      {hasBalanceDue && (
        <Column gap="xs">
          <ProgressBar fraction={new Decimal(amountPaid).dividedBy(amountPayable).toNumber()} />
          <SecondaryText>{`${formatAmount(amountPaid)} paid of ${formatAmount(amountPayable)}`}</SecondaryText>
        </Column>
      )}
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          title={formatAmount(payment.amount)}
          subtitle={formatPaymentDetails(payment)}
          padding="none"
          {...(isOwner && {
            trailing: <Chevron />,
            onPress: () => openSheet(PaymentSheet, { order, payment }),
          })}
        />
      ))}
      {isOwner && hasBalanceDue && (
        <Button
          label={isAtLimit ? `An order can have ${MAX_PAYMENT_COUNT} payments` : 'Note a payment'}
          icon="plus"
          variant="outline"
          isDisabled={isAtLimit}
          onPress={() => openSheet(PaymentSheet, { order })}
        />
      )}
    </Card>
  );
}
