import {
  buildMonthSelection,
  countTargetMonths,
  formatComparison,
  getSelectionDates,
} from '../../domain/orders/dashboardPeriods.js';
import { buildFinancialYear } from '../../domain/orders/financialYear.js';

const fy = buildFinancialYear(2026);
const year = { fy, quarter: null, monthIndex: null };

test.each([
  [year, '2026-04-01', '2027-03-31'],
  [{ ...year, quarter: 3 }, '2026-10-01', '2026-12-31'],
  [buildMonthSelection(buildFinancialYear(2027), 10), '2028-02-01', '2028-02-29'],
])('%j runs from %s to %s', (selection, startDate, endDate) => {
  expect(getSelectionDates(selection)).toEqual({ startDate, endDate });
});

test.each([
  [year, 'Against 1 Apr 2025 – 9 Jan 2026'],
  [{ ...year, quarter: 3 }, 'Against Q3 of FY 2025–26'],
  [{ ...year, quarter: 4 }, 'Against 1 Jan – 9 Jan 2026'],
  [buildMonthSelection(fy, 8), 'Against December 2025'],
  [buildMonthSelection(fy, 10), 'Not started yet'],
])('on 9 January, the comparison of %j reads "%s"', (selection, expectedText) => {
  expect(formatComparison(selection, '2026-01-09')).toBe(expectedText);
});

test.each([
  [year, 10],
  [{ ...year, quarter: 4 }, 1],
  [{ ...year, fy: buildFinancialYear(2025) }, 0],
])('on 9 January, the target of %j covers %i months', (selection, expectedCount) => {
  expect(countTargetMonths(selection, '2027-01-09')).toBe(expectedCount);
});
