import { formatDocumentNumber, getFinancialPeriod } from '../../domain/orders/financialYear.js';

test.each([
  ['2026-04-01', '2026-27', 1],
  ['2026-06-30', '2026-27', 1],
  ['2026-07-01', '2026-27', 2],
  ['2026-12-31', '2026-27', 3],
  ['2027-03-31', '2026-27', 4],
  ['2099-05-31', '2099-00', 1],
])('places %s in %s, quarter %i', (calendarDate, fy, quarter) => {
  expect(getFinancialPeriod(calendarDate)).toEqual({ fy, quarter });
});

test('formats a document number with the financial year and a padded sequence number', () => {
  expect(formatDocumentNumber({ prefix: 'Q', fy: '2026-27', sequenceNumber: 1 })).toBe('Q-2627-0001');
});
