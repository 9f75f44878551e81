import { createCrossing, createProfile, createTrip } from '../../../tests/support/factories';
import { createReportData } from './reportData';

function createReport(startDate, endDate, trip = createTrip(), crossings = []) {
  const input = { today: '2024-03-01', profile: createProfile(), trips: [trip], crossings };
  return createReportData(input, { startDate, endDate });
}

test.each([
  ['ends on the departure date', '2023-04-01', '2023-05-01', 0, ['EXIT_CANADA']],
  ['starts on the return date', '2023-05-05', '2023-06-01', 0, ['ENTER_CANADA']],
  ['starts during the trip', '2023-05-03', '2023-06-01', 2, ['ENTER_CANADA']],
  ['lies inside the trip', '2023-05-03', '2023-05-03', 1, []],
])('a range that %s lists that part of it', (_name, startDate, endDate, days, directions) => {
  const { absences, crossings } = createReport(startDate, endDate);

  expect(absences).toMatchObject([{ daysInRange: days, totalDays: 3 }]);
  expect(crossings.map(({ direction }) => direction)).toEqual(directions);
});

test('a trip outside the range is omitted', () => {
  expect(createReport('2023-05-06', '2023-06-01')).toMatchObject({ absences: [], crossings: [] });
});

test('noon is a known time only if it was tapped', () => {
  const trip = createTrip({
    departureAt: '2023-05-01T12:00:00-04:00',
    returnAt: '2023-05-05T12:00:00-04:00',
  });
  const tap = createCrossing({ tripId: trip.id, occurredAt: trip.departureAt });

  const { crossings } = createReport('2023-01-01', '2023-12-31', trip, [tap]);

  expect(crossings.map(({ isTimeKnown }) => isTimeKnown)).toEqual([true, false]);
});

test('a return with an earlier local date than its departure is listed on its own date', () => {
  const trip = createTrip({
    departureAt: '2023-05-02T00:10:00-03:00',
    returnAt: '2023-05-01T23:40:00-04:00',
  });

  const { crossings } = createReport('2023-04-01', '2023-05-01', trip);

  expect(crossings).toMatchObject([{ direction: 'ENTER_CANADA' }]);
});
