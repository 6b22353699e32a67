import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, getCalendarDate } from '../../domain/common/calendarDates.js';

export const DEMO_TIME_ZONE = 'Asia/Kolkata';

export function getRelativeInstant(dayOffset) {
  return addDays(new Date(), dayOffset);
}

export function getRelativeDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), DEMO_TIME_ZONE), dayOffset);
}

/** Returns the instant of time (HH:mm) in DEMO_TIME_ZONE, dayOffset days from today. */
export function getRelativeDateTime(dayOffset, time) {
  return new Date(parseISO(`${getRelativeDate(dayOffset)}T${time}`, { in: tz(DEMO_TIME_ZONE) }).getTime());
}
