// A calendar date is a YYYY-MM-DD string, so string comparison is chronological.
import { getAllTimezones } from 'countries-and-timezones';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const NUMERIC_DATE_OPTIONS = { year: 'numeric', month: '2-digit', day: '2-digit' };

const dateFormatsByTimeZone = new Map();

/** Hermes takes zone names from the OS, which may know only a former one: Asia/Calcutta, Europe/Kiev. */
function createDateFormat(timeZone) {
  const aliases = Object.values(getAllTimezones({ deprecated: true })).filter(
    ({ aliasOf }) => aliasOf === timeZone,
  );
  for (const zoneName of [timeZone, ...aliases.map(({ name }) => name)]) {
    try {
      return new Intl.DateTimeFormat('en-US', { ...NUMERIC_DATE_OPTIONS, timeZone: zoneName });
    } catch {
      continue;
    }
  }
  throw new RangeError(`timeZone ${timeZone} is not supported on this device`);
}

/** Returns the calendar date of instant (a Date or epoch milliseconds) in an IANA timeZone. */
export function getCalendarDate(instant, timeZone) {
  // @date-fns/tz needs timeZoneName: 'longOffset', which Hermes does not implement.
  if (!dateFormatsByTimeZone.has(timeZone)) dateFormatsByTimeZone.set(timeZone, createDateFormat(timeZone));
  const [month, day, year] = dateFormatsByTimeZone.get(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar date of date in the device's time zone. */
export function getLocalCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function isCalendarDate(text) {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(calendarDate, dayCount) {
  return getLocalCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
