import { View } from 'react-native';
import { getCalendarDate } from '../../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../../domain/common/formatting.js';
import { useSession } from '../../../hooks/useSession.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';
import { Column, IconTile, Row, Text } from '../../ui/index.js';

const MARKER_SIZE = 28;

/** A step with no date has not been reached. */
function listSteps(quote, status, timeZone) {
  const buildStep = (label, instant) => ({
    label,
    date: instant && getCalendarDate(instant, timeZone),
    icon: 'check',
    tone: 'success',
  });
  const sendingStep = buildStep('Sent', quote.sentAt);
  const firstSteps = [buildStep('Created', quote.createdAt), sendingStep];
  const approvalStep = buildStep('Approved', quote.approvedAt);
  const orderStep = buildStep('Ordered', quote.orderedAt);

  if (status === 'rejected') {
    return [...firstSteps, { ...buildStep('Rejected', quote.rejectedAt), icon: 'x', tone: 'error' }];
  }
  if (status === 'expired') {
    const expiryStep = { label: 'Expired', date: quote.validUntil, icon: 'clock', tone: 'warning' };
    return [...firstSteps, approvalStep, expiryStep].filter((step) => step.date);
  }
  if (quote.orderCancelledAt) {
    const cancellationStep = { ...buildStep('Cancelled', quote.orderCancelledAt), icon: 'x', tone: 'error' };
    return [sendingStep, approvalStep, orderStep, cancellationStep];
  }
  return [...firstSteps, approvalStep, orderStep];
}

export function StatusTimeline({ quote, status }) {
  const styles = useStyles();
  const steps = listSteps(quote, status, useSession().company.timeZone);

  return (
    <Row gap="none" align="flex-start">
      {steps.map(({ label, date, icon, tone }, index) => (
        <Column key={label} accessible align="center" fill>
          <Row gap="xs" style={styles.track}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <IconTile
              icon={date ? icon : 'more-horizontal'}
              tone={date ? tone : 'neutral'}
              size={MARKER_SIZE}
            />
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </Row>
          <Text variant="captionStrong" color={date ? 'text' : 'secondaryText'}>
            {label}
          </Text>
          <Text variant="caption" color="secondaryText">
            {date ? formatCalendarDate(date, 'd MMM') : 'Not yet'}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', marginBottom: spacing.xs },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
}));
