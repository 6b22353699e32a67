import { getCalendarDate } from '../../domain/calendarDates.js';
import { formatCalendarDate } from '../../domain/formatting.js';

export function formatTimestampDate(timestamp, timeZone) {
  return formatCalendarDate(getCalendarDate(timestamp.toDate(), timeZone));
}
