import {
  addYears,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/utils/calendarDate';

it.each([
  '2027-01-08T00:00:00+07:00',
  '2027-01-08T06:59:00+07:00',
  '2027-01-08T23:59:00+07:00',
])('toCalendarDate returns the local date at %s', timestamp => {
  expect(toCalendarDate(new Date(timestamp))).toBe('2027-01-08');
});

it('parseCalendarDate returns local noon', () => {
  expect(parseCalendarDate('1990-05-15')).toEqual(
    new Date('1990-05-15T12:00:00+07:00'),
  );
});

it.each([
  ['2027-01-08', -18, '2009-01-08'],
  ['2028-02-29', -18, '2010-02-28'],
  ['2028-02-29', 4, '2032-02-29'],
])('addYears(%s, %d) returns %s', (date, yearCount, expected) => {
  expect(addYears(date, yearCount)).toBe(expected);
});
