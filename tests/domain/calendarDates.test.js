import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getLocalCalendarDate,
} from '../../domain/common/calendarDates.js';

test.each([
  ['2027-06-15T18:29:59Z', 'Asia/Kolkata', '2027-06-15'],
  ['2027-06-15T18:30:00Z', 'Asia/Kolkata', '2027-06-16'],
  ['2027-03-31T19:00:00Z', 'Asia/Kolkata', '2027-04-01'],
  ['2027-01-01T07:59:59Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-07-01T07:00:00Z', 'America/Los_Angeles', '2027-07-01'],
])('converts %s in %s to %s', (timestamp, timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
});

test("returns a Date's calendar date in the device's time zone", () => {
  expect(getLocalCalendarDate(new Date(2027, 5, 15, 23, 59))).toBe('2027-06-15');
});

const DATE_RANGES = [
  ['2027-06-15', 0, '2027-06-15'],
  ['2027-12-25', 15, '2028-01-09'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-01', -1, '2027-02-28'],
];

test.each(DATE_RANGES)('%s plus %i days is %s', (startDate, dayCount, endDate) => {
  expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
});

test.each(DATE_RANGES)('from %s there are %i days to %s', (startDate, dayCount, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});
