import { getCalendarDate } from '../../../domain/common/calendarDates.js';
import { useSession } from '../../../hooks/useSession.js';
import { Timeline } from '../../ui/index.js';

function listSteps(quote, status, timeZone) {
  const buildStep = (label, instant) => ({
    label,
    date: instant && getCalendarDate(instant, timeZone),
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
  return <Timeline steps={listSteps(quote, status, useSession().company.timeZone)} />;
}
