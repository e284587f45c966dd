import { beforeAll, expect, it, vi } from 'vitest';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';
import { TODAY } from './outline.js';

function parseHeadings(...headings) {
  return parseItinerary(headings.map(heading => `${heading}\n- Kumo Ramen`).join('\n\n'));
}

beforeAll(() => void vi.setSystemTime(TODAY));

it.each([
  'April 13, 2027',
  '13 April 2027',
  'Tue, Apr. 13th, 2027',
  '13-Apr-2027',
  '2027-04-13',
  '2027/4/13',
  '4/13/2027',
  '13/04/27',
  '13.04.2027',
  'martes, 13 de abril de 2027',
])('reads the date %s', date => {
  expect(parseHeadings(`Day 1 – ${date}`)).toMatchObject({
    dateStatus: 'stated',
    startDate: '2027-04-13',
  });
});

it('reads a heading that is only a dotted date', () => {
  expect(parseHeadings('13.04.2027').startDate).toBe('2027-04-13');
});

it('reports missing dates', () => {
  expect(parseHeadings('Day 1', 'Day 2')).toMatchObject({ dateStatus: 'missing', startDate: null });
});

it('suggests the next two Fridays for a plan that starts on Friday', () => {
  expect(parseHeadings('Friday', 'Saturday').suggestedStartDates).toEqual([
    '2027-01-15',
    '2027-01-22',
  ]);
});

it('suggests both readings of 03/04/2027', () => {
  expect(parseHeadings('Day 1 – 03/04/2027', 'Day 2')).toMatchObject({
    dateStatus: 'ambiguous',
    startDate: null,
    suggestedStartDates: ['2027-03-04', '2027-04-03'],
  });
});

it.each([
  ['04/04/2027', '2027-04-03'],
  ['03/05/2027', '2027-03-04'],
])('reads 03/04/2027 followed by %s as %s', (secondDate, expectedStartDate) => {
  expect(parseHeadings('03/04/2027', secondDate).startDate).toBe(expectedStartDate);
});

it('assumes the next occurrence of a date without a year', () => {
  expect(parseHeadings('Day 1 – November 3')).toMatchObject({
    dateStatus: 'assumed',
    startDate: '2027-11-03',
  });
});

it('takes the year from the title', () => {
  expect(parseHeadings('# Tokyo, April 3–4, 2028\n## April 3', '## April 4').startDate).toBe(
    '2028-04-03',
  );
});

it.each([
  ['# Roma, del 7 al 9 de mayo', '2027-05-07'],
  ['# Miami, Dec 30 – Jan 1, 2028', '2027-12-30'],
  ['# Miami, Dec 30 – Jan 1', '2027-12-30'],
])('starts on the first date of "%s"', (title, expectedStartDate) => {
  expect(parseHeadings(`${title}\nDay 1`).startDate).toBe(expectedStartDate);
});

it('does not take the start date from a flight', () => {
  expect(parseHeadings('Flight: UA 78, NRT → EWR, April 8\nDay 1').startDate).toBeNull();
});

it('puts a repeated heading on the same day', () => {
  const { days } = parseHeadings('Friday morning', 'Friday evening', 'Saturday');

  expect(days.map(day => day.stops.length)).toEqual([2, 1]);
});

it('continues into the next year', () => {
  const { days } = parseHeadings('December 31, 2027', 'January 1');

  expect(days.map(day => day.dayOffset)).toEqual([0, 1]);
});

it('counts back from a later day that has a date', () => {
  expect(parseHeadings('Day 1', 'Day 2 – April 4, 2027').startDate).toBe('2027-04-03');
});

it('keeps the gap between days that are not consecutive', () => {
  expect(parseHeadings('Day 1', 'Day 4').days.map(day => day.dayOffset)).toEqual([0, 3]);
});

it('reports a conflict when the weekday contradicts the date', () => {
  expect(parseHeadings('Friday, April 3, 2027')).toMatchObject({
    dateStatus: 'conflicting',
    suggestedStartDates: ['2027-04-02', '2027-04-03'],
  });
});

it('reports a conflict when the dates contradict the day numbers', () => {
  expect(parseHeadings('Day 1 – April 3', 'Day 2 – April 14')).toMatchObject({
    dateStatus: 'conflicting',
    startDate: null,
  });
});

it.each(['2027-02-30', 'February 30, 2027'])(
  'has no start date for the nonexistent date %s',
  date => {
    expect(parseHeadings(`Day 1 – ${date}`).startDate).toBeNull();
  },
);

it('flags dates that have passed', () => {
  expect(parseHeadings('Day 1 – April 3, 2025')).toMatchObject({
    dateStatus: 'past',
    startDate: '2025-04-03',
  });
});
