// A selection is { fy, quarter, monthIndex }. monthIndex counts from April. With both null it is the whole year.
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getLocalCalendarDate } from '../common/calendarDates.js';
import { formatCalendarDate } from '../common/formatting.js';
import { formatFinancialYear, getFinancialPeriod, getPreviousFinancialYear } from './financialYear.js';

const APRIL = 3;

const getMonthStart = (fy, monthIndex) => addMonths(new Date(Number.parseInt(fy, 10), APRIL), monthIndex);

export function listMonthIndexes({ quarter, monthIndex }) {
  if (monthIndex !== null) return [monthIndex];
  const monthIndexes = Array.from({ length: 12 }, (_, index) => index);
  return quarter === null ? monthIndexes : monthIndexes.slice((quarter - 1) * 3, quarter * 3);
}

export function buildMonthSelection(fy, monthIndex) {
  return { fy, quarter: Math.floor(monthIndex / 3) + 1, monthIndex };
}

/** Returns the inclusive { startDate, endDate }. */
export function getSelectionDates(selection) {
  const monthStarts = listMonthIndexes(selection).map((monthIndex) =>
    getMonthStart(selection.fy, monthIndex),
  );
  return {
    startDate: getLocalCalendarDate(monthStarts[0]),
    endDate: getLocalCalendarDate(endOfMonth(monthStarts.at(-1))),
  };
}

export function listStartedMonthIndexes(selection, currentDate) {
  return listMonthIndexes(selection).filter(
    (monthIndex) => getLocalCalendarDate(getMonthStart(selection.fy, monthIndex)) <= currentDate,
  );
}

/** Only the present monthly target is stored, so it applies to no earlier financial year. */
export function countTargetMonths(selection, currentDate) {
  return selection.fy === getFinancialPeriod(currentDate).fy
    ? listStartedMonthIndexes(selection, currentDate).length
    : 0;
}

export function formatSelection(selection) {
  if (selection.monthIndex !== null) {
    return formatCalendarDate(getSelectionDates(selection).startDate, 'MMMM yyyy');
  }
  const yearLabel = formatFinancialYear(selection.fy);
  return selection.quarter === null ? yearLabel : `Q${selection.quarter} of ${yearLabel}`;
}

/** Names the days of the year before that selection is compared with. They end at comparisonDate at the latest. */
export function formatComparison(selection, comparisonDate) {
  const previousSelection = { ...selection, fy: getPreviousFinancialYear(selection.fy) };
  const { startDate, endDate } = getSelectionDates(previousSelection);
  if (comparisonDate < startDate) return 'Not started yet';
  if (comparisonDate >= endDate) return `Against ${formatSelection(previousSelection)}`;
  const startPattern = selection.quarter === null ? 'd MMM yyyy' : 'd MMM';
  return `Against ${formatCalendarDate(startDate, startPattern)} – ${formatCalendarDate(comparisonDate)}`;
}
