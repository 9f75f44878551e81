import { toDateTimeInZone } from './timeZone';

test.each([
  ['2024-03-01T05:00:45Z', 'America/Toronto', '2024-03-01T00:00:45-05:00'],
  ['2024-07-01T16:00:00Z', 'America/Toronto', '2024-07-01T12:00:00-04:00'],
  ['2024-07-01T02:00:00Z', 'America/St_Johns', '2024-06-30T23:30:00-02:30'],
  ['2024-12-31T20:00:00Z', 'Asia/Kolkata', '2025-01-01T01:30:00+05:30'],
  ['2024-01-15T09:00:00Z', 'Europe/London', '2024-01-15T09:00:00+00:00'],
])('toDateTimeInZone formats %s in %s as %s', (instant, timeZone, expectedDateTime) => {
  expect(toDateTimeInZone(new Date(instant), timeZone)).toBe(expectedDateTime);
});

test('toDateTimeInZone keeps the instant when the time zone is unknown', () => {
  const instant = new Date('2024-03-01T05:00:45Z');
  expect(new Date(toDateTimeInZone(instant, 'Unknown/Zone'))).toEqual(instant);
});

test('toDateTimeInZone reads an engine that writes 24-hour time', () => {
  const instant = new Date('2024-03-02T05:41:00Z');
  instant.toLocaleString = () => '3/1/2024, 21:41';
  expect(toDateTimeInZone(instant, 'America/Vancouver')).toBe('2024-03-01T21:41:00-08:00');
});
