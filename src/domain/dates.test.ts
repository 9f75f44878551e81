import { listDates } from '../../tests/support/presence/reference';
import {
  addDays,
  addYearsToDayNumber,
  createDateTime,
  fromDayNumber,
  getLocalDate,
  getLocalTime,
  getUtcOffset,
  isValidDate,
  isValidDateTime,
  toDateTime,
  toDayNumber,
  toLocalDate,
} from './dates';

const EVENING = '2024-05-01T21:00:00-04:00';

test('a date-time splits into its local date, time and offset', () => {
  expect([getLocalDate(EVENING), getLocalTime(EVENING), getUtcOffset(EVENING)]).toEqual([
    '2024-05-01',
    '21:00',
    '-04:00',
  ]);
});

test('toDayNumber uses the local date, even when UTC is on the next day', () => {
  expect(toDayNumber(EVENING)).toBe(toDayNumber('2024-05-01'));
});

test('consecutive dates have consecutive day numbers, in both directions', () => {
  const dates = listDates('2000-01-01', '2060-12-31');
  const dayNumbers = dates.map((_, index) => 10_957 + index);
  expect(dates.map(toDayNumber)).toEqual(dayNumbers);
  expect(dayNumbers.map(fromDayNumber)).toEqual(dates);
});

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2024-01-01', -1, '2023-12-31'],
])('addDays moves %s by %i to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2018-04-01', -5, '2013-04-01'],
  ['2028-02-29', -5, '2023-03-01'],
  ['2024-02-29', 4, '2028-02-29'],
])('addYearsToDayNumber moves %s by %i to %s', (date, yearCount, expected) => {
  expect(fromDayNumber(addYearsToDayNumber(toDayNumber(date), yearCount))).toBe(expected);
});

test.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2024-04-31', false],
  ['2024-13-01', false],
  ['2024-1-01', false],
  [EVENING, false],
  ['', false],
])('isValidDate("%s") is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test.each([
  [EVENING, true],
  ['2024-05-01T21:00:00Z', false],
  ['2024-05-01T24:00:00-04:00', false],
  ['2023-02-29T12:00:00-05:00', false],
])('isValidDateTime("%s") is %s', (text, expected) => {
  expect(isValidDateTime(text)).toBe(expected);
});

test('toDateTime keeps the instant', () => {
  expect(Date.parse(toDateTime(new Date(EVENING)))).toBe(Date.parse(EVENING));
});

test("toLocalDate returns the date in the device's time zone", () => {
  expect(toLocalDate(new Date(2024, 4, 1, 23, 59))).toBe('2024-05-01');
});

test('createDateTime keeps a given offset', () => {
  expect(createDateTime('2024-05-01', '21:00', '-04:00')).toBe(EVENING);
});

test("createDateTime defaults to the device's offset at that time", () => {
  expect(new Date(createDateTime('2024-07-01', '09:30'))).toEqual(new Date(2024, 6, 1, 9, 30));
});
