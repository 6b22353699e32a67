import { getDefaultDueTime, getTaskGroup } from '../../domain/crm/tasks.js';

// A date-time without an offset is in the local time zone, as task groups are.
test.each([
  ['2027-06-09T18:00', 'overdue'],
  ['2027-06-10T00:00', 'today'],
  ['2027-06-10T18:00', 'today'],
  ['2027-06-11T00:00', 'upcoming'],
])('at 02:00 on 10 June, a task due %s is in the group %s', (dueAt, expectedGroup) => {
  expect(getTaskGroup(Date.parse(dueAt), Date.parse('2027-06-10T02:00'))).toBe(expectedGroup);
});

test('defaults the due time to 10:00, dayCount days later', () => {
  expect(getDefaultDueTime(Date.parse('2027-06-29T23:30'), 3)).toBe(Date.parse('2027-07-02T10:00'));
});
