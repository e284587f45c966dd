import { addCalendarDays, getToday, listDates } from '../calendarDates';
import { parseTime } from '../parseTime';
import { createCalendarFormatters } from '../useCalendarFormatters';

beforeEach(() => jest.useFakeTimers({ now: new Date(2031, 0, 15) }));
afterEach(() => jest.useRealTimers());

describe('calendar dates', () => {
  it.each([
    [['2031-03-08', '2031-03-09', '2031-03-10']],
    [['2031-11-01', '2031-11-02', '2031-11-03']],
  ])('lists %j across a change of daylight saving time', expectedDates => {
    expect(listDates({ startDate: expectedDates[0], endDate: expectedDates[2] })).toEqual(
      expectedDates,
    );
  });

  it('adds days across a leap day', () => {
    expect(addCalendarDays('2032-02-28', 2)).toBe('2032-03-01');
  });

  it.each([0, 23])("returns the device's own date at hour %i", hour => {
    jest.setSystemTime(new Date(2031, 3, 3, hour, 30));

    expect(getToday()).toBe('2031-04-03');
  });
});

describe('parseTime', () => {
  it.each([
    ['7pm', '19:00'],
    ['7 P.M.', '19:00'],
    ['7:30p', '19:30'],
    ['730pm', '19:30'],
    ['19.00', '19:00'],
    ['19,15', '19:15'],
    ['0730', '07:30'],
    ['730', '07:30'],
    ['130', '01:30'],
    [' 9 ', '09:00'],
    ['7 30', '07:30'],
    ['19h30', '19:30'],
    ['19:30 h', '19:30'],
    ['19:30:00', '19:30'],
    ['19:30 pm', '19:30'],
    ['12am', '00:00'],
    ['12:15 pm', '12:15'],
    ['１９：３０', '19:30'],
    ['Noon', '12:00'],
    ['mediodía', '12:00'],
  ])('reads "%s" as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['', 'late', '24:00', '7:60', '7.5', '13am', '0pm', '7-9', '12345', '7pm JST'])(
    'returns null for "%s"',
    text => {
      expect(parseTime(text)).toBeNull();
    },
  );

  it.each(['en-US', 'en-GB', 'en-CA', 'en-FI', 'es-ES', 'es-MX', 'es-CO'])(
    'reads back the times that %s displays',
    locale => {
      const times = ['00:05', '07:30', '12:00', '19:53'];

      const displayedTimes = times.map(createCalendarFormatters(locale).formatTime);

      expect(displayedTimes.map(parseTime)).toEqual(times);
    },
  );
});

describe('formatDateRange', () => {
  it.each([
    ['en-US', '2031-04-03', '2031-04-03', 'Apr 3'],
    ['en-US', '2031-04-03', '2031-04-08', 'Apr 3 – 8'],
    ['en-US', '2032-04-03', '2032-04-08', 'Apr 3 – 8, 2032'],
    ['en-US', '2031-12-31', '2032-01-01', 'Dec 31 – Jan 1, 2032'],
    ['es-ES', '2031-04-03', '2031-04-08', '3 – 8 abr'],
  ])('formats %s %s to %s as "%s"', (locale, startDate, endDate, expectedText) => {
    expect(createCalendarFormatters(locale).formatDateRange({ startDate, endDate })).toBe(
      expectedText,
    );
  });
});
