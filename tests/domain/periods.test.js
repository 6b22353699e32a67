import { formatPeriod, listPeriodOptions, periodSchema } from '../../domain/orders/periods.js';

test.each([
  ['This month', '2028-03-01', '2028-03-31'],
  ['Last month', '2028-02-01', '2028-02-29'],
  ['This quarter', '2028-01-01', '2028-03-31'],
  ['Last quarter', '2027-10-01', '2027-12-31'],
  ['FY 2027–28', '2027-04-01', '2028-03-31'],
  ['FY 2026–27', '2026-04-01', '2027-03-31'],
])('on 31 March 2028, %s runs from %s to %s', (label, startDate, endDate) => {
  expect(listPeriodOptions('2028-03-31')).toContainEqual({ label, period: { startDate, endDate } });
});

test('formats a period that has no name as its dates', () => {
  expect(formatPeriod({ startDate: '2028-03-02', endDate: '2028-03-09' }, '2028-03-31')).toBe(
    '2 Mar 2028 – 9 Mar 2028',
  );
});

test('rejects an end before the start', () => {
  expect(() => periodSchema.validateSync({ startDate: '2028-03-02', endDate: '2028-03-01' })).toThrow(
    'on or after the start',
  );
});
