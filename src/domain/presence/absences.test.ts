import { createTrip } from '../../../tests/support/presence/inputs';
import { countDaysAbsent } from '.';

test.each([
  ['the days strictly between the two dates', '2023-05-01', '2023-05-05', 3],
  ['a same-day trip', '2023-05-01', '2023-05-01', 0],
  ['one night away', '2023-05-01', '2023-05-02', 0],
  ['a trip over February 29', '2024-02-28', '2024-03-01', 1],
  ['a return dated before its departure', '2023-05-02', '2023-05-01', 0],
  ['an open trip through yesterday', '2026-05-20', null, 11],
  ['an open trip that departed today', '2026-06-01', null, 0],
  ['an open trip dated after today', '2026-06-02', null, 0],
])('countDaysAbsent counts %s', (_name, departureDate, returnDate, expectedDays) => {
  expect(countDaysAbsent(createTrip(departureDate, returnDate), '2026-06-01')).toBe(expectedDays);
});
