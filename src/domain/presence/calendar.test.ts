import {
  assertProperty,
  createInput,
  createInputWithRangeArbitrary,
  createTrip,
} from '../../../tests/support/presence/inputs';
import {
  createReference,
  getProjectedReturnDate,
  listDates,
} from '../../../tests/support/presence/reference';
import { classifyDays } from '.';

function classifyReference(input, range) {
  const recorded = createReference({ ...input, plannedTrips: [], expectedReturnDate: null });
  return listDates(range.startDate, range.endDate).map((date) => {
    const isTravelDate = (trip) =>
      trip.departureAt.startsWith(date) || trip.returnAt?.startsWith(date);
    const trips = input.trips.filter(
      (trip) =>
        isTravelDate(trip) ||
        (trip.departureAt.slice(0, 10) < date && date <= getProjectedReturnDate(input, trip)),
    );
    const plans = input.plannedTrips.filter(
      (plan) => input.today <= plan.startDate && plan.startDate <= date && date <= plan.endDate,
    );
    const [kind] = Object.entries({
      ABSENT: recorded.isAbsent(date),
      BEFORE_STATUS: !recorded.isPr(date) && !recorded.isPrePr(date),
      EXCLUDED: recorded.isExcluded(date),
      TRAVEL_DAY: trips.some(isTravelDate),
      PLANNED: plans.length > 0 || trips.some((trip) => trip.returnAt === null),
      FUTURE: date > input.today,
      IN_CANADA: true,
    }).find(([, applies]) => applies);
    return {
      date,
      kind,
      tripIds: trips.map(({ id }) => id),
      plannedTripIds: plans.map(({ id }) => id),
    };
  });
}

function listKinds(overrides, startDate, endDate) {
  return classifyDays(createInput(overrides), { startDate, endDate }).map(({ kind }) => kind);
}

describe('classifyDays', () => {
  test('equals the day-by-day reference', () => {
    assertProperty([createInputWithRangeArbitrary(1500)], ([input, range]) => {
      expect(classifyDays(input, range)).toEqual(classifyReference(input, range));
    });
  });

  test('a trip is absent between its two travel days', () => {
    const trips = [createTrip('2026-03-02', '2026-03-04')];
    expect(listKinds({ trips }, '2026-03-01', '2026-03-05')).toEqual([
      'IN_CANADA',
      'TRAVEL_DAY',
      'ABSENT',
      'TRAVEL_DAY',
      'IN_CANADA',
    ]);
  });

  test('an open trip is planned from today to its expected return', () => {
    const overrides = { trips: [createTrip('2026-05-30', null)], expectedReturnDate: '2026-06-02' };
    expect(listKinds(overrides, '2026-05-30', '2026-06-03')).toEqual([
      'TRAVEL_DAY',
      'ABSENT',
      'PLANNED',
      'PLANNED',
      'FUTURE',
    ]);
  });

  test('a date that two trips share lists both', () => {
    const trips = [
      createTrip('2026-03-02', '2026-03-05', 'first'),
      createTrip('2026-03-05', '2026-03-09', 'second'),
    ];
    const [day] = classifyDays(createInput({ trips }), {
      startDate: '2026-03-05',
      endDate: '2026-03-05',
    });
    expect(day.tripIds).toEqual(['first', 'second']);
  });
});
