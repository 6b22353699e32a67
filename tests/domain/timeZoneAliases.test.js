import { getCalendarDate } from '../../domain/common/calendarDates.js';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test('uses a former name of a time zone that the device does not know', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, options))
    .mockImplementationOnce(() => {
      throw new RangeError('Incorrect timeZone information provided');
    });

  expect(getCalendarDate(new Date('2027-03-31T19:00Z'), 'Asia/Kolkata')).toBe('2027-04-01');
});
