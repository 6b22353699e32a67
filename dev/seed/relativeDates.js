import { addDays } from 'date-fns/addDays';
import { addCalendarDays, getCalendarDate } from '../../domain/calendarDates.js';

export const DEMO_TIME_ZONE = 'Asia/Kolkata';

export function getRelativeInstant(dayOffset) {
  return addDays(new Date(), dayOffset);
}

export function getRelativeDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), DEMO_TIME_ZONE), dayOffset);
}
