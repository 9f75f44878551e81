import { createI18n } from './createI18n';
import { createFormatter } from './formatter';

const { formatDate, formatTime, formatDateRange } = createFormatter(createI18n().t);

test('an evening crossing keeps its own date', () => {
  expect(formatDate('2024-05-01T23:30:00-07:00')).toBe('May 1, 2024');
});

test.each([
  ['2024-05-01T00:05:00+05:30', '12:05\u00a0a.m.'],
  ['2024-05-01T12:00:00-07:00', '12:00\u00a0p.m.'],
])('%s is shown at %s', (dateTime, expectedText) => {
  expect(formatTime(dateTime)).toBe(expectedText);
});

test.each([
  ['2024-05-01', '2024-05-01', 'May 1, 2024'],
  ['2024-05-01', '2024-05-05', 'May 1 – 5, 2024'],
  ['2024-05-28', '2024-06-02', 'May 28 – Jun 2, 2024'],
  ['2024-12-30', '2025-01-03', 'Dec 30, 2024 – Jan 3, 2025'],
])('%s to %s is shown as %s', (start, end, expectedText) => {
  expect(formatDateRange(start, end)).toBe(expectedText);
});
