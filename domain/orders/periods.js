// A period is { startDate, endDate }, inclusive calendar dates, or null for all time.
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import isEqual from 'fast-deep-equal';
import { object, string } from 'yup';
import { addCalendarDays, getLocalCalendarDate } from '../common/calendarDates.js';
import { formatCalendarDate } from '../common/formatting.js';
import { formatFinancialYear, getFinancialPeriod, getPreviousFinancialYear } from './financialYear.js';

export const periodSchema = object({
  startDate: string().required(),
  endDate: string()
    .required()
    .test(
      'order',
      'Choose a date on or after the start',
      (endDate, { parent }) => endDate >= parent.startDate,
    ),
});

/** Returns the monthCount months from start (a Date), and the monthCount months before them. */
function buildPeriodPair(start, monthCount) {
  return [start, addMonths(start, -monthCount)].map((periodStart) => ({
    startDate: getLocalCalendarDate(periodStart),
    endDate: addCalendarDays(getLocalCalendarDate(addMonths(periodStart, monthCount)), -1),
  }));
}

export function listPeriodOptions(currentDate) {
  const { fy } = getFinancialPeriod(currentDate);
  const months = buildPeriodPair(startOfMonth(parseISO(currentDate)), 1);
  const quarters = buildPeriodPair(startOfQuarter(parseISO(currentDate)), 3);
  const years = buildPeriodPair(parseISO(`${parseInt(fy, 10)}-04-01`), 12);

  return [
    { label: 'All time', period: null },
    { label: 'This month', period: months[0] },
    { label: 'Last month', period: months[1] },
    { label: 'This quarter', period: quarters[0] },
    { label: 'Last quarter', period: quarters[1] },
    { label: formatFinancialYear(fy), period: years[0] },
    { label: formatFinancialYear(getPreviousFinancialYear(fy)), period: years[1] },
  ];
}

export function findPeriodLabel(period, currentDate) {
  return listPeriodOptions(currentDate).find((option) => isEqual(option.period, period))?.label ?? null;
}

export function formatPeriod(period, currentDate) {
  return (
    findPeriodLabel(period, currentDate) ??
    `${formatCalendarDate(period.startDate)} – ${formatCalendarDate(period.endDate)}`
  );
}
