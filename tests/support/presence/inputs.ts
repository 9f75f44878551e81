import fc from 'fast-check';

import { shiftDate } from './reference';

export function createInput(overrides = {}) {
  return {
    today: '2026-06-01',
    prStartDate: '2025-01-01',
    temporaryStartDate: null,
    excludedPeriods: [],
    trips: [],
    plannedTrips: [],
    ...overrides,
  };
}

export function createTrip(departureDate, returnDate, id = 'trip') {
  return {
    id,
    departureAt: `${departureDate}T12:00:00-05:00`,
    returnAt: returnDate && `${returnDate}T12:00:00-05:00`,
  };
}

/** Checks `predicate` on the same generated values in every run. */
export function assertProperty(arbitraries, predicate, runCount = 150) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: 1095, numRuns: runCount });
}

/** A number of days in the range, often one of `edgeValues`. */
export function createDayOffsetArbitrary(min, max, edgeValues = [-1, 0, 1, 2]) {
  return fc.oneof(
    { arbitrary: fc.noBias(fc.integer({ min, max })), weight: 4 },
    fc.constantFrom(...edgeValues.filter((value) => value >= min && value <= max)),
  );
}

const WINDOW_EDGES = [-1828, -1827, -1826, -1825, -1, 0, 1];

const todayArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 3650 }).map((offset) => shiftDate('2022-01-01', offset)),
  fc.constantFrom('2024-02-28', '2024-02-29', '2024-03-01', '2025-02-28', '2025-03-01'),
);

const timeArbitrary = fc.constantFrom(
  'T00:00:00+14:00',
  'T00:30:00+05:30',
  'T12:00:00-03:30',
  'T21:00:00-04:00',
  'T23:59:59-08:00',
);

const durationArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: 0, max: 3 }), weight: 4 },
  { arbitrary: fc.integer({ min: 0, max: 60 }), weight: 4 },
  fc.noBias(fc.integer({ min: 0, max: 900 })),
);

function createRangeArbitrary(today, minOffset, maxOffset, duration = durationArbitrary) {
  return fc
    .tuple(createDayOffsetArbitrary(minOffset, maxOffset, WINDOW_EDGES), duration)
    .map(([startOffset, dayCount]) => ({
      startDate: shiftDate(today, startOffset),
      endDate: shiftDate(today, startOffset + dayCount),
    }));
}

/** Includes trips that overlap, end after `today`, or return on the date before they depart. */
function createTripsArbitrary(today) {
  const duration = fc.oneof({ arbitrary: durationArbitrary, weight: 15 }, fc.constant(-1));
  const closedTrip = fc
    .tuple(createRangeArbitrary(today, -2200, 1, duration), timeArbitrary, timeArbitrary)
    .map(([range, departureTime, returnTime]) => ({
      departureAt: range.startDate + departureTime,
      returnAt: [range.endDate, shiftDate(today, 2)].sort()[0] + returnTime,
    }));
  const openTrip = fc
    .tuple(createDayOffsetArbitrary(-200, 1), timeArbitrary)
    .map(([offset, time]) => ({ departureAt: shiftDate(today, offset) + time, returnAt: null }));
  return fc
    .tuple(
      fc.array(closedTrip, { maxLength: 25, size: 'max' }),
      fc.array(openTrip, { maxLength: 1 }),
    )
    .map(([closedTrips, openTrips]) => addIds('trip', [...openTrips, ...closedTrips]));
}

function addIds(prefix, records) {
  return records.map((record, index) => ({ ...record, id: `${prefix}-${index}` }));
}

export const inputArbitrary = fc
  .tuple(todayArbitrary, createDayOffsetArbitrary(-2600, 0, WINDOW_EDGES))
  .chain(([today, prOffset]) => {
    const planDuration = fc.oneof(durationArbitrary, fc.noBias(fc.integer({ min: 0, max: 900 })));
    return fc.record(
      {
        today: fc.constant(today),
        prStartDate: fc.constant(shiftDate(today, prOffset)),
        temporaryStartDate: fc.option(
          createDayOffsetArbitrary(1, 1500, [1, 729, 730, 731]).map((dayCount) =>
            shiftDate(today, prOffset - dayCount),
          ),
          { freq: 3 },
        ),
        excludedPeriods: fc.array(createRangeArbitrary(today, -2200, 300), { maxLength: 3 }),
        trips: createTripsArbitrary(today),
        plannedTrips: fc
          .array(createRangeArbitrary(today, -30, 1500, planDuration), { maxLength: 4 })
          .map((plans) => addIds('plan', plans)),
        expectedReturnDate: fc.option(
          createDayOffsetArbitrary(-10, 300).map((offset) => shiftDate(today, offset)),
          { freq: 3 },
        ),
      },
      { noNullPrototype: true },
    );
  });

/** An input with a date range of up to `maxDayCount` days around its window. */
export function createInputWithRangeArbitrary(maxDayCount) {
  const duration = createDayOffsetArbitrary(0, maxDayCount);
  return inputArbitrary.chain((input) =>
    fc.tuple(fc.constant(input), createRangeArbitrary(input.today, -2400, 100, duration)),
  );
}
