import fc from 'fast-check';

import { addDays } from '../dates';
import { doTripsOverlap, findOverlappingPairs } from './overlap';
import { sortTrips } from './tripOrder';

const toDateTime = (dayIndex) => `${addDays('2024-01-01', dayIndex)}T12:00:00-05:00`;

const tripArbitrary = fc
  .tuple(fc.nat(30), fc.option(fc.nat(4), { freq: 20 }))
  .map(([dayIndex, nightCount]) => ({
    departureAt: toDateTime(dayIndex),
    returnAt: nightCount === null ? null : toDateTime(dayIndex + nightCount),
  }));

test('findOverlappingPairs finds a pair exactly when two trips overlap', () => {
  fc.assert(
    fc.property(fc.array(tripArbitrary, { maxLength: 6 }), (trips) => {
      const hasOverlap = trips.some((trip, index) =>
        trips.slice(index + 1).some((other) => doTripsOverlap(trip, other)),
      );
      expect(findOverlappingPairs(sortTrips(trips)).length > 0).toBe(hasOverlap);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('two open trips from the same day overlap', () => {
  const trip = { departureAt: toDateTime(0), returnAt: null };
  expect(doTripsOverlap(trip, { ...trip })).toBe(true);
});
