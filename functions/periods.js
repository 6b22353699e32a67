import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from '../domain/common/calendarDates.js';

export function getStartOfDay(calendarDate, timeZone) {
  return new Date(parseISO(calendarDate, { in: tz(timeZone) }).getTime());
}

export function getStartOfNextDay(calendarDate, timeZone) {
  return getStartOfDay(addCalendarDays(calendarDate, 1), timeZone);
}

/** Selects the documents whose timestamp fieldName is on a day from startDate to endDate in timeZone. */
export function filterByPeriod(query, fieldName, { startDate, endDate }, timeZone) {
  return query
    .where(fieldName, '>=', getStartOfDay(startDate, timeZone))
    .where(fieldName, '<', getStartOfNextDay(endDate, timeZone));
}
