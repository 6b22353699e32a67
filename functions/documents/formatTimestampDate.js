import { getCalendarDate } from '../../domain/common/calendarDates.js';
import { formatCalendarDate } from '../../domain/common/formatting.js';

export function formatTimestampDate(timestamp, timeZone) {
  return formatCalendarDate(getCalendarDate(timestamp.toDate(), timeZone));
}
