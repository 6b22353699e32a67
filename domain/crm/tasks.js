// Tasks use the phone's time zone. Instants are epoch milliseconds.
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { formatTime } from '../common/formatting.js';
import { generateId } from '../common/ids.js';

const DEFAULT_DUE_HOUR = 10;

/** Returns 'overdue', 'today' or 'upcoming'. A task is not overdue until its day has ended. */
export function getTaskGroup(dueAt, currentTime) {
  const dayOffset = differenceInCalendarDays(dueAt, currentTime);
  if (dayOffset === 0) return 'today';
  return dayOffset < 0 ? 'overdue' : 'upcoming';
}

/** Returns the morning that is dayCount days after currentTime. */
export function getDefaultDueTime(currentTime, dayCount) {
  return setHours(startOfDay(addDays(currentTime, dayCount)), DEFAULT_DUE_HOUR).getTime();
}

/** Tasks due after this time keep their reminder. Android's inexact alarm can fire an hour late. */
export function getReminderStartTime() {
  return Date.now() - millisecondsInHour;
}

export function formatDateTime(instant) {
  return `${format(instant, 'd MMM yyyy')}, ${formatTime(instant)}`;
}

export function buildTask(lead, { title = '', dayCount = 1, quoteId = null } = {}) {
  return {
    id: generateId(),
    leadId: lead.id,
    leadName: lead.name,
    quoteId,
    title,
    dueAt: getDefaultDueTime(Date.now(), dayCount),
  };
}
