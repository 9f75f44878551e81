import {
  assertProperty,
  createDayOffsetArbitrary,
  createInput,
  createTrip,
  inputArbitrary,
} from '../../../tests/support/presence/inputs';
import {
  createReference,
  listDatesBetween,
  shiftDate,
} from '../../../tests/support/presence/reference';
import { estimateApplicationDate } from '.';

const applicationOffset = createDayOffsetArbitrary(0, 3000);

describe('estimateApplicationDate', () => {
  test('the total equals the day-by-day reference, also beyond six years', () => {
    assertProperty([inputArbitrary, applicationOffset], (input, offset) => {
      const applicationDate = shiftDate(input.today, offset);
      const eligibleDays = createReference(input).getTotal(applicationDate);
      expect(estimateApplicationDate(input, { applicationDate })).toMatchObject({
        eligibleDays,
        surplusDays: eligibleDays - 1095,
      });
    });
  });

  test('the longest trip keeps 1,095 in the reference, and one more day does not', () => {
    const observedKinds = new Set();
    const arbitraries = [inputArbitrary, applicationOffset, createDayOffsetArbitrary(0, 1200)];
    assertProperty(
      arbitraries,
      (input, offset, startOffset) => {
        const applicationDate = shiftDate(input.today, offset);
        const startDate = shiftDate(input.today, startOffset);
        const getTotalWithTrip = (endDate) =>
          createReference({
            ...input,
            plannedTrips: [...input.plannedTrips, { startDate, endDate }],
          }).getTotal(applicationDate);

        const { longestTrip } = estimateApplicationDate(input, {
          applicationDate,
          tripStartDate: startDate,
        });

        observedKinds.add(longestTrip.kind);
        if (longestTrip.kind === 'REQUIREMENT_NOT_MET') {
          expect(getTotalWithTrip(startDate)).toBeLessThan(1095);
        } else if (longestTrip.kind === 'NO_LIMIT') {
          expect(getTotalWithTrip(shiftDate(startDate, 4000))).toBeGreaterThanOrEqual(1095);
        } else {
          const absentDates = listDatesBetween(startDate, longestTrip.latestReturnDate);
          expect(getTotalWithTrip(longestTrip.latestReturnDate)).toBeGreaterThanOrEqual(1095);
          expect(getTotalWithTrip(shiftDate(longestTrip.latestReturnDate, 1))).toBeLessThan(1095);
          expect(longestTrip.daysAbsent).toBe(absentDates.length);
          expect(longestTrip.overlappingDays).toBe(
            absentDates.filter(createReference(input).isAbsent).length,
          );
        }
      },
      400,
    );
    expect(observedKinds.size).toBe(3);
  });

  test.each([
    [
      'no surplus allows one night away',
      {},
      { applicationDate: '2028-01-01', tripStartDate: '2026-07-01' },
      { latestReturnDate: '2026-07-02', daysAbsent: 0 },
    ],
    [
      'a start in the past is moved to today',
      {},
      { applicationDate: '2028-01-11', tripStartDate: '2026-01-01' },
      { startDate: '2026-06-01', latestReturnDate: '2026-06-12', daysAbsent: 10 },
    ],
    [
      "a trip that spans a plan also loses the plan's two travel days",
      { plannedTrips: [{ startDate: '2026-07-05', endDate: '2026-07-11' }] },
      { applicationDate: '2028-01-16', tripStartDate: '2026-07-01' },
      { latestReturnDate: '2026-07-17', daysAbsent: 15, overlappingDays: 5 },
    ],
    [
      'a start during the open trip extends it',
      { trips: [createTrip('2026-05-31', null)], expectedReturnDate: '2026-06-06' },
      { applicationDate: '2028-01-16' },
      { latestReturnDate: '2026-06-16', overlappingDays: 4 },
    ],
    [
      'a trip that runs past the date within the surplus has no limit',
      {},
      { applicationDate: '2028-01-11', tripStartDate: '2027-12-31' },
      { kind: 'NO_LIMIT' },
    ],
  ])('%s', (_name, overrides, query, expected) => {
    expect(estimateApplicationDate(createInput(overrides), query).longestTrip).toMatchObject(
      expected,
    );
  });
});
