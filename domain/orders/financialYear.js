// A financial year runs from April to March and is written '2026-27'.
import { getQuarter } from 'date-fns/getQuarter';
import { parseISO } from 'date-fns/parseISO';
import { subQuarters } from 'date-fns/subQuarters';

export function buildFinancialYear(startYear) {
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}

export function getPreviousFinancialYear(fy) {
  return buildFinancialYear(parseInt(fy, 10) - 1);
}

export function formatFinancialYear(fy) {
  return `FY ${fy.replace('-', '–')}`;
}

/** Returns { fy, quarter } for a calendar date. Quarter 1 is April to June. */
export function getFinancialPeriod(calendarDate) {
  const shiftedDate = subQuarters(parseISO(calendarDate), 1);
  return { fy: buildFinancialYear(shiftedDate.getFullYear()), quarter: getQuarter(shiftedDate) };
}

/** For prefix 'Q', fy '2026-27' and sequenceNumber 1, returns 'Q-2627-0001'. */
export function formatDocumentNumber({ prefix, fy, sequenceNumber }) {
  const yearCode = fy.slice(2).replace('-', '');
  return `${prefix}-${yearCode}-${String(sequenceNumber).padStart(4, '0')}`;
}
